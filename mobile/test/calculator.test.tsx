import { engine, launch, open, stored, type } from "./app";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { matchId } from "@toolbox/rules/records";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import { tap } from "./tap";
import { restart, teammateSaves } from "./teammate";

const name = "score-sheets";
const rankingPoints = () =>
  screen.queryAllByText(/^\d+ RP$/).map(({ props }) => props.children);
const openSaved = () => open(`/sheets/${stored(name).at(-1).id}`);
const redTip = "Red Tele-op Tips: add one";

async function goTo(tier) {
  const id = v4();
  const chosenAt = new Date().toISOString();
  await teammateSaves("competitions", id, { name: tier, tier, chosenAt });
  return id;
}

beforeEach(() => launch("/calculator"));

test.each(["Practice", "Playoff"])(
  "a sheet shows its season and level, and the one after a %s match has ranking points",
  async (level) => {
    screen.getByText("BIOBUZZ · Practice run");
    await tap(redTip, "Save", "Match", level, "Keep scoring");
    screen.getByText(`BIOBUZZ · ${level} match`);
    expect(rankingPoints()).toEqual([]);
    await tap("Reset", redTip);
    expect(rankingPoints()).toEqual(["3 RP", "0 RP"]);
    await tap("Save", level);
    await type("Match number", "3");
    await tap("Save sheet", redTip);
    screen.getByText("BIOBUZZ · Qualification match");
    expect(rankingPoints()).toEqual(["3 RP", "0 RP"]);
  },
);

test("a blank sheet is no tie, and saving it asks", async () => {
  expect(rankingPoints()).toEqual([]);
  await tap(/No score. Show the breakdown/);
  expect(screen.queryByText(/RP|Tie/)).toBeNull();
  await tap("Close", "Save");
  screen.getByText("Save a blank sheet?");
  expect(screen.queryByLabelText("Save sheet")).toBeNull();
  await tap("Save it blank");
  expect(stored(name)).toMatchObject([{ redTotal: 0, blueTotal: 0 }]);
});

test("a saved run keeps its ranking points when the team moves to another tier", async () => {
  await goTo("regular");
  await tap("Red Tele-op Tips: 0, enter a number", "4", "Save", "Save sheet");
  await goTo("championship");
  await tap("Red Tele-op Tips: 0, enter a number", "4");
  expect(rankingPoints()).toEqual(["3 RP", "0 RP"]);
  await openSaved();
  expect(rankingPoints()).toEqual(["4 RP", "0 RP"]);
  await tap(redTip, "Save", "Save sheet");
  expect(stored(name)).toMatchObject([{ tier: "regular", redTotal: 100 }]);
});

test("Reset clears the note and teams, and Undo brings them back", async () => {
  await tap("Save", "Add teams or a note");
  await type("Note", "Jammed");
  await type("Blue 1", "77");
  await tap("Keep scoring", "Reset", "Undo", "Save");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Jammed");
  expect(screen.getByLabelText("Blue 1")).toHaveDisplayValue("77");
  await tap("Keep scoring", "Reset", redTip, "Save", "Save sheet");
  expect(stored(name)).toMatchObject([{ note: "", blueTeams: [] }]);
});

test("an opened sheet shows its date, its whole note, and a team in Red 2 where it was typed", async () => {
  const note = `${"The intake jammed twice. ".repeat(12)}Fixed.`;
  await tap(redTip, "Save", "Add teams or a note");
  await type("Red 2", "16464");
  await type("Note", note);
  await tap("Save sheet");
  expect(stored(name)).toMatchObject([{ redTeams: [16464] }]);
  await openSaved();
  screen.getByText("Red 2: 16464");
  screen.getByText(note);
  screen.getByText(new RegExp(`${new Date().getDate()}, \\d{4}, \\d+:\\d\\d`));
  await tap("Save");
  expect(screen.getByLabelText("Red 2")).toHaveDisplayValue("16464");
  await type("Red 1", "5");
  await tap("Save sheet");
  expect(stored(name)[0].redTeams).toEqual([5, 16464]);
  expect(stored(name)[0].stations).toBeUndefined();
  expect(stored(name)[0].conflicts).toBeUndefined();
});

test("bottom nectar in an unowned flower gets a note", async () => {
  await tap(/^Flowers:/, "Blue End game Flower 2 bottom nectar");
  screen.getByText("Flower 2 has bottom nectar but no owner.");
});

test("a playoff's second play has its own teams and sheet, and keeps its play through an edit", async () => {
  const competitionId = await goTo("regular");
  const match = {
    level: "playoff",
    number: 5,
    play: 2,
    red: [1, 2],
    blue: [3, 4],
  };
  await act(async () => {
    await engine().save("matches", matchId(competitionId, match), {
      ...match,
      competitionId,
    });
    await engine().save(name, v4(), {
      mode: "match",
      level: "playoff",
      matchNumber: 5,
      competitionId,
    });
  });
  await tap(redTip, "Save", "Match", "Playoff");
  await type("Match number", "5");
  screen.getByText(/M5 is already saved/);
  await tap("2nd", "Save sheet");
  await openSaved();
  screen.getByText("Match M5.2");
  await tap(redTip, "Save", "Playoff", "Save sheet");
  expect(stored(name)[1]).toMatchObject({
    play: 2,
    redTeams: [1, 2],
    redTotal: 40,
  });
});

test("a run that scores both alliances says which side was ours", async () => {
  await tap(redTip, redTip, "Blue Tele-op Tips: add one", "Save");
  expect(screen.getByRole("radio", { name: "Red 40" })).toBeChecked();
  await tap("Blue 20", "Save sheet", "Saved sheets");
  screen.getByText("Today: 1 run, best 20");
});

test("a tap redraws its own cell and the totals, and nothing else", async () => {
  await tap(redTip, redTip);
  // A view that is drawn again gets new props.
  const views = () =>
    screen.UNSAFE_root.findAll((node) => typeof node.type === "string");
  const before = new Set(views().map(({ props }) => props));
  await tap(redTip);
  const redrawn = views().filter(({ props }) => !before.has(props));
  expect(
    redrawn.flatMap(
      ({ props }) => props["aria-label"] ?? props.accessibilityLabel ?? [],
    ),
  ).toEqual([
    "Red 60, Blue 0. Red by 60. Show the breakdown",
    "Red Tele-op Tips: 3, enter a number",
  ]);
  expect(
    redrawn
      .filter((node) => node.type === "Text")
      .map(({ props }) => props.children),
  ).toEqual([60, "Red by 60", "Red 60", 3]);
  expect(redrawn.length).toBeLessThanOrEqual(12);
  expect(before.size).toBeGreaterThan(200);
});

test("a tap is one small write however long the history is, and Undo outlasts a restart", async () => {
  const key = screen.getByLabelText(redTip);
  await act(async () => {
    for (let made = 0; made < 210; made++) fireEvent.press(key);
  });
  await restart();
  await open("/calculator");
  AsyncStorage.multiSet.mockClear();
  await tap(redTip);
  expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
  const [entries] = AsyncStorage.multiSet.mock.lastCall;
  expect(entries.map(([, text]) => text).join("").length).toBeLessThan(300);
  await tap("Undo", "Undo", "Undo");
  screen.getByLabelText("Red Tele-op Tips: 208, enter a number");
});
