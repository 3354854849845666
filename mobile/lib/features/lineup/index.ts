export { PasteLineup } from "./ui/PasteLineup";
export { TypeLineup } from "./ui/TypeLineup";
export { NoCompetition, WithCompetition } from "./ui/WithCompetition";
