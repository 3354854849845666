import { expect, test } from "./support/fixtures";
import { button } from "./support/scouting";

test("a finger that scrolls the keys, or stops their glide, is no tap, and one that meets any other scroll is", async ({
  captain,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await captain.open("/calculator");
  const grid = page.getByTestId("sheet-grid");
  const totals = page.getByTestId(/^(red|blue)-total$/);
  const key = button(page, "Red Autonomous Tips: add one");
  // The keys move just as each finger lands, as they do when a notice comes in above them.
  await grid.evaluate((node) =>
    node.addEventListener("pointerover", () =>
      node.dispatchEvent(new Event("scroll")),
    ),
  );
  await key.tap();
  await expect(totals).toHaveText(["20", "0"]);

  const { x, y } = await key.boundingBox();
  const browser = await page.context().newCDPSession(page);
  for (const up of [0, 30, 60, 90])
    await browser.send("Input.dispatchTouchEvent", {
      type: up ? "touchMove" : "touchStart",
      touchPoints: [{ x: x + 20, y: y + 20 - up }],
    });
  await browser.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
  await expect
    .poll(() => grid.evaluate((node) => node.scrollTop))
    .toBeGreaterThan(0);
  await key.tap();
  await page.getByLabel("Blue End game Park, robot 1").tap();
  await expect(totals).toHaveText(["20", "5"]);
});
