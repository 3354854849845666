export { CompetitionChooser as default } from "../lib/competition/ui/CompetitionChooser";
