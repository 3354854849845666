export { Article } from "./ui/Article";
export { NewsList } from "./ui/NewsList";
