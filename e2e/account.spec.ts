import { choosePhoto } from "./support/files";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";
import { button, endEarly, start } from "./support/scouting";

const press = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

async function signUp(page, email) {
  await page.getByLabel("Your name").fill("Scout");
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill("a long password");
  await press(page, "Sign up");
}

test("check 1: sign up, create workspace 4321, and Home shows with nothing in it", async ({
  page,
  server,
}) => {
  await page.setViewportSize(smallPhone);
  await doubleText(page);
  await page.goto(server.url);
  await press(page, "Sign in");
  await expect(page.getByText("Enter your password.")).toBeVisible();
  await expectUsable(page, "sign in");
  await page.getByLabel("Email").fill("captain@example.org");
  await expect(page.getByRole("alert")).toHaveText(["Enter your password."]);
  await press(page, "Create an account");
  await page.getByLabel("Your name").waitFor();
  await expect(page.getByLabel("Email")).toHaveValue("captain@example.org");
  await press(page, "Sign up");
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await expectUsable(page, "sign up");
  await signUp(page, "  Captain@Example.org ");
  await page.getByLabel("Team name").fill("Test Team");
  await press(page, "Create workspace");
  await expect(
    page.getByText("A team number is a whole number from 1 to 99999."),
  ).toBeVisible();
  await expectUsable(page, "workspace choice");
  await page.getByLabel("Team number").fill("4321");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await press(page, "Sign out");
  await expect(page.getByText("Signing in needs a connection.")).toBeVisible();
  await press(page, "Cancel");
  await press(page, "Create workspace");
  await expect(page.getByText("Online · 0 pending")).toBeVisible();
  await expect(page.getByText("4321 Test Team")).toBeVisible();
  await expect(page.getByText(/no .*match/i)).toBeVisible();
  await press(page, "Teams");
  await expect(page.getByText(/no teams/i)).toBeVisible();
});

test("a member joins by a lower-case code, and sees work that was saved offline after a reload", async ({
  captain,
  page,
  server,
  browser,
}) => {
  await captain.goOffline();
  await captain.open("/competition");
  await page.getByLabel("Competition name").fill("League meet");
  await press(page, "Add and choose");
  await expect(page.getByText("Offline · 1 pending")).toBeVisible();
  await captain.reload();
  await expect(page.getByText("League meet")).toBeVisible();
  await captain.goOnline();
  await expect(page.getByText("Online · 0 pending")).toBeVisible();

  const second = await browser.newPage();
  await second.goto(`${server.url}/app/sign-up`);
  await signUp(second, "scout@example.org");
  await second.getByLabel("Join code").fill("AAAAAA");
  await second.keyboard.press("Enter");
  await expect(second.getByRole("alert")).toHaveText(/No workspace has/);
  await second
    .getByLabel("Join code")
    .fill(captain.workspace.joinCode.toLowerCase());
  await expect(second.getByRole("alert")).toHaveCount(0);
  await press(second, "Join");
  await expect(second.getByText("League meet")).toBeVisible();
  await second.close();
});

/** The keys in one of the browser's databases. */
const storedKeys = (page, database) =>
  page.evaluate(async (name) => {
    const done = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const opened = await done(indexedDB.open(name));
    const [table] = opened.objectStoreNames;
    return done(opened.transaction(table).objectStore(table).getAllKeys());
  }, database);

test("a restore that takes the account and workspace loses nothing; deleting the account leaves nothing", async ({
  page,
  server,
}) => {
  const restore = server.backUp();
  const credentials = {
    email: "captain@example.org",
    password: "a long password",
  };
  await page.goto(`${server.url}/app/sign-up`);
  await signUp(page, credentials.email);
  await page.getByLabel("Team number").fill("4321");
  await page.getByLabel("Team name").fill("Test Team");
  await press(page, "Create workspace");
  await press(page, "Teams");
  await press(page, "Add team");
  await page.getByLabel("Team number").fill("1234");
  await choosePhoto(page, 40, 30);
  const uploaded = () =>
    page.waitForResponse(
      (reply) => reply.url().endsWith("/media") && reply.ok(),
    );
  await Promise.all([uploaded(), press(page, "Save")]);
  await page.goto(`${server.url}/app/`);
  await expect(page.getByText("Online · 0 pending")).toBeVisible();

  // The 401 returns to Sign in.
  restore();
  await page.reload();
  await expect(page.getByRole("alert")).toHaveText(/restored from a backup/);
  await page.getByRole("button", { name: /4321.*work is kept/ }).click();
  await button(page, /^Connect again/).click();
  await signUp(page, credentials.email);
  await Promise.all([uploaded(), press(page, "Create workspace")]);
  await expect(page.getByText("Online · 0 pending")).toBeVisible();
  const { token } = await server.api("POST", "/auth/login", {
    body: credentials,
  });
  const [{ id }] = await server.api("GET", "/workspaces", { token });
  expect(
    await server.api("GET", `/workspaces/${id}/team-scouts`, { token }),
  ).toMatchObject({
    items: [{ teamNumber: 1234, photoUrl: expect.any(String) }],
  });

  await page.goto(`${server.url}/app/settings`);
  await button(page, /^Your account/).click();
  await press(page, "Delete account");
  await expect(
    page.getByText(/4321 Test Team has no other member/),
  ).toBeVisible();
  await expectUsable(page, "delete account");
  await press(page, "Delete my account");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await expect(page.getByLabel("Email")).toHaveValue("");
  await expect.poll(() => storedKeys(page, "toolbox-photos-v1")).toEqual([]);
  await expect
    .poll(() => storedKeys(page, "toolbox"))
    .toEqual(["v1/account", "v1/phone", "v1/seasons", "v1/version"]);
  await expect(server.api("GET", "/workspaces", { token })).rejects.toThrow(
    "401",
  );
});

test("on a shared tablet a match outlasts a 401, another account and a removal, and only its scout sees it", async ({
  captain,
  joinAsMember,
  server,
}) => {
  const scout = await joinAsMember();
  const { page, user, workspace } = scout;
  async function enterAs({ email, password }) {
    await page.getByLabel("Email").fill(email);
    await page.getByLabel("Password").fill(password);
    await press(page, "Sign in");
    await button(page, /4321/).click();
  }
  await start(page, "5", "1234");
  await press(page, "Made 3");
  const poll = await page.waitForRequest("**/changes*");
  const [, token] = poll.headers().authorization.split(" ");
  await server.api("POST", "/auth/logout", { token });

  await enterAs(captain);
  await expect(button(page, "Scout a match")).toBeVisible();
  for (const name of ["Settings", "Sign out", "Sign out now"])
    await press(page, name);

  await enterAs(scout);
  await button(page, /^Resume/).click();
  await Promise.all([
    page.waitForResponse((reply) => reply.status() === 403),
    server.api("DELETE", `/workspaces/${workspace.id}/members/${user.id}`, {
      token: captain.token,
    }),
  ]);
  await press(page, "Made 3");
  for (const name of [
    "End or restart",
    "Leave it running",
    "Settings",
    "Switch workspace",
    /work is kept/,
    /^Resume/,
  ])
    await button(page, name).click();
  await expect(page.getByText("2 events")).toBeVisible();
  await endEarly(page);
  await press(page, "Save");
  await page.waitForURL(/entries/);
  await scout.open("/");
  await expect(button(page, "Access ended · 1 pending")).toBeVisible();
});
