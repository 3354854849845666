export { AskForTeam } from "./ui/AskForTeam";
export { ScoutingAs } from "./ui/ScoutingAs";
export { TeamDialog } from "./ui/TeamDialog";
