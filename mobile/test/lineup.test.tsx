import { launch, open, press, stored, type } from "./app";
import { arrive, button, q, sees, tap, totals } from "./meet";
import { tap as tapLabels } from "./tap";
import { restart } from "./teammate";

beforeEach(() => launch());

test("a second paste previews only what it changes, with UTC times on the venue's clock", async () => {
  const detailed = { red: { total: 74, auto: 20 }, blue: { total: 58 } };
  await arrive(
    [q(1, { time: "11:00", result: detailed }), q(2, { result: totals(1, 2) })],
    undefined,
    {
      timeZone: "Asia/Tokyo",
    },
  );
  const row = (matchNumber, scoreRedFinal, scoreBlueFinal) => ({
    tournamentLevel: "QUALIFICATION",
    matchNumber,
    actualStartTime: "2027-01-09T02:16:00Z",
    scoreRedFinal,
    scoreBlueFinal,
    teams: Object.entries({ Red1: 11, Red2: 22, Blue1: 33, Blue2: 4321 }).map(
      ([station, teamNumber]) => ({ station, teamNumber }),
    ),
  });
  const file = JSON.stringify({ matches: [row(1, 74, 58), row(2, 10, 20)] });
  await open("/lineup/paste");
  await type("Matches or results", file);
  await sees("1 changed result: Q2");
  await sees("Q2 was red 1, blue 2");
  await tap("Save 1 match");
  expect(stored("matches")).toMatchObject([
    { time: "11:00", result: detailed },
    { time: "11:16", result: totals(10, 20) },
  ]);
  await open("/lineup/paste");
  await type("Matches or results", file.padEnd(40_000));
  await sees("2 matches read");
  await sees("Nothing new");
});

test("a typed line-up outlasts a restart, and a correction keeps the match's result", async () => {
  const result = totals(1, 2);
  await arrive(
    [q(1, { surrogates: [22], result }), q(2, { red: [], blue: [] })],
    undefined,
    { roster: { 555: {} } },
  );
  await open("/lineup/type");
  await tapLabels(
    /^Q1 start/,
    "9",
    "7 minutes per match",
    /^Q1 Red 2/,
    "Team 555",
  );
  await tapLabels("Team 11", "Surrogate", "7", "2");
  await restart();
  await open("/lineup/type");
  await tapLabels("4", "Next", "Team 33", "Team 4321");
  expect(stored("matches")).toMatchObject([
    { red: [11, 555], surrogates: [555], time: "09:00", result },
    { red: [11, 724], blue: [33, 4321], surrogates: [11], time: "09:07" },
  ]);
  await tapLabels(/^Q2 Red 1/, "Surrogate");
  expect(stored("matches")[1].surrogates ?? []).toEqual([]);
});

test.each([
  ["whole", [], "5-0-0"],
  ["cut off", ["The line-up goes on with Q9"], "6-0-0"],
])(
  "a paste that ends with two teams a match ahead can be %s",
  async (_, ticks, record) => {
    await arrive([]);
    const rows = [
      "1 2 3 4",
      "1 5 6 2",
      "3 4 5 6",
      "1 3 2 5",
      "1 4 6 3",
      "2 4 5 6",
      "1 6 2 3",
      "1 4 2 5",
    ];
    await open("/lineup/paste");
    await type(
      "Matches or results",
      [
        "Match,Red 1,Red 2,Blue 1,Blue 2,Red score,Blue score",
        ...rows.map(
          (row, at) =>
            `Q${at + 1},${row.split(" ").map((team) => team.repeat(4))},30,20`,
        ),
      ].join("\n"),
    );
    await sees(/the third match of 1111 and 2222/);
    for (const tick of ticks) await press("checkbox", tick);
    await tap("Save 8 matches");
    await open("/standings");
    await button(new RegExp(`1111, .*${record}`));
  },
);
