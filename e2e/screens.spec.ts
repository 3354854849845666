import { readdirSync } from "node:fs";
import { postponeCaching } from "./support/caching";
import { loadDemo } from "./support/demo";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

/** A zone in which it is about noon, so that the demo's matches never span two days. */
const hoursPastNoon = new Date().getUTCHours() - 12;
const timezoneId = `Etc/GMT${hoursPastNoon < 0 ? "" : "+"}${hoursPastNoon}`;
test.use({ viewport: smallPhone, timezoneId });

const routes = readdirSync("mobile/app", { recursive: true })
  .map((file) => `/${file}`.replaceAll("\\", "/"))
  .filter((file) => file.endsWith(".tsx") && !file.includes("_layout"))
  .map((file) => file.replace(/(\/index)?\.tsx$/, "") || "/");
const signedOut = ["/sign-in", "/sign-up"];
/** These show a download, and are checked where one is made. */
const downloads = ["/documents/[id]", "/news/[id]"];
const withTwoPanes = [
  "/",
  "/matches",
  "/teams",
  "/alliance",
  "/crew",
  "/calculator",
];

function addressOf(route, records) {
  const ourMatch = records.matches.find(({ number }) => number === 25);
  const values = {
    competition: records.competitions[0].id,
    entries: records["match-scouts"][0].id,
    matches: ourMatch.id,
    plans: records.plans[0].id,
    questions: "new",
    schedule: ourMatch.id,
    sheets: records["score-sheets"][0].id,
    teams: records["team-scouts"][0].teamNumber,
  };
  return route.replace(/\[\w+\]/, values[route.split("/")[1]]);
}

const isDrawn = () =>
  document.querySelector("button") &&
  !document.querySelector("[aria-label=Loading]");

test("every route is usable with the demo's data and 200% text", async ({
  server,
  captain,
  page,
  browser,
}) => {
  test.slow();
  await doubleText(page);
  const records = await loadDemo(captain);

  await expect(page.getByText("Draw pad")).toHaveCSS("font-size", "28px");
  for (const route of routes) {
    if ([...signedOut, ...downloads].includes(route)) continue;
    await test.step(route, async () => {
      await captain.open(addressOf(route, records));
      await page.waitForFunction(isDrawn);
      if (route === "/") await page.getByText(/% to win/).waitFor();
      // The end of a long screen is drawn after its top.
      await page.evaluate(
        () => new Promise((resolve) => requestIdleCallback(resolve)),
      );
      await expectUsable(page, route);
      if (!withTwoPanes.includes(route)) return;
      await page.setViewportSize({ width: 1280, height: 800 });
      await expectUsable(page, `${route} on a laptop`);
      await page.setViewportSize(smallPhone);
    });
  }

  const visitor = await browser.newPage();
  await postponeCaching(visitor.context());
  await doubleText(visitor);
  for (const route of signedOut) {
    await visitor.goto(`${server.url}/app${route}`);
    await visitor.getByLabel("Email").waitFor();
    await expectUsable(visitor, route);
  }
  await visitor.close();
});
