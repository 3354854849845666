import sharp from "sharp";
import { doubleTap, touchTogether } from "./support/fingers";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

test("a run is counted by feel on a small phone, outlasts a reload with no signal, and a double tap saves it once", async ({
  captain,
  page,
}) => {
  const control = (name) => page.getByLabel(name, { exact: true });
  const tips = (period) => control(new RegExp(`^${period} Tips.*add one`));
  const start = Date.now() - 200_000;
  const after = (seconds) => page.clock.setFixedTime(start + 1000 * seconds);
  await page.setViewportSize(smallPhone);
  await captain.goOffline();
  await after(0);
  await captain.open("/practice");
  await doubleTap(control("Start"));
  await expect(control("0 points")).toBeVisible();
  await touchTogether(page, [
    tips("Autonomous"),
    control("Autonomous Leave, robot 1"),
  ]);
  await expect(control("23 points")).toBeVisible();
  const place = await tips("Autonomous").boundingBox();
  expect(Math.min(place.width, place.height)).toBeGreaterThan(110);

  await after(60);
  await captain.reload();
  expect(await tips("Tele-op").boundingBox()).toEqual(place);
  // A thumb that slides as it taps.
  const browser = await page.context().newCDPSession(page);
  const at = (down) => [{ x: place.x + 150, y: place.y + 40 + down }];
  for (const [type, touchPoints] of [
    ["touchStart", at(0)],
    ["touchMove", at(28)],
    ["touchEnd", []],
  ])
    await browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  await expect(control("43 points")).toBeVisible();

  await after(170);
  await expect(page.getByText("Time is up")).toBeVisible();
  expect(await tips("Tele-op").boundingBox()).toEqual(place);
  await expect(control("End game Park, robot 1")).toBeInViewport({ ratio: 1 });
  await control("End game Park, robot 1").press("Space");
  await expectUsable(page, "a finished run");
  await doubleTap(control("Save and go again"));
  await expect(page.getByText("Last run: 48 points")).toBeVisible();
  await expect(control("Start")).toBeVisible();
  await page.clock.setSystemTime(Date.now());
  await captain.goOnline();
  await expect
    .poll(() => captain.list("score-sheets"))
    .toMatchObject([{ redTotal: 48, taps: { length: 4 } }]);
});

test("Progress is usable at 200% text, prints with its summary on the first sheet, and saves as a picture", async ({
  captain,
  page,
}) => {
  for (let run = 0; run < 8; run++)
    await captain.put("score-sheets", {
      red: { autoTips: 1, teleopTips: run },
      drivers:
        run % 2
          ? "Ana’s crew"
          : "Bartholomew and Maximiliana, with Cy coaching",
      startedAt: new Date(
        2026,
        11,
        1 + Math.floor(run / 4),
        18,
        run,
      ).toISOString(),
    });
  const button = (name) => page.getByRole("button", { name, exact: true });
  await page.setViewportSize(smallPhone);
  await doubleText(page);
  await captain.open("/practice");
  await page.getByText("Last run: 160 points").waitFor();
  await expectUsable(page, "before a run");
  await button("Progress").click();
  await expect(page.getByLabel("Mean: 90")).toBeVisible();
  await expectUsable(page, "progress");

  await button("Print").click();
  const paper = await page.context().newPage();
  await paper.setContent(
    await page.locator("iframe[sandbox]").getAttribute("srcdoc"),
  );
  await expect(paper.getByText("100, 120, 140, 160")).toBeVisible();
  await expect(paper.getByText("Best 160")).toBeVisible();
  // What Letter paper leaves inside the page's margins.
  await paper.setViewportSize({ width: 725, height: 965 });
  await expect(paper.locator("svg")).toBeInViewport({ ratio: 1 });
  await paper.close();

  await button("Picture").click();
  const download = page.waitForEvent("download");
  await button("Save picture").click();
  const picture = sharp(await (await download).path());
  expect((await picture.metadata()).width).toBe(2400);
  const { isOpaque, channels } = await picture.stats();
  expect([isOpaque, channels[0].min, channels[0].max]).toEqual([
    true,
    0x1f,
    0xff,
  ]);
});
