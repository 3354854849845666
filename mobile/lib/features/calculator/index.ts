export { BreakdownPane } from "./ui/Breakdown";
export { Calculator } from "./ui/Calculator";
export { SheetList } from "./ui/SheetList";
export { useSheetCaption, useSheetDraft } from "./useSheetDraft";
