export { SheetList as default } from "../../lib/calculator/ui/SheetList";
