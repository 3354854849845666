import { competitionId } from "../rules/src/records/ids";
import { chooseFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

test.use({ viewport: smallPhone });

test("a line-up is pasted, typed on, and added to the schedule once, with large text", async ({
  captain,
}) => {
  const { page } = captain;
  const press = (name) =>
    page.getByRole("button", { name, exact: typeof name === "string" }).click();
  const shows = async (text) => {
    await expect(page.getByText(text).last()).toBeVisible();
    await expectUsable(page, String(text));
  };
  // Every key lands before any save can finish. ">" is Next.
  const type = (keys) =>
    page.evaluate((keys) => {
      for (const key of keys.replace(/ /g, ""))
        document
          .querySelector(`[aria-label="${key === ">" ? "Next" : key}"]`)
          .click();
    }, keys);
  const stored = (collection) =>
    expect.poll(() => captain.list(collection), { timeout: 20_000 });
  await captain.put("match-scouts", {
    matchNumber: 1,
    teamNumber: 12222,
    alliance: "red",
  });
  await doubleText(page);
  await captain.open("/schedule");
  await press("Add them from the line-up");
  await shows("Which competition?");
  await press("Choose a competition");
  await press("Add and choose");
  await shows("Give the competition a name.");

  const name = "Western Lakeshore League Tournament";
  await page.getByLabel("Competition name").fill(name);
  await expect(page.getByRole("alert")).toHaveCount(0);
  await page.getByRole("radio", { name: "Regional" }).click();
  await press("Add and choose");
  await shows(/1 entry scouted with no competition/);
  await press(/^Move into/);
  await shows("Move 1 entry?");
  await press("Move");
  // Typing the name again must not reset its tier.
  for (const name of ["New competition", "Back", "New competition"])
    await press(name);
  await expect(page.getByRole("radiogroup", { name: /^Tier/ })).toHaveCount(1);
  await page.getByLabel("Competition name").fill(name);
  await press("Add and choose");
  await shows("No line-up yet");

  await press("Paste");
  await shows("Open a CSV file");
  await chooseFile(
    page,
    "Open a CSV file",
    "Q1,11:00,4321,12222,13333,14444\nQ2,11:07,15555,16666,17777,4321*\nQ3,11:14,1111,2222",
  );
  await shows(/Line 3: A match needs four teams/);
  await press("Save 2 matches, skip 1");
  for (const name of ["Q1 Red 1: 4321 Missing", "Q1 Red 2: 12222 Scouted"])
    await expect(page.getByRole("img", { name })).toBeVisible();
  for (let time = 0; time < 2; time++)
    await press("Add our matches to the schedule");
  await shows("2 matches in the schedule.");
  await stored("scheduled-matches").toHaveLength(2);

  await press("Type");
  await shows("Saved:");
  await type("12222 724> 13333 15555 14444 16666 17777 18888 19999 1");
  await stored("competitions").toMatchObject([
    {
      tier: "regional",
      lineup: [
        { number: 1 },
        { number: 2 },
        { number: 3, red: [12222, 724], blue: [13333, 15555] },
        { number: 4, red: [14444, 16666], blue: [17777, 18888] },
      ],
    },
  ]);
  for (let step = 0; step < 3; step++) await press("Previous match");
  await page.reload();
  await shows("Typing four teams replaces this:");
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new Error("The disk is full.");
    };
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
  });
  await type("2222 13333 14444");
  await shows(/Not saved yet/);
  await page.evaluate(() => window.freeSpace());
  await press("Save again");
  await expect(page.getByText(/Not saved yet/)).toBeHidden();

  await stored("competitions").toMatchObject([
    { lineup: [{}, { red: [19999, 12222] }, {}, {}] },
  ]);
  await captain.open("/lineup");
  await press("Add our matches to the schedule");
  await shows(/no longer play there: Q2/);
  await press("Clear the line-up");
  await shows("Clear the line-up?");
  await press("Clear");
  await expect(page.getByText("No line-up yet")).toBeVisible();
});

test.describe("in Detroit, on the weekend that the clocks go forward", () => {
  test.use({ timezoneId: "America/Detroit" });
  test("our matches keep their times when they are added again on the second day", async ({
    captain,
    page,
  }) => {
    const press = (name) => page.getByRole("button", { name }).click();
    const { id, seasonId } = captain.workspace;
    await captain.put(
      "competitions",
      { name: "State", chosenAt: new Date().toISOString() },
      competitionId(id, seasonId, "State"),
    );
    await page.clock.setFixedTime("2027-03-13T18:00-05:00");
    await captain.open("/lineup");
    await press("Paste");
    await page
      .getByLabel("Match schedule")
      .fill("Q1 7:30 PM 4321 2222 3333 4444\nQ2 8:00 AM 4321 2222 3333 4444");
    await press("Save 2 matches");
    await press("Add our matches to the schedule");
    await expect(page.getByText("2 matches in the schedule.")).toBeVisible();

    await page.clock.setFixedTime("2027-03-14T07:30-04:00");
    await page.reload();
    await press("Add our matches to the schedule");
    await expect(page.getByText("2 matches in the schedule.")).toBeVisible();
    await captain.open("/");
    await expect(page.getByText("Next: Q2 in 30:00")).toBeVisible();
  });
});
