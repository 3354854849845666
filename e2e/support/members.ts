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

/** Opens Home as `member`, from storage that release 1 would have left. Every release opens that. */
export async function openSignedIn(server, page, { token, user, workspace }) {
  const account = { user, workspaces: [workspace], workspaceId: workspace.id };
  await page.addInitScript(
    ({ origin, entries }) => {
      if (location.origin !== origin) return;
      const request = indexedDB.open("toolbox");
      // This runs only as the database is made, so signing out lasts.
      request.onupgradeneeded = () => {
        const table = request.result.createObjectStore("entries");
        for (const [key, text] of Object.entries(entries)) table.put(text, key);
      };
      request.onsuccess = () => request.result.close();
    },
    {
      origin: new URL(server.url).origin,
      entries: { "v1/token": token, "v1/account": JSON.stringify(account) },
    },
  );
  await page.goto(`${server.url}/app/`);
  await page.getByRole("button", { name: "Settings" }).waitFor();
}
