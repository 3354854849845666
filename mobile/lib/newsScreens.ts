// What needs the XML parser. The web build fetches it on demand.
export { Article } from "./news/ui/Article";
export { NewsList } from "./news/ui/NewsList";
