import { choosePhoto } from "./support/files";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

test.use({ viewport: smallPhone });

test("a pit record with a photo is mended, saved and deleted on a small phone with 200% text", async ({
  captain,
  page,
}) => {
  await doubleText(page);
  const press = (name) => page.getByRole("button", { name }).click();
  await captain.open("/teams/new");
  await choosePhoto(page, 40, 30);
  await page.getByLabel("Tips in auto", { exact: true }).fill("two");
  await press("Save");
  await expect(
    page.getByText("To fix: Team number, Tips in auto"),
  ).toBeInViewport();
  await expectUsable(page, "/teams/new");
  await page.getByLabel("Team number").fill("1234");
  await page.getByLabel("Tips in auto", { exact: true }).fill("2");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await press("Save");
  await press("Teams");
  await press(/^1234/);
  await page.getByAltText("Robot photo").waitFor({ state: "attached" });
  await expectUsable(page, "a team with a pit record");
  await press("Edit pit record");
  await page.getByLabel("Team name").waitFor();
  await expectUsable(page, "/teams/1234/edit");
  await press("Delete pit record");
  await expect(page.getByAltText("Robot photo")).toHaveCount(0);
});
