import type { detailFields } from "./detailFields";
import type { Season } from "./schema";

/** Goes up whenever the Season record gains a field. */
export const seasonRevision = 2;

const addedIn: Partial<Record<string, number>> = {
  tiebreaks: 2,
  startSides: 2,
  words: 2,
  cycle: 2,
  ftcScout: 2,
} satisfies Record<keyof typeof detailFields, number>;

/** A season without the fields that came after `revision`. Version 1.0.0 of the app refuses a field that it doesn't know. */
export function seasonAtRevision(season: Season, revision = 1): Season {
  return Object.fromEntries(
    Object.entries(season).filter(([name]) => (addedIn[name] ?? 1) <= revision),
  ) as Season;
}
