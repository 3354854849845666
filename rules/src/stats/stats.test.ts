import { v4 } from "uuid";
import { describe, expect, test } from "vitest";
import biobuzz from "../../seasons/biobuzz-2026.json";
import { periodAt } from "../clock";
import { seasonRules } from "../merge";
import { recordSchemas } from "../records";
import { estimatedScore } from "../scouting/estimate";
import { seasonSchema } from "../season";
import {
  disagreement,
  entryStats,
  formatMeasure,
  matchesByTeam,
  measuresOf,
  playedMatches,
  ranksAfterMove,
  rankTeams,
  summarise,
  whyLeftOut,
  type PlayedMatch,
} from ".";

const season = seasonSchema.parse(biobuzz);
const measure = (key: string) => measuresOf(season).find((m) => m.key === key)!;
const average = (matches: PlayedMatch[], key: string) =>
  summarise(season, matches, measure(key));
const at = (t: number, key: string, count = 1) => ({
  t,
  key,
  count,
  period: periodAt(season, t),
});
const made = (count: number) =>
  Array.from({ length: count }, (_, i) => at(40 + i * 3, "hit"));
const envelope = () => ({
  id: v4(),
  workspaceId: v4(),
  seasonId: season.id,
  createdBy: "a",
  updatedBy: "a",
  createdAt: "2027-01-09T10:00:00.000Z",
  updatedAt: "2027-01-09T10:00:00.000Z",
});
const entry = (matchNumber: number, events: unknown[], more = {}) => {
  const record = recordSchemas["match-scouts"].parse({
    ...envelope(),
    teamNumber: 1234,
    alliance: "red",
    matchNumber,
    events,
    ...more,
  });
  return { ...record, ...seasonRules["match-scouts"].derive(record, season) };
};

describe("one entry", () => {
  const watched = entry(1, [
    at(2, "leave"),
    at(10, "hit", 3),
    at(11, "miss"),
    at(34, "tip"),
    at(50, "hit", 4),
    at(60, "hit", 2),
    at(61.5, "miss", 2),
    at(80, "miss", 3),
    at(90, "stopped"),
    at(100, "resumed"),
    at(110, "majorFoul"),
    at(140, "park"),
    at(150, "stopped"),
  ]);

  test("gives each figure", () => {
    expect(entryStats(season, watched)).toMatchObject({
      estimatedScore: 28,
      scoreIn: { auto: 23, teleop: 5 },
      contribution: 30.5,
      contributionIn: { auto: 10.5, teleop: 20 },
      accuracy: 0.6,
      secondsBetweenVolleys: 15,
      secondsStopped: 18,
      pointsGivenAway: 20,
    });
    expect(estimatedScore(season, watched)).toBe(28);
  });

  test("the order in which events are stored changes nothing", () => {
    const events = [...watched.events].reverse();
    expect(entryStats(season, { events })).toEqual(entryStats(season, watched));
  });

  test("a stop ends with the match, however early that is", () => {
    const stopped = (events: typeof watched.events, endedAt?: number) =>
      entryStats(season, { events, endedAt }).secondsStopped;
    expect(stopped([at(50, "stopped")], 60)).toBe(10);
    expect(stopped([at(170, "stopped")])).toBe(0);
    expect(stopped([at(5, "resumed")])).toBe(0);
  });

  test("is worked out again under other rules", () => {
    entryStats(season, watched);
    const longer = { ...season, teleopSeconds: 130 };
    expect(entryStats(longer, watched).secondsStopped).toBe(28);
  });
});

describe("one team", () => {
  test("two reports of one match are averaged first", () => {
    const matches = playedMatches([
      entry(2, made(30)),
      entry(1, made(10)),
      entry(1, made(20)),
    ]);
    expect(average(matches, "action.hit")).toMatchObject({
      matches: 2,
      mean: 22.5,
      least: 15,
      most: 30,
    });
    expect(matches.map((match) => disagreement(season, match)?.values)).toEqual(
      [[25, 50], undefined],
    );
  });

  test("a replayed match counts once, and the first is kept as void", () => {
    const matches = playedMatches([
      entry(27, made(4), { voided: true }),
      entry(27, made(18)),
    ]);
    expect(average(matches, "action.hit")).toMatchObject({
      matches: 1,
      mean: 18,
    });
    expect(matches[0]!.leftOut.map(whyLeftOut)).toEqual(["Void"]);
  });

  test("an absent key is a zero, and no data is a dash", () => {
    const matches = playedMatches([
      entry(1, [at(150, "park")]),
      entry(2, []),
      entry(3, []),
      entry(4, []),
    ]);
    expect(
      formatMeasure("share", average(matches, "action.park.teleop")?.mean),
    ).toBe("25%");
    expect(formatMeasure("number", average([], "score")?.mean)).toBe("–");
  });

  test("a no-show is 0; training, unfinished and deleted entries count nowhere", () => {
    const tip = [at(50, "tip")];
    const matches = playedMatches([
      entry(1, tip),
      entry(2, tip, { noShow: true }),
      entry(3, tip, { training: true }),
      entry(4, tip, { unfinished: true }),
      entry(5, tip, { deleted: true }),
    ]);
    expect(average(matches, "score")).toMatchObject({
      matches: 2,
      mean: 10,
      spread: Math.sqrt(200),
    });
  });

  test("match 5 of another level or competition is another match", () => {
    const entries = [
      entry(5, []),
      entry(5, [], { level: "playoff" }),
      entry(5, [], { competitionId: v4() }),
    ];
    expect(playedMatches(entries)).toHaveLength(3);
  });

  test("accuracy weighs every attempt alike", () => {
    const matches = playedMatches([
      entry(1, made(1)),
      entry(2, [at(50, "miss", 3)]),
      entry(3, []),
    ]);
    expect(average(matches, "accuracy")).toMatchObject({
      matches: 2,
      mean: 0.25,
    });
  });
});

test("teams rank best first, with or without a pit record, and no data last", () => {
  const pit = recordSchemas["team-scouts"].parse({
    ...envelope(),
    teamNumber: 1,
  });
  const matches = matchesByTeam([
    entry(1, [], { teamNumber: 2 }),
    entry(1, [at(50, "tip"), at(60, "minorFoul")], { teamNumber: 3 }),
  ]);
  const order = (key: string) =>
    rankTeams(season, [pit], matches, measure(key)).map(
      (team) => team.teamNumber,
    );
  expect(order("score")).toEqual([3, 2, 1]);
  expect(order("given")).toEqual([2, 3, 1]);
  expect(order("action.minorFoul")).toEqual([2, 3, 1]);
});

test("equal averages rank by team number, however they were added up", () => {
  const missed = (count: number) => Array(count).fill(at(50, "miss"));
  const matches = matchesByTeam([
    entry(1, [...made(15), ...missed(7)], { teamNumber: 1 }),
    entry(2, missed(8), { teamNumber: 1 }),
    entry(1, [...made(1), ...missed(1)], { teamNumber: 2 }),
  ]);
  expect(rankTeams(season, [], matches, measure("accuracy"))).toMatchObject([
    { teamNumber: 1 },
    { teamNumber: 2 },
  ]);
});

test("a shortlist move changes one rank, or all of them when there is no room", () => {
  const team = {};
  const moved = (ranks: number[], to: number) =>
    ranksAfterMove(
      ranks.map((shortlistRank) => ({ shortlistRank })),
      team,
      to,
    );
  expect([0, 1, 2].flatMap((to) => moved([1000, 2000], to))).toEqual([
    [team, 500],
    [team, 1500],
    [team, 3000],
  ]);
  expect(moved([1, 2], 1)).toEqual([
    [{ shortlistRank: 1 }, 1000],
    [team, 2000],
    [{ shortlistRank: 2 }, 3000],
  ]);
});
