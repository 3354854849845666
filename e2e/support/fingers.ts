/** Touches all of `controls` at once, one finger each, and lifts. */
export async function touchTogether(page, controls) {
  const touchPoints = [];
  for (const control of controls) {
    const { x, y } = await control.boundingBox();
    touchPoints.push({ x: x + 20, y: y + 20, id: touchPoints.length });
  }
  const browser = await page.context().newCDPSession(page);
  await browser.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints,
  });
  await browser.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
}

/**
 * Touches the middle of `control` twice, with the screen redrawn in between. The touches are stamped
 * 150 ms apart, however slow the machine is.
 */
export async function doubleTap(control) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const point = { x: x + width / 2, y: y + height / 2 };
  const browser = await page.context().newCDPSession(page);
  // A key press ends the double tap before this one.
  await page.keyboard.press("Shift");
  const first = Date.now() / 1000;
  for (const timestamp of [first, first + 0.15]) {
    for (const [type, touchPoints] of [
      ["touchStart", [point]],
      ["touchEnd", []],
    ])
      await browser.send("Input.dispatchTouchEvent", {
        type,
        touchPoints,
        timestamp,
      });
    await page.waitForTimeout(150);
  }
}
