export {
  bracket,
  playoffSimulator,
  wholeBracket,
  type BracketMatch,
  type BracketSlot,
  type PlayoffMatch,
  type WholeBracket,
} from "./bracket";
export * from "./changes";
export { allianceCount, type SlotSource } from "./formats";
export {
  playoffWinner,
  seedOf,
  type Alliances,
  type PlayoffPlay,
} from "./plays";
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
  type SelectionEdit,
} from "./recordedSelection";
export { inShortlistOrder } from "./shortlistOrder";
