import { startScriptProblems } from "../scripts/build/startScript.mjs";
import { expect, test } from "./support/fixtures";
import { button, tap } from "./support/scouting";

// The service worker would answer for the scripts that a test withholds.
const uncached = test.extend({ serviceWorkers: "block" });

test("the script at start is within its limit, and holds no heavy library", () => {
  expect(startScriptProblems()).toEqual([]);
});

uncached(
  "a first visit on a weak signal shows its progress, and outlasts a break",
  async ({ page, context, server }) => {
    const devtools = await context.newCDPSession(page);
    await devtools.send("Network.enable");
    const setLink = (kbits, latency) =>
      devtools.send("Network.emulateNetworkConditions", {
        offline: false,
        latency,
        downloadThroughput: kbits * 125,
        uploadThroughput: kbits * 125,
      });
    await setLink(50, 1000);
    await page.goto(`${server.url}/app/`, { waitUntil: "commit" });
    await expect(
      page.getByRole("progressbar", { name: "Download" }),
    ).toBeVisible();
    await expect(page.getByText(/part 1 of 2: [1-9]%/)).toBeVisible({
      timeout: 20_000,
    });
    await setLink(1500, 0);
    await page.waitForFunction(() =>
      /part 2 of 2: \d+%/.test(document.body.innerText),
    );
    await expect(page.getByLabel("Password")).toBeVisible();
    const largeDownloads = await page.evaluate(() =>
      performance
        .getEntriesByType("resource")
        .filter(({ transferSize }) => transferSize > 100_000)
        .map(({ name }) => name),
    );
    expect(largeDownloads).toEqual([...new Set(largeDownloads)]);

    await page.route("**/js/web/*", (route) => route.abort());
    await page.reload();
    await expect(
      page.getByText("The download stopped. Trying again…"),
    ).toBeVisible();
    await setLink(1_000_000, 0);
    await page.unrouteAll();
    await expect(page.getByLabel("Password")).toBeVisible();
  },
);

uncached(
  "Home needs no later script, and a screen that lacks one opens when the signal is back",
  async ({ captain, page }) => {
    await page.route("**/js/web/__common*", (route) => route.abort());
    await captain.open("/");
    await tap(page, "Calculator");
    await expect(
      page.getByText("This screen hasn't downloaded yet"),
    ).toBeVisible();
    await page.unrouteAll();
    await expect(button(page, "Reset")).toBeVisible();
  },
);

test("Home says when the app is ready for offline use, and by then no screen waits for a script", async ({
  captain,
  page,
}) => {
  await expect(page.getByText("Saving for offline use")).toBeVisible();
  await captain.cacheApp();
  await expect(page.getByText("Ready for offline use")).toBeVisible();

  const scripts = [];
  page.on(
    "request",
    (request) =>
      request.resourceType() === "script" && scripts.push(request.url()),
  );
  await tap(page, "Calculator");
  await expect(button(page, "Reset")).toBeVisible();
  expect(scripts).toEqual([]);
});
