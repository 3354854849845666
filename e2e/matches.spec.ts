import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

const teams = [4321, 1111, 2222, 3333, 4444, 5555, 6666];
/** Forty made-up matches, of which the first twenty have been played. */
const lineup = Array.from({ length: 40 }, (_, index) => {
  const playing = [0, 1, 2, 3].map((place) => teams[(4 * index + place) % 7]);
  const score = index < 20 ? `${100 + index}-${130 - index}` : "";
  return `Q${index + 1} ${playing.join(" ")} ${score}`;
}).join("\n");

test("with no signal, a result takes eight taps, and briefings and standings follow at every size", async ({
  captain,
  page,
}) => {
  const button = (name) => page.getByRole("button", { name, exact: true });
  await captain.put("competitions", {
    name: "Meet",
    chosenAt: new Date().toISOString(),
  });
  await captain.open("/matches");
  await button("Paste or open a file").click();
  await captain.goOffline();
  await page.getByLabel("Matches or results").fill(lineup);
  await button("Save 40 matches").click();
  await expect(button(/^Q21,/)).toBeInViewport();
  await expect(button(/^Q1,/)).not.toBeInViewport();

  await button("Enter Q21’s result").click();
  for (const key of [..."112118", "Save"]) await button(key).tap();
  await expect(button(/^Q21,.*Blue won 118–112/)).toBeVisible();

  await button(/^Q22, our match/).click();
  await expect(button(/^3333/)).toBeInViewport({ ratio: 1 });
  await expectUsable(page, "a briefing");
  await button("Print or correct Q22").click();
  await button("Print the briefing").click();
  const sheet = await page.context().newPage();
  await sheet.setContent(
    await page.locator("iframe[sandbox]").getAttribute("srcdoc"),
  );
  await expect(sheet.getByText(/Rating \d+ ±\d+/)).toHaveCount(3);
  expect(String(await sheet.pdf()).match(/\/Type \/Page\b/g)).toHaveLength(1);
  await sheet.close();
  await button("Print or correct Q22").click();
  await button("Correct teams or time").click();
  await page.getByRole("checkbox", { name: "It has a start time" }).click();
  const today = new Date().toLocaleDateString("sv");
  await page.getByLabel("Start time", { exact: true }).fill(`${today}T14:35`);
  await button("Save").click();
  await button("New plan").click();
  await expect(page.getByText("3333").last()).toBeVisible();
  await button("Back").click();
  await button("Back").click();

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(
    page.getByRole("heading", { name: "Q22 · our match" }),
  ).toBeVisible();
  await expect(page.getByText(/\b2:35/).last()).toBeVisible();
  await button("Enter result").click();
  await button("Erase").waitFor();
  await page.keyboard.type("99\n120\n");
  await expect(
    page.getByRole("heading", { name: "Lost 99–120" }),
  ).toBeVisible();

  await page.setViewportSize(smallPhone);
  await doubleText(page);
  await captain.reload();
  await button("Enter Q23’s result").click();
  await button("Details (optional)").click();
  await expect(button("Next")).toBeInViewport({ ratio: 1 });
  await expectUsable(page, "a result");
  await button("Back").click();
  await button("Standings").click();
  await expect(button(/^1st.*Likely finish/)).toBeVisible();
  await expectUsable(page, "standings");
});
