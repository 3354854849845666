export { EditEntry } from "./ui/EditEntry";
export { EntryCode } from "./ui/EntryCode";
export { EntryList } from "./ui/EntryList";
export { Replay } from "./ui/Replay";
export { Scout } from "./ui/Scout";
export { ScoutButton } from "./ui/ScoutButton";
export { Summary } from "./ui/Summary";
export { WithEntry, type EntryProps } from "./ui/WithEntry";
