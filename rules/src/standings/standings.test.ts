import { describe, expect, test } from "vitest";
import { seasonAtRevision, shippedSeasons } from "../season";
import {
  gapsText,
  qualifications,
  rankProjector,
  recordText,
  resultOfSheet,
  standings,
  standingsGaps,
  withResults,
} from ".";

const [season, decode, deep] = shippedSeasons();
const side = (given) => (typeof given === "number" ? { total: given } : given);
const q = (number, red, blue, redSide?, blueSide?, more = {}) => ({
  level: "qualification",
  number,
  red,
  blue,
  ...(redSide !== undefined && {
    result: { red: side(redSide), blue: side(blueSide) },
  }),
  ...more,
});
const order = (...given) => standings(...given).map(({ team }) => team);
const rowOf = (team, ...given) =>
  standings(season, ...given).find((row) => row.team === team);
const time = (clock) => `2027-01-09T${clock}:00.000Z`;

describe("standings", () => {
  test("go by ranking points, then each of the season's tiebreaks, then team number", () => {
    const wins = [
      { total: 50, auto: 5, tiebreaks: { tips: 1 } },
      { total: 50, auto: 5, tiebreaks: { tips: 1 } },
      { total: 50, auto: 9, tiebreaks: { tips: 1 } },
      { total: 90, foulPoints: 40, auto: 0, tiebreaks: { tips: 2 } },
      { total: 51, auto: 1 },
      { total: 20, auto: 2, bonuses: ["swarm"] },
    ].map((won, index) => q(index + 1, [index + 1], [index + 11], won, 0));
    for (const copy of [season, seasonAtRevision(season)])
      expect(order(copy, wins).slice(0, 6)).toEqual([6, 5, 4, 3, 1, 2]);
    expect([3, 1, 2].map((team) => rowOf(team, wins).drawn)).toEqual([
      false,
      true,
      true,
    ]);
    expect(order(deep, wins.slice(0, 5)).slice(0, 5)).toEqual([3, 1, 2, 5, 4]);
  });

  test("average each figure over the matches that give it, and only qualifications", () => {
    const row = rowOf(1, [
      q(
        1,
        [1, 2],
        [3, 4],
        { total: 60, auto: 8, bonuses: ["swarm", "pollinator1"] },
        10,
      ),
      q(2, [1, 3], [2, 4], 30, 30),
      q(3, [2, 3], [1, 4], 5, 0),
      q(4, [1, 2], [3, 4]),
      q(5, [1, 2], [3, 4], 99, 0, { deleted: true }),
      q(1, [1, 2], [3, 4], 99, 0, { level: "practice" }),
      q(1, [1, 2], [3, 4], 99, 0, { level: "playoff" }),
    ]);
    expect(row).toMatchObject({ played: 3, rankingPoints: 2 });
    expect(row.tiebreaks).toEqual({ score: 30, auto: 8 });
    expect(recordText(row)).toBe("1-1-1");
  });

  test("a disqualified team gets zeros, and its partner keeps the win", () => {
    const match = q(1, [1, 2], [3, 4], { total: 60, bonuses: ["swarm"] }, 10);
    match.result.disqualified = [1];
    expect(standings(season, [match])).toMatchObject([
      { team: 2, rankingPoints: 4, wins: 1 },
      { team: 3, rankingPoints: 0 },
      { team: 4 },
      {
        team: 1,
        rankingPoints: 0,
        losses: 1,
        tiebreaks: { score: 0, tips: 0, auto: 0 },
      },
    ]);
  });

  test("a surrogate's third match is left out, unless another is marked", () => {
    // Seven teams fill 35 stations in five rounds, so team 1 takes the 36th.
    const lineup = Array.from({ length: 9 }, (_, index) => {
      const [a, b, c, d] = [0, 1, 2, 3].map((at) => ((index * 4 + at) % 7) + 1);
      return q(index + 1, [a, b], [c, d], 10, 0);
    });
    const marked = (matches) =>
      qualifications(matches).flatMap(({ number, surrogates }) =>
        surrogates.map((team) => [number, team]),
      );
    expect(marked(lineup)).toEqual([[4, 1]]);
    expect(standings(season, lineup).map(({ played }) => played)).toEqual(
      Array(7).fill(5),
    );
    expect(marked(lineup.slice(0, 6))).toEqual([]);
    lineup[0].surrogates = [1];
    expect(marked(lineup)).toEqual([[1, 1]]);
  });

  test("a posted order overrides ours, and the teams that it leaves out follow", () => {
    const matches = [q(1, [1, 2], [3, 4], 0, 10)];
    const options = { postedOrder: [2, 4, 2], teams: [9] };
    expect(order(season, matches, options)).toEqual([2, 4, 3, 1, 9]);
    expect(rowOf(2, matches, options)).toMatchObject({
      rank: 1,
      rankByResults: 4,
    });
    expect(rowOf(9, matches, options)).toMatchObject({
      played: 0,
      rankingPoints: undefined,
    });
    expect(order(season, [], { postedOrder: [7, 5] })).toEqual([7, 5]);
    expect(standings(season, [])).toEqual([]);
  });

  test("a league tournament counts the ten best meet matches, with zeros for any lacking", () => {
    const meet = (won) =>
      [1, 2, 3, 4, 5, 6].map((n) => q(n, [1, 7], [8, 9], n * 11, won ? 0 : 99));
    const leagueMeets = [meet(false), meet(true), [q(1, [2], [8], 11, 0)]];
    expect(
      standings(season, [q(1, [1], [2], 0, 11)], { leagueMeets }),
    ).toMatchObject([
      {
        team: 1,
        rankingPoints: 18 / 11,
        tiebreaks: { score: 21 + 18 },
        played: 1,
      },
      { team: 2, rankingPoints: 6 / 11, tiebreaks: { score: 2 } },
    ]);
  });

  test("a season with no ranking points still ranks by wins", () => {
    const matches = [q(1, [1], [2], 50, 60), q(2, [3], [4], 5, 0)];
    expect(order({ ...season, ranking: undefined }, matches)).toEqual([
      2, 3, 1, 4,
    ]);
  });

  test("one projected ending leaves nothing behind for the next", () => {
    const { teams, remaining, ranksAfter } = rankProjector(season, [
      q(2, [3], [4]),
      q(1, [1], [2], 20, 10),
    ]);
    const ending = (red, blue) =>
      ranksAfter([{ red: side(red), blue: side(blue) }]);
    expect([teams, remaining.map(({ number }) => number)]).toEqual([
      [1, 2, 3, 4],
      [2],
    ]);
    expect(ending(30, 0)).toEqual([2, 3, 1, 4]);
    expect(ending(0, 5)).toEqual([1, 3, 4, 2]);
  });
});

test("the standings say what they lack, but not the matches still to come", () => {
  const whole = { total: 9, foulPoints: 0, bonuses: [] };
  const matches = [
    q(1, [1], [2], whole, whole),
    q(2, [1], [2]),
    q(3, [1], [2], whole, { total: 5, foulPoints: 0 }),
    q(4, [1], [2], 1, 2),
    q(5, [1], [2]),
  ];
  const lacking = (...given) => gapsText(standingsGaps(...given));
  expect(lacking(season, matches)).toBe(
    "1 result, bonuses of 2, foul points of 1",
  );
  expect(lacking(deep, matches, 5)).toBe("2 results, auto points of 3");
  expect(lacking(season, matches.slice(0, 2))).toBe("");
  expect(lacking(season, [q(4, [1], [2], whole, whole)])).toBe("3 results");
});

describe("a calculator sheet", () => {
  const match = q(3, [1, 2], [3, 4], undefined, undefined, {
    competitionId: "here",
  });
  const sheet = (more = {}) => ({
    id: "a",
    mode: "match",
    matchNumber: 3,
    competitionId: "here",
    createdAt: time("10:00"),
    updatedAt: time("10:00"),
    red: { autoTips: 1, teleopTips: 3 },
    blue: { minorFouls: 1 },
    ...more,
  });

  test("stands in for its match until a result is posted", () => {
    const older = sheet({ id: "b", updatedAt: time("09:00"), red: {} });
    const [held] = withResults(season, [match], [older, sheet()]);
    expect(held).toMatchObject({ standIn: true, sheetId: "a" });
    expect(held.result.red).toEqual({
      total: 85,
      foulPoints: 5,
      auto: 20,
      bonuses: ["pollinator1"],
      tiebreaks: { tips: 4 },
    });
    expect(withResults(season, [match], [sheet(), older])).toEqual([held]);
    const posted = { ...match, result: { red: side(1), blue: side(2) } };
    expect(withResults(season, [posted], [sheet()])).toEqual([posted]);
  });

  test.each([
    { mode: "practice" },
    { deleted: true },
    { level: "playoff" },
    { play: 2 },
    { competitionId: "elsewhere" },
    { seasonId: decode.id },
    { redTeams: [3] },
    { red: { autoTips: 0 }, blue: {} },
  ])("with %j doesn't stand in", (more) => {
    expect(withResults(season, [match], [sheet(more)])).toEqual([match]);
  });

  test("gives no bonuses in playoffs, or where the thresholds are unannounced", () => {
    expect(
      resultOfSheet(season, sheet({ level: "playoff" })).red.bonuses,
    ).toBeUndefined();
    expect(
      resultOfSheet(season, sheet(), "championship").red.bonuses,
    ).toBeUndefined();
  });

  test("counts a combo toward a tiebreak", () => {
    expect(
      resultOfSheet(decode, { red: { base1: 2, base2: 2 }, blue: {} }).red
        .tiebreaks,
    ).toEqual({ base: 30 });
  });

  test("and a result are void from before a replay, and count from after it", () => {
    const replayed = (written) => ({
      ...match,
      result: { red: side(1), blue: side(2) },
      replayedAt: time("14:00"),
      fieldTimes: { result: time(written) },
    });
    expect(rowOf(1, [replayed("10:05")]).played).toBe(0);
    expect(rowOf(1, [replayed("14:05")]).losses).toBe(1);
    expect(
      withResults(season, [replayed("10:05")], [sheet()])[0].result,
    ).toBeUndefined();
    const fresh = sheet({ createdAt: time("14:04") });
    expect(
      rowOf(1, withResults(season, [replayed("10:05")], [fresh])).wins,
    ).toBe(1);
  });
});
