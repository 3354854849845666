export { CompetitionChooser } from "./ui/CompetitionChooser";
