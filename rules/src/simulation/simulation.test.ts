import { expect, test } from "vitest";
import { simulateCompetition, simulateCrew } from ".";
import { whyImpossible } from "../rating/impossible";
import { sumOf } from "../rating/numbers";
import { eventProblems } from "../scouting";
import { shippedSeasons } from "../season";
import { scoreWithoutFouls } from "../standings";
import { entryStats, startSideOf } from "../stats";

const season = shippedSeasons()[0]!;
const crew = (misses: number) =>
  ["a", "b", "c", "d"].map((name) => ({ name, misses }));

test.each([
  ...shippedSeasons(),
  { ...shippedSeasons()[2]!, name: "no actions", actions: [] },
])(
  "$name gives possible results, and entries that nearly add up to them",
  (game) => {
    const event = simulateCompetition({ season: game });
    const entries = simulateCrew(event, crew(0));
    const sides = event.matches.flatMap(({ result }) => [
      result!.red,
      result!.blue,
    ]);
    expect(
      sides.flatMap(
        (side) => whyImpossible(game, "regular", side, false) ?? [],
      ),
    ).toEqual([]);
    expect(
      entries.flatMap(({ events }) => eventProblems(game, events)),
    ).toEqual([]);
    const scouted = sumOf(
      entries,
      (entry) => entryStats(game, entry).contribution,
    );
    expect(
      Math.abs(scouted / sumOf(sides, scoreWithoutFouls) - 1),
    ).toBeLessThan(0.1);
    expect(sides.some(({ foulPoints }) => foulPoints)).toBe(true);
    expect(
      event.plays.map((play) => entryStats(game, play).contribution),
    ).toEqual(event.plays.map(({ contribution }) => contribution));
    const starts = entries.map(
      (entry) => `${entry.teamNumber} ${startSideOf(game, entry)}`,
    );
    expect(new Set(starts).size).toBe(28);
  },
);

test("a seed repeats its competition, and another gives another", () => {
  const first = simulateCompetition({ season, seed: 7 });
  expect(simulateCompetition({ season, seed: 7 })).toEqual(first);
  expect(simulateCompetition({ season, seed: 8 }).matches).not.toEqual(
    first.matches,
  );
});

test("every team plays its rounds, and a surrogate's third match is extra", () => {
  for (const teams of [4, 5, 6, 7, 9, 27])
    for (const rounds of [1, 2, 5, 6]) {
      const { robots, matches } = simulateCompetition({
        season,
        teams,
        rounds,
      });
      for (const { team } of robots) {
        const own = matches.filter(({ red, blue }) =>
          [...red, ...blue].includes(team),
        );
        const extra = own.findIndex(({ surrogates }) =>
          surrogates?.includes(team),
        );
        expect([-1, Math.min(2, rounds)]).toContain(extra);
        expect(own).toHaveLength(extra < 0 ? rounds : rounds + 1);
      }
    }
});

test("a scout misses their share of what was made", () => {
  const event = simulateCompetition({ season });
  const made = (misses: number) =>
    sumOf(
      simulateCrew(event, crew(misses)),
      (entry) => entryStats(season, entry).made,
    );
  expect(made(0.3) / made(0)).toBeCloseTo(0.7, 1);
});
