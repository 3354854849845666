export {
  sections,
  tiers,
  sounds,
  keySchema,
  seasonIdSchema,
  seasonShape,
  seasonSchema,
  type Season,
  type ScoringElement,
  type ScoutingAction,
  type PitQuestion,
  type Section,
  type Tier,
  type Sound,
} from "./schema";
export * from "./shipped";
