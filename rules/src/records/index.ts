// The app runs a module that is listed by name only when one of those names is used.
export {
  recordSchemas,
  collections,
  type Records,
  type AnyRecord,
  type ScoreSheet,
  type TeamScout,
  type MatchScout,
  type StrategyPlan,
  type ScheduledMatch,
  type Competition,
  type MatchRecord,
  type TeamPick,
  type OwnQuestion,
  type HeldRecords,
  collectionOf,
} from "./collections";
export type { Collection } from "./collection";
export type {
  CrewMember,
  PitShare,
  RecordedStep,
  RosterTeam,
} from "./competition";
export {
  versionIds,
  unitPathSchema,
  envelopeShape,
  type Conflict,
} from "./envelope";
export {
  teamNumberSchema,
  matchNumberSchema,
  idSchema,
  itemIdPattern,
  shortText,
  longText,
  timeSchema,
} from "./fields";
export {
  teamScoutId,
  competitionId,
  comparableName,
  matchId,
  pickId,
} from "./ids";
export * from "./limits";
export * from "./matches";
export * from "./names";
export type { Match, MatchResult, Side } from "./match";
export type { MatchEvent } from "./matchScout";
export type { RobotMarker, Stroke } from "./plan";
export {
  photoIdOf,
  photosOf,
  type Answers,
  teamScoutApiFields,
} from "./teamScout";
export { pickStatuses, type PickStatus } from "./pick";
export { typedTeamNumber, typedTeamOrNone } from "./typedTeam";
