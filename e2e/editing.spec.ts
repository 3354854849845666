import { v5 } from "uuid";
import { pickPhoto } from "./support/files";
import { doubleClick, doubleTap } from "./support/fingers";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable } from "./support/looks";
import { button, start, tap } from "./support/scouting";

const board = (page, red, blue) =>
  expect(
    button(page, new RegExp(`^Red ${red}, Blue ${blue}\\.`)),
  ).toBeVisible();

test("two phones that add to one sheet both count", async ({
  captain,
  joinAsMember,
}) => {
  const { id } = await captain.put("score-sheets", {
    red: { teleopTips: 1 },
    blue: { teleopTips: 10 },
  });
  const other = await joinAsMember();
  for (const [member, side, pieces] of [
    [captain, "Red", "3"],
    [other, "Blue", "4"],
  ]) {
    await member.open(`/sheets/${id}`);
    await tap(member.page, `${side} End game In garden: 0, enter a number`);
    await tap(member.page, pieces);
  }
  for (const { page } of [captain, other]) {
    await tap(page, "Save");
    await tap(page, "Save sheet");
  }
  await expect
    .poll(() => captain.list("score-sheets"))
    .toMatchObject([{ redTotal: 23, blueTotal: 204 }]);
  expect((await captain.list("score-sheets"))[0].conflicts).toBeUndefined();
});

test("notes from two offline phones show on the team, with their authors, and both can be kept", async ({
  captain,
  page,
  joinAsMember,
}) => {
  await captain.put(
    "team-scouts",
    { teamNumber: 1234, teamName: "Gears" },
    v5("1234", captain.workspace.id),
  );
  const other = await joinAsMember();
  for (const [member, notes] of [
    [other, "Tall"],
    [captain, "Fast"],
  ]) {
    await member.open("/teams/1234");
    await tap(member.page, "Edit pit record");
    await member.page.getByRole("textbox", { name: "Notes" }).fill(notes);
    await member.page.context().setOffline(true);
    await tap(member.page, "Save");
    await button(member.page, "Edit pit record").waitFor();
  }
  for (const member of [other, captain]) await member.goOnline();
  await tap(page, /^Two versions/);
  await expect(page.getByRole("dialog")).toContainText(
    /In use · You.*Fast.*Other · Scout.*Tall/s,
  );
  await expectUsable(page, "a clash");
  await tap(page, "Dismiss other: Notes");
  await tap(page, /^Undo: /);
  await tap(page, /^Two versions/);
  await tap(page, "Keep both: Notes");
  await expect
    .poll(() => captain.list("team-scouts"))
    .toMatchObject([{ notes: "Fast\nTall" }]);
  await expect(button(page, /^Two versions/)).toBeHidden();
});

test("Save straight after choosing a large photo saves the photo", async ({
  captain,
  page,
}) => {
  await captain.open("/teams/new");
  await page.getByLabel("Team number").fill("1234");
  await pickPhoto(page, 2400, 1800);
  await tap(page, "Save");
  await expect
    .poll(() => captain.list("team-scouts"))
    .toMatchObject([{ photoUrl: expect.stringMatching(/^\/media\//) }]);
});

test("a double tap counts twice on a counter, and once on a toggle or the number pad", async ({
  captain,
  page,
}) => {
  const { id } = await captain.put("score-sheets", {});
  await captain.open(`/sheets/${id}`);
  await doubleTap(button(page, "Blue Penalties Major fouls: add one"));
  await board(page, 40, 0);
  await doubleTap(page.getByLabel("Blue End game Park, robot 1"));
  await board(page, 40, 5);
  await doubleTap(button(page, "Red End game In garden: 0, enter a number"));
  await doubleTap(button(page, "6"));
  await board(page, 46, 5);
  await doubleClick(button(page, "Red End game In cell: 0, enter a number"));
  await doubleClick(button(page, "3"));
  await board(page, 52, 5);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a double tap takes one step through scouting, and starts the timer once", async ({
  captain,
  page,
}) => {
  await doubleTap(button(page, /^Scout a match/));
  await page.getByLabel("Team number").fill("1234");
  await doubleTap(button(page, "Scout this match"));
  await expect(page.getByText("Ready", { exact: true })).toBeVisible();
  await doubleTap(button(page, "Start match"));
  await expect(page.getByText("Tap what the robot does")).toBeVisible();
  await doubleTap(button(page, "Made 2"));
  await expect(page.getByText("Made · 4")).toBeVisible();
  for (const name of ["End or restart", "End and review", "Save"])
    await doubleTap(button(page, name));
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
  expect(await captain.list("match-scouts")).toHaveLength(1);

  await captain.open("/timer");
  await doubleTap(button(page, "Start"));
  await expect(button(page, "Pause")).toBeVisible();
});

test("a double tap restores one record, and leaves a team picked", async ({
  captain,
  page,
}) => {
  for (const name of ["A", "B", "C"])
    await captain.put("plans", { name, deleted: true });
  await captain.put(
    "team-scouts",
    { teamNumber: 22 },
    v5("22", captain.workspace.id),
  );
  await captain.open("/sync");
  await doubleTap(button(page, /^Restore/).first());
  await button(page, "Undo: Restored").waitFor();
  await expect(button(page, /^Restore/)).toHaveCount(2);

  await captain.open("/alliance");
  await button(page, /^22/).click();
  const picked = page.getByRole("radio", { name: "Picked" });
  await doubleTap(picked);
  await expect(picked).toBeChecked();
});

test("a dialog's buttons are whole on a small phone, upright or on its side, with 200% text", async ({
  captain,
  page,
}) => {
  async function expectWhole(opener, ...names) {
    await tap(page, opener);
    for (const [width, height] of [
      [640, 360],
      [360, 640],
    ]) {
      await page.setViewportSize({ width, height });
      for (const name of names)
        await expect(button(page.getByRole("dialog"), name)).toBeInViewport({
          ratio: 1,
        });
    }
    await tap(page, names.at(-1));
  }
  await doubleText(page);
  await captain.open("/calculator");
  await expectWhole(/Show the breakdown/, "Share as text", "Close");
  await tap(page, "Red Autonomous Tips: add one");
  await expectWhole("Back", "Keep editing", "Discard", "Keep as a draft");
  await start(page, "1", "1234");
  await expectWhole("Correct the clock", "Tele-op starts now", "Done");
  await expectWhole("End or restart", "End and review", "Keep scouting");
});
