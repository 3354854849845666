export { LineupGrid as default } from "../../lib/lineup/ui/LineupGrid";
