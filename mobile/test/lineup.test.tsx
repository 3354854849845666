import { launch, open, stored, type } from "./app";
import { arrive, q, sees, tap, totals } from "./meet";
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
