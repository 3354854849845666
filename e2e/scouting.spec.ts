import { competitionId } from "../rules/src/records/ids";
import { touchTogether } from "./support/fingers";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
const tap = (page, name) => button(page, name).click();

/** Holds the wall clock, and returns a way to set it to a second of the match. */
async function holdClock(page) {
  const zero = Date.now();
  const at = (seconds) => page.clock.setFixedTime(zero + seconds * 1000);
  await at(0);
  // Taking over a running page sets it to 1970 for a moment, which a poll can read as its offset.
  await page.reload();
  return at;
}

async function start(page, match, team) {
  await tap(page, /^Scout (a|the next) match/);
  await page.getByLabel("Match number").fill(match);
  await page.getByLabel("Team number").fill(team);
  await tap(page, "Scout this match");
  await tap(page, "Start match");
}

async function endEarly(page) {
  await tap(page, "End or restart");
  await tap(page, "End and review");
}

async function save(page) {
  await tap(page, "Save");
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
}

const chooseCompetition = async (captain) => {
  const lineup = [
    {
      level: "qualification",
      number: 1,
      red: [1111, 16053],
      blue: [3333, 4444],
    },
    {
      level: "qualification",
      number: 2,
      red: [4444, 3333],
      blue: [1111, 16053],
    },
  ];
  const { id, seasonId } = captain.workspace;
  await captain.put(
    "competitions",
    { name: "Meet", chosenAt: new Date().toISOString(), lineup },
    competitionId(id, seasonId, "Meet"),
  );
  await captain.open("/");
  await captain.page.getByText("Meet").waitFor();
};

test("check 8: three events in autonomous reach the summary and the team's average", async ({
  captain,
  page,
}) => {
  const at = await holdClock(page);
  await start(page, "5", "1234");
  for (const [t, name] of [
    [2, /^Leave/],
    [12.3, /^Tip/],
    [28, /^Park/],
  ]) {
    await at(t);
    await tap(page, name);
  }
  await endEarly(page);
  await save(page);
  await expect(page.getByRole("listitem")).toHaveText([
    "2.0 sLeaveAutonomous",
    "12.3 sTipAutonomous",
    "28.0 sParkAutonomous",
  ]);
  await expect(page.getByLabel("Estimated score 28")).toBeVisible();
  expect(await captain.list("match-scouts")).toMatchObject([
    { matchNumber: 5, teamNumber: 1234, estimatedScore: 28 },
  ]);
  await tap(page, /Averages and every match/);
  await expect(page).toHaveURL(/teams\/1234/);
  await expect(
    page
      .getByText(/^28(\.0)?$/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

for (const [name, width, height] of [
  ["portrait", 360, 640],
  ["landscape", 844, 390],
])
  test(`field case 3: a whole match in ${name}`, async ({ captain, page }) => {
    await page.setViewportSize({ width, height });
    const at = await holdClock(page);
    await start(page, "1", "1234");
    const place = await button(page, "Made 4").boundingBox();
    for (const [t, zone] of [
      [29.9, /^Tip/],
      [34, /^Tip/],
      [38, "Made 4"],
      [60, /^Stopped/],
      [72, /^Moving again/],
      [157.9, "Missed 1"],
    ]) {
      await at(t);
      await tap(page, zone);
    }
    await at(161);
    await expect(page.getByText("Match over · 0:00")).toBeVisible();
    await tap(page, "Made 2");
    await expect(page.getByRole("alert")).toContainText("The match is over");
    await tap(page, /^Park/);
    expect(await button(page, "Made 4").boundingBox()).toEqual(place);
    for (const zone of await page.getByRole("button").all()) {
      await expect(zone).toBeInViewport({ ratio: 0.99 });
      const box = await zone.boundingBox();
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
    }
    await tap(page, "Review");
    await save(page);
    await expect(page.getByText("80% (4 of 5)")).toBeVisible();
    await expect(page.getByText("12 s", { exact: true })).toBeVisible();
    const [{ events, estimatedScore }] = await captain.list("match-scouts");
    expect(estimatedScore).toBe(45);
    expect(events.map(({ t, period }) => `${t} ${period}`)).toEqual([
      "29.9 auto",
      "34 transition",
      "38 teleop",
      "60 teleop",
      "72 teleop",
      "157.9 endgame",
      "158 endgame",
    ]);
  });

test("field case 1: a restart in the match and another in the review lose nothing", async ({
  captain,
  page,
}) => {
  const at = await holdClock(page);
  await start(page, "1", "1234");
  await at(70);
  await button(page, "Made 1").evaluate(async (zone) => {
    for (let n = 0; n < 200; n++) {
      zone.dispatchEvent(new PointerEvent("pointerdown", { bubbles: true }));
      await new Promise((next) => setTimeout(next, 10));
    }
  });
  await expect(page.getByText(/200 in all/)).toBeVisible();
  await captain.open("/");
  await at(80);
  await tap(page, /^Resume/);
  await expect(page.getByText(/200 in all/)).toBeVisible();
  await expect(page.getByText("Tele-op · 1:18")).toBeVisible();
  await endEarly(page);
  await page.getByLabel("Comments").fill("Fast");
  await page.reload();
  await expect(page.getByLabel("Comments")).toHaveValue("Fast");
  await save(page);
  const entries = await captain.list("match-scouts");
  expect(entries.map(({ events }) => events.length)).toEqual([200]);
});

test("two fingers record two events, a key press one, and undo takes one back", async ({
  captain,
}) => {
  const { page } = captain;
  await start(page, "1", "1234");
  await touchTogether(page, [button(page, "Made 3"), button(page, "Missed 1")]);
  await touchTogether(page, [button(page, "Missed 1")]);
  await expect(page.getByText("Made · 3")).toBeVisible();
  await expect(page.getByText("Missed · 2")).toBeVisible();
  await button(page, "Made 2").press("Enter");
  await expect(page.getByText("Made · 5")).toBeVisible();
  await tap(page, "Undo");
  await expect(page.getByText(/ 3 in all/)).toBeVisible();
});

test("field case 7: a mistyped team is questioned, and can be corrected after saving", async ({
  captain,
  page,
}) => {
  await chooseCompetition(captain);
  await start(page, "1", "16035");
  await tap(page, /^Tip/);
  await endEarly(page);
  await expect(page.getByText("Did you mean 16053?")).toBeVisible();
  await save(page);
  await tap(page, "Edit entry");
  await tap(page, "Use 16053");
  await tap(page, /^Change Tip/);
  await page.getByLabel("Seconds from the start").fill("140,5");
  await tap(page, "Done");
  await save(page);
  await expect
    .poll(() => captain.list("match-scouts"))
    .toMatchObject([
      { teamNumber: 16053, events: [{ t: 140.5, period: "endgame" }] },
    ]);
  await tap(page, "Delete entry");
  await tap(page, "Undo");
  await tap(page, "Step through");
  await tap(page, "Next event");
  await expect(page.getByText("Event 1 of 1 · 20 points so far")).toBeVisible();
  await captain.open("/entries");
  await expect(button(page, /Team 16053/)).toBeVisible();
  await page.getByLabel("Search entries").fill("16035");
  await expect(page.getByText("No entry matches")).toBeVisible();
});

test("field case 5: a replay voids the first report, and the next match is two taps away", async ({
  captain,
  page,
}) => {
  await chooseCompetition(captain);
  const [meet] = await captain.list("competitions");
  await captain.put("match-scouts", {
    competitionId: meet.id,
    matchNumber: 1,
    teamNumber: 16053,
    alliance: "red",
  });
  await captain.open("/scout");
  await page.getByRole("radio", { name: /Red 2/ }).click();
  await page
    .getByLabel("Field, with no start position")
    .click({ position: { x: 26, y: 130 } });
  await tap(page, "Scout this match");
  await tap(page, "Start match");
  await endEarly(page);
  await page.getByRole("checkbox", { name: "This match was replayed" }).click();
  await save(page);
  await expect
    .poll(async () =>
      (await captain.list("match-scouts")).filter(({ voided }) => !voided),
    )
    .toMatchObject([{ startPosition: [0.1, 0.5] }]);
  await captain.open("/");
  await expect(page.getByText("Next: Q2 · Team 3333")).toBeVisible();
  await tap(page, "Scout this match");
  await tap(page, "Start match");
  await expect(page.getByText(/^Autonomous · /)).toBeVisible();
});

test("a full disk is reported, and the taps are stored once there is room", async ({
  captain,
}) => {
  const { page } = captain;
  await start(page, "1", "1234");
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (window.diskFull) throw new DOMException("Full", "QuotaExceededError");
      return put.apply(this, args);
    };
    window.diskFull = true;
  });
  await tap(page, "Made 3");
  await expect(page.getByRole("alert")).toHaveText(/can't store taps/);
  await page.evaluate(() => (window.diskFull = false));
  await tap(page, "Made 2");
  await expect(page.getByText(/2 in all/)).toBeVisible();
  await page.reload();
  await expect(page.getByText("Made · 5")).toBeVisible();
});

test("each step of scouting is usable on a small phone with 200% text", async ({
  captain,
  page,
}) => {
  await page.setViewportSize(smallPhone);
  await doubleText(page);
  await captain.open("/");
  await start(page, "1", "1234");
  for (const name of [
    "Made 3",
    "Correct the clock",
    "Done",
    "End or restart",
    "End and review",
    /^Change Made 3/,
    "Done",
    "Save",
    "Step through",
  ]) {
    await tap(page, name);
    if (name === "Save") await page.getByText("Estimated score").waitFor();
    if (name !== "Done") await expectUsable(page, `after ${name}`);
  }
});
