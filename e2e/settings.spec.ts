import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";
import { addMember } from "./support/members";

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function confirm(page, ask, action) {
  await button(page, ask).click();
  await expectUsable(page, ask);
  await button(page, action).click();
}

test.use({
  viewport: smallPhone,
  permissions: ["clipboard-read", "clipboard-write"],
});

test("settings keeps this phone's choices, and the captain can delete the workspace", async ({
  captain,
  server,
}) => {
  const { page, token } = captain;
  await button(page, "Settings").click();
  await page.getByRole("radio", { name: "30", exact: true }).click();
  await button(page, /^Team, season/).click();
  await page.getByRole("radio", { name: /decode/i }).click();
  await button(page, "Switch season").click();
  await expect(page.getByRole("radio", { name: /decode/i })).toBeChecked();
  await doubleText(page);
  await captain.open("/settings");
  await expect(
    page.getByRole("radio", { name: "30", exact: true }),
  ).toBeChecked();
  await confirm(page, "Delete workspace", "Delete for everyone");
  await expect(page).toHaveURL(/workspaces/);
  await expect(page.getByText("4321 Test Team")).toHaveCount(0);
  expect(await server.api("GET", "/workspaces", { token })).toEqual([]);
});

test("a captain copies the code, hands over the role and leaves, with 200% text", async ({
  captain,
  page,
  server,
}) => {
  const { workspace } = captain;
  const { token, user } = await addMember(server, workspace);
  await doubleText(page);
  await captain.open("/settings");
  await button(page, "Copy join code").click();
  await button(page, "Copied").waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    workspace.joinCode,
  );
  await button(page, "Remove Scout").waitFor();
  await expectUsable(page, "settings");
  await button(page, /^Team, season/).click();
  await page.getByRole("radio", { name: "Scout" }).click();
  await expectUsable(page, "new captain");
  await button(page, "Make captain").click();
  await confirm(page, "Leave workspace", "Leave now");
  await expect(page).toHaveURL(/workspaces/);
  await expect(page.getByText("4321 Test Team")).toHaveCount(0);
  expect(
    await server.api("GET", `/workspaces/${workspace.id}/members`, { token }),
  ).toMatchObject([{ userId: user.id, role: "captain" }]);
});

test("Cancel calls off a deletion that is still waiting on a slow network", async ({
  captain,
  page,
  server,
}) => {
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  await button(page, "Settings").click();
  await page
    .context()
    .route("**/changes*", (route) => slow.then(() => route.continue()));
  for (const name of [
    "Delete workspace",
    "Delete for everyone",
    "Cancel",
    /^Your account/,
    "Delete account",
    "Delete my account",
    "Cancel",
  ])
    await button(page, name).click();
  release();
  // The held poll, the round that the deletions waited for, and the poll after that.
  for (let polls = 0; polls < 3; polls++)
    expect((await page.waitForResponse("**/changes*")).status()).toBe(200);
  expect(
    await server.api("GET", "/workspaces", { token: captain.token }),
  ).toHaveLength(1);
});

test("work left unsent in another workspace is pointed out, and is sent from there", async ({
  captain,
  page,
  server,
}) => {
  await server.api("POST", "/workspaces", {
    token: captain.token,
    body: { teamNumber: 8765, teamName: "Second Team" },
  });
  await page.context().route("**/competitions/*", (route) => route.abort());
  await page.getByText("Choose a competition").click();
  await page.getByLabel("Competition name").fill("League meet");
  for (const name of ["Add and choose", "Settings", "Switch workspace"])
    await button(page, name).click();
  await expect(button(page, /4321/)).toContainText("1 change not sent");
  await button(page, /8765/).click();
  await expect(page.getByText("Choose a competition")).toBeVisible();
  for (const name of ["Settings", /^Your account/, "Delete account"])
    await button(page, name).click();
  await expect(page.getByText(/1 change has not been sent/)).toBeVisible();

  await page.context().unrouteAll();
  for (const name of ["Cancel", "Back", "Switch workspace", /4321/])
    await button(page, name).click();
  await expect.poll(() => captain.list("competitions")).toHaveLength(1);
});
