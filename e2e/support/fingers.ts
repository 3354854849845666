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
