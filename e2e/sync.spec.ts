import { randomUUID } from "node:crypto";
import { expect, test } from "./support/fixtures";
import { doubleText, expectUsable, smallPhone } from "./support/looks";
import { fillStorage } from "./support/storage";

const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

test.use({ viewport: smallPhone });

test("the sync screen restores, retries, edits and discards, with 200% text", async ({
  captain,
  page,
}) => {
  const { put, list } = captain;
  const id = randomUUID();
  for (const [day, name] of [
    "Left start",
    "Centre start",
    "Right start",
  ].entries())
    await put(
      "plans",
      {
        name,
        base: { name: null },
        updatedAt: `2026-01-0${day + 1}T00:00:00Z`,
      },
      id,
    );
  for (const name of ["Edited", "Retried", "Discarded", "Waiting"])
    await put("plans", { name, deleted: true });
  let refusal = {
    status: 422,
    json: { code: "invalid", message: "This plan has too many points." },
  };
  await page
    .context()
    .route("**/workspaces/*/plans/*", (route) =>
      refusal ? route.fulfill(refusal) : route.continue(),
    );
  await doubleText(page);
  await captain.open("/sync");
  for (const name of ["Edited", "Retried", "Discarded"]) {
    await button(page, `Restore Plan ${name}`).click();
    await button(page, `Retry Plan ${name}`).waitFor();
  }
  await expect(page.getByText(refusal.json.message)).toHaveCount(3);
  refusal = { status: 503 };
  await button(page, /^Use other/)
    .first()
    .click();
  await expect(page.getByText(/The server isn't working/)).toBeVisible();
  for (const heading of [
    "Needs attention",
    "Clashes",
    "Waiting to send",
    "Recently deleted",
  ])
    await expect(page.getByRole("heading", { name: heading })).toBeVisible();
  await expectUsable(page, "sync, filled");

  refusal = undefined;
  for (const left of [1, 0]) {
    await button(page, /^Dismiss other/)
      .first()
      .click();
    await expect(button(page, /^Dismiss other/)).toHaveCount(left);
  }
  await button(page, "Restore Plan Waiting").click();
  await button(page, "Retry Plan Retried").click();
  await button(page, "Discard Plan Discarded").click();
  await button(page, "Undo: Change discarded").click();
  await button(page, "Discard Plan Discarded").click();
  await button(page, "Edit Plan Edited").click();
  await button(page, "Save").click();
  await page.getByLabel("Plan name").fill("Mended");
  await page.getByRole("radio", { name: "Rename Edited" }).click();
  await button(page, "Save plan").click();
  await expect
    .poll(async () =>
      (await list("plans"))
        .map(({ name, deleted }) => `${name} ${deleted}`)
        .sort(),
    )
    .toEqual([
      "Discarded true",
      "Left start false",
      "Mended false",
      "Retried false",
      "Waiting false",
    ]);
  await captain.open("/sync");
  await expect(page.getByText("Everything is sent")).toBeVisible();
  await expect(page.getByText(/Clashes|Needs attention/)).toHaveCount(0);
});

test("removal changes the join code, and the member keeps their unsent work", async ({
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
  await expectUsable(scout.page, "access ended");
  await scout.open("/settings");
  await button(scout.page, "Sign out").click();
  await expect(
    scout.page.getByText(/1 change has not been sent/),
  ).toBeVisible();
  await button(scout.page, "Sign out now").click();

  await scout.page.getByLabel("Email").fill(scout.email);
  await scout.page.getByLabel("Password").fill(scout.password);
  await button(scout.page, "Sign in").click();
  await button(scout.page, /4321.*work is kept/).click();
  await button(scout.page, "Access ended · 1 pending").click();
  await expect(button(scout.page, "Hand over to a teammate")).toBeVisible();
  await scout.open("/settings");
  await button(scout.page, "Remove from this phone").click();
  await button(scout.page, "Remove for good").click();
  await expect(scout.page.getByText("Choose your team")).toBeVisible();
  await expect(button(scout.page, /4321/)).toHaveCount(0);
});

test("a second tab follows the first tab's unsent work, choices and sign-in", async ({
  captain,
  page,
}) => {
  await captain.goOffline();
  const second = await page.context().newPage();
  await second.goto(page.url());
  await expect(second.getByText("Offline · 0 pending")).toBeVisible();
  await page.getByText("Choose a competition").click();
  await page.getByLabel("Competition name").fill("League meet");
  await button(page, "Add and choose").click();
  await expect(second.getByText("Offline · 1 pending")).toBeVisible();
  await expect(second.getByText("League meet")).toBeVisible();

  // A draft is one value, which a tab that had missed a change would overwrite.
  await button(page, "Settings").click();
  await button(second, "Settings").click();
  await page.getByRole("radio", { name: "30", exact: true }).click();
  await expect(
    second.getByRole("radio", { name: "30", exact: true }),
  ).toBeChecked();
  await button(page, "Sign out").click();
  await button(page, "Sign out now").click();
  await expect(button(second, "Sign in")).toBeVisible();
  await captain.goOnline();
  await page.getByLabel("Email").fill(captain.email);
  await page.getByLabel("Password").fill(captain.password);
  await button(page, "Sign in").click();
  await button(second, /4321/).click();
  await expect(second.getByText("Online · 0 pending")).toBeVisible();
  expect(await captain.list("competitions")).toHaveLength(1);
});

test("with storage full and a signal, a sheet is saved to the server, and the pill says so until there is room", async ({
  captain,
  page,
}) => {
  await expect(page.getByText("Online · 0 pending")).toBeVisible();
  const freeSpace = await fillStorage(page);
  for (const name of [
    "Calculator",
    "Red End game Park, robot 1",
    "Save",
    "Practice run",
    "Save sheet",
  ])
    await page
      .getByLabel(name, { exact: true })
      .or(page.getByText(name, { exact: true }))
      .last()
      .click();
  await expect
    .poll(() => captain.list("score-sheets"))
    .toMatchObject([{ redTotal: 5 }]);
  await expect(button(page, "Save sheet")).toHaveCount(0);
  await button(page, "Back").click();
  await expect(page.getByText("Storage full · 0 pending")).toBeVisible();
  await freeSpace();
  await expect(page.getByText("Online · 0 pending")).toBeVisible();
});
