export { markup, type Markup, type Printable } from "./markup";
export { printedPage, printedTable, shortened } from "./page";
