import { defineConfig } from "@playwright/test";
import { launchOptions } from "./scripts/browser.mjs";

/** A zone in which it is just past noon, so that no test meets midnight or a change to summer time. */
function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  if (hoursBehind === 0) return "UTC";
  return `Etc/GMT${hoursBehind < 0 ? "" : "+"}${hoursBehind}`;
}
// Each worker reads this file again, perhaps in a later hour.
process.env.TZ = process.env.BROWSER_TEST_ZONE ??= zoneAtNoon();

export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  // A second try would let a flaky test pass.
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: process.env.TZ,
    actionTimeout: 20_000,
    launchOptions,
  },
});
