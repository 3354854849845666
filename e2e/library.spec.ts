import { writeFileSync } from "node:fs";
import { makeManual, startSource } from "../server/src/relay/test/source";
import { test as base, expect as promptly } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

// A first opening waits for the server to read 175 pages, and for pdf.js to load.
const expect = promptly.configure({ timeout: 60_000 });

const test = base.extend<{ source }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  source: async ({}, provide) => {
    const source = await startSource();
    source.files.set("/manual", await makeManual("First"));
    source.files.set("/checklist", await makeManual("Checklist", 2));
    await provide(source);
    source.close();
  },
  settings: async ({ source }, provide, info) => {
    const file = info.outputPath("documents.json");
    writeFileSync(
      file,
      JSON.stringify([
        {
          id: "manual",
          title: "Competition Manual",
          url: `${source.url}/manual`,
        },
        {
          id: "checklist",
          title: "Inspection Checklist",
          url: `${source.url}/checklist`,
        },
      ]),
    );
    await provide({ DOCUMENTS_FILE: file, NEWS_FEED_URL: `${source.url}/rss` });
  },
});

const button = (page, name) => page.getByRole("button", { name, exact: true });
const manual = (page) =>
  page.getByRole("button", { name: /^Competition Manual/ });
const sheet = (page, number = 1) =>
  page.locator(`.page[data-page-number="${number}"]`);

test("check 4: a downloaded manual opens and is searched offline; another needs a connection", async ({
  captain,
  page,
}) => {
  await page.setViewportSize(smallPhone);
  await doubleText(page);
  await captain.open("/documents");
  await expect(manual(page)).toContainText("Not downloaded");
  await button(page, "Download Competition Manual").click();
  await expect(manual(page)).toContainText("Downloaded");

  await captain.goOffline();
  await captain.reload();
  await page.getByRole("button", { name: /^Inspection Checklist/ }).click();
  await expect(page.getByText("Needs a connection")).toBeVisible();
  await expect(page.getByRole("status")).toHaveText(/You’re offline/);
  await expectUsable(page, "documents");
  await manual(page).click();
  await expect(sheet(page)).toContainText("R101");
  await expect(page.getByText("of 175")).toBeVisible();
  await expectUsable(page, "viewer");

  await button(page, "Search").click();
  await page
    .getByLabel("Search this document")
    .fill("a - robot's ".repeat(3000));
  await expect(page.getByText("No page has that")).toBeVisible();
  await page
    .getByLabel("Search this document")
    .fill("r260: a robot must fit inside");
  await expectUsable(page, "search");
  await page.getByRole("button", { name: /^Page 160/ }).click();
  await expect(sheet(page, 160).getByText("R260")).toBeInViewport();
  expect(
    await page.evaluate(() => [...CSS.highlights.get("found")].map(String)),
  ).toEqual(["R260: a robot must fitinside"]);
  await button(page, "Next page").click();
  await expect(page.getByLabel("Page number")).toHaveValue("161");
  await page.getByLabel("Page number").fill("999");
  await expect(sheet(page, 175).getByText("R275")).toBeInViewport();
  await button(page, "Zoom in").click();
  await expect(sheet(page, 175)).toHaveCSS("width", "540px");
  await sheet(page, 100).evaluate((node) => node.scrollIntoView());
  await expect(page.getByLabel("Page number")).toHaveValue("100");
});

test("check 5: a newer version shows as an update, and the old copy stays until it arrives", async ({
  captain,
  page,
  source,
}) => {
  await captain.open("/documents");
  await manual(page).click();
  await expect(sheet(page)).toContainText("First edition");
  await button(page, "Back").click();

  await expect(page.getByText("No updates found")).toBeVisible();
  source.files.delete("/manual");
  await button(page, "Check updates").click();
  await expect(page.getByText("1 not checked")).toBeVisible();

  source.files.set("/manual", await makeManual("Second", 2));
  await button(page, "Check updates").click();
  await expect(manual(page)).toContainText("Update available");

  // One byte is wrong, so only the digest tells.
  const body = Buffer.from(source.files.get("/manual")).fill(0, 1, 2);
  await page
    .context()
    .route("**/documents/manual/file*", (route) => route.fulfill({ body }), {
      times: 1,
    });
  await button(page, "Update Competition Manual").click();
  await expect(manual(page)).toContainText("Download failed, try again");
  await manual(page).click();
  await expect(sheet(page)).toContainText("First edition");
  await expect(page.getByText("This copy is outdated.")).toBeVisible();
  await button(page, "Update").click();
  await expect(sheet(page)).toContainText("Second edition");
  await button(page, "Back").click();

  await expect(manual(page)).toContainText("Downloaded");
  const { x: left, y } = await manual(page).boundingBox();
  const finger = await page.context().newCDPSession(page);
  for (let x = 280; x >= 60; x -= 20)
    await finger.send("Input.dispatchTouchEvent", {
      type: x === 280 ? "touchStart" : "touchMove",
      touchPoints: [{ x, y: y + 30 }],
    });
  await finger.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
  await expect
    .poll(
      async () =>
        (
          await page
            .getByText("Competition Manual", { exact: true })
            .boundingBox()
        ).x,
    )
    .toBeGreaterThan(left);
  await expectUsable(page, "remove a document");
  await button(page, "Remove").click();
  await expect(manual(page)).toContainText("Not downloaded");
});

test("news is empty at first, then opens its articles and stays readable offline with its age", async ({
  captain,
  page,
  source,
}) => {
  await captain.open("/news");
  await expect(page.getByText("No news yet")).toBeVisible();
  await expectUsable(page, "no news");

  source.files.set("/kickoff", "The full article");
  source.files.set(
    "/rss",
    `<rss><channel><item><title>Kickoff &amp; beyond</title><link>${source.url}/kickoff</link><pubDate>Tue, 05 Jan 2027 12:00:00 GMT</pubDate><description>&lt;p&gt;The season starts.&lt;/p&gt;</description></item></channel></rss>`,
  );
  await button(page, "Refresh").click();
  const opened = page.context().waitForEvent("page");
  await page.getByRole("button", { name: /Kickoff & beyond/ }).click();
  await expect((await opened).getByText("The full article")).toBeVisible();

  await page.route(
    "**/news",
    (route) => route.fulfill({ body: "<rss><channel/></rss>" }),
    { times: 1 },
  );
  await button(page, "Refresh").click();
  await expect(page.getByText("sent no items")).toBeVisible();
  await expect(page.getByText("The season starts.")).toBeVisible();

  source.files.delete("/rss");
  await button(page, "Refresh").click();
  await expect(page.getByText("there may be newer items")).toBeVisible();

  await captain.goOffline();
  await page.clock.setFixedTime(Date.now() + 2 * 3_600_000);
  await captain.reload();
  await expect(page.getByText("The season starts.")).toBeVisible();
  await expect(page.getByText("Updated 2 hours ago")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expectUsable(page, "news");
  await page.getByRole("button", { name: /Kickoff & beyond/ }).click();
  await expect(page.getByText("Needs a connection")).toBeVisible();
  await captain.goOnline();
  await expect(button(page, "Open the article")).toBeVisible();
  await expectUsable(page, "article");
});
