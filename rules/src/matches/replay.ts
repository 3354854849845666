import type { Entry } from "../stats";

/** The scouts of one play start within this many milliseconds of each other. */
const samePlay = 90_000;

/**
 * When one match's entries come from more than one play, a `replayedAt` that keeps those of the last
 * play and voids the others.
 */
export function latestPlayStart(entries: readonly Entry[]): string | undefined {
  const starts = entries
    .map(({ startedAt, createdAt = "" }) => Date.parse(startedAt ?? createdAt))
    .filter(Number.isFinite);
  const from = Math.max(...starts) - samePlay;
  return starts.some((start) => start < from)
    ? new Date(from).toISOString()
    : undefined;
}
