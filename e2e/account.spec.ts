import { expect, test } from "./support/fixtures";

const press = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

async function signUp(page, server, email) {
  await page.goto(server.url);
  await press(page, "Create an account");
  await page.getByLabel("Your name").fill("Scout");
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill("a long password");
  await press(page, "Sign up");
}

test("check 1: sign up, create workspace 4321, and Home shows with nothing in it", async ({
  page,
  server,
}) => {
  await signUp(page, server, "  Captain@Example.org ");
  await page.getByLabel("Team name").fill("Test Team");
  await press(page, "Create workspace");
  await expect(
    page.getByText("A team number is a whole number from 1 to 99999."),
  ).toBeVisible();
  await page.getByLabel("Team number").fill("4321");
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
  await page.reload();
  await expect(page.getByText("League meet")).toBeVisible();
  await captain.goOnline();
  await expect(page.getByText("Online · 0 pending")).toBeVisible();

  const second = await browser.newPage();
  await signUp(second, server, "scout@example.org");
  await second
    .getByLabel("Join code")
    .fill(captain.workspace.joinCode.toLowerCase());
  await press(second, "Join");
  await expect(second.getByText("League meet")).toBeVisible();
  await second.close();
});

test("a 401 returns to Sign in", async ({ captain, page, server }) => {
  await server.api("DELETE", `/workspaces/${captain.workspace.id}`, {
    token: captain.token,
  });
  await server.api("DELETE", "/auth/account", { token: captain.token });
  await page.reload();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});
