import { execFileSync } from "node:child_process";
import { rmSync } from "node:fs";
import { postponeCaching } from "./support/caching";
import {
  filmPath,
  scanCodes,
  watchCodes,
  withFakeCamera,
} from "./support/camera";
import { startFileHost } from "./support/fileHost";
import { chooseFile, choosePhoto, download } from "./support/files";
import { expect, test } from "./support/fixtures";
import { expectUsable, smallPhone } from "./support/looks";
import { button, tap } from "./support/scouting";

test.use({
  launchOptions: withFakeCamera,
  viewport: smallPhone,
  permissions: ["camera", "clipboard-read", "clipboard-write"],
});
test.afterAll(() => rmSync(filmPath, { force: true }));

async function firstVisit(page, url) {
  await postponeCaching(page.context());
  await page.goto(url);
  return page;
}

async function taps(page, ...names) {
  for (const name of names) await tap(page, name);
}

async function shows(page, text) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await expectUsable(page, String(text));
}

async function addPit(page, app, number) {
  await page.goto(`${app}teams/new`);
  await page.getByLabel("Team number").fill(number);
  await choosePhoto(page, 40, 30);
  await tap(page, "Save");
  await page.waitForURL((url) => !url.pathname.endsWith("/new"));
  await page.goto(app);
}

async function signUp(page, email) {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill("a long password");
  await tap(page, "Sign up");
}

test("a first visit looks around, then reaches the calculator in two taps, and nothing calls a server", async ({
  page,
  server,
}) => {
  const calls = [];
  page.on("request", (request) => {
    if (!/\/app\/|^(blob|data):/.test(request.url())) calls.push(request.url());
  });
  await firstVisit(page, `${server.url}/app/`);
  await shows(page, "Look around");
  await tap(page, "Look around");
  await shows(page, /Maple Falls Qualifier/);
  await taps(page, /^Leave the demo/, "Start without an account", "Calculator");
  await expect(button(page, "Reset")).toBeVisible();
  await tap(page, "Back");
  await shows(page, "No copy yet");
  await expect(page.getByText(/Maple Falls/)).toHaveCount(0);
  for (const [tool, text] of [
    ["News", /News comes through a team’s server/],
    ["Documents", /official manuals comes through a team’s server/],
    [/^On this phone/, "Your work is on this phone"],
  ]) {
    await tap(page, tool);
    await shows(page, text);
    await tap(page, "Back");
  }
  for (const route of "matches standings teams alliance crew scout plans schedule practice timer".split(
    " ",
  )) {
    await page.goto(`${server.url}/app/${route}`);
    await button(page, "Back").waitFor();
    await expect(
      page.getByText(/This screen stopped|Team 0\b/),
      route,
    ).toHaveCount(0);
  }
  expect(calls).toEqual([]);
});

test("on a host of plain files, two phones share a competition by QR, and connect to a server elsewhere", async ({
  page,
  server,
  browser,
}, info) => {
  test.slow();
  const folder = info.outputPath("site");
  execFileSync(process.execPath, [
    "dist/server/cli.js",
    "web-folder",
    folder,
    "/my-team/",
  ]);
  const host = await startFileHost(folder, "/my-team/", "404.html");
  expect((await fetch(`${host.url}join/`)).status).toBe(200);
  await firstVisit(page, host.url);
  await tap(page, "Start without an account");
  await button(page, "Settings").waitFor();
  await page.goto(`${host.url}competition`);
  await page.getByLabel("Competition name").fill("League meet");
  await taps(page, "Add and choose", "Settings");
  await shows(page, "Connect to a server");
  await taps(page, /^Invitation/, /^Add your team number/);
  await page.getByLabel("Team number").fill("4321");
  await page.getByLabel("Team name").fill("Gears");
  await tap(page, "Save");
  await shows(page, /Neither of you needs a signal/);

  const scout = await firstVisit(await browser.newPage(), host.url);
  await scanCodes(
    scout,
    await watchCodes(page, "Invitation code"),
    "Scan an invitation",
  );
  await shows(scout, "At League meet");
  await scout.getByLabel("Your name").fill("Ana");
  await tap(scout, "Join on this phone");
  await shows(scout, "Get the matches");
  await addPit(scout, host.url, "1234");
  await tap(scout, "Hand over");
  await shows(scout, "1 pit record");
  await tap(scout, /^My work/);
  await taps(page, "Back", "Back", "Hand over");
  await scanCodes(page, await watchCodes(scout), "Receive");
  await shows(page, "Where they are");
  await taps(scout, "Done", "Back");
  await expect(button(scout, /^On this phone.*Handed over/)).toBeVisible();

  async function startConnecting(phone, email) {
    await phone.goto(`${host.url}sync`);
    await tap(phone, "Connect to a server");
    await phone.getByLabel("Server address").fill(server.url);
    await shows(phone, /work comes along/);
    await signUp(phone, email);
    await shows(phone, /Choose where this phone’s work goes/);
  }
  await startConnecting(page, "captain@example.org");
  await tap(page, "Create workspace");
  await expect(page.getByText("Online · 0 pending")).toBeVisible();
  const { token } = await server.api("POST", "/auth/login", {
    body: { email: "captain@example.org", password: "a long password" },
  });
  const [{ id, joinCode }] = await server.api("GET", "/workspaces", { token });
  await startConnecting(scout, "ana@example.org");
  await scout.getByLabel("Join code").fill(joinCode);
  await tap(scout, "Join");
  await expect(scout.getByText("Online · 0 pending")).toBeVisible();
  const { items, missingPhotos } = await server.api(
    "GET",
    `/workspaces/${id}/changes`,
    { token },
  );
  expect(items).toMatchObject({
    competitions: [{ name: "League meet" }],
    "team-scouts": [{ teamNumber: 1234, photoUrl: expect.any(String) }],
  });
  expect(missingPhotos).toBeUndefined();
  await scout.close();
  await host.stop();
});

test("a day's work asks for a backup, which brings back what was deleted and opens on a new phone with its photo", async ({
  page,
  server,
  browser,
}) => {
  const app = `${server.url}/app/`;
  await firstVisit(page, app);
  await tap(page, "Start without an account");
  await button(page, "Settings").waitFor();
  await addPit(page, app, "1234");
  await page.clock.setSystemTime(Date.now() + 7 * 3_600_000);
  await page.reload();
  await shows(page, "Save a backup");
  await tap(page, /^Save a backup/);
  const backup = await download(page, "Save a file");
  await tap(page, "Back");
  await expect(button(page, /^On this phone.*Backed up/)).toBeVisible();
  await expect(button(page, /^Save a backup/)).toBeHidden();

  await page.goto(`${app}teams/1234/edit`);
  await tap(page, "Delete pit record");
  await button(page, /^Undo/).waitFor();
  await page.goto(`${app}handover`);
  await chooseFile(page, "Open a file", backup.slice(0, -40));
  await shows(page, /damaged or cut short/);
  await tap(page, "Done");
  await chooseFile(page, "Open a file", backup);
  await shows(page, "Changed since the backup (1)");
  await tap(page, "Bring back Team 1234");
  await button(page, /^Undo/).waitFor();

  const other = await firstVisit(await browser.newPage(), `${app}join`);
  await shows(other, "Paste a link");
  await chooseFile(other, "Open a backup", backup);
  await button(other, "Settings").waitFor();
  for (const phone of [page, other]) {
    await phone.goto(`${app}teams/1234`);
    await phone.getByAltText(/photo/i).first().waitFor({ state: "attached" });
  }
  await other.close();
});

test("an invitation's link fills in the join code, and a shared tablet changes its scout without signing out", async ({
  captain,
  page,
  browser,
}) => {
  await taps(page, "Settings", "Scouting as Captain");
  await page.getByLabel("Your name").fill("Sam");
  await tap(page, "Save");
  await button(page, "Scouting as Sam").waitFor();
  await captain.reload();
  await tap(page, "Scouting as Sam");
  await shows(page, "Who is scouting?");
  await taps(page, "Captain", /^Invitation/, "Share as a link");
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(copied).toMatch(/\/join/);
  const link = await copied();

  const newcomer = await firstVisit(await browser.newPage(), link.slice(0, -9));
  await shows(newcomer, /invitation is damaged or cut short/);
  await newcomer.goto("about:blank");
  await newcomer.goto(link);
  await shows(newcomer, "4321 Test Team");
  await tap(newcomer, "Join with an account");
  await signUp(newcomer, "new@example.org");
  await expect(newcomer.getByLabel("Join code")).toHaveValue(
    captain.workspace.joinCode,
  );
  await tap(newcomer, "Join");
  await expect(newcomer.getByText("Online · 0 pending")).toBeVisible();
  await newcomer.close();
});
