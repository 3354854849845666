export { EditEntry } from "./ui/EditEntry";
export { EntryList } from "./ui/EntryList";
export { Live } from "./ui/Live";
export { Replay } from "./ui/Replay";
export { DiscardMatchButton, Review } from "./ui/Review";
export { ScoutButton } from "./ui/ScoutButton";
export { SetUp } from "./ui/SetUp";
export { Summary } from "./ui/Summary";
export { useScoutingStep } from "./useScoutingStep";
