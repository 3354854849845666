export { TeamList as default } from "../../lib/teams/ui/TeamList";
