export { TeamList as default } from "../../lib/features/teams";
