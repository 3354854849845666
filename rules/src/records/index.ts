export * from "./collections";
export type { LineupMatch } from "./competition";
export * from "./envelope";
export * from "./fields";
export * from "./ids";
export * from "./limits";
export * from "./matches";
export type { MatchEvent } from "./matchScout";
export type { Stroke } from "./plan";
export {
  photoIdOf,
  photosOf,
  pickStatuses,
  type PickStatus,
} from "./teamScout";
