import { existsSync, readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { parseLineup, parseTeamList } from ".";
import { testOnEvents } from "../test/officialEvents";
import { formats } from "./test/formats";

const data = new URL("../../../../shared/data/", import.meta.url);
const read = (path) => readFileSync(new URL(path, data), "utf8");

const side = (total, more = {}) => ({
  total,
  foulPoints: total % 7,
  auto: 3,
  tiebreaks: { tips: 2 },
  ...more,
});
const madeUp = [
  {
    level: "qualification",
    number: 1,
    red: [11111, 97],
    blue: [3333, 4444],
    surrogates: [97],
    result: {
      red: side(0, { bonuses: [] }),
      blue: side(97, { bonuses: ["swarm"] }),
      disqualified: [3333],
    },
  },
  { level: "qualification", number: 2, red: [724, 5555], blue: [97, 6666] },
  {
    level: "playoff",
    number: 12,
    red: [724, 97],
    blue: [3333, 6666],
    result: { red: side(90), blue: side(90) },
  },
  { level: "playoff", number: 12, play: 2, red: [724, 97], blue: [3333, 6666] },
];

function expectReadBack({ write, holds }, matches, season) {
  const parsed = parseLineup(write(matches, season));
  const expected = matches.flatMap(holds);
  expect(parsed.matches).toEqual(expected);
  expect(
    parsed.problems.filter(({ reason }) => !reason.includes("has no partner")),
  ).toHaveLength(matches.length - expected.length);
}

describe.each(Object.entries(formats))("%s", (_, format) => {
  test("is read back whole", () => {
    expectReadBack(format, madeUp, "biobuzz-2026");
  });

  testOnEvents("gives back every match of every real event", (events) => {
    const place = ({ level, number, play = 1 }) =>
      (level === "playoff" ? 1e6 : 0) + number * 10 + play;
    for (const { season, matches } of events) {
      for (const match of matches) {
        match.surrogates &&= [...match.red, ...match.blue].filter((team) =>
          match.surrogates.includes(team),
        );
        // One season's record names no FTCScout key for its tiebreak.
        if (!season.ftcScout.tiebreaks)
          for (const alliance of ["red", "blue"])
            delete match.result[alliance].tiebreaks;
      }
      matches.sort((a, b) => place(a) - place(b));
      expectReadBack(format, matches, season.id);
    }
  });

  test("is named as matches when it is opened as a team list", () => {
    expect(parseTeamList(format.write(madeUp, "biobuzz-2026"))).toMatchObject({
      teams: [],
      problems: [{ reason: expect.stringContaining("list of matches") }],
    });
  });
});

test.skipIf(!existsSync(data))(
  "each sample file gives its expected matches (skipped without the files)",
  () => {
    for (const [name, expected] of Object.entries(
      JSON.parse(read("imports/expected.json")),
    )) {
      const { matches, problems } = parseLineup(read(`imports/${name}`));
      expect.soft(problems, name).toEqual([]);
      expect
        .soft(
          matches.map(({ date, time, ...match }) => match),
          name,
        )
        .toStrictEqual(expected);
    }
  },
);
