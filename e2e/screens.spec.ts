import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/fixtures";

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

test("every tool opens on a small phone, and axe finds nothing serious", async ({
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
  await page.setViewportSize({ width: 360, height: 640 });
  for (const route of routes) {
    await captain.open(route);
    await page
      .getByRole("button", {
        name: route === "/" ? "Settings" : "Back",
        exact: true,
      })
      .waitFor();
    await expect
      .soft(page.getByText(/This screen stopped|This page isn't here/), route)
      .toHaveCount(0);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(
      ({ impact }) => impact === "serious" || impact === "critical",
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        route,
      )
      .toEqual([]);
  }
});
