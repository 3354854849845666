/** The lift doesn't wait for the page, which on a slow machine would make it a long press. */
const touchAndLift = (browser, touchPoints, timestamp?) =>
  Promise.all(
    [
      { type: "touchStart", touchPoints },
      { type: "touchEnd", touchPoints: [] },
    ].map((event) =>
      browser.send("Input.dispatchTouchEvent", { ...event, timestamp }),
    ),
  );

/** Touches all of `controls` at once, one finger each, and lifts. */
export async function touchTogether(page, controls) {
  const touchPoints = [];
  for (const control of controls) {
    const { x, y } = await control.boundingBox();
    touchPoints.push({ x: x + 20, y: y + 20, id: touchPoints.length });
  }
  const browser = await page.context().newCDPSession(page);
  await touchAndLift(browser, touchPoints);
}

/**
 * Presses the middle of `control` twice, with the screen redrawn in between. The presses are stamped
 * 150 ms apart, however slow the machine is.
 */
async function pressTwice(control, press) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const point = { x: x + width / 2, y: y + height / 2 };
  const browser = await page.context().newCDPSession(page);
  // A key press ends the double tap before this one.
  await page.keyboard.press("Shift");
  const first = Date.now() / 1000;
  for (const [before, timestamp] of [first, first + 0.15].entries()) {
    await press(browser, point, timestamp, before + 1);
    await page.waitForTimeout(150);
  }
}

export const doubleTap = (control) =>
  pressTwice(control, (browser, point, timestamp) =>
    touchAndLift(browser, [point], timestamp),
  );

export const doubleClick = (control) =>
  pressTwice(control, async (browser, point, timestamp, clickCount) => {
    for (const type of ["mousePressed", "mouseReleased"])
      await browser.send("Input.dispatchMouseEvent", {
        type,
        ...point,
        button: "left",
        clickCount,
        timestamp,
      });
  });
