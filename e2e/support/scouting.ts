import { expect } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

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
  await tap(page, /^(Scout a match|Change match or team)$/);
  await tap(page, "More options");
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

/** Adds or corrects a season on the running server, and makes it the workspace's. */
export async function chooseSeason(server, captain, season) {
  const file = join(server.env.DATA_DIR, "season.json");
  writeFileSync(file, JSON.stringify(season));
  execFileSync(
    process.execPath,
    ["dist/server/cli.js", "season", "add", file],
    { env: server.env },
  );
  await server.api("PATCH", `/workspaces/${captain.workspace.id}`, {
    token: captain.token,
    body: { seasonId: season.id },
  });
}
