import { touchTogether } from "./support/fingers";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";
import {
  button,
  endEarly,
  holdClock,
  save,
  start,
  tap,
} from "./support/scouting";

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
  test(`a whole match in ${name}`, async ({ captain, page }) => {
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
    await expect(page.getByText("Match over")).toBeVisible();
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
    await expect(page.getByLabel("This entry as a QR code")).toBeInViewport({
      ratio: 1,
    });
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

test("a restart in the match and another in the review lose nothing", async ({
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
  await expect(page.getByText(/200 events/)).toBeVisible();
  await captain.open("/");
  await at(80);
  await tap(page, /^Resume/);
  await expect(page.getByText(/200 events/)).toBeVisible();
  await expect(page.getByText("1:18")).toBeVisible();
  await endEarly(page);
  await page.getByLabel("Comments").fill("Fast");
  await captain.reload();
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
  await expect(page.getByText(/ 3 events/)).toBeVisible();
});

test("a zone lights up while it is held", async ({ captain }) => {
  const { page } = captain;
  await start(page, "1", "1234");
  const zone = button(page, "Made 3");
  await zone.hover();
  await page.mouse.down();
  await expect(zone).toHaveCSS("box-shadow", /inset/);
  await page.mouse.up();
  await expect(zone).toHaveCSS("box-shadow", "none");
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
  await expect(page.getByText(/2 events/)).toBeVisible();
  await captain.reload();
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

test("a phone clock that is set back in a match moves neither the match nor its events", async ({
  captain,
  page,
}) => {
  const at = await holdClock(page);
  await start(page, "1", "1234");
  await at(60);
  const began = Date.now();
  await tap(page, /^Stopped/);
  await at(60 - 3600);
  await tap(page, /^Tip/);
  await expect(page.getByText("Tip · 2 events")).toBeVisible();
  const realSeconds = (Date.now() - began) / 1000;
  await at(70 - 3600);
  await captain.reload();
  await tap(page, /^Moving again/);
  await endEarly(page);
  await save(page);
  const entries = await captain.list("match-scouts");
  // The app counts the real moment that passed while the clock was set, and this test's clock doesn't.
  const moment = entries[0].events[1].t - 60;
  expect(moment).toBeGreaterThanOrEqual(0);
  expect(moment).toBeLessThan(realSeconds + 0.1);
  const tenLater = expect.closeTo(70 + moment, 0);
  expect(entries).toMatchObject([
    {
      endedAt: tenLater,
      events: [
        { key: "stopped", t: 60 },
        { key: "tip", period: "teleop" },
        { key: "resumed", t: tenLater },
      ],
    },
  ]);
});

test("in every season the zones fit, rare ones stay small, and a left hand gets their mirror image", async ({
  server,
  captain,
  page,
}) => {
  for (const [seasonId, name, frequent] of [
    ["decode-2025", /decode/i, "Classified 3"],
    ["into-the-deep-2024", /into the deep/i, /^High basket/],
    ["biobuzz-2026", /biobuzz/i, "Made 4"],
  ]) {
    await server.api("PATCH", `/workspaces/${captain.workspace.id}`, {
      token: captain.token,
      body: { seasonId },
    });
    await captain.open("/settings/team");
    await expect(page.getByRole("radio", { name })).toBeChecked();
    await captain.open("/scout");
    await page.getByLabel("Team number").fill("23456");
    await tap(page, "Scout this match");
    for (const size of [smallPhone, { width: 640, height: 360 }]) {
      await page.setViewportSize(size);
      const side = async () => {
        const { x, width } = await button(page, frequent).boundingBox();
        return x + width / 2 > size.width / 2 ? "right" : "left";
      };
      await tap(page, "Left-handed");
      await expect.poll(side).toBe("left");
      await tap(page, "Right-handed");
      await expect.poll(side).toBe("right");
      const boxes = await page
        .getByRole("button")
        .evaluateAll((all) =>
          all.map((one) => one.getBoundingClientRect().toJSON()),
        );
      expect(
        boxes.filter(
          ({ width, height, right, bottom }) =>
            Math.min(width, height) < 44 ||
            right > size.width ||
            bottom > size.height,
        ),
      ).toEqual([]);
      expect(
        (await button(page, /^Minor foul/).boundingBox()).height,
      ).toBeLessThan(56);
    }
    await tap(page, "Change match or team");
  }
});
