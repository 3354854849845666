import { whyNoWebKit } from "../scripts/browser.mjs";
import { madeUpEvent, officialEvent, putEvent } from "./support/events";
import { doubleTap } from "./support/fingers";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";
import { launchWebKit } from "./support/webkit";
import { pageOf } from "./support/webkitPage";

const control = (page, name, role = "button") =>
  page.getByRole(role, { name, exact: typeof name === "string" });
async function tap(page, ...names) {
  for (const name of names) await control(page, name).click();
}
const showTab = (page, name) => control(page, name, "radio").click();
const rows = (page) => control(page, /^\d+\b/);
const order = (page) =>
  rows(page).evaluateAll((all) => all.map((row) => parseInt(row.ariaLabel)));
const figures = async (page, label) =>
  (await rows(page).evaluateAll((all) => all.map((row) => row.ariaLabel)))
    .slice(0, 10)
    .map((text) => parseFloat(text.split(`, ${label} `)[1]));
const falling = (list) => [...list].sort((a, b) => b - a);
const withUs = (count) => [
  4321,
  ...Array.from({ length: count - 1 }, (_, at) => 10_000 + at * 457),
];
const rosterOf = (teams, name = "") =>
  Object.fromEntries(teams.map((team) => [team, { name }]));

test("the pick list shows ten rows, remembers its order, filters, compares and fills the shortlist", async ({
  captain,
  page,
}) => {
  const teams = withUs(14);
  const pits = teams.slice(1, 7).map((teamNumber, at) => ({
    teamNumber,
    answers: {
      "biobuzz-2026": { launchRange: at % 2 ? ["Near"] : ["Near", "Far"] },
    },
  }));
  await putEvent(captain, { ...madeUpEvent(teams), pits });
  await captain.open("/alliance");
  await expect(rows(page).nth(9)).toBeInViewport({ ratio: 1 });
  await control(page, "Sorted by Average match score").waitFor();
  const averages = await figures(page, "Average match score");
  expect(averages).toEqual(falling(averages));
  expect(averages[0]).toBeGreaterThan(averages[9]);

  await tap(page, "Sort by Rating");
  await expectUsable(page, "the pick list");
  await captain.reload();
  await control(page, "Sorted by Rating").waitFor();
  const ratings = await figures(page, "Rating");
  expect(ratings).toEqual(falling(ratings));
  expect(ratings[0]).toBeGreaterThan(ratings[9]);
  const byRating = (await order(page)).filter((team) => team !== 4321);
  await tap(page, "Fill shortlist");
  await showTab(page, "Shortlist (10)");
  await expect.poll(() => order(page)).toEqual(byRating.slice(0, 10));

  await showTab(page, "Best with us");
  await expect(rows(page).first()).toContainText(/Adds about \d+ points/);
  await tap(page, "Filters and columns");
  await page.getByLabel("Rank at most").pressSequentially("3x");
  await expect(page.getByText("Type a number")).toBeVisible();
  await page.getByLabel("Rank at most").fill("14");
  await control(page, "Launches from: Far", "checkbox").click();
  await expectUsable(page, "filters");
  await tap(page, "Show 3 teams");
  await expect
    .poll(async () => (await order(page)).sort())
    .toEqual([teams[1], teams[3], teams[5]]);

  await tap(
    page,
    "Clear the filters",
    new RegExp(`^${byRating[6]}`),
    "Compare",
  );
  await control(page, `Team ${byRating[7]}`, "checkbox").click();
  await tap(page, "Compare 2 teams");
  await expect(
    page.getByText(/^The data can't tell \d+ and \d+ apart/),
  ).toBeVisible();
  await expectUsable(page, "a comparison");
});

test("the shortlist drags by finger and mouse, and two phones' moves end in one order", async ({
  captain,
  page,
  joinAsMember,
}) => {
  const teams = Array.from({ length: 20 }, (_, at) => at + 1);
  const picks = teams
    .slice(0, 18)
    .map((teamNumber) => ({ teamNumber, shortlistRank: teamNumber * 1000 }));
  await putEvent(captain, { roster: rosterOf(teams), picks });
  await captain.open("/alliance");
  await control(page, "Add 20 to the shortlist").waitFor();
  // The second star is tapped while the first is still being stored.
  await page.evaluate(() => {
    for (const team of [20, 19])
      document
        .querySelector(`[aria-label="Add ${team} to the shortlist"]`)
        .click();
  });
  await showTab(page, "Shortlist (20)");
  const expectAt = (phone, from, wanted) =>
    expect
      .poll(async () => (await order(phone)).slice(from, from + wanted.length))
      .toEqual(wanted);
  await expectAt(page, 18, [20, 19]);

  const browser = await page.context().newCDPSession(page);
  async function swipe(target, distance) {
    const box = await target.boundingBox();
    const touch = (type, moved?) =>
      browser.send("Input.dispatchTouchEvent", {
        type,
        touchPoints:
          moved === undefined ? [] : [{ x: box.x + 22, y: box.y + 22 + moved }],
      });
    await touch("touchStart", 0);
    for (let step = 1; step <= 8; step++)
      await touch("touchMove", (distance * step) / 8);
    // A finger that lifts while it moves would fling the list.
    await page.waitForTimeout(300);
    await touch("touchEnd");
  }
  const handle = (team) => page.getByLabel(`Drag ${team}`, { exact: true });
  await swipe(handle(3), -100);
  await expectAt(page, 0, [3, 1, 2, 4]);
  await swipe(control(page, "12"), -450);
  await expect(handle(19)).toBeInViewport();
  await swipe(handle(14), 100);
  await expectAt(page, 12, [13, 15, 16, 14, 17]);

  await handle(1).hover();
  const { x, y } = await handle(1).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 22, y + 72, { steps: 6 });
  await page.mouse.up();
  await expectAt(page, 0, [3, 2, 1, 4]);

  const other = await joinAsMember();
  await other.open("/alliance");
  await showTab(other.page, "Shortlist (20)");
  await expectAt(other.page, 0, [3, 2, 1, 4]);
  await page.context().setOffline(true);
  await tap(other.page, "Move 2 up");
  await tap(page, "Move 1 up");
  await captain.goOnline();
  for (const phone of [page, other.page])
    await expectAt(phone, 0, [2, 3, 1, 4]);
});

async function enterResult(page, label, { red, blue }) {
  await tap(page, `Enter ${label}’s result`);
  await control(page, "Next").waitFor();
  await page.keyboard.type(
    `${red.total}${red.total < 100 ? "\n" : ""}${blue.total}\n`,
  );
  const [saved, doubted] = [
    new RegExp(`^Undo: ${label}:`),
    "Save as typed",
  ].map((name) => control(page, name));
  await saved.or(doubted).waitFor();
  if (await doubted.count()) await doubted.click();
}

test("Belding's selection and playoffs are followed offline, and give its official matches", async ({
  captain,
  page,
}) => {
  const belding = officialEvent("2026-USMIBEQ", 10_104);
  test.skip(!belding, "The official results are not on this machine.");
  const official = belding.matches.filter(({ level }) => level === "playoff");
  const matches = belding.matches.filter((match) => !official.includes(match));
  await putEvent(captain, { matches, pits: [{ teamNumber: 19_429 }] });
  await captain.open("/alliance");
  await tap(page, "Start selection");
  await captain.goOffline();
  await tap(page, "If it’s us: accept");
  await expect(page.getByText(/if we accept, \d+% if we lead/)).toBeVisible();
  await doubleTap(control(page, "Accepted"));
  await doubleTap(control(page, "Team 9476"));
  await tap(page, "Declined", "Team 9476, Declined");
  await expect(
    page.getByText("9476 declined, so it can't be invited again."),
  ).toBeVisible();
  await tap(page, "Cancel", "Team 7911", "Accepted");
  await doubleTap(control(page, "Undo: 7911 accepted"));
  await control(page, "Undo: 9476 declined").waitFor();
  await expectUsable(page, "the board");
  await captain.reload();
  for (const [lead, partner] of belding.alliances.slice(1)) {
    await page.getByText(`Who does ${lead} invite?`).waitFor();
    await tap(page, `Team ${partner}`, "Accepted");
  }

  await tap(page, "Playoffs");
  await control(page, /^Alliance 1: 20245, 4321\. \d+%/).waitFor();
  for (const { number, result } of official)
    await enterResult(page, `M${number}`, result);
  await expect(page.getByText("Alliance 1 won the event")).toBeVisible();
  await expectUsable(page, "the playoffs");
  await captain.goOnline();
  const pairings = (list) =>
    list
      .filter(({ level, deleted }) => level === "playoff" && !deleted)
      .map(({ number, red, blue, result }) => [
        number,
        red,
        blue,
        result?.red.total,
      ])
      .sort(([a], [b]) => a - b);
  await expect
    .poll(async () => pairings(await captain.list("matches")))
    .toEqual(pairings(official));
  expect(await captain.list("team-scouts")).toMatchObject([
    { pickStatus: "picked" },
  ]);
});

test("a Championship division prints on one page, picks twice beside the list, and fits a small phone", async ({
  captain,
  page,
}) => {
  const teams = withUs(64);
  await putEvent(captain, {
    ...madeUpEvent(teams, { scouts: 0, rounds: 2 }),
    name: "A very long name ".repeat(11),
    tier: "championship",
    roster: rosterOf(teams, "W".repeat(200)),
    picks: teams
      .slice(1, 9)
      .map((teamNumber) => ({ teamNumber, note: "A long note. ".repeat(15) })),
  });
  await page.setViewportSize({ width: 1280, height: 800 });
  await captain.open("/alliance");
  await control(page, /^Choice 3/).waitFor();
  await tap(page, "More", "Print the list");
  const paper = await page.context().newPage();
  await paper.setContent(
    await page.locator("iframe[srcdoc]").getAttribute("srcdoc"),
  );
  await expect(paper.locator("tbody tr")).toHaveCount(64);
  for (const format of ["A4", "Letter"])
    expect(
      String(await paper.pdf({ format })).match(/\/Type \/Page\b/g),
    ).toHaveLength(1);
  await paper.close();

  for (const seed of [1, 2, 3, 4, 5, 6, 7, 8, 8, 7]) {
    await page.getByText(`Alliance ${seed}’s turn`).waitFor();
    await tap(page, /^Choice 1/, "Accepted");
  }
  await expect(page.getByText(/^Picked by/).first()).toBeVisible();

  await page.setViewportSize(smallPhone);
  await doubleText(page);
  await captain.open("/alliance/board");
  await control(page, "Start again").scrollIntoViewIfNeeded();
  await expect(control(page, /^Choice 3/)).toBeInViewport({ ratio: 1 });
  await expectUsable(page, "the board with large text");
});

test("in WebKit the pick list scrolls under its headings, and the board takes a pick", async ({
  server,
  captain,
}) => {
  test.skip(Boolean(whyNoWebKit()) && !process.env.CI, whyNoWebKit());
  await putEvent(captain, madeUpEvent(withUs(24), { scouts: 0, rounds: 2 }));
  await captain.page.close();
  const browser = await launchWebKit();
  try {
    const safari = pageOf(browser);
    await safari.open(`${server.url}/app/`);
    await safari.fill("Email", captain.email);
    await safari.fill("Password", captain.password);
    for (const name of ["Sign in", /4321/, /^Alliance/]) await safari.tap(name);
    await safari.shows(/Avg Rating Rank .* ±/);
    await safari
      .eventually(() => {
        const [heading, star] = ["Sort by Rank", " the shortlist"].map((name) =>
          document.querySelector(`[aria-label$="${name}"]`),
        );
        const tops = () =>
          [heading, star].map((node) => node.getBoundingClientRect().top);
        const [before, after] = [0, 100].map((offset) => {
          for (let node = star; node; node = node.parentElement)
            node.scrollTop = offset;
          return tops();
        });
        return after.map((top, at) => Math.round(before[at] - top));
      })
      .toEqual([0, 100]);
    if (/Start selection/.test(await safari.text()))
      await safari.tap("Start selection");
    await safari.tap(/^Choice 1/);
    await safari.tap("Accepted");
    await safari.shows(/Alliance 2’s turn/);
  } finally {
    await browser.close();
  }
});
