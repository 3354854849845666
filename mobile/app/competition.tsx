export { CompetitionChooser as default } from "../lib/features/competition";
