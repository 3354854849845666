export { Scout as default } from "../lib/features/matchScouting";
