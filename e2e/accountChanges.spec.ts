import { once } from "node:events";
import { createServer } from "node:http";
import sharp from "sharp";
import { expect, test } from "./support/fixtures";
import { expectUsable, smallPhone } from "./support/looks";
import { addMember } from "./support/members";
import { button } from "./support/scouting";

test.use({ viewport: smallPhone });

async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

test("Settings shows members as they join, and the captain renews the code and corrects the team", async ({
  captain,
  page,
  server,
}) => {
  const { token, workspace } = captain;
  await press(page, "Settings");
  await expect(page.getByText("Captain (you)")).toBeVisible();
  for (let joined = 0; joined < 4; joined++) await addMember(server, workspace);
  await button(page, "All 5 members").click({ timeout: 15_000 });
  await expect(button(page, "Remove Scout")).toHaveCount(4);
  await button(page, "Remove Scout").first().click();
  await press(page, "Remove member");
  await expect(button(page, "Remove Scout")).toHaveCount(3);
  await press(page, "Back");
  await expect(button(page, /^All/)).toHaveCount(0);

  const [{ joinCode }] = await server.api("GET", "/workspaces", { token });
  await expect(page.getByText(joinCode)).toBeVisible();
  await press(page, "Renew join code", "Renew code");
  await expect(page.getByText(joinCode)).toHaveCount(0);
  await expect(addMember(server, { joinCode })).rejects.toThrow("wrong_code");

  await press(page, /^Team, season/, /^Number and name/);
  await page.getByLabel("Team number").fill("1e3");
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveText(/whole number/);
  await page.getByLabel("Team number").fill("#4312");
  await page.getByLabel("Team name").fill("Gears");
  await page.keyboard.press("Enter");
  await press(page, "Back");
  await expect(page.getByRole("heading", { name: "4312 Gears" })).toBeVisible();
});

test("a new password signs another phone out and says why; a captain is told who takes over", async ({
  captain,
  joinAsMember,
  page,
  server,
}) => {
  const scout = await joinAsMember();
  await press(scout.page, "Settings", /^Your account/, /^Change name/);
  await scout.page.getByLabel("Your name").fill("Zoë");
  await press(scout.page, "Save");
  await expect(button(scout.page, /^Change name/)).toContainText("Zoë");

  await press(scout.page, "Change password");
  await scout.page.getByLabel("Current password").fill("a wrong guess");
  await scout.page.getByLabel("New password").fill("a second password");
  await press(scout.page, "Save");
  await expect(scout.page.getByRole("alert")).toHaveText(
    "That isn't your current password.",
  );
  await scout.page.getByLabel("Current password").fill(scout.password);
  await press(scout.page, "Save");
  await expect(scout.page.getByText("Password changed")).toBeVisible();

  const { token } = await server.api("POST", "/auth/login", {
    body: { email: scout.email, password: "a second password" },
  });
  await server.api("POST", "/auth/password", {
    token,
    body: {
      currentPassword: "a second password",
      newPassword: "a third password",
    },
  });
  await press(page, "Settings", /^Your account/, "Delete account");
  await expect(
    page.getByText(/Zoë takes over as captain of 4321 Test Team/),
  ).toBeVisible();
  await press(page, "Delete my account");
  await expect(button(page, "Sign in")).toBeVisible();
  await expect(scout.page.getByText(/Your password was changed/)).toBeVisible({
    timeout: 15_000,
  });
});

test("creating a workspace again after a lost reply makes one, and an account with none can be deleted", async ({
  captain,
  page,
  server,
}) => {
  const workspaces = () =>
    server.api("GET", "/workspaces", { token: captain.token });
  await press(page, "Settings", "Delete workspace", "Delete for everyone");
  await page.route(`${server.url}/workspaces`, async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.getByLabel("Team number").fill("8765");
  await page.getByLabel("Team name").fill("Gaers");
  await press(page, "Create workspace");
  await expect(page.getByText(/Can't reach the server/)).toBeVisible();
  await page.unrouteAll();
  await page.getByLabel("Team name").fill("Gears");
  await press(page, "Create workspace", "Settings");
  expect(await workspaces()).toMatchObject([
    { teamNumber: 8765, teamName: "Gears" },
  ]);

  await press(page, "Delete workspace", "Delete for everyone");
  await page.waitForURL(/workspaces/);
  await press(page, /^Your account/);
  await expectUsable(page, "account");
  await press(page, "Delete account", "Delete my account");
  await expect(button(page, "Sign in")).toBeVisible();
  await expect(workspaces()).rejects.toThrow("account was deleted");
});

test("a page on another origin uploads and gets a photo, and reads a refusal of 20 MB", async ({
  page,
  server,
}) => {
  const { token } = await addMember(server);
  const site = createServer((_, reply) => reply.end("Another site")).listen(
    0,
    "127.0.0.1",
  );
  await once(site, "listening");
  await page
    .goto(`http://127.0.0.1:${site.address().port}`)
    .finally(() => site.close());
  const photo = await sharp({
    create: { width: 8, height: 6, channels: 3, background: "red" },
  })
    .png()
    .toBuffer();
  const outcome = await page.evaluate(
    async ({ origin, token, bytes }) => {
      const headers = { authorization: `Bearer ${token}` };
      async function upload(content) {
        const body = new FormData();
        body.append("file", new Blob([new Uint8Array(content)]));
        return (
          await fetch(`${origin}/media`, { method: "POST", headers, body })
        ).json();
      }
      const stored = await fetch(origin + (await upload(bytes)).url, {
        headers,
      });
      return [
        (await createImageBitmap(await stored.blob())).width,
        (await upload(20_000_000)).code,
      ];
    },
    { origin: server.url, token, bytes: [...photo] },
  );
  expect(outcome).toEqual([8, "too_large"]);
});
