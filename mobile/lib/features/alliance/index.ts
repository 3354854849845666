export { useListView } from "./listView";
export { Board } from "./ui/Board";
export { Comparison } from "./ui/Comparison";
export { PickList } from "./ui/PickList";
export { PickListMenu } from "./ui/PickListMenu";
export { usePickList } from "./usePickList";
