import { expect, test } from "./support/fixtures";

// The service worker would answer for the chunk that a test withholds.
test.use({ serviceWorkers: "block" });

test("a live match keeps the screen awake, and outlasts a screen that fails to load", async ({
  captain,
  page,
}) => {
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

  await page.route("**/js/web/*", (route) => route.abort());
  await press("News");
  await press("Go back");
  await press("News");
  await page.unrouteAll();
  await press("Reload the app");
  await press(/^Back$/);
  await press(/^Resume/);
  await expect(page.getByText("1 event")).toBeVisible();
  await page.goBack();
  await press("End and review");
});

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
