import { randomUUID } from "node:crypto";
import { choosePhoto } from "./support/files";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

const id = randomUUID();
const routes = [
  "/",
  "/calculator",
  "/sheets",
  `/sheets/${id}`,
  "/scout",
  "/entries",
  `/entries/${id}/edit`,
  "/teams",
  "/teams/1234",
  "/alliance",
  "/playoffs",
  "/timer",
  "/crew",
  "/plans",
  "/schedule",
  "/competition",
  "/matches",
  "/standings",
  "/handover",
  "/documents",
  "/news",
  "/sync",
  "/nowhere",
  "/settings",
];

test("every tool is usable on a small phone with 200% text", async ({
  captain,
  page,
}) => {
  test.slow();
  await captain.put(
    "match-scouts",
    {
      matchNumber: 5,
      teamNumber: 1234,
      alliance: "red",
      events: [{ t: 3, period: "auto", key: "leave", count: 1 }],
    },
    id,
  );
  await captain.put("score-sheets", { mode: "practice" }, id);
  await page.setViewportSize(smallPhone);
  await doubleText(page);
  for (const route of routes) {
    await captain.open(route);
    await page
      .getByRole("button", {
        name: route === "/" ? "Settings" : "Back",
        exact: true,
      })
      .waitFor();
    await expectUsable(page, route);
  }
  await expect(
    page.getByRole("button", { name: "Sign out" }).getByText("Sign out"),
  ).toHaveCSS("font-size", "32px");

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
