import { chooseFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

test.use({ viewport: smallPhone });

test("a competition is added, and its line-up pasted, typed on and cleared, with large text", async ({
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
  const lineup = () =>
    expect.poll(
      async () =>
        (await captain.list("matches")).sort((a, b) => a.number - b.number),
      { timeout: 20_000 },
    );
  await captain.put("match-scouts", {
    matchNumber: 1,
    teamNumber: 12222,
    alliance: "red",
  });
  await doubleText(page);
  await captain.open("/matches");
  await shows("Which competition?");
  await press("Choose a competition");
  await press("Add and choose");
  await shows("Give the competition a name.");

  const name = "Western Lakeshore League Tournament";
  await page.getByLabel("Competition name").fill(name);
  await expect(page.getByRole("alert")).toHaveCount(0);
  await page.getByRole("radio", { name: "Regional" }).click();
  await press("Add and choose");
  await shows("In no competition yet: 1 entry.");
  await press("Take it in");
  await stored("competitions").toMatchObject([{ name, tier: "regional" }]);
  await shows("No line-up yet");

  await press("Paste or open a file");
  await shows("Open a file");
  await chooseFile(
    page,
    "Open a file",
    "Q1,11:00,4321,12222,13333,14444\nQ2,11:07,15555,16666,17777,4321*\nQ3,11:14,1111,2222",
  );
  await shows(/Line 3: A match needs four teams/);
  await press("Save 2 matches");
  await shows("Enter Q1’s result");

  await press(/^Update/);
  await press("Type matches");
  await shows("Tap any cell to correct it.");
  await type("12222 724> 13333 15555 14444 16666 17777 18888 19999 1");
  await lineup().toMatchObject([
    { number: 1 },
    { number: 2 },
    { number: 3, red: [12222, 724], blue: [13333, 15555] },
    { number: 4, red: [14444, 16666], blue: [17777, 18888] },
  ]);
  await captain.reload();
  await shows("Tap Next after fewer than five digits.");
  // With a signal, a save that can't be stored goes straight to the server.
  await page.context().setOffline(true);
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
  await captain.goOnline();

  await lineup().toMatchObject([
    {},
    { time: "11:07" },
    {},
    {},
    { number: 5, red: [19999, 12222] },
  ]);
  await captain.open("/matches");
  await press(/^Update/);
  await press("Clear the line-up");
  await shows("Clear the line-up?");
  await press("Clear");
  await expect(page.getByText("No line-up yet")).toBeVisible();
});
