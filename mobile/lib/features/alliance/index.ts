export { AllianceSelection } from "./ui/AllianceSelection";
