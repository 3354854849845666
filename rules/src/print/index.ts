export { markup, type Markup } from "./markup";
export { printedPage, printedTable, shortened } from "./page";
