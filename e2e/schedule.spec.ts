import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";

// The hardest case for a layout.
test.use({ viewport: smallPhone });
test.beforeEach(({ page }) => doubleText(page));

const MINUTE = 60_000;
const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

/** Opens the schedule at `time` today, with notifications recorded and not shown. */
async function scheduleAt({ page, open }, time, permission = "granted") {
  await page.addInitScript((permission) => {
    window.shown = [];
    const record = (title) => void window.shown.push(title);
    window.Notification = Object.assign(
      function (title) {
        record(title);
      },
      { permission },
    );
    ServiceWorkerRegistration.prototype.showNotification = record;
  }, permission);
  const day = new Date().toLocaleDateString("sv");
  const at = (time) => new Date(`${day}T${time}`);
  await page.clock.setFixedTime(at(time));
  await open("/schedule");
  return {
    at,
    shown: () => page.evaluate("shown"),
    wait: (until) => page.clock.setFixedTime(at(until)),
    async add(number, start) {
      await button(page, "Add match").click();
      await page.getByLabel("Event").fill("Lakeshore Championship");
      await page.getByLabel("Match number").fill(number);
      await page.getByLabel("Start time").fill(`${day}T${start}`);
      await page
        .getByRole("switch", { name: "Remind me", exact: true })
        .click();
      await button(page, "Save").click();
      await expect(
        page.getByRole("switch", { name: `Remind me of Q${number}` }),
      ).toBeChecked();
    },
  };
}

test("check 11: a reminder comes 15 minutes before, but not for a deleted match", async ({
  captain,
  page,
}) => {
  const { add, wait, shown } = await scheduleAt(captain, "10:40");
  await add("5", "11:00");
  await add("6", "11:00");
  await expect(page.getByText("only while this app is open")).toBeVisible();
  await expect(page.getByText("Lakeshore Championship")).toHaveCount(1);
  await expectUsable(page, "schedule");
  await button(page, /Q6/).click();
  await button(page, "Delete match").click();
  await expectUsable(page, "delete a match");
  await expect(button(page, "Add match")).toBeVisible();
  expect(await shown()).toEqual([]);
  await wait("10:45");
  await expect.poll(shown).toEqual(["Time to queue for Q5"]);
});

test("running 25 minutes late moves the reminder and the countdown", async ({
  captain,
  page,
}) => {
  const { add, wait, shown } = await scheduleAt(captain, "10:30");
  await add("7", "11:00");
  await button(page, "5 minutes later").click({ clickCount: 5 });
  await expect(button(page, /Q7.*25\smin\slate/)).toBeVisible();
  await button(page, "Back").click();
  await wait("11:05");
  await expect(page.getByText("Q7 in 20 min")).toBeVisible();
  await expectUsable(page, "Home with a countdown");
  expect(await shown()).toEqual([]);
  await wait("11:10");
  await expect.poll(shown).toEqual(["Time to queue for Q7"]);
});

test.describe("in Britain", () => {
  test.use({ locale: "en-GB" });
  test("a teammate's edit moves this phone's reminder, and one that was slept through stays silent", async ({
    captain,
    page,
  }) => {
    const { add, at, wait, shown } = await scheduleAt(captain, "10:30");
    await add("7", "15:00");
    await expect.poll(() => captain.list("scheduled-matches")).toHaveLength(1);
    const [{ id, updatedAt }] = await captain.list("scheduled-matches");
    await captain.put(
      "scheduled-matches",
      {
        matchNumber: 7,
        alliance: "red",
        startTime: at("14:00").toISOString(),
        updatedAt: new Date(Date.parse(updatedAt) + MINUTE).toISOString(),
      },
      id,
    );
    await expect(page.getByText("At 13:45", { exact: true })).toBeVisible();
    await add("8", "11:00");
    await wait("13:45");
    await expect.poll(shown).toEqual(["Time to queue for Q7"]);
  });
});

test("refused notifications disable the switch, and a bad form says what is wrong and outlives a reload", async ({
  captain,
  page,
}) => {
  await scheduleAt(captain, "10:30", "denied");
  await button(page, "Add match").click();
  await expect(page.getByRole("switch", { name: "Remind me" })).toBeDisabled();
  await expect(page.getByText("Notifications are blocked")).toBeVisible();
  await page.getByLabel("Match number").fill("1000");
  await button(page, "Save").click();
  await expect(page.getByText("from 1 to 999.")).toBeVisible();
  await expect(page.getByText("To fix: Match number")).toBeInViewport();
  await expectUsable(page, "match form");
  await page.getByLabel("Match number").fill("100");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await captain.open("/schedule");
  await button(page, "Continue unsaved match").click();
  await expect(page.getByLabel("Match number")).toHaveValue("100");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(page.getByText("No matches yet")).toBeVisible();
  await expectUsable(page, "no matches");
  await button(page, "Add match").click();
  await expect(page.getByLabel("Match number")).toHaveValue("");
});

test.describe("in Chicago, for a venue in Detroit", () => {
  test.use({ timezoneId: "America/Chicago" });
  test("a match of the line-up is edited on the venue's clock, and its queue time follows its start and the zone", async ({
    captain,
    page,
  }) => {
    const { id } = await captain.put("competitions", {
      name: "State",
      date: "2099-03-14",
      timeZone: "America/Detroit",
      chosenAt: new Date().toISOString(),
    });
    const match = {
      level: "qualification",
      number: 3,
      red: [4321, 22],
      blue: [33, 44],
      time: "11:00",
    };
    await captain.put("matches", { ...match, competitionId: id });
    await scheduleAt(captain, "10:30");
    await button(page, /Q3.*11:00\sAM Detroit time/).click();
    await expect(page.getByLabel("Start time")).toHaveValue("2099-03-14T11:00");
    await page.getByRole("checkbox", { name: "Set a time to queue" }).click();
    await page.getByLabel("Start time").fill("");
    await page.getByLabel("Start time").fill("2099-03-14T11:30");
    await expect(page.getByLabel("Queue time")).toHaveValue("2099-03-14T11:20");
    await expectUsable(page, "a match of the line-up");
    await button(page, "Save").click();
    await expect(
      button(page, /11:30\sAM Detroit time\sQueue 11:20/),
    ).toBeVisible();

    await captain.open(`/competition/${id}`);
    await button(page, /^Detroit time/).click();
    await page.getByLabel("Large city, country or zone").fill("houston");
    await expectUsable(page, "time zones");
    await button(page, /^Chicago/).click();
    await button(page, "Save").click();
    await button(page, "Schedule").click();
    await expect(button(page, /11:30\sAM\sQueue 11:20/)).toBeVisible();
  });
});
