import { randomUUID } from "node:crypto";
import { expect, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });

test("the sync screen restores another version and a deleted record", async ({
  captain,
}) => {
  const { page, put, list } = captain;
  const id = randomUUID();
  const base = { name: null };
  await put("plans", { name: "Left start", base }, id);
  await put(
    "plans",
    {
      name: "Right start",
      base,
      updatedAt: new Date(Date.now() + 1000).toISOString(),
    },
    id,
  );
  await put("plans", { name: "Defence", deleted: true });
  await captain.open("/sync");
  await expect(page.getByText("Left start", { exact: true })).toBeVisible();
  await page
    .getByRole("button", { name: /^Restore the other version/ })
    .click();
  await button(page, "Restore Plan Defence").click();
  await expect
    .poll(async () =>
      (await list("plans"))
        .map(({ name, deleted }) => `${name} ${deleted}`)
        .sort(),
    )
    .toEqual(["Defence false", "Left start false"]);
  await expect(page.getByText("Everything is sent")).toBeVisible();
  await expect(page.getByText(/Other versions|Recently deleted/)).toHaveCount(
    0,
  );
});

test("field case 8: a refused change shows why, and can be discarded", async ({
  captain,
}) => {
  const { page, put } = captain;
  await put("plans", { name: "Defence", deleted: true });
  await page.context().route("**/workspaces/*/plans/*", (route) =>
    route.fulfill({
      status: 422,
      json: { code: "invalid", message: "This plan has too many points." },
    }),
  );
  await captain.open("/sync");
  await button(page, "Restore Plan Defence").click();
  await expect(page.getByText("This plan has too many points.")).toBeVisible();
  await button(page, "Discard Plan Defence").click();
  await button(page, "Discard change").click();
  await expect(page.getByText("Everything is sent")).toBeVisible();
});

test("field case 9: removal changes the join code, and the member keeps their unsent work", async ({
  captain,
  joinAsMember,
}) => {
  const { page, workspace } = captain;
  await captain.put("plans", { name: "Defence", deleted: true });
  const scout = await joinAsMember();
  await scout.open("/sync");
  await button(scout.page, "Restore Plan Defence").waitFor();
  await scout.goOffline();
  await button(scout.page, "Restore Plan Defence").click();

  await button(page, "Settings").click();
  await expect(page.getByText(workspace.joinCode)).toBeVisible();
  await button(page, "Remove Scout").click();
  await button(page, "Remove member").click();
  await expect(page.getByText(workspace.joinCode)).toHaveCount(0);

  await scout.goOnline();
  await expect(
    scout.page.getByText("You are no longer a member of this workspace"),
  ).toBeVisible();
  await expect(button(scout.page, "Hand over to a teammate")).toBeVisible();
  await scout.open("/settings");
  await button(scout.page, "Sign out").click();
  await expect(
    scout.page.getByText(/1 change has not been sent/),
  ).toBeVisible();
  await button(scout.page, "Sign out now").click();
  await expect(button(scout.page, "Sign in")).toBeVisible();
});

test("settings keeps this phone's choices, and the captain can delete the workspace", async ({
  captain,
  server,
}) => {
  const { page, token } = captain;
  await captain.open("/settings");
  await page.getByRole("radio", { name: "30", exact: true }).click();
  await page.getByRole("radio", { name: /decode/i }).click();
  await button(page, "Switch season").click();
  await expect(page.getByRole("radio", { name: /decode/i })).toBeChecked();
  await page.reload();
  await expect(
    page.getByRole("radio", { name: "30", exact: true }),
  ).toBeChecked();
  await button(page, "Delete workspace").click();
  await button(page, "Delete for everyone").click();
  await expect(page).toHaveURL(/workspaces/);
  expect(await server.api("GET", "/workspaces", { token })).toEqual([]);
});
