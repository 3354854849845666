export {
  bracket,
  playoffSimulator,
  wholeBracket,
  type BracketMatch,
  type WholeBracket,
} from "./bracket";
export * from "./changes";
export { allianceCount } from "./formats";
export { playoffWinner, seedOf, type Alliances } from "./plays";
export * from "./selection";
export { alliancesInLineup } from "./alliancesInLineup";
export { bracketMends, type BracketMend } from "./mends";
export {
  addStepEdits,
  clearSelectionEdits,
  finalAlliances,
  hasSelectionSteps,
  recordedMarks,
  recordedSelection,
  undoStepEdits,
  type RecordedSelection,
} from "./recordedSelection";
export { inShortlistOrder } from "./shortlistOrder";
