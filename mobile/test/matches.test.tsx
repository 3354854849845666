import { engine, launch, open, press, type } from "./app";
import {
  arrive,
  button,
  q,
  save,
  scout,
  seasonId,
  sees,
  tap,
  totals,
} from "./meet";
import { workspace } from "./teammate";
import { contentsOf } from "@toolbox/rules/competition";
import { teamScoutId } from "@toolbox/rules/records";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import { printPage } from "../lib/device/print";

jest.mock("../lib/device/print", () => ({
  printPage: jest.fn(async () => {}),
}));

const inside = (id) =>
  contentsOf(engine().store.getState().records, {
    seasonId,
    competitionId: id,
  });

beforeEach(() => launch());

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
