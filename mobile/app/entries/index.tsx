export { EntryList as default } from "../../lib/features/matchScouting";
