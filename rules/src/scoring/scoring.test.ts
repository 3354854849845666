import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { shippedSeasons, type Season } from "../season";
import {
  breakdownOf,
  emptyColumns,
  fitToSeason,
  maxOf,
  nearestBonus,
  rankingPoints,
  scoreMatch,
  setCounts,
  sheetNotes,
  sheetOutcomeText,
  sheetProblems,
  sheetTeams,
  sheetText,
  teamsByStation,
  worthOf,
  type Columns,
} from ".";

const [biobuzz, decode] = shippedSeasons() as [Season, Season];
const totals = (season: Season, sheet: Columns) => {
  const { red, blue } = scoreMatch(season, sheet);
  return [red.total, blue.total];
};

test("a contested flower pays its owner for the pieces and the other alliance for the bottom", () => {
  const red = setCounts(biobuzz, emptyColumns, "red", {
    flower1Pieces: 4,
    flower1Bottom: 1,
  });
  expect(totals(biobuzz, red)).toEqual([13, 0]);
  expect(
    totals(biobuzz, setCounts(biobuzz, red, "blue", { flower1Pieces: 5 })),
  ).toEqual([5, 10]);
});

test("a tie pays each alliance 1, and bonuses say what is missing", () => {
  const points = rankingPoints(biobuzz, {
    red: { autoTips: 1, teleopTips: 2 },
    blue: { teleopTips: 3 },
  })!;
  expect([points.red.total, points.blue.total]).toEqual([1, 1]);
  expect(nearestBonus(points.red)?.text).toBe("1 more tip for Pollinator 1");
});

test("a timed run earns its bonuses but no win, until the other side scores", () => {
  const read = (sheet) => [
    sheetOutcomeText(biobuzz, sheet),
    rankingPoints(biobuzz, sheet)!.red.total,
  ];
  const run = {
    mode: "practice",
    timerMode: "full",
    red: { teleopTips: 7 },
    blue: {},
  };
  expect(read(run)).toEqual(["No opponent", 2]);
  expect(read({ ...run, red: { majorFouls: 1 } })).toEqual(["No opponent", 0]);
  expect(read({ ...run, blue: { teleopTips: 1 } })).toEqual(["Red by 120", 5]);
  expect(read({ ...run, mode: "match" })).toEqual(["Red by 140", 5]);
});

test("an unannounced threshold earns nothing and says so", () => {
  const sheet = { red: { teleopTips: 7 }, blue: {} };
  expect(rankingPoints(biobuzz, sheet)!.red.total).toBe(5);
  const { red } = rankingPoints(biobuzz, sheet, "championship")!;
  expect(red.total).toBe(3);
  expect(red.bonuses[1]?.text).toBe("Pollinator 1: threshold not announced");
});

test("DECODE pays 10 more for both robots in base, which counts toward Movement", () => {
  const sheet = {
    red: { base1: 2, base2: 2 },
    blue: { base1: 2, base2: 1, leave1: 1 },
  };
  expect(totals(decode, sheet)).toEqual([30, 18]);
  expect(rankingPoints(decode, sheet)!.blue.total).toBe(1);
  const regional = rankingPoints(decode, sheet, "regional")!;
  expect([regional.red.total, regional.blue.total]).toEqual([4, 0]);
});

test("an implausible sheet gets notes and is still allowed", () => {
  const sheet = { red: { gardenPieces: 53, flower2Pieces: 4 }, blue: {} };
  expect(sheetNotes(biobuzz, sheet)).toEqual([
    "Flower 2 has an owner but no bottom nectar.",
    "57 pieces are counted, and the game has 56.",
  ]);
  expect(sheetProblems(biobuzz, sheet)).toEqual([]);
  expect(
    sheetNotes(biobuzz, {
      red: { flower2Pieces: 4 },
      blue: { flower2Bottom: 1 },
    }),
  ).toEqual([]);
});

test("a major foul worth 15 says 15 in the label, the breakdown and the total", () => {
  const sheet = { red: {}, blue: { majorFouls: 1 } };
  expect(
    worthOf(decode.elements.find(({ key }) => key === "majorFouls")!),
  ).toBe("gives 15");
  expect(breakdownOf(decode, sheet).slice(-2)).toEqual([
    { label: "Foul points received", red: 15, blue: 0 },
    { label: "Total", red: 15, blue: 0 },
  ]);
});

test("a sheet from before a correction is fitted to the corrected season", () => {
  expect(
    fitToSeason(decode, { red: { gone: 2, autoPattern: 12 }, blue: {} }),
  ).toEqual({ red: { autoPattern: 9 }, blue: {} });
});

test("a team stays at its station, until a program changes the list of teams", () => {
  const sheet = sheetTeams({ red: [undefined, 9], blue: [3, undefined] });
  expect(sheet).toEqual({
    redTeams: [9],
    blueTeams: [3],
    stations: { red2: 9, blue1: 3 },
  });
  expect(teamsByStation(sheet, "red")).toEqual([undefined, 9]);
  expect(teamsByStation({ ...sheet, redTeams: [9, 5] }, "red")).toEqual([9, 5]);
  expect(
    sheetTeams({ red: [9, undefined], blue: [] }).stations,
  ).toBeUndefined();
});

test("shared text names the match, teams and result", () => {
  expect(
    sheetText(biobuzz, {
      mode: "match",
      level: "qualification",
      matchNumber: 12,
      red: { autoTips: 1 },
      blue: {},
      redTeams: [1, 2],
      blueTeams: [],
      note: "",
    }),
  ).toContain(
    "BIOBUZZ · Match Q12\nRed (1, 2) 20 – Blue 0\nRed by 20\nAutonomous: 20–0",
  );
});

describe.each(shippedSeasons())("any $name sheet", (season) => {
  const edits = fc.array(
    fc.record({
      alliance: fc.constantFrom("red" as const, "blue" as const),
      element: fc.constantFrom(...season.elements),
      value: fc.integer({ min: -2, max: 14 }),
    }),
    { maxLength: 60, size: "max" },
  );
  const sheets = edits.map((list) =>
    list.reduce(
      (sheet, { alliance, element, value }) =>
        setCounts(season, sheet, alliance, { [element.key]: value }),
      emptyColumns,
    ),
  );
  const holds = (name: string, check: (now: Columns) => void) =>
    test(name, () => fc.assert(fc.property(sheets, check), { seed: 3 }));

  holds("is one that the server accepts", (now) => {
    expect(sheetProblems(season, now)).toEqual([]);
    expect(Object.values(now.red).every((value) => value > 0)).toBe(true);
  });
  holds("swaps its totals when the colours swap", (now) => {
    expect(totals(season, { red: now.blue, blue: now.red })).toEqual(
      totals(season, now).reverse(),
    );
  });
  holds("keeps the fouler's total after a foul", (now) => {
    for (const foul of season.elements.filter(
      ({ period }) => period === "penalty",
    ))
      expect(
        totals(
          season,
          setCounts(season, now, "red", { [foul.key]: maxOf(foul) }),
        )[0],
      ).toBe(totals(season, now)[0]);
  });
  holds("has a breakdown that adds up", (now) => {
    const [auto, teleop, endgame, own, received, total] = breakdownOf(
      season,
      now,
    ).map(({ red }) => red);
    expect([auto! + teleop! + endgame!, own! + received!]).toEqual([
      own,
      total,
    ]);
  });
});
