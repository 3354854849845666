import { v5 } from "uuid";
import { loadDemo } from "./support/demo";
import { choosePhoto } from "./support/files";
import { expect, test } from "./support/fixtures";
import { expectUsable } from "./support/looks";

const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
const addPit = (member, fields) =>
  member.put(
    "team-scouts",
    fields,
    v5(String(fields.teamNumber), member.workspace.id),
  );
const addEntry = (member, teamNumber, matchNumber, key, count) =>
  member.put("match-scouts", {
    teamNumber,
    matchNumber,
    alliance: "red",
    events: Array.from({ length: count }, (_, i) => ({
      t: 40 + i * 2.5,
      period: "teleop",
      key,
      count: 1,
    })),
  });
async function startTeam(page, number) {
  await button(page, "Add team").click();
  await page.getByLabel("Team number").fill(number);
}

test("check 6: a team added twice is one record, with its photo", async ({
  captain,
  page,
  joinAsMember,
}) => {
  await captain.open("/teams");
  await expect(page.getByText("No teams scouted yet")).toBeVisible();
  await startTeam(page, "1234");
  await page.getByLabel("Team name").fill("Gears");
  await choosePhoto(page, 1500, 2000);
  // The unsaved form and its photo outlast a restart.
  await page.getByAltText("Robot photo").waitFor({ state: "attached" });
  await captain.reload();
  await expect(page.getByLabel("Team number")).toHaveValue("1234");
  await button(page, "Save").click();

  await button(page, "Teams").click();
  await startTeam(page, "1234");
  await button(page, "Save").click();
  await expect(page).toHaveURL(/teams\/1234$/);
  await expect(page.getByAltText("Robot photo")).toBeAttached();
  await expect
    .poll(() => captain.list("team-scouts"))
    .toMatchObject([{ teamName: "Gears" }]);

  const other = await joinAsMember();
  await other.open("/teams/1234");
  await expect(other.page.getByAltText("Robot photo")).toHaveJSProperty(
    "naturalHeight",
    1600,
  );
});

test("check 7: an edit of the notes reaches another member", async ({
  captain,
  page,
  joinAsMember,
}) => {
  await addPit(captain, { teamNumber: 1234, notes: "Slow" });
  const other = await joinAsMember();
  await other.open("/teams/1234");
  await expect(other.page.getByText("Slow")).toBeVisible();
  await captain.open("/teams/1234");
  await button(page, "Edit pit record").click();
  await page
    .getByRole("textbox", { name: "Notes" })
    .fill("Fast after the repair");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(other.page.getByText("Fast after the repair")).toBeVisible({
    timeout: 10_000,
  });
});

test("check 12: a record made offline is sent on reconnecting", async ({
  captain,
  page,
  joinAsMember,
}) => {
  const other = await joinAsMember();
  await other.open("/teams");
  await captain.goOffline();
  await button(page, "Teams").click();
  await startTeam(page, "777");
  await button(page, "Save").click();
  await expect(button(page, /777/)).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByText("Offline · 1 pending")).toBeVisible();
  await captain.goOnline();
  await expect(page.getByText("Online · 0 pending")).toBeVisible();
  await expect(button(other.page, /777/)).toBeVisible();
});

test("a team's page averages its scouts, and says where they disagree", async ({
  captain,
  page,
}) => {
  await addPit(captain, { teamNumber: 11, teamName: "Unseen" });
  await addEntry(captain, 1234, 1, "hit", 10);
  await addEntry(captain, 1234, 1, "hit", 20);
  await addEntry(captain, 1234, 2, "hit", 30);
  await addEntry(captain, 22, 1, "tip", 1);
  await addEntry(captain, 4321, 1, "tip", 5);
  await captain.open("/teams/1234");
  await expect(page.getByLabel("Average contribution 56.3")).toBeVisible();
  await button(page, /^Match by match/).click();
  await expect(
    page.getByText(/Scouts disagree on Q1: contribution (25 and 50|50 and 25)/),
  ).toBeVisible();
});

test("a team's page has what matters on its first screen, and stands beside the list on a wide one", async ({
  captain,
  page,
}) => {
  await loadDemo(captain);
  await captain.open("/teams/4321");
  await button(page, /^Match by match/).waitFor();
  const footer = await button(page, "Edit pit record").boundingBox();
  for (const part of [
    button(page, /^Rating \d+ ±\d+, .* of 28/),
    button(page, /^Rank \d/),
    button(page, /^Record \d/),
    button(page, /Next match/),
    page.getByRole("img", { name: /^Contribution: Q/ }),
  ]) {
    const { y, height } = await part.boundingBox();
    expect(y + height).toBeLessThan(footer.y);
  }
  const last = await button(page, "Take off the roster").boundingBox();
  expect(last.y + last.height).toBeLessThan(1200);

  await page.setViewportSize({ width: 1280, height: 800 });
  await captain.open("/teams");
  await button(page, /^4321/).click();
  await button(page, /^Rating/).waitFor();
  await expect(page.getByText(/^\d+ of 28 visited/)).toBeInViewport();
  await expectUsable(page, "a team beside the list");
  await button(page, /^Average accuracy/).click();
  await expect(page.getByRole("dialog")).toContainText("made ÷ attempts");
});
