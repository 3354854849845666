import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, rmSync } from "node:fs";
import { require as load } from "tsx/cjs/api";
import { filmCodes, filmPath, withFakeCamera } from "./support/camera";
import { chooseFile, download } from "./support/files";
import { expect, test } from "./support/fixtures";

// Playwright's own loader can't read the rules, which import JSON as bundlers do.
const { competitionId, parseLineup, toHandoverFile } = load(
  "../rules/src/index.ts",
  import.meta.url,
);
const { scoutedEntries } = load(
  "../rules/src/test/scoutedEntries.ts",
  import.meta.url,
);

test.use({ launchOptions: withFakeCamera });
test.afterAll(() => rmSync(filmPath, { force: true }));

const belding = new URL(
  "../../shared/data/lineup-belding.csv",
  import.meta.url,
);
const press = (page, name) => page.getByRole("button", { name }).click();

/** Puts unsent entries on a member's phone, by way of a file. */
async function give(member, robots) {
  const { user, workspace } = member;
  const entries = scoutedEntries(robots.length).map((entry, at) => ({
    ...entry,
    ...robots[at],
    id: randomUUID(),
    workspaceId: workspace.id,
    createdBy: user.id,
    updatedBy: user.id,
    competitionId: undefined,
  }));
  await member.open("/handover");
  await chooseFile(
    member.page,
    "Open a file",
    toHandoverFile({ "match-scouts": entries }),
  );
  await expect(
    member.page.getByText(`${robots.length} new, 0 updated`),
  ).toBeVisible();
}

async function scan(receiver, outcome) {
  await receiver.page.context().grantPermissions(["camera"]);
  await receiver.open("/handover/receive");
  await expect(receiver.page.getByText(outcome)).toBeVisible({
    timeout: 60_000,
  });
}

test("four scouts hand a day's 136 entries to the captain's camera, offline", async ({
  server,
  captain,
  joinAsMember,
}) => {
  test.setTimeout(360_000);
  const standIn = Array.from(
    { length: 34 },
    (_, at) => `Q${at + 1} ${at + 100} ${at + 200} ${at + 300} ${at + 400}`,
  );
  const { matches } = parseLineup(
    existsSync(belding) ? readFileSync(belding, "utf8") : standIn.join("\n"),
  );
  const elsewhere = [];
  captain.page.context().on("request", (request) => {
    if (/^http/.test(request.url()) && !request.url().startsWith(server.url))
      elsewhere.push(request.url());
  });
  await captain.goOffline();
  const scouts = [];
  for (const [alliance, position] of [
    ["red", 0],
    ["red", 1],
    ["blue", 0],
    ["blue", 1],
  ]) {
    const scout = await joinAsMember();
    scouts.push(scout);
    await scout.goOffline();
    await give(
      scout,
      matches.map((match) => ({
        matchNumber: match.number,
        alliance,
        teamNumber: match[alliance][position],
      })),
    );
    await press(scout.page, /Everything not yet sent/);
    await filmCodes(scout.page);
    await press(scout.page, "Done");
    await expect(
      scout.page.getByRole("button", { name: /not yet sent.*34 entries/ }),
    ).toBeVisible();
    await scan(captain, "34 new, 0 updated, 0 already here");
  }
  await scan(captain, "0 new, 0 updated, 34 already here");
  await captain.open("/handover");
  await expect(captain.page.getByText("136 entries")).toBeVisible();
  expect(elsewhere).toEqual([]);

  for (const member of [captain, ...scouts]) await member.goOnline();
  for (const { page } of [captain, ...scouts]) {
    await expect(page.getByText("Nothing is waiting")).toBeVisible({
      timeout: 90_000,
    });
    await expect
      .poll(
        async () =>
          (await download(page, "Export Entries")).trim().split("\r\n").length -
          1,
        { timeout: 30_000 },
      )
      .toBe(136);
  }
  const stored = await captain.list("match-scouts");
  expect(
    scouts.map(
      ({ user }) =>
        stored.filter(({ createdBy }) => createdBy === user.id).length,
    ),
  ).toEqual([34, 34, 34, 34]);
  expect(stored).toHaveLength(136);
});

test("field case 9: a removed member can still hand over unsent entries", async ({
  server,
  captain,
  joinAsMember,
}) => {
  const scout = await joinAsMember();
  await scout.goOffline();
  await give(scout, [{}, {}, {}]);
  await server.api(
    "DELETE",
    `/workspaces/${captain.workspace.id}/members/${scout.user.id}`,
    { token: captain.token },
  );
  await scout.goOnline();
  await expect(
    scout.page.getByRole("button", { name: "Receive" }),
  ).toBeHidden();
  await press(scout.page, /Everything not yet sent/);
  await filmCodes(scout.page);
  await scan(captain, "3 new, 0 updated");
});

test("a refused camera and a foreign file are explained", async ({
  captain,
}) => {
  await captain.open("/handover/receive");
  await expect(captain.page.getByText(/Allow the camera/)).toBeVisible();
  await captain.open("/handover");
  await chooseFile(
    captain.page,
    "Open a file",
    toHandoverFile({ "match-scouts": scoutedEntries(1) }),
  );
  await expect(captain.page.getByText(/another workspace/)).toBeVisible();
  await expect(captain.page.getByText("Nothing is waiting")).toBeVisible();
});

test("a line-up is pasted, typed on, and added to the schedule once", async ({
  captain,
}) => {
  const { page, workspace } = captain;
  const id = competitionId(workspace.id, workspace.seasonId, "Meet 1");
  await captain.put(
    "competitions",
    { name: "Meet 1", chosenAt: new Date().toISOString() },
    id,
  );
  await captain.put("match-scouts", {
    competitionId: id,
    matchNumber: 1,
    teamNumber: 12222,
    alliance: "red",
  });
  await captain.open("/lineup");
  await press(page, "Paste or open");
  await chooseFile(
    page,
    "Open a CSV file",
    "Q1,11:00,4321,12222,13333,14444\nQ2,11:07,15555,16666,17777,4321*\nQ3,11:14,1111,2222",
  );
  await expect(
    page.getByText(/Line 3: A match needs four teams/),
  ).toBeVisible();
  await press(page, "Save 2 matches");
  await expect(
    page.getByRole("img", { name: "Q1 Red 1: 4321 Missing" }),
  ).toBeVisible();
  await expect(
    page.getByRole("img", { name: "Q1 Red 2: 12222 Scouted" }),
  ).toBeVisible();

  await press(page, "Type");
  for (const key of [..."12222", ..."724", "Next", ..."13333", ..."15555"])
    await page.getByRole("button", { name: key, exact: true }).click();
  await expect
    .poll(async () => (await captain.list("competitions"))[0].lineup[2])
    .toMatchObject({ number: 3, red: [12222, 724], blue: [13333, 15555] });

  for (let time = 0; time < 2; time++) {
    await captain.open("/lineup");
    await press(page, "Add our matches to the schedule");
    await expect(page.getByText("2 in the Match schedule.")).toBeVisible();
  }
  await expect
    .poll(async () =>
      (await captain.list("scheduled-matches"))
        .map(({ alliance }) => alliance)
        .sort(),
    )
    .toEqual(["blue", "red"]);
});
