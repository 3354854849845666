import { writeFileSync } from "node:fs";
import sharp from "sharp";
import { whyNoWebKit } from "../scripts/browser.mjs";
import { makeManual } from "../server/src/relay/test/source";
import { expect, test as base } from "./support/fixtures";
import { addMember } from "./support/members";
import { shownPhotoSize, shrunkSize, uprightPhoto } from "./support/photos";
import { signalTo } from "./support/signal";
import { launchWebKit } from "./support/webkit";
import { pageOf } from "./support/webkitPage";

const test = base.extend({
  privateTab: [false, { option: true }],
  signal: async ({ server }, provide) => {
    const signal = await signalTo(server);
    await provide(signal);
    signal.close();
  },
  safari: async ({ privateTab }, provide, { outputDir }) => {
    const browser = await launchWebKit(privateTab ? undefined : outputDir);
    await provide({ ...browser, ...pageOf(browser) });
    await browser.close();
  },
});

const missing = whyNoWebKit();
// CI installs WebKit, so there its absence is a failure.
test.skip(Boolean(missing) && !process.env.CI, missing);
test.describe.configure({ timeout: 300_000 });

const credentials = {
  email: "captain@example.org",
  password: "a long password",
};
const storageComplaint = /storage|some space/i;

/** How many taps of the running match are on disk. It runs in the page. */
async function storedTaps() {
  const result = (request) =>
    new Promise(
      (resolve) =>
        (request.onsuccess = request.onerror = () => resolve(request.result)),
    );
  const frame = document.head.appendChild(document.createElement("iframe"));
  const database = await result(frame.contentWindow.indexedDB.open("toolbox"));
  const texts =
    database &&
    (await result(
      database.transaction("entries").objectStore("entries").getAll(),
    ));
  frame.remove();
  const values = (texts ?? [])
    .filter((text) => text.includes('"tap'))
    .map((text) => JSON.parse(text));
  const draft = values.find((one) => one.draft?.tapPage)?.draft;
  const logged = values.filter(({ page }) => page === draft?.tapPage.value.id);
  return draft ? draft.run.value.taps.length + logged.length : 0;
}

async function onServer(server, collection) {
  const { token } = await server.api("POST", "/auth/login", {
    body: credentials,
  });
  const [{ id }] = await server.api("GET", "/workspaces", { token });
  return (await server.api("GET", `/workspaces/${id}/${collection}`, { token }))
    .items;
}

test("in WebKit no tap is lost when the storage connection goes in mid-match, with no signal", async ({
  safari,
  signal,
  server,
}) => {
  await safari.open(`${signal.url}/app/sign-up`);
  await safari.fill("Your name", "Captain");
  await safari.fill("Email", credentials.email);
  await safari.fill("Password", credentials.password);
  await safari.tap("Sign up");
  await safari.fill("Team number", "4321");
  await safari.fill("Team name", "Test Team");
  await safari.tap("Create workspace");
  await safari.shows(/0 pending/);
  await safari
    .eventually(
      async () =>
        (await navigator.serviceWorker.getRegistration())?.active?.state,
    )
    .toBe("activated");

  signal.cut();
  await safari.open(`${signal.url}/app/calculator`);
  for (const name of [
    "Red Autonomous Tips: add one",
    "Blue End game Park, robot 1",
    "Save",
    "Save sheet",
  ])
    await safari.tap(name);
  await safari.shows(/saved, 20–5/);

  await safari.open(`${signal.url}/app/scout`);
  await safari.fill("Match number", "5");
  await safari.fill("Team number", "1234");
  for (const name of ["Scout this match", "Start match", "Made 3"])
    await safari.tap(name);
  await safari.shows(/1 event/);
  for (const name of ["Made 2", "Made 1"]) {
    await safari.endNetworkProcess();
    await safari.tap(name);
  }
  await safari.shows(/3 events/);
  await safari.eventually(storedTaps).toBe(3);
  expect(await safari.text()).not.toMatch(storageComplaint);

  await safari.open(`${signal.url}/app/scout`);
  await safari.shows(/3 events/);
  await safari.endNetworkProcess();
  for (const name of ["End or restart", "End and review", "Save"])
    await safari.tap(name);
  await safari.shows(/not yet sent/i);
  await safari.open(`${signal.url}/app/`);
  await safari.shows(/2 pending/);

  signal.restore();
  await safari.shows(/0 pending/);
  expect(await onServer(server, "score-sheets")).toMatchObject([
    { redTotal: 20, blueTotal: 5 },
  ]);
  expect(await onServer(server, "match-scouts")).toMatchObject([
    {
      matchNumber: 5,
      teamNumber: 1234,
      events: [{ count: 3 }, { count: 2 }, { count: 1 }],
    },
  ]);
});

for (const privateTab of [false, true])
  test.describe(() => {
    test.use({ privateTab });
    const where = privateTab
      ? "in a private tab"
      : "when the storage connection goes";
    test(`in WebKit a photo and a PDF are stored, and the photo is sent, ${where}`, async ({
      safari,
      signal,
      server,
    }) => {
      const { email, password, token, workspace } = await addMember(server);
      // A private tab's storage ends with the network process.
      const loseConnection = () => privateTab || safari.endNetworkProcess();
      await safari.open(`${signal.url}/app/`);
      await safari.fill("Email", email);
      await safari.fill("Password", password);
      for (const name of ["Sign in", /4321/, /^Teams/, /^Add team/])
        await safari.tap(name);
      await safari.fill("Team number", "1234");
      if (!privateTab) {
        await safari
          .eventually(() => navigator.serviceWorker.controller?.state)
          .toBe("activated");
        signal.cut();
      }
      await loseConnection();
      await safari.chooseFile(/from the library/, await uprightPhoto());
      await safari.eventually(shownPhotoSize).toEqual(shrunkSize);
      await loseConnection();
      await safari.tap("Save");
      await safari
        .eventually(() => location.pathname)
        .not.toBe("/app/teams/new");
      await safari.open(`${signal.url}/app/teams/1234`);
      await safari.eventually(shownPhotoSize).toEqual(shrunkSize);

      const pdf = test.info().outputPath("Field notes.pdf");
      writeFileSync(pdf, await makeManual("First", 2));
      await safari.open(`${signal.url}/app/documents`);
      await safari.shows(/Add a PDF/);
      await safari.chooseFile("Add a PDF", pdf);
      await safari.shows(/Field notes/);
      await safari.open(`${signal.url}/app/documents`);
      await safari.shows(/Field notes/);
      await loseConnection();
      await safari.tap(/^Field notes/);
      // With that process the page lost its service worker, which holds the reader.
      await safari.shows(/First edition|Reload the app/);
      if (/Reload the app/.test(await safari.text()))
        await safari.tap("Reload the app");
      await safari.shows(/First edition/);

      signal.restore();
      await safari.open(`${signal.url}/app/`);
      await safari.shows(/Online · 0 pending/);
      const { items } = await server.api(
        "GET",
        `/workspaces/${workspace.id}/team-scouts`,
        { token },
      );
      const sent = await fetch(server.url + items[0].photoUrl, {
        headers: { authorization: `Bearer ${token}` },
      });
      const { width, height } = await sharp(
        await sent.arrayBuffer(),
      ).metadata();
      expect([width, height]).toEqual(shrunkSize);
    });
  });
