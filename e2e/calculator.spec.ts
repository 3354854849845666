import { existsSync, readFileSync } from "node:fs";
import { touchTogether } from "./support/fingers";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";
import { chooseSeason } from "./support/scouting";

const season = JSON.parse(
  readFileSync("rules/seasons/biobuzz-2026.json", "utf8"),
);
const official = "../shared/data/results-biobuzz.json";
const sections = {
  auto: "Autonomous",
  teleop: "Tele-op",
  endgame: "End game",
  penalty: "Penalties",
};

const control = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
const tap = (page, name) => control(page, name).click();

async function expectTotals(page, red, blue) {
  await expect(page.getByTestId("red-total").last()).toHaveText(`${red}`);
  await expect(page.getByTestId("blue-total").last()).toHaveText(`${blue}`);
}

/** The controls to tap for one alliance's column. */
function tapsFor(side, sheet) {
  return season.elements.flatMap(
    ({ key, label, period, kind, row, drawer }) => {
      const value = sheet[key];
      const prefix = `${side} ${sections[period]}`;
      if (!value) return [];
      if (drawer)
        return kind === "count"
          ? [/^Flowers:/, `${side} owns ${label}`, `${value}`]
          : [`${prefix} ${label}`];
      if (kind === "toggle") {
        const pair = season.elements.filter(
          (other) => other.row === row && other.period === period,
        );
        if (!pair.every((other) => sheet[other.key]))
          return [`${prefix} ${label}`];
        return pair[0].key === key ? [`${prefix} ${row}, both`] : [];
      }
      return value < 3
        ? Array(value).fill(`${prefix} ${label}: add one`)
        : [`${prefix} ${label}: 0, enter a number`, `${value}`];
    },
  );
}

test("check 2: both totals follow their taps, and Reset gives 0-0 and can be undone after a restart", async ({
  captain,
  page,
}) => {
  await captain.open("/calculator");
  await tap(page, "Red Autonomous Tips: add one");
  await tap(page, "Blue End game Park, robot 1");
  await expectTotals(page, 20, 5);
  await expect(page.getByText("3 more tips for Pollinator 1")).toBeVisible();
  expect(
    await page
      .getByTestId("sheet-grid")
      .evaluate((grid) => grid.scrollHeight - grid.clientHeight),
  ).toBe(0);
  await tap(page, "Reset");
  await expectTotals(page, 0, 0);
  await tap(page, "Saved sheets");
  await expect(page.getByText("No saved sheets yet")).toBeVisible();
  await captain.open("/calculator");
  await tap(page, "Undo");
  await expectTotals(page, 20, 5);

  const tips = ["Red", "Blue"].map((side) =>
    control(page, `${side} Tele-op Tips: add one`),
  );
  await touchTogether(page, tips);
  await expectTotals(page, 40, 25);
  await touchTogether(page, [tips[0]]);
  await expectTotals(page, 60, 25);
  await control(page, "Blue End game Park, robot 2").press("Space");
  await expectTotals(page, 60, 30);
});

test("check 3: a blue foul pays red, and a flower has one owner", async ({
  captain,
  page,
}) => {
  await captain.open("/calculator");
  await tap(page, "Blue Penalties Minor fouls: add one");
  await expectTotals(page, 5, 0);
  await tap(page, /^Flowers:/);
  await tap(page, "Red owns Flower 1 pieces");
  await tap(page, "4");
  await expect(
    page.getByText("Flower 1 has an owner but no bottom nectar."),
  ).toBeVisible();
  await tap(page, "Red End game Flower 1 bottom nectar");
  await expectTotals(page, 18, 0);
  await tap(page, "Blue owns Flower 1 pieces");
  await expectTotals(page, 10, 8);
});

test("a sheet saved at 40-20 reopens, saves as 45-20 and stays one sheet", async ({
  captain,
  page,
}) => {
  await captain.open("/calculator");
  for (const name of [
    ...tapsFor("Red", { teleopTips: 2 }),
    ...tapsFor("Blue", { teleopTips: 1 }),
    "Save",
    "Match",
    "Save sheet",
  ])
    await tap(page, name);
  await expect(
    page.getByText("A match number is a whole number from 1 to 999."),
  ).toBeVisible();
  await control(page, "Match number").fill("5");
  await tap(page, "Save sheet");
  await expect(page.getByText("Match Q5 saved, 40–20")).toBeVisible();
  await captain.reload();
  await tap(page, "Save");
  await control(page, "Match number").fill("5");
  await tap(page, "Open that sheet");
  await expectTotals(page, 40, 20);
  for (const name of ["Red End game Park, robot 1", "Save", "Save sheet"])
    await tap(page, name);
  await expect
    .poll(() => captain.list("score-sheets"))
    .toMatchObject([{ matchNumber: 5, redTotal: 45, blueTotal: 20 }]);

  await page.getByRole("button", { name: /Match Q5/ }).click();
  await tap(page, "Delete sheet");
  await tap(page, /^Undo: .* deleted/);
  await page.getByRole("button", { name: /Match Q5/ }).click();
  await expectTotals(page, 45, 20);

  for (const name of ["Save", "Practice run", "Save sheet"])
    await tap(page, name);
  await expect
    .poll(async () =>
      (await captain.list("score-sheets")).map(({ mode, matchNumber }) => [
        mode,
        matchNumber,
      ]),
    )
    .toEqual([["practice", undefined]]);
});

test("the official matches read as published, in at most 17 taps each on average", async ({
  captain,
  page,
}) => {
  test.skip(
    !existsSync(official),
    "The official results are not on this machine.",
  );
  test.slow();
  const { matches } = JSON.parse(readFileSync(official, "utf8"));
  await captain.open("/calculator");
  let count = 0;
  for (const { red, blue } of matches) {
    const taps = [...tapsFor("Red", red.sheet), ...tapsFor("Blue", blue.sheet)];
    for (const name of taps) await control(page, name).dispatchEvent("click");
    await expectTotals(page, red.total, blue.total);
    await tap(page, "Reset");
    count += taps.length;
  }
  console.log(`${(count / matches.length).toFixed(1)} taps a match`);
  expect(count / matches.length).toBeLessThanOrEqual(17);
});

test("the manual's example season, added to a running server, is scored and scouted with its own values", async ({
  server,
  captain,
  page,
}) => {
  const example = /```json\n([^`]+)```/.exec(
    readFileSync("docs/seasons.md", "utf8"),
  )[1];
  await chooseSeason(server, captain, JSON.parse(example));
  await captain.open("/calculator");
  for (const name of [
    "Red Tele-op Rings: add one",
    "Red End game Climb: None, choose",
    "High · 14",
    "Red Penalties Fouls: add one",
  ])
    await tap(page, name);
  await expect(control(page, "Fouls, gives 15. Explain")).toBeVisible();
  await expectTotals(page, 18, 15);
  await tap(page, /Show the breakdown/);
  await expect(
    control(page, "Foul points received: red 0, blue 15"),
  ).toBeVisible();
  for (const name of ["Close", "Save", "Save sheet", "Saved sheets"])
    await tap(page, name);
  await expect(
    page.getByRole("button", { name: /^Practice progress.*1 run, best 18/ }),
  ).toBeVisible();
  await expect
    .poll(() => captain.list("score-sheets"))
    .toMatchObject([{ redTotal: 18, blueTotal: 15 }]);

  await captain.open("/");
  await page.getByRole("button", { name: /^Scout a match/ }).click();
  await control(page, "Match number").fill("5");
  await control(page, "Team number").fill("1234");
  for (const name of [
    /^Scout this match/,
    /^Start match/,
    /^Ring/,
    /^End or restart/,
    /^End and review/,
    /^Save$/,
  ])
    await page.getByRole("button", { name }).click();
  await expect
    .poll(() => captain.list("match-scouts"))
    .toMatchObject([{ seasonId: "ring-toss-2030", estimatedScore: 4 }]);
});

test("the calculator's dialogs and a shared result are usable on a small phone with 200% text", async ({
  captain,
  page,
}) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.setViewportSize(smallPhone);
  await doubleText(page);
  await captain.open("/calculator");
  for (const [open, close] of [
    ["Red Tele-op Tips: 0, enter a number", "3"],
    [/^Flowers:/, /^Flowers:/],
    [/Show the breakdown/, "Close"],
    ["Save", "Keep scoring"],
  ]) {
    await tap(page, open);
    await expectUsable(page, `${open}`);
    await tap(page, close);
  }
  await tap(page, /Show the breakdown/);
  await tap(page, "Share as text");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Red.*60/s);
});

test("the breakdown's buttons are whole on any phone, and on a laptop it stands beside a calculator that takes typing", async ({
  captain,
  page,
}) => {
  await captain.open("/calculator");
  await tap(page, /Show the breakdown/);
  for (const size of [
    { width: 390, height: 844 },
    smallPhone,
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(size);
    for (const name of ["Share as text", "Close"])
      await expect(control(page, name)).toBeInViewport({ ratio: 1 });
  }
  await page.keyboard.press("Escape");
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByRole("heading", { name: "Breakdown" })).toBeVisible();

  async function tabTo(name) {
    const focused = () => page.evaluate(() => document.activeElement.ariaLabel);
    for (let tabs = 0; tabs < 100 && (await focused()) !== name; tabs++)
      await page.keyboard.press("Tab");
    await expect(control(page, name)).toBeFocused();
  }
  await tabTo("Red Autonomous Leave, both");
  await page.keyboard.press("Space");
  await tabTo("Blue End game In cell: 0, enter a number");
  await page.keyboard.type("12");
  await page.keyboard.press("ArrowDown");
  await expect(control(page, "Total: red 6, blue 22")).toBeVisible();
  await expectUsable(page, "two panes");
  for (const name of ["Save", "Match"]) {
    await tabTo(name);
    await page.keyboard.press("Enter");
  }
  await tabTo("Match number");
  await page.keyboard.type("7\n");
  await expect(page.getByText("Match Q7 saved, 6–22")).toBeVisible();
});
