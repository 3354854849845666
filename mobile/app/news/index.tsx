export { NewsList as default } from "../../lib/features/news";
