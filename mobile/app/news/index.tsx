export { NewsList as default } from "../../lib/news/ui/NewsList";
