import { expect, test as base } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { cacheApp, postponeCaching } from "./caching";
import { addMember, openSignedIn } from "./members";
import { startServer } from "./server";
import { writesFinished } from "./storage";

export { expect };

/**
 * `server`: a fresh one; `test.use({ settings })` adds to its environment.
 * `captain`: signed in on `page`, at Home of workspace 4321.
 * `joinAsMember()`: another member, at Home in a browser of their own.
 * Their browsers have no service worker until `cacheApp()` or `goOffline()`.
 */
export const test = base.extend<{ settings; server; captain; joinAsMember }>({
  settings: [{}, { option: true }],
  server: async ({ settings }, provide) => {
    const server = await startServer(settings);
    await provide(server);
    await server.stop();
  },
  captain: async ({ server, page }, provide) => {
    await provide(await onPage(server, page, await addMember(server)));
  },
  joinAsMember: async ({ server, captain, browser }, provide) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return onPage(
        server,
        await context.newPage(),
        await addMember(server, captain.workspace),
      );
    });
    for (const context of contexts) await context.close();
  },
});

async function onPage(server, page, member) {
  await postponeCaching(page.context());
  await openSignedIn(server, page, member);
  const { token, workspace } = member;
  return {
    ...member,
    page,
    /** Loads a route, such as "/calculator". */
    async open(route) {
      if (page.url().startsWith(server.url)) await writesFinished(page);
      await page.goto(`${server.url}/app${route}`);
    },
    async reload() {
      await writesFinished(page);
      await page.reload();
    },
    put: (collection, fields, id = randomUUID()) =>
      server.api("PUT", `/workspaces/${workspace.id}/${collection}/${id}`, {
        token,
        body: { updatedAt: new Date().toISOString(), ...fields },
      }),
    list: async (collection) =>
      (
        await server.api("GET", `/workspaces/${workspace.id}/${collection}`, {
          token,
        })
      ).items,
    cacheApp: () => cacheApp(page),
    /** Cuts the network, once the app is cached and can be reloaded without it. */
    async goOffline() {
      await cacheApp(page);
      await page.context().setOffline(true);
    },
    goOnline: () => page.context().setOffline(false),
  };
}
