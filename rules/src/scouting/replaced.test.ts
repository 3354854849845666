import { expect, test } from "vitest";
import { shippedSeasons } from "../season";
import { entryStats } from "../stats";
import { advanceRun, runEvents, runningCounts, type Run } from ".";

function scout(seasonId: string, taps: Record<number, string>) {
  const season = shippedSeasons().find(({ id }) => id === seasonId)!;
  let run: Run = { startedAt: 0, taps: [] };
  for (const [t, key] of Object.entries(taps))
    run = advanceRun(season, run, { type: "tap", key, count: 1 }, +t * 1000);
  const events = runEvents(season, run);
  const { estimatedScore: score, countsIn } = entryStats(season, { events });
  const shown = Object.fromEntries(runningCounts(season, events));
  return { events: events.length, score, shown, ...countsIn };
}

test("a scout can go back to an option, and only the last one counts", () => {
  expect(
    scout("decode-2025", {
      140: "baseFull",
      145: "basePartial",
      150: "baseFull",
      151: "baseFull",
    }),
  ).toEqual({
    events: 3,
    score: 10,
    shown: { baseFull: 1 },
    auto: {},
    teleop: { baseFull: 1 },
  });
});

test("a climb replaces the last park and not the one in auto", () => {
  expect(
    scout("into-the-deep-2024", { 25: "park", 140: "park", 150: "level2" }),
  ).toEqual({
    events: 3,
    score: 18,
    shown: { park: 1, level2: 1 },
    auto: { park: 1 },
    teleop: { level2: 1 },
  });
});

test("an end game action tapped by mistake in auto can still be recorded", () => {
  expect(scout("decode-2025", { 10: "baseFull", 150: "baseFull" }).score).toBe(
    10,
  );
});
