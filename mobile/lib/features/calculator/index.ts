export { Calculator } from "./ui/Calculator";
export { SheetList } from "./ui/SheetList";
