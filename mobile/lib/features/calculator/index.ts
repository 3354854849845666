export { Calculator } from "./ui/Calculator";
export { SavedSheet } from "./ui/SavedSheet";
export { SheetList } from "./ui/SheetList";
