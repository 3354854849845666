import { loadDemo } from "./support/demo";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

test.use({ viewport: smallPhone });

test("the captain's rota reaches a member's Home, and its screens fit a small phone with large text", async ({
  captain,
  joinAsMember,
  page,
}) => {
  const scout = await joinAsMember();
  await loadDemo(captain);
  await doubleText(page);
  await captain.open("/crew");
  await expect(
    page.getByRole("button", { name: /^Q24 Red 1/ }),
  ).toBeInViewport();
  await page.getByRole("button", { name: "Rota", exact: true }).click();
  await page.getByRole("checkbox", { name: "Scout" }).click();
  await page.getByLabel("Another name").fill("Bartholomew Featherstonehaugh");
  await page.keyboard.press("Enter");
  await page.getByRole("switch", { name: /Bartholomew/ }).waitFor();
  await expectUsable(page, "who is here");
  await page.getByRole("button", { name: /rota from Q24/ }).click();

  const cell = page.getByRole("button", { name: /^Q24 .*: Scout$/ });
  const [team] = (await cell.innerText()).split("\n");
  await expectUsable(page, "the rota");
  await expect(scout.page.getByText(`You: Q24, ${team}`)).toBeVisible({
    timeout: 15_000,
  });
  await cell.click();
  await expectUsable(page, "a cell");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("radio", { name: /Checks/ }).click();
  await page.getByRole("button", { name: "Show the other scouts" }).click();
  await expect(page.getByText("Priya")).toBeVisible();
  await expectUsable(page, "checks");

  await page.getByRole("radio", { name: "Who watches" }).click();
  const missing = page.getByRole("button", { name: /: Missing$/ }).last();
  const [, label, missed] = /^(Q\d+) .*, (\d+):/.exec(
    await missing.getAttribute("aria-label"),
  );
  await missing.click();
  await expect(page.getByRole("heading", { name: "Crew" })).toBeHidden();
  for (const text of [label, missed])
    await expect(
      page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
});
