export { useArticle } from "./news";
export { Article } from "./ui/Article";
export { NewsList } from "./ui/NewsList";
