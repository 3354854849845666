export {
  copiedFrom,
  scopeOfMarks,
  withQueuedChoice,
  type NamedRecord,
  type OldCompetition,
  type UpgradeContext,
} from "./release1";
export { foldedMatchId } from "./schedule";
export { upgradeRecords, upgradeWrite } from "./upgrade";
