import { postponeCaching } from "./support/caching";
import { madeUpEvent, putEvent } from "./support/events";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";
import { button, tap } from "./support/scouting";

const teams = [4321, 20_001, 20_002, 20_003];
const roster = Object.fromEntries(teams.map((team) => [team, { name: "" }]));
const onItsSide = { width: 844, height: 390 };

test("with no server, empty tools lead to their next step", async ({
  page,
  server,
}) => {
  await postponeCaching(page.context());
  await page.goto(`${server.url}/app/`);
  await tap(page, "Start without an account");
  await button(page, "Settings").waitFor();
  for (const [route, step, field] of [
    ["news", "Connect to a server", "Email"],
    ["documents", "Connect to a server", "Email"],
    ["alliance/compare", "Add team", "Team number"],
  ]) {
    await page.goto(`${server.url}/app/${route}`);
    await tap(page, step);
    await expect(page.getByLabel(field)).toBeVisible();
  }
});

test("a team's page says what the pick list does and leads to a comparison, and a finished selection leads to the playoffs", async ({
  captain,
  page,
}) => {
  await putEvent(captain, {
    roster,
    alliances: [teams.slice(0, 2), teams.slice(2)],
    picks: [
      { teamNumber: 20_001, shortlistRank: 1000 },
      { teamNumber: 20_003, shortlistRank: 2000, doNotPick: "tips over" },
    ],
  });
  await captain.open("/teams/20003");
  await expect(
    page.getByText(/^No. 2 on our shortlist.*Do not pick: tips over$/),
  ).toBeVisible();
  await tap(page, "Compare with others");
  await expect(
    page.getByRole("checkbox", { name: /^Team 20003/ }),
  ).toBeChecked();
  await captain.open("/alliance");
  await tap(page, "Playoffs");
  await expect(button(page, "Enter M1’s result")).toBeVisible();
});

test("a phone on its side shows a whole code, and more than one team", async ({
  captain,
  page,
}) => {
  await putEvent(captain, { roster });
  await page.setViewportSize(onItsSide);
  await captain.open("/teams");
  await expect(button(page, /^20001/)).toBeInViewport({ ratio: 0.9 });
  for (const [route, code] of [
    ["/handover/send?scope=competition", "Hand-over code"],
    ["/settings/invite", "Invitation code"],
  ]) {
    await captain.open(route);
    await expect(page.getByLabel(code)).toBeInViewport({ ratio: 1 });
  }
});

test("the typed line-up's keys and table grow with large text, and show every digit", async ({
  captain,
  page,
}) => {
  await putEvent(captain, { roster });
  await page.setViewportSize(smallPhone);
  await doubleText(page);
  await captain.open("/teams");
  await button(page, /^20001/).waitFor();
  await captain.open("/lineup/type");
  await tap(page, "Team 20001");
  await tap(page, "Surrogate");
  for (const name of ["Team 20001", "Q1 Red 1: 20001, surrogate"]) {
    const digits = button(page, name).getByText("20001");
    await expect(digits).toBeInViewport({ ratio: 1 });
    const { size, hidden } = await digits.evaluate((node) => ({
      size: parseFloat(getComputedStyle(node).fontSize),
      hidden: node.scrollWidth - node.clientWidth,
    }));
    expect(size).toBeGreaterThan(25);
    expect(hidden).toBe(0);
  }
  await expectUsable(page, "the typed line-up");
});

test("a timed run is listed with its start and its own score, and only a match has a win's ranking points", async ({
  captain,
  page,
}) => {
  await captain.put("score-sheets", {
    mode: "practice",
    timerMode: "full",
    red: { autoTips: 1 },
    startedAt: new Date(2026, 11, 1, 10, 42).toISOString(),
  });
  await captain.put("score-sheets", {
    mode: "match",
    matchNumber: 1,
    red: { autoTips: 1 },
  });
  await captain.open("/sheets");
  await expect(button(page, /^Practice run/)).toHaveText(/10:42.*Red 20$/);
  await tap(page, /^Practice run/);
  await tap(page, /Show the breakdown/);
  await expect(page.getByText("Red: 0 RP")).toBeVisible();
  await expect(page.getByText(/RP for the|Red by/)).toHaveCount(0);
  await captain.open("/sheets");
  await tap(page, /^Match Q1/);
  await tap(page, /Show the breakdown/);
  await expect(page.getByText(/RP for the/)).toHaveText("3 RP for the win");
});

test("before a second competition's first match, the pick list gives the rating that the team's page does", async ({
  captain,
  page,
}) => {
  await putEvent(captain, {
    ...madeUpEvent([...teams, 11, 12, 13, 14], { rounds: 2 }),
    date: "2026-11-07",
  });
  await putEvent(captain, { roster, name: "Second", date: "2026-12-05" });
  await captain.open("/teams/20001");
  await page.getByText("Earlier this season").waitFor();
  const [rating] = (
    await button(page, /^Rating \d+ ±/).getAttribute("aria-label")
  ).split(",");
  await captain.open("/alliance");
  await expect(button(page, `20001, ${rating}`)).toBeVisible();
});
