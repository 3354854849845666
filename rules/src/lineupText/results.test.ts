import { expect, test } from "vitest";
import { parseLineup } from ".";
import { ownCsv } from "./test/tables";

const stations = "Red 1,Red 2,Blue 1,Blue 2";
const teams = "11111,22222,33333,44444";
const table = (headings, cells, options?) =>
  parseLineup(`Match,${headings},${stations}\n1,${cells},${teams}`, options);

test.each([
  ["Queue Time,Start Time", "10:15,10:30", "10:30"],
  ["Actual Start,Scheduled,End Time", "10:41,10:30,10:44", "10:30"],
  ["Queue,Uhrzeit", "10:15,10:30 Uhr", "10:30"],
  ["When", "Sat 12/5 - 10:30 AM", "10:30"],
  ["Start Date,Time", "2026-11-21,10:30 - 10:37", "10:30"],
  ["Queue Time", "10:15", undefined],
  ["Remarks", "lunch at 12:30", undefined],
])("under %s, %s starts at %s", (headings, cells, time) => {
  const { matches, problems } = table(headings, cells);
  expect([matches[0].time, problems]).toEqual([time, []]);
});

test.each([
  table("Aufruf,Beginn", "10:15,10:30"),
  parseLineup("Q1 10:15 10:30 1111 2222 3333 4444"),
])(
  "of two unnamed times neither is taken, and that is reported %#",
  ({ matches, problems }) => {
    expect(matches.map(({ time }) => time)).toEqual([undefined]);
    expect(problems).toMatchObject([
      { reason: expect.stringContaining("Times were left out") },
    ]);
  },
);

test("a team's number that is split in several rows is never read as another team", () => {
  const split = [7, 8, 9].map(
    (n) => `Q${n} 3:0${n} PM 5555 1 1111 18888 13333`,
  );
  const { matches, problems } = parseLineup(
    [ownCsv.replaceAll(",", " "), ...split].join("\n"),
  );
  expect(matches).toHaveLength(6);
  expect(problems.map(({ line }) => line)).toEqual([8, 9, 10]);
});

test.each([
  `Match,${stations},Blue Score,Red Score\nQ1,${teams},51,84`,
  `Match,${stations},Red Score,Blue Score\nQ1,${teams},84,51`.replaceAll(
    ",",
    "\n",
  ),
  `Match,${stations},Red Score,Blue Score\nQ1,${teams},84,51`.replaceAll(
    ",",
    " ",
  ),
  `Match,${stations},Red Score,Blue Score\nQ1,11111,A,22222,B,33333,C,44444,D,84,51`,
  `Match,Red,,Blue,,Score\n1,${teams},84 - 51`,
  "Match,Blue,Red,Result\n1,33333 & 44444,11111 & 22222,51-84 R",
  "Q1 84-51 11111 22222 33333 44444",
])("red wins 84 to 51 in %j", (text) => {
  expect(parseLineup(text)).toEqual({
    problems: [],
    matches: [
      {
        level: "qualification",
        number: 1,
        red: [11111, 22222],
        blue: [33333, 44444],
        result: { red: { total: 84 }, blue: { total: 51 } },
      },
    ],
  });
});

test.each(["84-51 B", "5-Dec"])(
  "the score %s is left out and reported",
  (score) => {
    const { matches, problems } = table("Score", score);
    expect(matches.map(({ result }) => result)).toEqual([undefined]);
    expect(problems[0].reason).toContain(score);
  },
);

test("a field's number at the end of every row is not part of a team's", () => {
  const rows = [1, 2, 3].map(
    (n) => `${n},10:0${n} - 10:09,1111,2222,3333,4444,1`,
  );
  expect(parseLineup(rows.join("\n"))).toMatchObject({
    problems: [],
    matches: [1, 2, 3].map((n) => ({ time: `10:0${n}`, blue: [3333, 4444] })),
  });
});

test("a third team is kept where nothing says who sat out", () => {
  expect(
    parseLineup(
      "Match,Red 1,Red 2,Red 3,Blue 1,Blue 2,Blue 3\nM1,11,22,33,44,55,-",
    ).matches,
  ).toMatchObject([{ red: [11, 22, 33], blue: [44, 55] }]);
});

test.each([
  [
    ["F-2", "F-1"],
    ["1", "2"],
  ],
  [
    ["F-1", "SF1-1"],
    ["1", "7"],
  ],
  [
    ["Match 3", "Match 3 Tiebreaker", "Match 3 Tiebreaker 2"],
    ["3", "3.2", "3.3"],
  ],
])("%j are the playoff matches %j", (names, expected) => {
  const { matches } = parseLineup(
    names.map((name) => `${name},${teams}`).join("\n"),
  );
  expect(
    matches.map(
      ({ level, number, play }) =>
        `${level} ${number}${play ? `.${play}` : ""}`,
    ),
  ).toEqual(expected.map((name) => `playoff ${name}`));
});

test("FTCScout's resting third team is dropped, and its times need the venue's zone", () => {
  const text = JSON.stringify([
    {
      id: 20002,
      tournamentLevel: "Finals",
      scheduledStartTime: "2026-12-06T00:03:00.000Z",
      scores: null,
      teams: ["Red", "Blue"].flatMap((alliance, side) =>
        ["NotOnField", "Two", "One"].map((station, at) => ({
          alliance,
          station,
          teamNumber: 3 * side + at + 1,
        })),
      ),
    },
  ]);
  const match = { level: "playoff", number: 2, red: [3, 2], blue: [6, 5] };
  expect(parseLineup(text).matches).toEqual([match]);
  expect(parseLineup(text, { timeZone: "Nowhere" }).matches).toEqual([match]);
  expect(parseLineup(text, { timeZone: "America/Detroit" }).matches).toEqual([
    { ...match, date: "2026-12-05", time: "19:03" },
  ]);
});
