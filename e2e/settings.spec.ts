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
  await page.getByRole("radio", { name: /decode/i }).click();
  await button(page, "Switch season").click();
  await expect(page.getByRole("radio", { name: /decode/i })).toBeChecked();
  await doubleText(page);
  await page.reload();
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
  await button(page, "Make Scout captain").waitFor();
  await expectUsable(page, "settings");
  await confirm(page, "Make Scout captain", "Make captain");
  await confirm(page, "Leave workspace", "Leave now");
  await expect(page).toHaveURL(/workspaces/);
  await expect(page.getByText("4321 Test Team")).toHaveCount(0);
  expect(
    await server.api("GET", `/workspaces/${workspace.id}/members`, { token }),
  ).toMatchObject([{ userId: user.id, role: "captain" }]);
});
