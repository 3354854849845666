export { useListView } from "./listView";
export { Board } from "./ui/Board";
export { Comparison } from "./ui/Comparison";
export { PickList } from "./ui/PickList";
export { PickListMenu } from "./ui/PickListMenu";
export { PickRemarks } from "./ui/PickRemarks";
export { usePickList } from "./usePickList";
