import { engine, launch, open, press, stored, type } from "./app";
import { shippedSeasons } from "@toolbox/rules/season";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import { useServerSeasons } from "../lib/storage/seasons";
import { rememberWorkspace } from "../lib/workspace/session";
import { recordOf, teammateSaves, workspace } from "./teammate";

const name = "score-sheets";
const tap = (label) =>
  act(async () => fireEvent.press(screen.getByLabelText(label)));
const shown = () =>
  ["red", "blue"].map(
    (side) => screen.getByTestId(`${side}-total`).props.children,
  );
const totals = (id) => [
  recordOf(name, id).redTotal,
  recordOf(name, id).blueTotal,
];

async function openSheet(red, blue) {
  await launch("/sheets");
  const id = v4();
  await act(() => engine().save(name, id, { red, blue }));
  await open(`/sheets/${id}`);
  return id;
}
async function save() {
  await tap("Save");
  await tap("Save sheet");
}

test("a tap left on a saved sheet is marked in the list, and joins a teammate's later save", async () => {
  const id = await openSheet(
    { teleopTips: 3, gardenPieces: 7 },
    { teleopTips: 2 },
  );
  await tap("Red End game In garden: add one");
  await tap("Back");
  await tap("Keep as a draft");
  await screen.findByText("Has unsaved changes");
  await teammateSaves(name, id, { blue: { teleopTips: 4 } });
  await open(`/sheets/${id}`);
  screen.getByText("Your unsaved changes are back.");
  await save();
  expect(totals(id)).toEqual([68, 80]);
  expect(recordOf(name, id).conflicts).toBeUndefined();
  expect(screen).toHavePathname("/sheets");
  expect(screen.queryByText("Has unsaved changes")).toBeNull();
});

test("a tap that was taken back gives way to a teammate, and one that wasn't keeps theirs as another version", async () => {
  const id = await openSheet({ teleopTips: 2 }, { teleopTips: 2 });
  await tap("Blue Tele-op Tips: add one");
  await tap("Red Tele-op Tips: add one");
  await tap("Undo");
  await teammateSaves(name, id, {
    red: { teleopTips: 5 },
    blue: { teleopTips: 5 },
  });
  expect(shown()).toEqual([100, 60]);
  await save();
  expect(recordOf(name, id).conflicts).toMatchObject([
    { field: "blue.teleopTips", value: 5 },
  ]);

  await press("button", /Has two versions/);
  await press("button", /Blue Tele-op Tips$/);
  expect(screen.queryByText("Keep both")).toBeNull();
  await tap(/^Use other/);
  expect(recordOf(name, id)).toMatchObject({
    blueTotal: 100,
    conflicts: [{ value: 3 }],
  });
});

test("a flower that two people gave to different sides has one owner", async () => {
  const id = await openSheet({ flower1Pieces: 2 }, {});
  await tap(/^Flowers:/);
  await tap("Flower 1 pieces: add one");
  await teammateSaves(name, id, { red: {}, blue: { flower1Pieces: 2 } });
  await save();
  expect(totals(id)).toEqual([6, 0]);
  expect(recordOf(name, id).conflicts).toMatchObject([
    { value: { "blue.flower1Pieces": 2 } },
  ]);
});

test("a sheet is saved in its own season when the team switches while Save is open", async () => {
  await launch("/calculator");
  await tap("Red Tele-op Tips: 0, enter a number");
  await tap("3");
  await tap("Blue Autonomous Leave, both");
  await tap("Save");
  await act(() =>
    rememberWorkspace({ ...workspace(), seasonId: "decode-2025" }),
  );
  screen.getByText("Save 60–6");
  screen.getByText("This will be saved in BIOBUZZ.", {
    includeHiddenElements: true,
  });
  await tap("Save sheet");
  expect(stored(name)).toMatchObject([
    { seasonId: "biobuzz-2026", redTotal: 60, blueTotal: 6 },
  ]);
  screen.getByLabelText("Red Autonomous Pattern: add one");
});

test("a match's sheet is saved in the competition where it began", async () => {
  await launch("/calculator");
  const [first, second] = [v4(), v4()];
  const choose = (id, title) =>
    teammateSaves("competitions", id, {
      name: title,
      date: "2027-01-09",
      chosenAt: new Date().toISOString(),
    });
  await choose(first, "Meet 1");
  await tap("Red Tele-op Tips: add one");
  await choose(second, "Meet 2");
  screen.getByText("This will be saved in Meet 1.");
  await tap("Save");
  await tap("Match");
  await type("Match number", "4");
  await tap("Save sheet");
  expect(stored(name)).toMatchObject([
    { competitionId: first, matchNumber: 4 },
  ]);
  await tap("Save");
  expect(screen.getByLabelText("Match number")).toHaveDisplayValue("5");
});

test("counts that the season briefly lacks outlast an edit of the note", async () => {
  const id = await openSheet(
    { teleopTips: 2, cellPieces: 7, gardenPieces: 8 },
    { autoTips: 1, cellPieces: 5, leave1: 1 },
  );
  const [season] = shippedSeasons();
  const elements = season.elements.filter(
    ({ key }) => !["teleopTips", "cellPieces"].includes(key),
  );
  await act(() =>
    useServerSeasons.update({ seasons: [{ ...season, elements }] }),
  );
  expect(shown()).toEqual([8, 23]);
  await tap("Save");
  await tap("Add teams or a note");
  await type("Note", "Checked");
  await tap("Save sheet");
  await act(() => useServerSeasons.update({ seasons: undefined }));
  await open(`/sheets/${id}`);
  expect(shown()).toEqual([62, 33]);
  expect(recordOf(name, id).note).toBe("Checked");
});

test("a draft outlives its sheet's deletion, and Discard has Undo", async () => {
  const id = await openSheet({ teleopTips: 1 }, {});
  await tap("Blue Tele-op Tips: add one");
  await tap("Back");
  await tap("Discard");
  expect(screen.queryByText("Has unsaved changes")).toBeNull();
  await tap("Undo: Changes discarded");
  await teammateSaves(name, id, { deleted: true });
  await press("button", /Deleted, but has unsaved changes/);
  screen.getByText(/Saving brings it back/);
  await save();
  expect(recordOf(name, id)).toMatchObject({
    deleted: false,
    redTotal: 20,
    blueTotal: 20,
  });
});
