import { expect, test } from "./support/fixtures";

const tap = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true }).click();

test("a sheet and an entry saved offline reach a second device after reconnecting", async ({
  captain,
  page,
  joinAsMember,
}) => {
  const member = await joinAsMember();
  await captain.goOffline();

  await captain.open("/calculator");
  for (const name of [
    "Red Autonomous Tips: add one",
    "Blue End game Park, robot 1",
    "Save",
    "Save sheet",
  ])
    await tap(page, name);
  await expect(page.getByText(/saved, 20–5/)).toBeVisible();

  await captain.open("/scout");
  await page.getByLabel("Match number").fill("5");
  await page.getByLabel("Team number").fill("1234");
  for (const name of [
    "Scout this match",
    "Start match",
    /^Tip/,
    "End or restart",
    "End and review",
    "Save",
  ])
    await tap(page, name);
  await expect(page.getByLabel("Estimated score 20")).toBeVisible();

  await captain.open("/");
  await expect(page.getByText("Offline · 2 pending")).toBeVisible();
  await member.open("/entries");
  await captain.goOnline();
  await expect(page.getByText("Online · 0 pending")).toBeVisible();
  await expect(member.page.getByText(/1234/)).toBeVisible();
  await member.open("/sheets");
  await expect(
    member.page.getByRole("button", { name: /Red 20 Blue 5/ }),
  ).toBeVisible();
});
