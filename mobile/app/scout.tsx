export { Scout as default } from "../lib/matchScouting/ui/Scout";
