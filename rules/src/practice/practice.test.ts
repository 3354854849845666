import { describe, expect, test } from "vitest";
import {
  byNight,
  countsAfter,
  cycleTimesIn,
  differenceText,
  latestNight,
  noiseBetween,
  practiceKeys,
  practiceRuns,
  runFigures,
  runsByTag,
  sampleOf,
  scoresOf,
  tapFor,
} from ".";
import type { ScoreSheet } from "../records";
import { shippedSeasons, type Season } from "../season";
import { seededRandom } from "../simulation/random";

const [biobuzz, decode] = shippedSeasons() as [Season, Season];

function read(sheets: Partial<ScoreSheet>[], team = 4321, season = biobuzz) {
  const whole = sheets.map((sheet, at) => ({
    id: String(at),
    seasonId: season.id,
    mode: "practice",
    createdAt: new Date(2027, 0, 5, 18, at).toISOString(),
    red: {},
    blue: {},
    redTeams: [],
    blueTeams: [],
    ...sheet,
  })) as ScoreSheet[];
  return practiceRuns(season, new Map(whole.map((one) => [one.id, one])), team);
}
const tapsOf = (...taps: [number, string, number][]) =>
  taps.map(([t, key, value]) => ({ t, key, value }));
const scoring = (name: string, scores: number[]) => ({
  name,
  runs: read(scores.map((gardenPieces) => ({ red: { gardenPieces } }))).runs,
});

describe("our side", () => {
  const lost = {
    red: { autoTips: 1 },
    blue: { teleopTips: 10, cellPieces: 2 },
  };

  test.each<[string, Partial<ScoreSheet>, number[]]>([
    ["our number is on red", { ...lost, redTeams: [4321] }, [20]],
    ["our number is on blue", { ...lost, blueTeams: [7, 4321] }, [204]],
    ["the sheet says which", { ...lost, ourAlliance: "red" }, [20]],
    ["two others fill blue", { ...lost, blueTeams: [7, 8] }, [20]],
    [
      "only blue scored",
      { blue: { autoTips: 1 }, red: { majorFouls: 3 } },
      [20],
    ],
    ["we scored nothing", { blue: lost.blue, redTeams: [4321] }, [0]],
    ["nobody scored", {}, [0]],
    [
      "four others played",
      { ...lost, redTeams: [1, 2], blueTeams: [3, 4] },
      [],
    ],
  ])("is followed when %s", (_, sheet, scores) => {
    const { runs, sideUnknown } = read([sheet]);
    expect([scoresOf(runs), sideUnknown]).toEqual([scores, []]);
  });

  test("is asked for, not guessed, when nothing shows it", () => {
    expect(read([lost])).toMatchObject({ runs: [], sideUnknown: [lost] });
    const named = { ...lost, redTeams: [1, 2], blueTeams: [3, 4] };
    expect(read([named], 0).sideUnknown).toHaveLength(1);
  });
});

test("matches, deleted sheets and other seasons are no runs", () => {
  expect(
    read([{ mode: "match" }, { deleted: true }, { seasonId: decode.id }]).runs,
  ).toEqual([]);
});

test("a night runs past midnight, and a run belongs to the night when it began", () => {
  const at = (day: number, hour: number) =>
    new Date(2027, 0, day, hour).toISOString();
  const { runs } = read([
    { createdAt: at(6, 18) },
    { createdAt: at(6, 1) },
    { createdAt: at(6, 17), startedAt: at(5, 23) },
  ]);
  expect(
    byNight(runs).map((night) => [
      new Date(night.date).getDate(),
      night.runs.length,
    ]),
  ).toEqual([
    [5, 2],
    [6, 1],
  ]);
  expect(latestNight(runs)).toEqual(byNight(runs)[1]);
});

test.each(shippedSeasons())(
  "every element of $name has one key by the end of a full run, and a half run has only its own",
  (season) => {
    const keysIn = (
      ...run: ["full" | "auto" | "teleop", "auto" | "teleop"]
    ) => {
      const { main, fouls, others, earlier } = practiceKeys(season, ...run);
      expect(main.flat().map(({ period }) => period)).toContain(run[1]);
      return [main, fouls, earlier, ...others.map(({ rows }) => rows)]
        .flat(2)
        .map(({ key }) => key)
        .sort();
    };
    const of = (periods: RegExp) =>
      season.elements
        .filter(({ period }) => periods.test(period))
        .map(({ key }) => key)
        .sort();
    expect(keysIn("full", "teleop")).toEqual(of(/./));
    expect(keysIn("auto", "auto")).toEqual(of(/auto|penalty/));
    expect(keysIn("teleop", "teleop")).toEqual(of(/teleop|endgame|penalty/));
  },
);

test("a tap can't take a count below 0 or past its maximum", () => {
  const leave = biobuzz.elements[0]!;
  expect(tapFor({}, leave, 1, 3.27)).toEqual({
    t: 3.2,
    key: "leave1",
    value: 1,
  });
  expect(tapFor({ leave1: 1 }, leave, 1, 4)).toBeUndefined();
  expect(tapFor({}, leave, -1, 4)).toBeUndefined();
});

describe("cycle time", () => {
  function cycles(
    taps: ReturnType<typeof tapsOf>,
    sheet = {},
    season = biobuzz,
  ) {
    const { runs } = read(
      [{ taps, red: countsAfter(taps), ...sheet }],
      1,
      season,
    );
    return cycleTimesIn(season)(runs[0]!);
  }

  test("leaves out the transition, a corrected tap, a late correction and a tap after the buzzer", () => {
    const taps = tapsOf(
      [8, "autoTips", 1],
      [26, "autoTips", 2],
      [50, "teleopTips", 1],
      [55, "teleopTips", 2],
      [56, "teleopTips", 1],
      [60, "autoTips", 3],
      [75, "teleopTips", 2],
      [105, "teleopTips", 3],
      [158, "teleopTips", 4],
    );
    expect(cycles(taps)).toEqual([18, 25, 30]);
    expect(cycles(taps, { red: { teleopTips: 2 } })).toEqual([25]);
  });

  test("takes the pieces of one volley as one cycle", () => {
    const taps = tapsOf(
      [40, "teleopClassified", 1],
      [42, "teleopClassified", 2],
      [44, "teleopOverflow", 1],
      [52, "teleopClassified", 3],
    );
    expect(cycles(taps, {}, decode)).toEqual([12]);
  });
});

test("the figures of three runs", () => {
  const taps = tapsOf(
    [40, "teleopTips", 1],
    [60, "teleopTips", 2],
    [90, "teleopTips", 3],
  );
  const { runs } = read([
    { red: { autoTips: 1, teleopTips: 3 }, taps },
    { red: { teleopTips: 1, minorFouls: 3 } },
    { red: { autoTips: 2, teleopTips: 5 } },
  ]);
  expect(runFigures(biobuzz, runs, "championship")).toEqual({
    count: 3,
    best: 140,
    mean: 80,
    spread: 60,
    auto: 20,
    teleop: 60,
    given: 5,
    cycleSeconds: 25,
    bonuses: [
      { label: "Swarm", needs: "16 leave or park points", reached: 0 },
      { label: "Pollinator 1", needs: "4 tips", reached: 2 },
      { label: "Pollinator 2", needs: "7 tips", reached: 1 },
    ],
  });
});

test("a tag typed in two ways is one tag, and the latest comes first", () => {
  const tags = ["ana  and ben", "v1.2", "v12", undefined, "Ana and Ben"];
  const { runs } = read(tags.map((drivers) => ({ drivers })));
  expect(
    runsByTag(runs, "drivers").map((tag) => [tag.name, tag.runs.length]),
  ).toEqual([
    ["Ana and Ben", 2],
    ["v12", 1],
    ["v1.2", 1],
  ]);
});

describe("noise", () => {
  test("is the textbook interval for two equal samples", () => {
    // t = 2.306 for 8 degrees of freedom, and the standard error is 10.
    const [a, b] = [
      [10, 20, 30, 40, 50],
      [30, 40, 50, 60, 70],
    ];
    expect(noiseBetween(sampleOf(a), sampleOf(b))).toBeCloseTo(23.06);
    expect(differenceText(scoring("A", a), scoring("B", b))).toBe(
      "B averaged 20 points more than A. That is within the noise: with these runs, luck alone can make a gap of 24 points.",
    );
  });

  test.each([
    [[100], [20], /so few runs/],
    [[100, 101], [20, 21, 22, 23], /so few runs/],
    [[40, 40, 40], [60, 60, 60], /so few runs/],
    [[40, 40, 40, 40], [60, 60, 60, 60], /more than noise/],
    [[100, 104, 96], [20, 24, 16], /80 points more.*more than noise/],
    [[40, 40, 40, 40], [40, 40, 40, 40], /^A averaged the same as B.$/],
  ])("%j against %j", (a, b, words) => {
    expect(differenceText(scoring("A", a), scoring("B", b))).toMatch(words);
  });

  function calledReal(sizes: number[], chances: number[]) {
    const random = seededRandom(...sizes);
    const draw = (side: number) =>
      sampleOf(
        Array.from(
          { length: sizes[side]! },
          () => 20 * random.successes(6, chances[side]!),
        ),
      );
    const trials = Array.from({ length: 4000 }, () => {
      const [a, b] = [draw(0), draw(1)];
      return Math.abs(a.mean - b.mean) > (noiseBetween(a, b) ?? Infinity);
    });
    return trials.filter(Boolean).length / trials.length;
  }

  test.each([
    [3, 3],
    [3, 30],
    [4, 4],
    [5, 12],
    [20, 20],
  ])(
    "%i and %i runs of equal robots are told apart at most about 1 time in 20",
    (...sizes) => expect(calledReal(sizes, [0.6, 0.6])).toBeLessThan(0.056),
  );

  test("a robot that is 40 points better mostly shows in ten runs each", () => {
    expect(calledReal([10, 10], [0.4, 0.73])).toBeGreaterThan(0.9);
  });
});
