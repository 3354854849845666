import type { Match } from "../../records";
import { shippedSeasons } from "../../season";
import type { Entry } from "../../stats";

export const season = shippedSeasons()[0]!;

export function match(
  number: number,
  red: number[],
  blue: number[],
  totals?: [number, number],
): Match {
  const result = totals && {
    red: { total: totals[0], foulPoints: 0 },
    blue: { total: totals[1], foulPoints: 0 },
  };
  return { level: "qualification", number, red, blue, result };
}

export const taps = (key: string, times = 1, t = 60) =>
  Array.from({ length: times }, () => ({
    t,
    period: t < 30 ? ("auto" as const) : ("teleop" as const),
    key,
  }));

/** An entry with nothing optional, whose contribution is `points`. */
export function entry(
  matchNumber: number,
  teamNumber: number,
  points: number,
  more: Partial<Entry> = {},
): Entry {
  const events = [
    ...taps("hit", Math.round(points / 2.5)),
    ...(more.events ?? []),
  ];
  return { matchNumber, teamNumber, ...more, events };
}

/** Teams 1 to 8, each with every other as its partner once. Team n always scores 10 × n. */
export const steadyMatches: Match[] = Array.from({ length: 14 }, (_, index) => {
  const at = (step: number) => ((Math.floor(index / 2) + step + 7) % 7) + 1;
  const [a, b, c, d] =
    index % 2 ? [at(2), at(-2), at(3), at(-3)] : [at(0), 8, at(1), at(-1)];
  return match(index + 1, [a, b], [c, d], [10 * (a + b), 10 * (c + d)]);
});

export const steadyEntries: Entry[] = steadyMatches.flatMap(
  ({ number, red, blue }) =>
    [...red, ...blue].map((team) => entry(number, team, 10 * team)),
);
