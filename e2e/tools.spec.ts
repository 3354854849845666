import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

// The hardest case for a layout.
test.use({ viewport: smallPhone });
test.beforeEach(({ page }) => doubleText(page));

const MINUTE = 60_000;
const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

test("check 9: the timer is right after a 40 s lock and a restart, and plays no missed sound", async ({
  captain,
  page,
}) => {
  await page.addInitScript(() => {
    window.played = 0;
    AudioBufferSourceNode.prototype.start = () => void window.played++;
  });
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await captain.open("/timer");
  await button(page, "Start").click();
  await expect.poll(() => page.evaluate("played")).toBe(1);

  await page.clock.setFixedTime(start + 40_000);
  await expect(page.getByRole("timer")).toHaveText("1:58");
  await expect(page.getByText("Tele-op", { exact: true })).toBeVisible();
  expect(await page.evaluate("played")).toBe(1);
  await expectUsable(page, "running timer");

  await page.reload();
  await expect(page.getByRole("timer")).toHaveText("1:58");
  await button(page, "Pause").click();
  await page.clock.setFixedTime(start + 90_000);
  await button(page, "Resume").click();
  await page.clock.setFixedTime(start + 90_000 + 118_000);
  await expect(page.getByText("Time is up", { exact: true })).toBeVisible();
  await expect.poll(() => page.evaluate("played")).toBe(1);

  await page.getByRole("radio", { name: "Autonomous only" }).click();
  await expect(page.getByRole("timer")).toHaveText("0:30");
  await expectUsable(page, "timer");
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect
    .poll(
      async () => (await page.getByRole("timer").boundingBox()).height,
      "one line",
    )
    .toBeCloseTo(189, -1);
});

test("check 10: a plan reopens with the stroke that wasn't undone, in its colour", async ({
  captain,
  page,
}) => {
  await button(page, "Draw pad").click();
  await button(page, "New plan").click();
  const pad = page.getByRole("img", { name: /Field with/ });
  for (const [colour, y] of [
    ["Green", 0.25],
    ["Blue", 0.75],
  ]) {
    await page.getByRole("radio", { name: colour }).click();
    const box = await pad.boundingBox();
    await page.mouse.move(box.x + box.width * 0.2, box.y + box.height * y);
    await page.mouse.down();
    await page.mouse.move(box.x + box.width * 0.8, box.y + box.height * y, {
      steps: 6,
    });
    await page.mouse.up();
  }
  await expect(pad).toHaveAccessibleName("Field with 2 strokes");
  await expectUsable(page, "draw pad");

  await captain.open("/plans");
  await expectUsable(page, "no plans");
  await button(page, "Continue unsaved plan").click();
  await expect(pad).toHaveAccessibleName("Field with 2 strokes");
  await button(page, "Undo").click();
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await button(page, "Save plan").click();
  await expect(page.getByRole("alert")).toHaveText("Give the plan a name.");
  await page.getByLabel("Plan name").fill("Plan A");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expectUsable(page, "save a plan");
  await page.getByLabel("Plan name").press("Enter");
  await expect(button(page, "New plan")).toBeVisible();
  await expectUsable(page, "plans");

  await button(page, /Plan A/).click();
  await expect(pad).toHaveAccessibleName("Field with 1 stroke");
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => (await pad.boundingBox()).height)
    .toBeGreaterThan(300);
  await expect(button(page, "Save")).toBeInViewport({ ratio: 1 });
  await expectUsable(page, "draw pad on its side");
  await expect(pad.locator("path[stroke-linecap]")).toHaveAttribute(
    "stroke",
    "#3ee679",
  );
  await expect.poll(() => captain.list("plans")).toHaveLength(1);
  const [
    {
      strokes: [{ points }],
    },
  ] = await captain.list("plans");
  expect(points[0][0]).toBeCloseTo(0.2, 1);
  expect(points.at(-1)[0]).toBeCloseTo(0.8, 1);

  await button(page, "Delete plan").click();
  await expect(page.getByText("No plans yet")).toBeVisible();
});

/** Opens the schedule at `time` today, with notifications recorded and not shown. */
async function scheduleAt({ page, open }, time, permission = "granted") {
  await page.addInitScript((permission) => {
    window.shown = [];
    const record = (title) => void window.shown.push(title);
    window.Notification = Object.assign(
      function (title) {
        record(title);
      },
      { permission },
    );
    ServiceWorkerRegistration.prototype.showNotification = record;
  }, permission);
  const day = new Date().toLocaleDateString("sv");
  const at = (time) => new Date(`${day}T${time}`);
  await page.clock.setFixedTime(at(time));
  await open("/schedule");
  return {
    at,
    shown: () => page.evaluate("shown"),
    wait: (until) => page.clock.setFixedTime(at(until)),
    async add(number, start) {
      await button(page, "Add match").click();
      await page.getByLabel("Event").fill("Lakeshore Championship");
      await page.getByLabel("Match number").fill(number);
      await page.getByLabel("Start time").fill(`${day}T${start}`);
      await page
        .getByRole("switch", { name: "Remind me", exact: true })
        .click();
      await button(page, "Save").click();
      await expect(
        page.getByRole("switch", { name: `Remind me of Q${number}` }),
      ).toBeChecked();
    },
  };
}

test("check 11: a reminder comes 15 minutes before, but not for a deleted match", async ({
  captain,
  page,
}) => {
  const { add, wait, shown } = await scheduleAt(captain, "10:40");
  await add("5", "11:00");
  await add("6", "11:00");
  await expect(page.getByText("only while this app is open")).toBeVisible();
  await expect(page.getByText("Lakeshore Championship")).toHaveCount(1);
  await expectUsable(page, "schedule");
  await button(page, /Q6/).click();
  await button(page, "Delete match").click();
  await expectUsable(page, "delete a match");
  await expect(button(page, "Add match")).toBeVisible();
  expect(await shown()).toEqual([]);
  await wait("10:45");
  await expect.poll(shown).toEqual(["Time to queue for Q5"]);
});

test("running 25 minutes late moves the reminder and the countdown", async ({
  captain,
  page,
}) => {
  const { add, wait, shown } = await scheduleAt(captain, "10:30");
  await add("7", "11:00");
  await button(page, "5 minutes later").click({ clickCount: 5 });
  await expect(button(page, /Q7.*25\smin\slate/)).toBeVisible();
  await button(page, "Back").click();
  await wait("11:05");
  await expect(page.getByText("Next: Q7 in 20:00")).toBeVisible();
  await expectUsable(page, "Home with a countdown");
  expect(await shown()).toEqual([]);
  await wait("11:10");
  await expect.poll(shown).toEqual(["Time to queue for Q7"]);
});

test.describe("in Britain", () => {
  test.use({ locale: "en-GB" });
  test("a teammate's edit moves this phone's reminder, and one that was slept through stays silent", async ({
    captain,
    page,
  }) => {
    const { add, at, wait, shown } = await scheduleAt(captain, "10:30");
    await add("7", "15:00");
    await expect.poll(() => captain.list("scheduled-matches")).toHaveLength(1);
    const [{ id, updatedAt }] = await captain.list("scheduled-matches");
    await captain.put(
      "scheduled-matches",
      {
        matchNumber: 7,
        alliance: "red",
        startTime: at("14:00").toISOString(),
        updatedAt: new Date(Date.parse(updatedAt) + MINUTE).toISOString(),
      },
      id,
    );
    await expect(page.getByText("At 13:45", { exact: true })).toBeVisible();
    await add("8", "11:00");
    await wait("13:45");
    await expect.poll(shown).toEqual(["Time to queue for Q7"]);
  });
});

test("refused notifications disable the switch, and a bad form says what is wrong and outlives a reload", async ({
  captain,
  page,
}) => {
  await scheduleAt(captain, "10:30", "denied");
  await button(page, "Add match").click();
  await expect(page.getByRole("switch", { name: "Remind me" })).toBeDisabled();
  await expect(page.getByText("Notifications are blocked")).toBeVisible();
  await page.getByLabel("Match number").fill("1000");
  await button(page, "Save").click();
  await expect(page.getByText("from 1 to 999.")).toBeVisible();
  await expect(page.getByText("To fix: Match number")).toBeInViewport();
  await expectUsable(page, "match form");
  await page.getByLabel("Match number").fill("100");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await captain.open("/schedule");
  await button(page, "Continue unsaved match").click();
  await expect(page.getByLabel("Match number")).toHaveValue("100");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(page.getByText("No matches yet")).toBeVisible();
  await expectUsable(page, "no matches");
  await button(page, "Add match").click();
  await expect(page.getByLabel("Match number")).toHaveValue("");
});
