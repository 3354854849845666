import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { periodAt } from "../clock";
import { shippedSeasons } from "../season";
import {
  averagesRule,
  clashingSide,
  countedEntries,
  leftOutReasons,
  matchesByTeam,
  measuresOf,
  ordinal,
  placeAmong,
  placeText,
  playedMatches,
  rankTeams,
  reliabilityOf,
  reliabilityText,
  startSideOf,
  summarise,
  teamProfile,
  usualStart,
} from ".";

const [season, decode] = shippedSeasons();
const measure = (key) => measuresOf(season).find((m) => m.key === key);
const at = (t, key, count?) => ({ t, key, count, period: periodAt(season, t) });
const tips = (count) => Array(count).fill(at(50, "tip"));
const entry = (matchNumber, events = [], more = {}) => ({
  teamNumber: 1,
  matchNumber,
  events,
  ...more,
});
const average = (entries, key = "score", matches?) =>
  summarise(season, playedMatches(entries, matches), measure(key))?.mean;
const reasons = (entries, matches?) =>
  entries.map((one) => leftOutReasons(entries, matches).get(one));
const time = (clock) => `2027-01-09T${clock}:00.000Z`;

describe("the rule for averages", () => {
  test("the manual states it as the screens do", () => {
    const manual = readFileSync(
      new URL("../../../docs/scout.md", import.meta.url),
      "utf8",
    );
    for (const sentence of averagesRule) expect(manual).toContain(sentence);
  });

  test("a practice match doesn't count", () => {
    const entries = [entry(1, [], { level: "practice" }), entry(1, tips(1))];
    expect(average(entries)).toBe(20);
    expect(reasons(entries)).toEqual(["Practice", undefined]);
  });

  test("a playoff tiebreaker is a match of its own", () => {
    const level = "playoff";
    const entries = [
      entry(5, tips(3), { level, play: 2 }),
      entry(5, tips(1), { level, play: 1 }),
      entry(5, tips(1), { level }),
    ];
    expect(average(entries)).toBe(40);
    expect(playedMatches(entries).map(({ play }) => play)).toEqual([
      undefined,
      2,
    ]);
  });

  test("check 8: an entry ended early stands in only while its team has no whole one", () => {
    const early = entry(2, [at(5, "leave")], { endedAt: 12 });
    const others = [
      entry(1, tips(4), { teamNumber: 2 }),
      entry(1, tips(4), { level: "practice" }),
      entry(3, tips(4), { deleted: true }),
      entry(4, tips(4), { voided: true }),
    ];
    expect(countedEntries([early, ...others])).toEqual([early, others[0]]);
    expect(average([early])).toBe(3);
    expect(average([early, entry(1, tips(4))])).toBe(80);
    expect(reasons([early, entry(1, tips(4))])).toEqual([
      "Ended early",
      undefined,
    ]);
  });

  test("an entry ended early is whole when the robot did nothing more, or never came", () => {
    for (const mark of [{ didNothingMore: true }, { noShow: true }])
      expect(
        average([entry(1, tips(4)), entry(2, [], { endedAt: 12, ...mark })]),
      ).toBe(40);
  });

  test("a replay voids every robot's entry of the abandoned play, and no other", () => {
    const matches = [
      {
        competitionId: "here",
        level: "qualification",
        number: 2,
        replayedAt: time("14:00"),
      },
    ];
    const scouted = (more) =>
      entry(2, [], {
        competitionId: "here",
        startedAt: time("10:00"),
        ...more,
      });
    const abandoned = [
      scouted({}),
      scouted({ teamNumber: 2, createdAt: time("15:00") }),
      scouted({
        teamNumber: 3,
        startedAt: undefined,
        createdAt: time("10:03"),
      }),
    ];
    const standing = [
      scouted({ startedAt: time("14:00") }),
      scouted({ teamNumber: 2, startedAt: "2027-01-09T09:01:00-05:00" }),
      scouted({ competitionId: "elsewhere" }),
      scouted({ level: "playoff" }),
      scouted({ matchNumber: 3 }),
    ];
    expect(countedEntries([...abandoned, ...standing], matches)).toEqual(
      standing,
    );
    expect(reasons(abandoned, matches)).toEqual(Array(3).fill("Replayed"));
    expect(matchesByTeam(abandoned, matches).get(2)[0].reports).toEqual([]);
  });

  test("accuracy is made ÷ attempts, after two reports of one match are averaged", () => {
    const second = entry(2, [at(50, "miss", 2)]);
    const perfect = entry(1, [at(50, "hit", 4)]);
    const half = entry(1, [at(50, "hit", 4), at(60, "miss", 4)]);
    expect(average([perfect, half, second], "accuracy")).toBeCloseTo(0.5, 9);
    expect(average([perfect, entry(1), second], "accuracy")).toBeCloseTo(
      0.5,
      9,
    );
  });

  test("a no-show never ranks best on a figure where less is better", () => {
    const faults = ["miss", "minorFoul", "majorFoul", "miss", "stopped"];
    const teams = matchesByTeam([
      entry(1, [], { noShow: true }),
      entry(
        1,
        faults.map((key, index) => at(50 + index * 5, key)),
        { teamNumber: 2 },
      ),
    ]);
    const best = measuresOf(season)
      .filter(({ lowerIsBetter }) => lowerIsBetter)
      .map((less) => rankTeams(season, [], teams, less)[0].teamNumber);
    expect(best).toEqual(Array(6).fill(2));
  });
});

test("a ranking holds exactly the teams asked for, scouted or not", () => {
  const teams = matchesByTeam([entry(1), entry(1, [], { teamNumber: 9 })]);
  expect(
    rankTeams(season, [], teams, measure("score"), [5, 9]).map(
      (team) => team.teamNumber,
    ),
  ).toEqual([9, 5]);
});

describe("reliability", () => {
  const judged = (entries) => reliabilityOf(season, playedMatches(entries));

  test("names the matches of each stop and no-show", () => {
    const reliability = judged([
      entry(1, [], { endedAt: 150, didNothingMore: true }),
      entry(3, [at(50, "stopped"), at(60, "resumed")]),
      entry(5, [], { noShow: true }),
      entry(7, [], { endedAt: 58, didNothingMore: true }),
      entry(9, [at(50, "stopped")], { endedAt: 98 }),
      entry(11, [], { endedAt: 98 }),
      entry(13, [at(50, "stopped")], { training: true }),
    ]);
    expect(reliabilityText(reliability)).toBe(
      "Stopped in Q3, Q7, Q9 · No-show in Q5",
    );
    expect(reliability.stops.map(({ seconds }) => seconds)).toEqual([
      10, 100, 48,
    ]);
    expect(reliability.running).toBeCloseTo(3 / 5);
  });

  test("says when all went well, and nothing without entries", () => {
    expect(reliabilityText(judged([entry(1)]))).toBe("No stops in 1 match");
    expect(judged([])).toBeUndefined();
  });
});

describe("where an auto starts", () => {
  const [rear, middle, front] = [
    [0.05, 0.2],
    [0.05, 0.5],
    [0.05, 0.8],
  ];
  const start = (positions, autoStart?) =>
    usualStart(
      season,
      playedMatches(
        positions.map((startPosition, index) =>
          entry(index + 1, [], { alliance: "red", startPosition }),
        ),
      ),
      { autoStart },
    );

  test("blue's sides are turned or mirrored, as the season says", () => {
    const blue = { alliance: "blue", startPosition: [0.95, 0.8] };
    expect(startSideOf(season, { alliance: "red", startPosition: rear })).toBe(
      "left",
    );
    expect(startSideOf(season, blue)).toBe("left");
    expect(startSideOf(decode, blue)).toBe("by the audience");
  });

  test.each([
    [[], undefined, undefined],
    [[middle], undefined, undefined],
    [[front], undefined, { side: "right", from: "matches" }],
    [[front], "Rear", { side: "left", from: "pit" }],
    [[front, front], "Rear", { side: "right", from: "matches" }],
    [[front, front], "Either", { from: "pit" }],
    [[front, rear], undefined, { from: "matches" }],
    [[front, rear, rear, rear], undefined, { side: "left", from: "matches" }],
  ])("starts at %j with the answer %s give %j", (positions, answer, usual) => {
    expect(start(positions, answer)).toEqual(usual);
  });

  test("two autos clash only when both need the same side", () => {
    const ours = start([], "Rear");
    expect(clashingSide(ours, start([rear]))).toBe("left");
    for (const theirs of [start([front]), start([], "Either"), undefined])
      expect(clashingSide(ours, theirs)).toBeUndefined();
  });
});

test("a profile gives auto points and fouls given away", () => {
  const played = playedMatches([
    entry(1, [
      at(2, "leave"),
      at(9, "hit", 4),
      at(10, "tip"),
      at(70, "majorFoul"),
    ]),
    entry(2, [at(2, "leave")]),
  ]);
  expect(teamProfile(season, played, { autoStart: "Rear" })).toMatchObject({
    score: { mean: 13 },
    auto: { mean: 8 },
    fouls: { mean: 10 },
    reliability: { running: 1 },
    start: { side: "left" },
  });
});

test("a figure's place counts only the teams that have one, and equals share it", () => {
  const figures = [5, 0.1 + 0.2, undefined, 0.3, 0];
  expect(placeText(placeAmong(0.3, figures))).toBe("joint 2nd of 4");
  expect(placeText(placeAmong(0, figures))).toBe("4th of 4");
  expect(placeText(placeAmong(0, figures, true))).toBe("1st of 4");
  expect(placeAmong(undefined, figures)).toBeUndefined();
  expect([3, 11, 12, 21, 113].map(ordinal)).toEqual([
    "3rd",
    "11th",
    "12th",
    "21st",
    "113th",
  ]);
});
