import { describe, expect, test } from "vitest";
import { shippedSeasons } from "../season";
import { testOnEvents } from "../test/officialEvents";
import {
  latestPlayStart,
  lineupChanges,
  resultDetails,
  resultOfValues,
  resultText,
  resultValuesOf,
  teamsFormSchema,
  teamsValuesOf,
} from ".";

const season = shippedSeasons().find(({ id }) => id === "biobuzz-2026");
const q1 = { level: "qualification", number: 1, red: [1, 2], blue: [3, 4] };
const totals = (red, blue) => ({ red: { total: red }, blue: { total: blue } });
const full = {
  red: {
    total: 74,
    foulPoints: 5,
    auto: 20,
    bonuses: ["swarm"],
    tiebreaks: { tips: 2 },
  },
  blue: {
    total: 58,
    foulPoints: 0,
    auto: 0,
    bonuses: [],
    tiebreaks: { tips: 0 },
  },
  disqualified: [2],
};

describe("a result in words", () => {
  test("puts the reader's score, or else the winner's, first", () => {
    expect(resultText(q1, totals(58, 74))).toBe("Blue won 74–58");
    expect(resultText(q1, totals(58, 74), "red")).toBe("Lost 58–74");
    expect(resultText(q1, totals(0, 0), "blue")).toBe("Tied 0–0");
    expect(resultDetails(season, full.red)).toEqual([
      "Auto 20",
      "Tips 2",
      "5 from fouls",
      "Swarm",
    ]);
  });

  test("lets a disqualification decide only a playoff match", () => {
    expect(resultText(q1, full, "red")).toBe("Won 74–58");
    expect(resultText({ ...q1, level: "playoff" }, full, "red")).toBe(
      "Lost 74–58",
    );
  });
});

describe("the result form", () => {
  test("needs both totals, takes 0 as a score, and leaves empty boxes unknown", () => {
    expect(resultOfValues(season, { redTotal: "74" })).toBeUndefined();
    expect(
      resultOfValues(season, {
        redTotal: "74",
        blueTotal: "0",
        disqualified: [],
      }),
    ).toStrictEqual(totals(74, 0));
  });

  test("keeps a tiebreak that it doesn't show, and clears one that was erased", () => {
    const before = {
      ...full,
      red: { total: 74, tiebreaks: { tips: 2, newer: 9 } },
    };
    const values = {
      ...resultValuesOf(season, before),
      redTiebreak0: undefined,
    };
    expect(resultOfValues(season, values, before).red.tiebreaks).toEqual({
      newer: 9,
    });
  });

  testOnEvents(
    "and the teams form give back every official match unchanged",
    (events) => {
      for (const { season, matches } of events)
        for (const match of matches) {
          const { red, blue, surrogates = [], result } = match;
          expect(
            resultOfValues(season, resultValuesOf(season, result), result),
          ).toEqual(result);
          const parsed = teamsFormSchema.parse(teamsValuesOf(match));
          expect([parsed.red, parsed.blue, new Set(parsed.surrogates)]).toEqual(
            [red, blue, new Set(surrogates)],
          );
        }
    },
  );
});

test("the teams form names the station of each mistake", () => {
  const problems = (typed) =>
    teamsFormSchema
      .safeParse({ ...teamsValuesOf(q1), ...typed })
      .error?.issues.map(({ path, message }) => `${path}: ${message}`);
  expect(problems({ red2: " #０7 " })).toBeUndefined();
  expect(problems({ blue2: "1" })).toEqual([
    "blue2: 1 is in this match twice.",
  ]);
  expect(problems({ red1: "", red2: " " })).toEqual([
    "red1: An alliance needs a team.",
  ]);
  expect(problems({ red2: "1e3" })).toEqual([
    expect.stringMatching(/^red2: A team number/),
  ]);
});

describe("a paste", () => {
  const change = (stored, pasted) =>
    lineupChanges([{ ...q1, ...stored }], [{ ...q1, ...pasted }])[0];

  test("adds matches, results and details, and reports what it changes", () => {
    expect(lineupChanges([], [{ ...q1, result: full }])).toMatchObject([
      { result: "new" },
    ]);
    expect(change({}, { result: full })).toMatchObject({
      result: "new",
      teams: false,
    });
    expect(change({}, { blue: [3, 5] })).toMatchObject({
      teams: true,
      time: false,
    });
    expect(change({ time: "11:00" }, { time: "11:30" })).toMatchObject({
      time: true,
    });
    expect(change({ result: totals(74, 58) }, { result: full })).toMatchObject({
      result: "details",
      match: { result: full },
    });
  });

  test("never wipes a fuller result, but a corrected score drops the old details", () => {
    expect(change({ result: full }, {})).toBeUndefined();
    expect(
      change({ result: full }, { result: totals(74, 58) }),
    ).toBeUndefined();
    const corrected = change({ result: full }, { result: totals(94, 58) });
    expect([corrected.result, corrected.match.result]).toEqual([
      "changed",
      totals(94, 58),
    ]);
  });

  test("keeps a scheduled time beside a result's actual one", () => {
    const played = { date: "2026-11-08", time: "11:16", result: full };
    expect(change({ time: "11:00" }, played).match).toEqual({
      ...q1,
      result: full,
    });
    expect(change({}, played).match.time).toBe("11:16");
  });

  test("keeps the two robots that played when it lists their whole alliance", () => {
    expect(change({}, { red: [1, 2, 9] })).toBeUndefined();
    expect(change({ red: [1, 2, 9] }, {}).match.red).toEqual([1, 2]);
  });

  testOnEvents("of the same event again changes nothing", (events) => {
    for (const { matches } of events)
      expect(lineupChanges(matches, matches)).toEqual([]);
  });
});

test("a replay that was already scouted begins shortly before its entries", () => {
  const at = (time) => ({ startedAt: `2026-11-07T${time}.000Z` });
  expect(latestPlayStart([])).toBeUndefined();
  expect(latestPlayStart([at("16:00:00"), at("16:00:20")])).toBeUndefined();
  expect(
    latestPlayStart([at("16:00:00"), at("18:00:00"), at("17:59:50")]),
  ).toBe(at("17:58:30").startedAt);
});
