import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

const routes = [
  "/",
  "/calculator",
  "/sheets",
  "/scout",
  "/entries",
  "/teams",
  "/teams/new",
  "/teams/1234",
  "/alliance",
  "/timer",
  "/plans",
  "/schedule",
  "/competition",
  "/lineup",
  "/handover",
  "/documents",
  "/news",
  "/sync",
  "/settings",
];

test("every tool is usable on a small phone with 200% text", async ({
  captain,
  page,
}) => {
  test.slow();
  await captain.put("match-scouts", {
    matchNumber: 5,
    teamNumber: 1234,
    alliance: "red",
    events: [{ t: 3, period: "auto", key: "leave", count: 1 }],
  });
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
});
