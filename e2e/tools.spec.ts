import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

// The hardest case for a layout.
test.use({ viewport: smallPhone });
test.beforeEach(({ page }) => doubleText(page));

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

  await captain.reload();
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
