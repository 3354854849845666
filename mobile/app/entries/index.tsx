export { EntryList as default } from "../../lib/matchScouting/ui/EntryList";
