export { TeamForm as default } from "../../lib/features/teams";
