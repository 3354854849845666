import { readFileSync } from "node:fs";
import { expect, test } from "./support/fixtures";
import {
  button,
  chooseSeason,
  endEarly,
  save,
  start,
  tap,
} from "./support/scouting";

const chooseCompetition = async (captain) => {
  const lineup = [
    {
      level: "qualification",
      number: 1,
      red: [1111, 16053],
      blue: [3333, 4444],
    },
    {
      level: "qualification",
      number: 2,
      red: [4444, 3333],
      blue: [1111, 16053],
    },
  ];
  const { id: competitionId } = await captain.put("competitions", {
    name: "Meet",
    chosenAt: new Date().toISOString(),
  });
  for (const match of lineup)
    await captain.put("matches", { ...match, competitionId });
  await captain.open("/");
  await button(captain.page, /^Scout Q1/).waitFor();
};

test("a mistyped team is questioned, and can be corrected after saving", async ({
  captain,
  page,
}) => {
  await chooseCompetition(captain);
  await start(page, "1", "16035");
  await tap(page, /^Tip/);
  await endEarly(page);
  await expect(page.getByText("Did you mean 16053?")).toBeVisible();
  await save(page);
  await tap(page, "Edit entry");
  await tap(page, "Use 16053");
  await tap(page, /^Change Tip/);
  await page.getByLabel("Seconds from the start").fill("140,5");
  await tap(page, "Done");
  await save(page);
  await expect
    .poll(() => captain.list("match-scouts"))
    .toMatchObject([
      { teamNumber: 16053, events: [{ t: 140.5, period: "endgame" }] },
    ]);
  await tap(page, "Delete entry");
  await tap(page, "Undo");
  await tap(page, "Step through");
  await expect(page.getByRole("listitem")).toHaveCount(0);
  await tap(page, "Next event");
  await expect(page.getByRole("listitem")).toHaveText("140.5 sTipEnd game");
  await expect(page.getByText("Event 1 of 1 · 20 points so far")).toBeVisible();
  await captain.open("/entries");
  await expect(button(page, /Team 16053/)).toBeVisible();
  await page.getByLabel("Search entries").fill("16035");
  await expect(page.getByText("No entry matches")).toBeVisible();
});

test("a replay voids the first report, and the next match is two taps away", async ({
  captain,
  page,
}) => {
  await chooseCompetition(captain);
  const [meet] = await captain.list("competitions");
  await captain.put("match-scouts", {
    competitionId: meet.id,
    matchNumber: 1,
    teamNumber: 16053,
    alliance: "red",
  });
  await captain.open("/scout");
  await tap(page, "More options");
  await expect(page.getByLabel("Match number")).toHaveValue("2");
  await page.getByLabel("Match number").fill("1");
  await page.getByRole("radio", { name: "Red only" }).click();
  await page.getByRole("radio", { name: "Red 2", exact: true }).click();
  const field = page.getByLabel("Field, with no start position");
  await field.click();
  await tap(page, "Clear start position");
  await field.click({ position: { x: 26, y: 130 } });
  await tap(page, "Scout this match");
  await tap(page, "Start match");
  await endEarly(page);
  const replayed = page.getByRole("checkbox", { name: "This is a replay" });
  await replayed.click();
  await tap(page, "Back");
  await tap(page, "Keep as a draft");
  await tap(page, /^Resume/);
  await captain.reload();
  await expect(replayed).toBeChecked();
  await save(page);
  expect(await captain.list("match-scouts")).toContainEqual(
    expect.objectContaining({ teamNumber: 16053, startPosition: [0.1, 0.5] }),
  );
  await expect(page.getByLabel("This entry as a QR code")).toBeVisible();
  await captain.open("/entries");
  await expect(button(page, /Team 16053/)).toHaveCount(2);
  await expect(page.getByText(/^Left out: replayed/)).toHaveCount(1);
  await captain.open("/");
  await tap(page, "Scout Q2 · 3333");
  await tap(page, "Start match");
  await expect(page.getByText("Autonomous")).toBeVisible();
});

test("a corrected match number brings the team's alliance in that match", async ({
  captain,
  page,
}) => {
  await chooseCompetition(captain);
  await start(page, "1", "16053");
  await endEarly(page);
  await page.getByLabel("Match number").fill("2");
  await save(page);
  expect(await captain.list("match-scouts")).toMatchObject([
    { matchNumber: 2, teamNumber: 16053, alliance: "blue" },
  ]);
});

test("a match still saves, whole, after its season was corrected to smaller volleys", async ({
  server,
  captain,
  page,
}) => {
  await start(page, "1", "1234");
  await tap(page, "Made 4");
  const season = JSON.parse(
    readFileSync("rules/seasons/biobuzz-2026.json", "utf8"),
  );
  season.actions[0].maxCount = 3;
  await chooseSeason(server, captain, season);
  await expect(button(page, "Made 4")).toBeHidden();
  await endEarly(page);
  await save(page);
  await expect(page.getByText("100% (4 of 4)")).toBeVisible();
});
