import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, rmSync } from "node:fs";
import { require as load } from "tsx/cjs/api";
import {
  filmPath,
  scanCodes,
  watchCodes,
  withFakeCamera,
} from "./support/camera";
import { chooseFile, download } from "./support/files";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";
import { endEarly, start, tap } from "./support/scouting";

// Playwright's own loader can't read the rules, which import JSON as bundlers do.
const { parseLineup, toHandoverFile } = load(
  "../rules/src/index.ts",
  import.meta.url,
);
const { scoutedEntries } = load(
  "../rules/src/test/scoutedEntries.ts",
  import.meta.url,
);

test.use({ launchOptions: withFakeCamera, viewport: smallPhone });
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
  await press(member.page, "Done");
}

async function showCodes({ page }) {
  await press(page, /^My work/);
  return watchCodes(page);
}

async function scan({ page }, codes, button, outcome) {
  await scanCodes(page, codes, button);
  await expect(page.getByText(outcome)).toBeVisible({ timeout: 60_000 });
}

test("four scouts hand a day's 136 entries to the captain's camera, offline", async ({
  server,
  captain,
  joinAsMember,
}) => {
  test.setTimeout(240_000);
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
  const scouts = await Promise.all(
    [
      ["red", 0],
      ["red", 1],
      ["blue", 0],
      ["blue", 1],
    ].map(async ([alliance, position]) => {
      const scout = await joinAsMember();
      await scout.goOffline();
      await give(
        scout,
        matches.map((match) => ({
          matchNumber: match.number,
          alliance,
          teamNumber: match[alliance][position],
        })),
      );
      const codes = await showCodes(scout);
      await press(scout.page, "Done");
      await expect(
        scout.page.getByRole("button", { name: /My work.*34 entries/ }),
      ).toBeVisible();
      return { ...scout, codes };
    }),
  );
  await captain.goOffline();
  await captain.open("/handover");
  for (const [at, { codes }] of scouts.entries())
    await scan(
      captain,
      codes,
      at === 0 ? "Receive" : "Scan another phone",
      "34 new, 0 updated, 0 already here",
    );
  await press(captain.page, "Done");
  // What the captain has received is no part of their own codes.
  await expect(captain.page.getByText("Nothing yet")).toBeVisible();
  expect(elsewhere).toEqual([]);

  for (const member of [captain, ...scouts]) await member.goOnline();
  const holdsAll = async ({ page }) => {
    await expect
      .poll(
        async () =>
          (await download(page, "Export Entries")).trim().split("\r\n").length -
          1,
        { timeout: 90_000 },
      )
      .toBe(136);
  };
  await Promise.all([captain, ...scouts].map(holdsAll));
  const stored = await captain.list("match-scouts");
  expect(
    scouts.map(
      ({ user }) =>
        stored.filter(({ createdBy }) => createdBy === user.id).length,
    ),
  ).toEqual([34, 34, 34, 34]);
  expect(stored).toHaveLength(136);
});

test("a removed member can still hand over their unsent entry", async ({
  server,
  captain,
  joinAsMember,
}) => {
  const scout = await joinAsMember();
  await scout.goOffline();
  // Records from a file are the team's, and leave the phone with the membership.
  await start(scout.page, "1", "1234");
  await endEarly(scout.page);
  await tap(scout.page, "Save");
  await scout.page.waitForURL(/\/entries\//);
  await scout.open("/handover");
  await scout.page.getByRole("button", { name: "Receive" }).waitFor();
  await server.api(
    "DELETE",
    `/workspaces/${captain.workspace.id}/members/${scout.user.id}`,
    { token: captain.token },
  );
  await scout.goOnline();
  await expect(
    scout.page.getByRole("button", { name: "Receive" }),
  ).toBeHidden();
  const codes = await showCodes(scout);
  await captain.open("/handover");
  await scan(captain, codes, "Receive", "1 new, 0 updated");
  await scan(
    captain,
    codes,
    "Scan another phone",
    "0 new, 0 updated, 1 already here",
  );
});

test("hand-over explains a refused camera and a foreign file, and fits large text", async ({
  captain,
}) => {
  const { page } = captain;
  const shows = async (text) => {
    await expect(page.getByText(text).last()).toBeVisible();
    await expectUsable(page, String(text));
  };
  await captain.goOffline();
  await doubleText(page);
  await captain.open("/handover");
  const [theirs] = scoutedEntries(1);
  await chooseFile(
    page,
    "Open a file",
    toHandoverFile(
      { "match-scouts": [theirs] },
      {
        sender: {
          ...captain.workspace,
          id: theirs.workspaceId,
          teamNumber: 777,
          teamName: "Rivals",
        },
      },
    ),
  );
  await shows("From 777 Rivals");
  await expect(page.getByText("They are our team’s")).toHaveCount(0);
  await press(page, "Add as another team’s");
  await shows("No competition");
  await press(page, "Done");
  await chooseFile(page, "Open a file", "Team,Score");
  await shows(/isn't a hand-over or a backup/);
  await press(page, "Done");

  await give(captain, Array(8).fill({}));
  const backup = await download(page, "Save a file");
  await chooseFile(page, "Open a file", backup);
  await shows("0 new, 0 updated, 9 already here");
  await press(page, "Done");
  const codes = await showCodes(captain);
  await shows(/codes in turn/);
  await press(page, "Done");
  await press(page, "Receive");
  await shows(/Allow the camera/);
  await scan(
    captain,
    codes.slice(1),
    "Try again",
    `${codes.length - 1} of ${codes.length} codes`,
  );
  await expectUsable(page, "Scanning");
  await press(page, "Back");
  await scan(captain, codes, "Receive", "Where they are");
  await expectUsable(page, "Received");
});
