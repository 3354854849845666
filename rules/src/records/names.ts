// Apart from the schemas, so that Home can be drawn before zod is loaded.
export const collectionNames = [
  "score-sheets",
  "team-scouts",
  "match-scouts",
  "plans",
  "scheduled-matches",
  "competitions",
  "matches",
  "picks",
  "pit-questions",
] as const;
export const alliances = ["red", "blue"] as const;
export const levels = ["practice", "qualification", "playoff"] as const;

export type CollectionName = (typeof collectionNames)[number];
export type Alliance = (typeof alliances)[number];
export type Level = (typeof levels)[number];

/** The `syncedAt` of a copy that a phone's migration made, until the server's own replaces it. */
export const unconfirmed = new Date(0).toISOString();
