export { NewsList as default } from "../../lib/newsScreens";
