export { AllianceSelection as default } from "../lib/teams/ui/AllianceSelection";
