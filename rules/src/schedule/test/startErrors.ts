import { MINUTE, timetableOf } from "..";
import { matchRefOf } from "../../lineup";
import type { Competition, MatchRecord, MatchScout } from "../../records";
import type { OfficialEvent } from "../../test/officialData";

type Timed = MatchRecord & { scheduled: string; started: string };
type Errors = { matches: number; mean: number; worst: number };

function summary(misses: number[]): Errors {
  const minutes = misses.map((miss) => Math.abs(miss) / MINUTE);
  return {
    matches: minutes.length,
    mean: minutes.reduce((a, b) => a + b) / minutes.length,
    worst: Math.max(...minutes),
  };
}

/**
 * Plays an event through with one scout, who watches one match in `every` and starts exactly with it.
 * After each match, it sets the time expected for the second one after it against that one's real start.
 */
export function startErrors(
  event: OfficialEvent,
  every = 1,
): { expected: Errors; printed: Errors } {
  const real = event.matches as Timed[];
  const competition = {
    date: event.date,
    createdAt: real[0]?.scheduled,
    timeZone: "UTC",
  } as Competition;
  const matches = real.map((match) => ({
    ...match,
    result: undefined,
    startTime: match.scheduled,
    updatedAt: competition.createdAt,
  }));
  const entries = real.map(
    (match) =>
      ({
        ...matchRefOf(match),
        teamNumber: match.red[0],
        startedAt: match.started,
      }) as MatchScout,
  );
  const misses = real.slice(2).map(({ started }, index) => {
    const { slots } = timetableOf(event.season, competition, {
      matches,
      entries: entries.filter((_, at) => at <= index && at % every === 0),
      sheets: [],
    });
    const { expected = NaN, printed = NaN } = slots[index + 2] ?? {};
    return {
      expected: expected - Date.parse(started),
      printed: printed - Date.parse(started),
    };
  });
  return {
    expected: summary(misses.map(({ expected }) => expected)),
    printed: summary(misses.map(({ printed }) => printed)),
  };
}
