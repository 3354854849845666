import { expect, test } from "./support/fixtures";
import { button } from "./support/scouting";

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

test("a match is scouted with the keyboard alone, and the focus always shows", async ({
  captain,
  page,
}) => {
  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 60; presses++) {
      if (await control.evaluate((node) => node.matches(":focus"))) break;
      await page.keyboard.press("Tab");
    }
    await expect(control).toBeFocused();
  }
  async function press(control, key = "Enter") {
    await tabTo(control);
    expect(
      await control.evaluate(
        (node) => getComputedStyle(node, "::after").boxShadow,
      ),
    ).toContain("inset");
    await page.keyboard.press(key);
  }

  await press(button(page, "Scout a match"));
  await tabTo(page.getByLabel("Team number"));
  await page.keyboard.type("1234");
  await press(page.getByRole("radio", { name: "Blue" }), "Space");
  await press(button(page, "More options"));
  await tabTo(page.getByLabel(/^Field, with/));
  for (const key of ["Left", "Left", "Down"])
    await page.keyboard.press(`Arrow${key}`);
  await press(button(page, "Scout this match"));
  await press(button(page, "Start match"));
  await press(button(page, /^Leave/), "Space");
  await press(button(page, "End or restart"));
  await page.getByRole("dialog").waitFor();
  // An Enter too many neither answers a dialog nor closes it.
  await page.keyboard.press("Enter");
  await press(button(page, "End and review"));
  await press(button(page, "Save"));
  await expect
    .poll(() => captain.list("match-scouts"))
    .toMatchObject([
      {
        teamNumber: 1234,
        alliance: "blue",
        startPosition: [0.3, 0.6],
        events: [{ key: "leave" }],
      },
    ]);
});
