export { AllianceSelection } from "./ui/AllianceSelection";
export { Shortlist } from "./ui/Shortlist";
