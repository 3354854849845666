import { execFileSync } from "node:child_process";
import { cacheApp } from "./support/caching";
import { startFileHost } from "./support/fileHost";
import { expect, test as base } from "./support/fixtures";
import { addMember } from "./support/members";
import { button, tap } from "./support/scouting";
import { writesFinished } from "./support/storage";

/** `hostAt(path)` writes the folder with the real command, and serves it. */
const test = base.extend({
  hostAt: async ({ browserName }, provide, info) => {
    const folder = info.outputPath(browserName);
    let host;
    await provide(async (path, errorPage) => {
      execFileSync(process.execPath, [
        "dist/server/cli.js",
        "web-folder",
        folder,
        path,
      ]);
      return (host = await startFileHost(folder, path, errorPage));
    });
    await host?.stop();
  },
});

test("a folder at /my-team/ signs in to a server elsewhere, installs, and reloads a deep link offline", async ({
  page,
  context,
  server,
  hostAt,
}) => {
  const host = await hostAt("/my-team/");
  expect((await fetch(`${host.url}teams/new`)).status).toBe(404);
  const missing = [];
  context.on(
    "response",
    (reply) => reply.status() === 404 && missing.push(reply.url()),
  );

  const { email, password } = await addMember(server);
  await page.goto(host.url);
  await expect(page.getByLabel("Server address")).toHaveValue("");
  await page.getByLabel("Server address").fill(server.url);
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill(password);
  await tap(page, "Sign in");
  await tap(page, /4321/);
  await expect(page.getByText("Ready for offline use")).toBeVisible({
    timeout: 40_000,
  });

  const devtools = await context.newCDPSession(page);
  const { errors, manifest } = await devtools.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ startUrl: host.url, scope: host.url });
  expect(missing).toEqual([]);

  await host.stop();
  await context.setOffline(true);
  await tap(page, "Calculator");
  await expect(page).toHaveURL(`${host.url}calculator`);
  await page.reload();
  await expect(button(page, "Reset")).toBeVisible();
  await page.goto(`${host.url}teams/new`);
  await expect(page.getByLabel("Team name")).toBeVisible();
});

test("a folder at /scout/ opens Home, and reaches the screen of the same name, offline too", async ({
  page,
  hostAt,
}) => {
  const host = await hostAt("/scout/");
  await page.goto(`${host.url}join/`);
  await expect(page).toHaveURL(/\/scout\/screens\/join/);
  await expect(
    page.getByRole("heading", { name: "Join a team" }),
  ).toBeVisible();
  await page.goto(host.url);
  await tap(page, "Start without an account");
  await button(page, "Settings").waitFor();
  await cacheApp(page);
  await writesFinished(page);
  await host.stop();
  await page.goto(host.url);
  await tap(page, "Scout a match");
  await expect(page).toHaveURL(`${host.url}screens/scout`);
  await page.reload();
  await expect(button(page, "Scout this match")).toBeVisible();
});

test("a folder at / opens a deep link on a first visit, from a host's 404.html", async ({
  page,
  hostAt,
}) => {
  const host = await hostAt("/", "404.html");
  expect((await page.goto(`${host.url}sign-up`)).status()).toBe(404);
  await expect(page.getByLabel("Your name")).toBeVisible();
  await cacheApp(page);
  await host.stop();
  await page.goto(`${host.url}index.html`);
  await expect(page.getByLabel("Server address")).toBeVisible();
  await expect(page).toHaveURL(`${host.url}sign-in`);
});
