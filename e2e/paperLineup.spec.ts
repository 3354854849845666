import { existsSync, readFileSync } from "node:fs";
import { doubleTap } from "./support/fingers";
import { expect, test } from "./support/fixtures";
import { expectUsable, smallPhone } from "./support/looks";

test.use({ viewport: smallPhone });

const belding = new URL(
  "../../shared/data/lineup-belding.csv",
  import.meta.url,
);
const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
const addCompetition = (member, fields = {}) =>
  member.put("competitions", {
    name: "Qualifier",
    chosenAt: new Date().toISOString(),
    ...fields,
  });
const savedRows = async (member) =>
  (await member.list("matches"))
    .sort((a, b) => a.number - b.number)
    .map(({ time, red, blue, surrogates = [] }) => [
      time,
      ...[...red, ...blue].map(
        (team) => `${team}${surrogates.includes(team) ? "*" : ""}`,
      ),
    ]);

test("Belding's 34 matches, with their times and surrogate, take at most 260 taps from an empty roster", async ({
  captain,
  page,
}) => {
  test.skip(!existsSync(belding), "Needs ../shared/data/lineup-belding.csv");
  const paper = readFileSync(belding, "utf8")
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(",").slice(1));
  await addCompetition(captain);
  await captain.open("/matches");

  // Each key is looked for once and then tapped blind, so one that moves or needs scrolling gives a wrong line-up.
  const places = new Map();
  let taps = 0;
  async function find(name) {
    await expect(button(page, name)).toBeInViewport({ ratio: 0.99 });
    const { x, y, width, height } = await button(page, name).boundingBox();
    places.set(name, [x + width / 2, y + height / 2]);
  }
  async function tap(...names) {
    for (const name of names) {
      if (!places.has(name)) await find(name);
      await page.touchscreen.tap(...places.get(name));
      taps += 1;
    }
  }
  const pause = () => page.waitForTimeout(400);

  await tap("Type matches");
  await pause();
  const known = new Set();
  const runs = { 1: ["11", 7], 13: ["1", 6.5] };
  for (const [index, [, ...cells]] of paper.entries()) {
    const [hour, minutes] = runs[index + 1] ?? [];
    if (hour) {
      await tap(new RegExp(`^Q${index + 1} start`), ...hour);
      await tap(`${minutes} minutes per match`);
      await pause();
    }
    for (const cell of cells) {
      const team = cell.replace("*", "");
      if (known.has(team)) await tap(`Team ${team}`);
      else {
        await tap(...team, ...(team.length < 5 ? ["Next"] : []));
        await find(`Team ${team}`);
        known.add(team);
      }
      if (cell !== team) await tap("Surrogate");
    }
  }

  expect(taps).toBe(253);
  const onTheClock = (time) =>
    new Date(`2000-01-01 ${time}`).toTimeString().slice(0, 5);
  await expect
    .poll(() => savedRows(captain))
    .toEqual(paper.map(([time, ...cells]) => [onTheClock(time), ...cells]));
});

test("with 64 teams a digit finds a key, a cell is corrected in two taps, and a restart loses nothing", async ({
  captain,
  page,
}) => {
  const teams = Array.from({ length: 63 }, (_, at) => 10_000 + 450 * at);
  await addCompetition(captain, {
    roster: Object.fromEntries([5980, ...teams].map((team) => [team, {}])),
  });
  const press = async (...names) => {
    for (const name of names) await button(page, name).click();
  };
  await captain.open("/matches");
  await press("Type matches", "Team 5980", "Surrogate", ..."59801", ..."37");
  await expect(button(page, "Team 37900")).toBeInViewport({ ratio: 0.99 });
  await expectUsable(page, "64 keys");
  await press("Team 37900", "1", /^Q1 start/, ..."93");
  await expectUsable(page, "a start time");

  await captain.reload();
  await press("0");
  await doubleTap(button(page, "8 minutes per match"));
  await expect(button(page, "Q1 Blue 2: 1")).toBeVisible();
  await press("Team 10450", /^Q1 Red 1/, "Team 10000");
  await expect
    .poll(() => savedRows(captain))
    .toEqual([["09:30", "10000*", "59801", "37900", "10450"]]);
  await press("Undo: Q1: 5980 is now 10000");
  await expect(button(page, "Q1 Red 1: 5980, surrogate")).toBeVisible();
});
