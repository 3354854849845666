import { randomUUID } from "node:crypto";

/** A new user, who joins `workspace` or else creates team 4321's. */
export async function addMember(server, workspace?) {
  const credentials = {
    email: `${randomUUID()}@example.org`,
    password: "a long password",
  };
  const { token, user } = await server.api("POST", "/auth/signup", {
    body: { ...credentials, displayName: workspace ? "Scout" : "Captain" },
  });
  const joined = workspace
    ? await server.api("POST", "/workspaces/join", {
        token,
        body: { joinCode: workspace.joinCode },
      })
    : await server.api("POST", "/workspaces", {
        token,
        body: { teamNumber: 4321, teamName: "Test Team" },
      });
  return { ...credentials, token, user, workspace: joined };
}

export async function signIn(server, page, { email, password }) {
  await page.goto(`${server.url}/app/`);
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("button", { name: /4321/ }).click();
  await page.getByRole("button", { name: "Settings" }).waitFor();
}
