export { seasonDetails, gameTiebreaks } from "./details";
export { keySchema } from "./fields";
export { seasonSchema, readServedSeasons } from "./reading";
export { seasonRevision, seasonAtRevision } from "./revisions";
export {
  sections,
  tiers,
  sounds,
  pitQuestionSchema,
  seasonIdSchema,
  seasonShape,
  type Season,
  type ScoringElement,
  type ScoutingAction,
  type PitQuestion,
  type Tiebreak,
  type Section,
  type Tier,
  type Sound,
} from "./schema";
export * from "./shipped";
