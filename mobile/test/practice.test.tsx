import { engine, launch, open, stored, type } from "./app";
import { demoRuns } from "@toolbox/rules/demo";
import { shippedSeasons } from "@toolbox/rules/season";
import { play } from "expo-audio";
import { printAsync } from "expo-print";
import { act, screen } from "expo-router/testing-library";
import { v4 } from "uuid";
import { rememberWorkspace } from "../lib/workspace/session";
import { tap } from "./tap";
import { restart, workspace } from "./teammate";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));

const name = "score-sheets";
/** As a locked phone does: the clock moves on, and no timer fires until the end. */
async function wait(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000 - 100);
  await act(async () => jest.advanceTimersByTime(100));
}
const saveSheets = (sheets) =>
  act(() =>
    engine().saveBatch(sheets.map((change) => ({ name, id: v4(), change }))),
  );
const [autoTip, teleopTip] = [
  /^Autonomous Tips.*add one/,
  /^Tele-op Tips.*add one/,
];

test("a run takes Start, its scoring taps and one Save, and outlasts a lock and a restart", async () => {
  await launch("/practice");
  expect(await screen.findByLabelText(autoTip)).toBeDisabled();
  play.mockClear();
  await tap("Start");
  expect(play).toHaveBeenCalledTimes(1);
  expect(screen.queryByLabelText(teleopTip)).toBeNull();
  await wait(5);
  await tap("Autonomous Leave, robot 1");
  await wait(27);
  await tap(autoTip);
  await wait(18);
  await tap(teleopTip, /^Penalties Minor fouls.*add one/, teleopTip);
  for (const neighbour of [
    "Save and go again",
    "Discard this run",
    "Tag this run",
  ])
    expect(screen.getByLabelText(neighbour)).toBeDisabled();

  await restart();
  await open("/practice");
  await screen.findByLabelText("Tele-op Tips: 2, add one");
  await tap("Undo", "Autonomous Leave, robot 1");
  await wait(200);
  screen.getByText("Time is up");
  await tap(
    /^End game In cell.*add one/,
    /^End game In cell.*add one/,
    "End game In cell: remove one",
  );
  await tap("End game Flower 1 bottom nectar", "Save and go again");

  const [sheet, second] = stored(name);
  expect(second).toBeUndefined();
  expect(sheet).toMatchObject({
    mode: "practice",
    timerMode: "full",
    redTotal: 47,
    blueTotal: 5,
  });
  expect(sheet.taps.map(Object.values)).toEqual([
    [5, "leave1", 1],
    [32, "autoTips", 1],
    [50, "teleopTips", 1],
    [50, "minorFouls", 1],
    [expect.any(Number), "leave1", 0],
    [158, "cellPieces", 1],
    [158, "cellPieces", 2],
    [158, "cellPieces", 1],
    [158, "flower1Bottom", 1],
  ]);
  screen.getByText("Last run: 47 points");
  play.mockClear();
  await tap("Start");
  expect(play).toHaveBeenCalledTimes(1);
  screen.getByLabelText("Autonomous Tips: 0, add one");
});

test("tags and the kind of run stay until changed, and an earlier tag is one tap", async () => {
  async function drive() {
    await tap("Start", autoTip);
    await wait(31);
    await tap("Save and go again");
  }
  async function addTag(field, text) {
    await tap(`Add ${field}`);
    await type("New tag", text);
    await tap("Use this tag");
  }
  await launch("/practice");
  await tap("Autonomous only");
  await addTag("drivers", " Ana  and Ben ");
  await addTag("robot version", "v2");
  await drive();
  await restart();
  await open("/practice");
  await addTag("drivers", "Cy");
  await drive();
  await tap("Ana and Ben", "v2");
  await drive();
  expect(
    stored(name).map((run) => [run.timerMode, run.drivers, run.robotVersion]),
  ).toEqual([
    ["auto", "Ana and Ben", "v2"],
    ["auto", "Cy", "v2"],
    ["auto", "Ana and Ben", undefined],
  ]);
});

test("a paused run can be discarded with Undo, leaves the calculator alone, and ends in its own season", async () => {
  await launch("/practice");
  await tap("Tele-op only", "Start", teleopTip);
  await wait(3);
  await tap("Pause", "Discard this run");
  screen.getByLabelText("Start");
  await tap("Undo: Run discarded");
  await open("/calculator");
  screen.getByLabelText(/^Red 0, Blue 0/);
  await tap("Back");
  await act(() =>
    rememberWorkspace({ ...workspace(), seasonId: "decode-2025" }),
  );
  await tap("Save and go again");
  expect(stored(name)).toEqual([]);
  await tap("Save the run");
  expect(stored(name)).toMatchObject([
    { seasonId: "biobuzz-2026", timerMode: "teleop", redTotal: 20 },
  ]);

  await tap(
    "Start",
    /^Tele-op Classified.*add one/,
    /Base, robot 1: .*next/,
    /Base, robot 1: .*next/,
  );
  screen.getByLabelText("13 points");
});

test("Progress follows our side, asks when a sheet doesn't show it, and keeps the kinds apart", async () => {
  await launch("/practice/progress");
  await screen.findByText("No practice runs yet");
  const lost = {
    red: { autoTips: 1 },
    blue: { teleopTips: 10, cellPieces: 2 },
  };
  await saveSheets([
    { red: { autoTips: 3 }, timerMode: "auto" },
    { ...lost, redTeams: [4321] },
    lost,
  ]);
  await tap("Full match");
  for (const figure of ["Runs: 1", "Best: 20", "Spread: –"])
    screen.getByLabelText(figure);
  screen.getByText("Which side was ours?");
  await tap("Red 20");
  for (const figure of ["Runs: 2", "Best: 20"]) screen.getByLabelText(figure);
  expect(screen.queryByText("Which side was ours?")).toBeNull();
  await tap("Tele-op only");
  screen.getByText("No runs of this kind yet");
  await tap(
    "Autonomous only",
    "Run 1: 60 points",
    "Red Autonomous Tips: add one",
    "Save",
    "Save sheet",
  );
  expect(screen).toHavePathname("/practice/progress");
  screen.getByLabelText("Best: 80");

  await act(() =>
    rememberWorkspace({ ...workspace(), teamNumber: 0, teamName: "" }),
  );
  screen.getByText("Add your team number");
  await tap("Print");
  expect(printAsync.mock.lastCall[0].html).toContain(
    "<p>BIOBUZZ · Autonomous only · ",
  );
});

test("Progress sets two tags side by side, and prints what it shows with tags as text", async () => {
  await launch("/practice/progress");
  const odd = "<b>Eve</b>";
  await saveSheets([
    ...demoRuns(shippedSeasons()[0], Date.now()),
    { red: { teleopTips: 9 }, drivers: odd },
  ]);
  await screen.findByText(
    /^New intake averaged \d+ points more than First build. That is more than noise.*never ran on the same night/,
  );
  screen.getByText(/^<b>Eve<\/b> averaged .* so few runs/);
  screen.getByLabelText(/^Cycle: \d\d\.\d/);
  screen.getByLabelText(/^Pollinator 2: 7 tips, \d+ of 25$/);
  await tap("Print");
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).toContain("4321 Test · BIOBUZZ · Full match");
  expect(html).toContain("&#60;b&#62;Eve");
  expect(html).not.toContain(odd);
  expect(html.match(/<tr>/g)).toHaveLength(8);

  await tap(`${odd}. Compare another`, "Ana and Ben");
  screen.getByText(
    /and (Ben|Dev) averaged .*(Ben|Dev).* within the noise: with these runs/,
  );
  await tap("Latest night");
  screen.getByLabelText("Mean: 180");
});
