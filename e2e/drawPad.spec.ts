import { loadDemo } from "./support/demo";
import { expect, test } from "./support/fixtures";
import { expectUsable } from "./support/looks";

test.use({ hasTouch: true });

const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
const fieldOf = (page) => page.getByRole("img", { name: /Field with/ });

/** Real touches, each placed in fractions of the field. */
async function handOn(page) {
  const browser = await page.context().newCDPSession(page);
  const box = await fieldOf(page).boundingBox();
  const touches = new Map();
  const send = (type, touchPoints) =>
    browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  const part = (id, radius) => ({
    async to(x, y) {
      const type = touches.has(id) ? "touchMove" : "touchStart";
      touches.set(id, {
        id,
        x: box.x + x * box.width,
        y: box.y + y * box.height,
        radiusX: radius,
        radiusY: radius,
      });
      await send(type, [...touches.values()]);
    },
    async lift() {
      await send("touchEnd", [touches.get(id)]);
      touches.delete(id);
    },
  });
  return { finger: part(1, 8), palm: part(2, 60) };
}

async function saved({ page, list }, name) {
  await button(page, "Save").click();
  await page.getByLabel("Plan name").fill(name);
  await button(page, "Save plan").click();
  const find = async () =>
    (await list("plans")).find((plan) => plan.name === name);
  await expect.poll(find).toBeDefined();
  return find();
}

test("a palm on or beside the field ends no stroke and leaves none, whether it lands first or second", async ({
  captain,
  page,
}) => {
  await captain.open("/plans/new");
  const { finger, palm } = await handOn(page);
  await finger.to(0.2, 0.1);
  await finger.to(0.4, 0.1);
  await palm.to(0.7, 0.85);
  await finger.to(0.6, 0.1);
  await palm.to(0.75, 0.87);
  await palm.lift();
  await finger.to(0.8, 0.1);
  await finger.lift();
  for (const [y, palmY] of [
    [0.2, 0.85],
    [0.3, 1.1],
  ]) {
    await palm.to(0.7, palmY);
    await palm.to(0.78, palmY);
    for (const x of [0.2, 0.4, 0.6, 0.8]) await finger.to(x, y);
    await finger.lift();
    await palm.to(0.5, palmY);
    await palm.lift();
  }
  const { strokes } = await saved(captain, "Palms");
  expect(strokes.map(({ points }) => [points[0], points.at(-1)])).toEqual(
    [0.1, 0.2, 0.3].map((y) => [
      [0.2, y],
      [0.8, y],
    ]),
  );
});

test("a match's plan has robots that drag and take keys, arrows, an eraser and a thumbnail, and fills any screen", async ({
  captain,
  page,
}) => {
  const match = (await loadDemo(captain)).matches.at(-1);
  await captain.open(`/plans/new?match=${match.id}`);
  const field = fieldOf(page);
  await expect(field).toContainText("Audience");
  const { finger } = await handOn(page);
  async function stroke(...points) {
    for (const [x, y] of points) await finger.to(x, y);
    await finger.lift();
  }
  await stroke([0.125, 0.425], [0.2, 0.3], [0.3, 0.2]);
  await page.getByRole("radio", { name: "Arrow" }).click();
  for (const y of [0.7, 0.8, 0.9]) await stroke([0.2, y], [0.8, y]);
  await page.getByRole("radio", { name: "Eraser" }).click();
  await stroke([0.5, 0.81]);
  await expect(field).toHaveAccessibleName("Field with 2 strokes");
  await button(page, "Undo").click();
  await expect(field).toHaveAccessibleName("Field with 3 strokes");
  await button(page, "Redo").click();
  await page.getByRole("radio", { name: "Line" }).click();
  await button(page, new RegExp(`robot ${match.blue[1]}`)).click();
  for (let press = 0; press < 3; press++)
    await page.keyboard.press("ArrowDown");

  for (const [width, height, side] of [
    [360, 640, 360],
    [844, 390, 390],
    [1280, 800, 746],
  ]) {
    await page.setViewportSize({ width, height });
    await expect.poll(async () => (await field.boundingBox()).width).toBe(side);
    await expect(button(page, "Save")).toBeInViewport({ ratio: 1 });
  }
  await button(page, "Q35 robots").click();
  await expectUsable(page, "a plan's robots");
  await button(page, "Cancel").click();

  expect(await saved(captain, "Last match")).toMatchObject({
    matchId: match.id,
    robots: {
      red1: {
        team: match.red[0],
        at: [expect.closeTo(0.3), expect.closeTo(0.2)],
      },
      blue2: {
        team: match.blue[1],
        at: [expect.closeTo(0.875), expect.closeTo(0.7)],
      },
    },
    strokes: [0.7, 0.9].map((y) => ({
      arrow: true,
      points: [
        [0.2, y],
        [0.8, y],
      ],
    })),
  });
  await captain.open("/plans");
  await expect(
    button(page, /Last match Q35 at/).locator("path[stroke-linecap]"),
  ).toBeVisible();
});
