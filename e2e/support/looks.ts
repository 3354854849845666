import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

export const smallPhone = { width: 360, height: 640 };

/** Sets the browser's font size to 200%, from the next load on. */
export async function doubleText(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Page.enable");
  await devtools.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
}

/** Text and controls that reach past the window's sides, outside anything that scrolls sideways. */
function cutOff() {
  const scrollsSideways = (node) =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) ||
      scrollsSideways(node.parentElement));
  return [...document.querySelectorAll("[dir=auto], button, input, textarea")]
    .filter((node) => {
      const { left, right, width } = node.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1);
    })
    .filter((node) => !scrollsSideways(node.parentElement))
    .map((node) => node.textContent || node.outerHTML);
}

/** Controls under 44 points either way. */
function tooSmall() {
  const controls =
    "button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch]";
  return [...document.querySelectorAll(controls)]
    .filter((node) => {
      const { width, height } = node.getBoundingClientRect();
      return width > 0 && Math.round(Math.min(width, height)) < 44;
    })
    .map((node) => node.ariaLabel || node.textContent);
}

/** What is on screen has not crashed, fits the window's width and a thumb, and has nothing that axe calls serious. */
export async function expectUsable(page, name) {
  await expect
    .soft(page.getByText(/This screen stopped|isn't here/), name)
    .toHaveCount(0);
  expect.soft(await page.evaluate(cutOff), name).toEqual([]);
  expect.soft(await page.evaluate(tooSmall), name).toEqual([]);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  expect
    .soft(
      violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
}
