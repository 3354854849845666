import { devices } from "@playwright/test";
import { loadDemo } from "./support/demo";
import { expect, test } from "./support/fixtures";
import { expectUsable, smallPhone } from "./support/looks";
import { button } from "./support/scouting";

test.use({ userAgent: devices["iPhone 15"].userAgent, viewport: smallPhone });

const scrolls = () =>
  [...document.querySelectorAll("div")].some(
    (node) =>
      /auto|scroll/.test(getComputedStyle(node).overflowY) &&
      node.scrollHeight > node.clientHeight + 1,
  );

test("at a competition, Home shows our rank and next match, fits with one notice at a time, and moves nothing as it fills", async ({
  captain,
  page,
}) => {
  await page.addInitScript(() => {
    window.Notification = { permission: "default" };
    window.places = new Set();
    (function note() {
      const tile = document.querySelector("[aria-label=Calculator]");
      if (tile) window.places.add(Math.round(tile.getBoundingClientRect().top));
      requestAnimationFrame(note);
    })();
  });
  await loadDemo(captain);
  await captain.open("/");
  const next = button(page, /Q25 in \d+ min.* with \d+.*\d+% to win/);
  await expect(next).toBeVisible();
  await expect(page.getByText(/we are \d+\w\w$/)).toBeVisible();
  expect(await page.evaluate("[...places]")).toHaveLength(1);

  const notices = button(page, /^Add to Home Screen|^Allow reminders/);
  for (const words of ["Add to Home Screen", "Allow reminders"]) {
    await expect(notices).toHaveCount(1);
    await expect(notices).toContainText(words);
    expect(await page.evaluate(scrolls), words).toBe(false);
    if (words.startsWith("Add")) await button(page, "Not now").click();
  }
  await expectUsable(page, "Home");
  for (const [width, height] of [
    [844, 390],
    [640, 360],
    [1280, 800],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(page.getByText("Draw pad")).toBeInViewport({ ratio: 1 });
    await expect
      .poll(() => page.evaluate(scrolls), `${width} wide`)
      .toBe(false);
  }
  await expectUsable(page, "Home on a laptop");
  await next.click();
  await expect(button(page, "Q25 is on the field now")).toBeVisible();
});

test("on a day with no competition, Practice is the main button, and Home fits with a notice", async ({
  captain,
  page,
}) => {
  await expect(button(page, /^Add to Home Screen/)).toBeVisible();
  await expect(page.getByText("No matches coming up")).toBeVisible();
  expect(await page.evaluate(scrolls)).toBe(false);
  await button(page, "Practice").click();
  await expect(page).toHaveURL(/practice$/);
});
