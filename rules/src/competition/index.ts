export {
  contentsOf,
  contentsOfSeason,
  isMarked,
  matchesAt,
  picksAt,
  recordsAt,
  type Contents,
  type Scope,
} from "./contents";
export {
  idForCompetition,
  looseWork,
  mergeEdit,
  nextChoiceTime,
  pickEdit,
  takeInEdits,
  type FieldChanges,
  type LooseWork,
  type RecordEdit,
} from "./edits";
export { findMatch } from "./findMatch";
export {
  lineupEdits,
  matchEdit,
  matchesLeftOut,
  matchRemovals,
} from "./matchEdits";
export {
  competitionsById,
  competitionsOf,
  currentCompetition,
  dayOf,
  earlierCompetitions,
  findCompetition,
} from "./merged";
export {
  checkSpecFields,
  marksIn,
  pickWriteOf,
  specFieldsOf,
  withGameDataAsAnswers,
} from "./specFields";
