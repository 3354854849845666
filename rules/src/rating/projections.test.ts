import { describe, expect, test } from "vitest";
import {
  allSlices,
  projectPlayoffs,
  projectRanks,
  rateTeams,
  weighInvitation,
} from ".";
import type { SelectionStep } from "../playoffs";
import type { Match } from "../records";
import { afterMatches, simulateCompetition } from "../simulation";
import { standings, type StandingsOptions } from "../standings";
import { averageOf, sumOf } from "./numbers";
import { entry, match, season, steadyMatches } from "./test/small";

describe("final ranks", () => {
  const project = (matches: Match[], options?: StandingsOptions) =>
    allSlices(
      projectRanks(
        { season, matches },
        rateTeams({ season, matches }),
        options,
      ),
    );

  test("fall inside their range about four times in five, and six teams lead", () => {
    const inside = [1, 2, 3, 4, 5].flatMap((seed) => {
      const { matches } = simulateCompetition({ season, seed });
      const projected = project(afterMatches(matches, 21));
      expect(sumOf(projected, ({ leads }) => leads)).toBeCloseTo(6);
      return standings(season, matches).map(({ team, rank }) =>
        projected.some(
          (one) => one.team === team && one.best <= rank && rank <= one.worst,
        ),
      );
    });
    expect(averageOf(inside, Number)).toBeGreaterThan(0.75);
    expect(averageOf(inside, Number)).toBeLessThan(0.95);
  });

  test("are the standings once all is played, or the posted order", () => {
    const { matches } = simulateCompetition({ season });
    expect(
      project(matches).map(({ team, best, worst }) => [team, best, worst]),
    ).toEqual(
      standings(season, matches).map(({ team, rank }) => [team, rank, rank]),
    );
    expect(project(steadyMatches, { postedOrder: [3] })[0]).toMatchObject({
      team: 3,
      leads: 1,
    });
  });

  test("are the same every time, and absent without data", () => {
    const half = afterMatches(steadyMatches, 8);
    expect(project(half)).toEqual(project([...half].reverse()));
    expect(project(afterMatches(steadyMatches, 0))).toEqual([]);
  });
});

/** Teams 1, 2, 3… that are known to add these points. */
const ratingsOf = (...points: number[]) =>
  rateTeams({
    season,
    entries: points.flatMap((made, at) =>
      [1, 2, 3, 4, 5].map((number) => entry(number, at + 1, made)),
    ),
  });

test("chances of winning the event add up, and follow the results", () => {
  const ratings = ratingsOf(60, 60, 50, 50, 40, 40, 40, 40);
  const pairs = [
    [1, 2],
    [3, 4],
    [5, 6],
    [7, 8],
  ];
  const before = allSlices(projectPlayoffs(ratings, pairs));
  expect(sumOf(before, Number)).toBeCloseTo(1);
  expect(before[0]).toBeGreaterThan(0.6);
  expect(before[1]).toBeGreaterThan(before[2]!);
  const upsets = [
    match(1, [1, 2], [7, 8], [0, 80]),
    match(2, [3, 4], [5, 6], [100, 80]),
    match(3, [1, 2], [5, 6], [0, 80]),
  ].map((played) => ({ ...played, level: "playoff" as const }));
  const after = allSlices(projectPlayoffs(ratings, pairs, upsets));
  expect(after[0]).toBe(0);
  expect(after[1]).toBeGreaterThan(0.6);
  expect(allSlices(projectPlayoffs(ratings, pairs.slice(1)))).toEqual([]);
});

describe("an invitation from the first seed", () => {
  const weigh = (
    points: number[],
    ourTeam: number,
    steps: SelectionStep[] = [],
  ) =>
    allSlices(
      weighInvitation(
        ratingsOf(...points),
        { order: [1, 2, 3, 4, 5, 6] },
        steps,
        ourTeam,
      ),
    );

  test.each([
    ["accept", [90, 50, 50, 50, 20, 20]],
    ["decline", [5, 60, 60, 60, 20, 20]],
    ["too close", [50, 50, 50, 50, 20, 20]],
  ])("gets the advice “%s” when robots add %j", (advice, points) => {
    expect(weigh(points, 2)).toMatchObject({ advice, leads: 1 });
  });

  test("is the only way in for a team that can't lead", () => {
    expect(weigh([5, 60, 60, 60, 20, 5], 6)).toMatchObject({
      decline: 0,
      text: "Accept: if we decline, we miss the playoffs.",
    });
  });

  test("can't come to a team that has declined", () => {
    expect(
      weigh([50, 50, 50, 50, 20, 20], 2, [{ type: "decline", team: 2 }]),
    ).toBeUndefined();
  });
});
