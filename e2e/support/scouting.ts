import { expect } from "@playwright/test";

export const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
export const tap = (page, name) => button(page, name).click();

/** Holds the wall clock, and returns a way to set it to a second of the match. */
export async function holdClock(page) {
  const zero = Date.now();
  const at = (seconds) => page.clock.setFixedTime(zero + seconds * 1000);
  await at(0);
  // Taking over a running page sets it to 1970 for a moment, which a poll can read as its offset.
  await page.reload();
  return at;
}

export async function start(page, match, team) {
  await tap(page, /^Scout (a|the next) match/);
  await page.getByLabel("Match number").fill(match);
  await page.getByLabel("Team number").fill(team);
  await tap(page, "Scout this match");
  await tap(page, "Start match");
}

export async function endEarly(page) {
  await tap(page, "End or restart");
  await tap(page, "End and review");
}

export async function save(page) {
  await tap(page, "Save");
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
}
