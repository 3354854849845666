// What an iPhone does that WebKit on Linux doesn't, played in Chromium.
import { devices } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { expectUsable, smallPhone } from "./support/looks";
import { button, start, tap } from "./support/scouting";

test.use({ userAgent: devices["iPhone 15"].userAgent, viewport: smallPhone });

const offer = (page) => button(page, "Show me how");

test("an iPhone's tab leads to the home screen before sign-in, and the installed app doesn't", async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/app/`);
  await offer(page).click();
  await expect(page.getByRole("dialog")).toContainText(
    /Share.*Add to Home Screen.*carry on there/,
  );
  await expect(button(page, "Open Hand over")).toBeHidden();

  await page.addInitScript(() => (navigator.standalone = true));
  await page.reload();
  await page.getByLabel("Email").fill("scout@example.org");
  await expect(offer(page)).toBeHidden();
});

test("the offer can be skipped for good, and Settings then says how to bring the tab's work along", async ({
  captain,
  page,
}) => {
  const notice = button(page, /^Add to Home Screen/);
  await expect(notice).toBeVisible();
  await expectUsable(page, "Home with the offer");
  await tap(page, "Not now");
  await expect(notice).toBeHidden();
  await captain.open("/");
  await expect(page.getByText(/pending/)).toBeVisible();
  await expect(notice).toBeHidden();

  await tap(page, "Settings");
  await tap(page, /^Add to Home Screen/);
  await expect(page.getByRole("dialog")).toContainText(
    /arrives by itself.*save a file/,
  );
  await expectUsable(page, "The steps");
  await tap(page, "Open Hand over");
  await expect(page).toHaveURL(/handover$/);
});

test("after a reload in mid-match, the next tap keeps the screen awake again", async ({
  captain,
  page,
}) => {
  await start(page, "5", "1234");
  await page.addInitScript(() => {
    let tapped = false;
    addEventListener("touchend", () => (tapped = true), { capture: true });
    window.locks = 0;
    navigator.wakeLock.request = async () => {
      if (!tapped) throw new DOMException("", "NotAllowedError");
      window.locks += 1;
      return { released: false };
    };
  });
  await captain.open("/scout");
  await button(page, "Made 3").waitFor();
  expect(await page.evaluate(() => window.locks)).toBe(0);
  await button(page, "Made 3").tap();
  await button(page, "Made 3").tap();
  await expect(page.getByText("2 events")).toBeVisible();
  expect(await page.evaluate(() => window.locks)).toBe(1);
});

test("a keyboard laid over the page covers neither the field nor Save", async ({
  captain,
  page,
}) => {
  const showOnly = (offsetTop, height) =>
    page.evaluate(
      (area) => {
        for (const [key, value] of Object.entries(area))
          Object.defineProperty(visualViewport, key, {
            value,
            configurable: true,
          });
        visualViewport.dispatchEvent(new Event("resize"));
      },
      { offsetTop, height },
    );
  await captain.open("/teams/new");
  const [notes, save] = [page.getByLabel("Notes"), button(page, "Save")];
  await notes.focus();
  const atRest = await save.boundingBox();

  await showOnly(120, 340);
  for (const control of [button(page, "Back"), notes, save])
    await expect(async () => {
      const { y, height } = await control.boundingBox();
      expect(y).toBeGreaterThanOrEqual(120);
      expect(y + height).toBeLessThanOrEqual(460);
    }).toPass({ timeout: 15_000 });
  await showOnly(0, smallPhone.height);
  await expect.poll(() => save.boundingBox()).toEqual(atRest);
});

test("the timer asks to be heard with the silent switch on, from its Start until it is left", async ({
  captain,
  page,
}) => {
  await page.addInitScript(() => (navigator.audioSession = { type: "auto" }));
  const session = () => page.evaluate(() => navigator.audioSession.type);
  await captain.open("/timer");
  await tap(page, "Start");
  await expect.poll(session).toBe("playback");
  await tap(page, "Back");
  await expect.poll(session).toBe("auto");
});
