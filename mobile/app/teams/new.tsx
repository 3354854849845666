export { TeamForm as default } from "../../lib/teams/ui/TeamForm";
