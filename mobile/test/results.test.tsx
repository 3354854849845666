import { launch, open, press } from "./app";
import { arrive, button, q, scout, sees, tap, totals } from "./meet";
import { recordOf, restart, teammateSaves } from "./teammate";
import { router } from "expo-router";
import { screen } from "expo-router/testing-library";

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
