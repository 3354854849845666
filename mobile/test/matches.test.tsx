import { engine, launch, open, press, slowly, stored, type } from "./app";
import { recordOf, restart, teammateSaves, workspace } from "./teammate";
import { contentsOf, lineupEdits } from "@toolbox/rules/competition";
import { rateTeams } from "@toolbox/rules/rating";
import { competitionId, matchId, teamScoutId } from "@toolbox/rules/records";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import { printPage } from "../lib/device/print";

jest.mock("../lib/device/print", () => ({
  printPage: jest.fn(async () => {}),
}));

jest.mock("../../rules/src/rating/rateTeams", () => {
  const real = jest.requireActual("../../rules/src/rating/rateTeams");
  return { ...real, rateTeams: jest.fn(real.rateTeams) };
});

const seasonId = "biobuzz-2026";
const totals = (red, blue) => ({ red: { total: red }, blue: { total: blue } });
const q = (number, more = {}) => ({
  level: "qualification",
  number,
  red: [11, 22],
  blue: [33, 4321],
  ...more,
});
const sees = (text) => screen.findByText(text, {}, slowly);
const button = (name) => screen.findByRole("button", { name }, slowly);
const save = (...edit) => act(() => engine().save(...edit));
const inside = (id) =>
  contentsOf(engine().store.getState().records, {
    seasonId,
    competitionId: id,
  });

async function tap(...keys) {
  for (const key of keys) await press("button", String(key));
}

/** Adds a competition and goes there. Gives its id, then those of its matches. */
async function arrive(matches, date = "2027-01-09", more = {}) {
  const id = competitionId(seasonId, date, date);
  await save("competitions", id, {
    name: `Meet ${date}`,
    date,
    chosenAt: `${date}T00:00:00.000Z`,
    ...more,
  });
  await act(() =>
    engine().saveBatch(
      lineupEdits(engine().store.getState().records, id, matches),
    ),
  );
  return [id, ...matches.map((match) => matchId(id, match))];
}

const scout = (competitionId, teamNumber, more = {}) =>
  save("match-scouts", v4(), {
    competitionId,
    teamNumber,
    matchNumber: 1,
    alliance: teamNumber > 22 ? "blue" : "red",
    events: [{ t: 3, period: "auto", key: "hit", count: 3 }],
    ...more,
  });

beforeEach(() => launch(undefined, { offer: Offer }));

function Offer() {
  const { ResultOffer } = require("../lib/features/matches");
  return <ResultOffer onOpen={(id) => router.push(`/matches/${id}/result`)} />;
}

test("the offer comes with a match's first entry, and goes with its result", async () => {
  const [id] = await arrive([q(1), q(2)]);
  await open("/offer");
  expect(screen.queryByText(/^Enter/)).toBeNull();
  await scout(id, 11);
  await tap("Enter Q1’s result", 2, 0, "Next", 1, 5, "Save");
  await button("Undo: Q1: red 20, blue 15");
  expect(screen.queryByText(/^Enter/)).toBeNull();
});

test("a replay that is marked after it was scouted keeps the new play's entry", async () => {
  const [id, first] = await arrive([q(1)]);
  const ago = (minutes) => ({
    startedAt: new Date(Date.now() - minutes * 60_000).toISOString(),
  });
  await scout(id, 11, ago(60));
  await scout(id, 11, ago(5));
  await open(`/matches/${first}`);
  await tap("Print or correct Q1");
  await press("button", /^The replay is already scouted/);
  await sees("Replayed, not counted");
  await sees("No stops in 1 match");
});

test("a far-off total gets a question, and an impossible detail another", async () => {
  const played = [1, 2, 3].map((number) =>
    q(number, { result: totals(18 + number, 25) }),
  );
  const id = (await arrive([...played, q(4)])).at(-1);
  await open("/matches");
  await tap("Enter Q4’s result", 1, 8, 0, 2, 6, "Save");
  await sees(/Is 180 right/);
  await tap("Change it", 1, 8, "Details (optional)");
  await press("radio", /^Blue auto points/);
  await tap(9, 9, "Save");
  await sees(/Blue has 99 points in auto/);
  await tap("Change it", "Erase");
  await press("checkbox", "Blue earned Swarm");
  await press("checkbox", "22 was disqualified");
  await tap("Save");
  expect(recordOf("matches", id).result).toEqual({
    red: { total: 18, bonuses: [] },
    blue: { total: 26, auto: 9, bonuses: ["swarm"] },
    disqualified: [22],
  });
  await button(/^Q4, our match.*Won 26–18/);
  await press("button", /^Undo/);
  expect(recordOf("matches", id).result).toBeUndefined();
});

test("typed digits outlast a restart, keep a teammate's details, and ask before replacing their totals", async () => {
  const [, first, second] = await arrive([q(1), q(2)]);
  const theirs = { red: { total: 74, auto: 20 }, blue: { total: 58 } };
  await open(`/matches/${first}/result`);
  await tap(7);
  await teammateSaves("matches", first, { result: theirs });
  await tap(4, "Next", 5, 8, "Save");
  expect(recordOf("matches", first).result).toEqual(theirs);

  await open(`/matches/${second}/result`);
  await tap(7, 0, "Next", 5, 8);
  await restart();
  await teammateSaves("matches", second, { result: theirs });
  await open(`/matches/${second}/result`);
  await tap("Save");
  await sees("It has already been entered as red 74, blue 58.");
  await tap("Save as typed");
  expect(recordOf("matches", second).result.red.total).toBe(70);
});

test("a briefing has no forecast without data, then briefs, prints, and shows a sheet standing in", async () => {
  const [id, , next] = await arrive([q(1), q(2)]);
  await open(`/matches/${next}`);
  await sees("No forecast yet");
  expect(screen.queryByText(/%|±/)).toBeNull();

  for (const teamNumber of [33, 4321])
    await save("team-scouts", teamScoutId(workspace().id, teamNumber), {
      teamNumber,
      answers: { [seasonId]: { autoStart: "Rear" } },
    });
  await scout(id, 33, { comments: "Jams <b>a lot" });
  await scout(id, 11, { noShow: true });
  await sees(/^Likely win/);
  await sees("33’s auto starts left, as ours does.");
  await sees("No-show in Q1");
  await sees("Needs 4 tips");
  await tap("Print or correct Q2", "Print the briefing");
  expect(printPage.mock.calls[0][0]).toMatch(
    /Q2 · our match.*Likely win.*Q1: Jams &#60;b&#62;a lot/s,
  );
  await button("New plan");
  await save("plans", v4(), { name: "Ours", matchId: next });
  await button("Open plan");

  await press("button", /^33/);
  await press("button", /No result, with 4321/);
  await sees("What scouts saw");
  await save("score-sheets", v4(), {
    competitionId: id,
    mode: "match",
    matchNumber: 1,
    red: { autoTips: 1 },
  });
  await sees("A calculator sheet stands in");
  await sees(/^Lost 0–\d+/);
  expect(screen.getAllByLabelText(/^Timeline/)).toHaveLength(2);
});

test("a match of a merged competition is corrected, replayed, and deleted with Undo", async () => {
  const [merged] = await arrive(
    [q(1, { time: "11:00", result: totals(30, 20) })],
    "2027-01-08",
  );
  await scout(merged, 11);
  const [kept] = await arrive([]);
  await save("competitions", merged, { mergedInto: kept });
  jest.setSystemTime(Date.now() + 60_000);
  await open("/matches");
  await press("button", /^Q1,/);
  await tap("Print or correct Q1", "Correct teams or time");
  await type("Red 2", "33");
  await tap("Save");
  await sees("33 is in this match twice.");
  await type("Red 2", "55");
  await press("checkbox", "55 is a surrogate");
  await press("checkbox", "It has a start time");
  await tap("Save");
  const [corrected] = inside(kept).matches;
  expect(corrected).toMatchObject({
    red: [11, 55],
    surrogates: [55],
    result: totals(30, 20),
  });
  expect(corrected.time).toBeUndefined();

  await tap("Print or correct Q1");
  await press("button", /^Mark as replayed/);
  await sees("No forecast yet");
  await sees("Replayed, not counted");
  await tap("Enter result", 5, "Next", 9, "Save");
  await sees("Won 9–5");

  await tap("Print or correct Q1");
  await press("button", /^Delete the match/);
  await sees("No line-up yet");
  await press("button", /^Undo/);
  await button(/^Q1.*Red 11 and 55.*Won 9–5/);
});

test("standings say what they lack, project, follow the posted order until it is outdated, and count league meets", async () => {
  await arrive(
    [1, 2, 3].map((number) => q(number, { result: totals(5, 90) })),
    "2027-01-02",
  );
  const [, , second] = await arrive([
    q(1, { result: totals(30, 20) }),
    q(2),
    q(3),
  ]);
  await open("/standings");
  await sees("We are 4th of 4");
  await sees("Missing: bonuses of 1, foul points of 1");
  await button(
    /^1st: 11, Ranking points: 3.00 \(1-0-0\), Likely finish: .*Leads an alliance: .?\d+%/,
  );

  await tap("Posted order");
  await press("checkbox", "4321");
  await tap("Save");
  await sees("We are 1st of 4");
  await teammateSaves("matches", second, { result: totals(30, 20) });
  await sees("We are 4th of 4");
  await sees(/replaced the order posted after Q1/);

  await tap("League meets");
  await press("checkbox", "Meet 2027-01-02");
  await tap("Save");
  await sees("We are 2nd of 4");
  await button(/^2nd: 4321, our team, Ranking points: 0.75/);
});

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

test("screens share one rating, which waits while they are covered and ignores what it doesn't rest on", async () => {
  const [id] = await arrive([q(1, { result: totals(30, 20) }), q(2)]);
  await open("/matches");
  await button(/^Q2.*%/);
  rateTeams.mockClear();
  await press("button", /^Q2,/);
  await save("team-scouts", teamScoutId(workspace().id, 11), {
    teamNumber: 11,
  });
  await save("competitions", id, { name: "Renamed" });
  await open("/timer");
  await scout(id, 11);
  await scout(id, 22);
  expect(rateTeams).not.toHaveBeenCalled();
  await act(async () => router.back());
  await act(async () => router.back());
  expect(rateTeams).toHaveBeenCalledTimes(1);
});

test("the next match is marked Now only when it is near, on its own day", async () => {
  await arrive([q(1, { time: "11:00" })], "2027-01-09", { timeZone: "UTC" });
  const marked = [];
  for (const time of ["09T09:00", "09T10:55", "12T10:55"]) {
    jest.setSystemTime(Date.parse(`2027-01-${time}Z`));
    await open("/matches");
    await button(/^Q1,/);
    marked.push(screen.queryByText("Now") !== null);
    await act(async () => router.back());
  }
  expect(marked).toEqual([false, true, false]);
});

test("before our first match we have no rank, Schedule leads to its briefing, and another's briefing to scouting it", async () => {
  const others = { blue: [33, 44] };
  const [, , , third, ours] = await arrive([
    q(1, { ...others, result: totals(30, 20) }),
    q(2, others),
    q(3, others),
    q(4),
  ]);
  await open("/standings");
  await sees("After Q1");
  expect(screen.queryByText(/^We are/)).toBeNull();
  await open(`/schedule/${ours}`);
  await tap("Briefing");
  await button("New plan");
  await open(`/matches/${third}`);
  await tap("Scout it");
  await sees(/^Q3 · (Red|Blue) \d$/);
  await act(async () => router.dismissAll());
  await button(/^Scout Q2 ·/);
});
