/** Checked by the server, and by the app before it queues. Each is far above real use. */
export const limits = {
  bodyBytes: 2_000_000,
  /** Below the 2 MB that Android can read back from one storage key. */
  recordBytes: 1_800_000,
  nesting: 12,
  keysPerObject: 1000,
  eventsPerEntry: 2000,
  strokesPerPlan: 2000,
  pointsPerPlan: 40_000,
  /** How many erased strokes a plan remembers, so that an old copy can't bring them back. */
  erasedPerRecord: 10_000,
  lineupMatches: 1000,
  rosterTeams: 500,
  answersPerSeason: 200,
  conflictsPerRecord: 200,
  shortText: 200,
  longText: 10_000,
  photoBytes: 15_000_000,
  photoEdge: 1600,
  workspaceBytes: 1_000_000_000,
  pageSize: 500,
  yearsAhead: 10,
} as const;

/** Whether JSON-like data nests deeper than `depth`. It never descends further than that itself. */
export function nestsDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return (
    depth === 0 ||
    Object.values(value).some((child) => nestsDeeperThan(child, depth - 1))
  );
}

/** Whether any object in JSON-like data has more than `most` keys. */
export function hasMoreKeysThan(value: unknown, most: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  if (!Array.isArray(value) && Object.keys(value).length > most) return true;
  return Object.values(value).some((child) => hasMoreKeysThan(child, most));
}

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
