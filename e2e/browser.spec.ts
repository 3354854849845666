import { cpSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "./support/fixtures";
import { button, start, tap } from "./support/scouting";
import { fillStorage } from "./support/storage";

// The service worker would answer for the chunk that a test withholds.
const uncached = test.extend({ serviceWorkers: "block" });

/** `web(name)` is a file of the web app, in a copy that the server serves. */
const onCopy = test.extend({
  web: async ({ browserName }, provide, { outputDir }) => {
    const folder = join(outputDir, browserName);
    cpSync("dist/web", folder, {
      recursive: true,
      filter: (name) => !/\.(br|gz)$/.test(name),
    });
    await provide((name) => join(folder, name));
  },
  settings: ({ web }, provide) => provide({ WEB_DIR: web("") }),
});

const hasWorker = (page, stage) => () =>
  page.evaluate(
    async (key) =>
      Boolean((await navigator.serviceWorker.getRegistration())?.[key]),
    stage,
  );

uncached(
  "a live match keeps the screen awake, and outlasts a screen that fails to load",
  async ({ captain, page }) => {
    await page.addInitScript(() => {
      window.locks = [];
      navigator.wakeLock.request = async () => {
        const lock = { released: false, release: () => (lock.released = true) };
        window.locks.push(lock);
        return lock;
      };
    });
    const held = () =>
      page.evaluate(() => window.locks.filter((lock) => !lock.released).length);
    const show = (state) =>
      page.evaluate((value) => {
        // A browser takes the locks away from a hidden page.
        if (value === "hidden") window.locks.forEach((lock) => lock.release());
        Object.defineProperty(document, "visibilityState", {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event("visibilitychange"));
      }, state);
    const press = (name) => page.getByRole("button", { name }).click();

    await page.route("**/js/web/timer-*", (route) => route.abort());
    await captain.open("/");
    await press("Scout a match");
    await page.getByLabel("Team number").fill("1234");
    await press("Scout this match");
    await press("Start match");
    await press("Made 3");
    await expect.poll(held).toBe(1);
    await show("hidden");
    await show("visible");
    await expect.poll(held).toBe(1);
    await page.goBack();
    await press("Leave it running");
    await expect.poll(held).toBe(0);

    await press("Timer");
    await press("Go back");
    await press("Timer");
    await Promise.all([page.waitForEvent("load"), press("Reload the app")]);
    await page.unrouteAll();
    await press(/^Back$/);
    await press(/^Resume/);
    await expect(page.getByText("1 event")).toBeVisible();
    await page.goBack();
    await press("End and review");
  },
);

test("the browser's Back asks before it drops typed text", async ({
  captain,
  page,
}) => {
  const press = (name) => page.getByRole("button", { name }).first().click();
  await captain.open("/teams");
  await press("Add team");
  await page.getByLabel("Team name").fill("Gears");
  await page.evaluate(() => new Promise((done) => setTimeout(done)));
  await page.goBack();
  await press("Keep editing");
  await expect(page).toHaveURL(/teams\/new$/);
  await expect(page.getByLabel("Team name")).toHaveValue("Gears");
  await page.goBack();
  await press("Discard");
  await expect(page).toHaveURL(/teams$/);
  await expect(page.getByLabel("Team name")).toBeHidden();
});

onCopy(
  "a first download that breaks off is taken up again, and the bare address then opens with no server",
  async ({ page, server, web }) => {
    renameSync(web("zxing_reader.wasm"), web("withheld"));
    const lost = page
      .context()
      .waitForEvent("response", (reply) =>
        reply.url().endsWith("zxing_reader.wasm"),
      );
    await page.goto(server.url);
    await lost;
    await expect.poll(hasWorker(page, "installing")).toBe(false);
    expect(await hasWorker(page, "active")()).toBe(false);
    renameSync(web("withheld"), web("zxing_reader.wasm"));
    await expect
      .poll(hasWorker(page, "active"), { timeout: 40_000 })
      .toBe(true);

    await page.goto("about:blank");
    await server.stop();
    await page.goto(server.url);
    await expect(page.getByLabel("Password")).toBeVisible();
  },
);

onCopy(
  "an open app outlasts an upgrade, and the new version first starts with no server",
  async ({ captain, page, server, web }) => {
    await captain.goOffline();
    await start(page, "5", "1234");
    await tap(page, "Made 3");
    await captain.goOnline();

    const read = (name) => readFileSync(web(name), "utf8");
    const renamed = (text) => text.replace(/(js\/web\/\w+)-/g, "$1Next-");
    const scripts = read("sw.js").match(/_expo[^"]+\.js/g);
    for (const name of [...scripts, "index.html", "cached.html", "sw.js"]) {
      writeFileSync(
        web(name),
        renamed(read(name)).replace('"cached.html",revision:"', "$&next"),
      );
      renameSync(web(name), web(renamed(name)));
    }
    await captain.open("/");
    await page.evaluate(
      async () => void (await (await navigator.serviceWorker.ready).update()),
    );
    await expect.poll(hasWorker(page, "waiting")).toBe(true);
    await server.stop();
    await tap(page, "Hand over");
    await expect(page.getByText("My work")).toBeVisible();

    await expect(async () => {
      await page.goto("about:blank");
      await page.waitForTimeout(500);
      await captain.open("/");
      expect(await page.content()).toContain("indexNext-");
    }).toPass();
    await expect(button(page, /^Resume/)).toBeVisible();
    for (const [route, text] of [
      ["/scout", "1 event"],
      ["/handover", "My work"],
      ["/news", "No news yet"],
      ["/plans/new", "New plan"],
    ]) {
      await captain.open(route);
      await expect(page.getByText(text)).toBeVisible();
    }
  },
);

test("a save that finds the browser's storage full says so, and can be repeated", async ({
  captain,
  page,
}) => {
  await captain.open("/competition");
  await page.getByLabel("Competition name").fill("League meet");
  await captain.goOffline();
  const freeSpace = await fillStorage(page);
  await tap(page, "Add and choose");
  await expect(page.getByRole("alert")).toHaveText(/Free some space/);
  await freeSpace();
  await captain.goOnline();
  await tap(page, "Add and choose");
  await expect.poll(() => captain.list("competitions")).toHaveLength(1);
});
