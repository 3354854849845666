export { SheetList as default } from "../../lib/features/calculator";
