export { Board } from "./ui/Board";
export { Comparison } from "./ui/Comparison";
export { PickList } from "./ui/PickList";
export { PickListTools } from "./ui/PickListTools";
export { usePickList } from "./usePickList";
