import { teamScoutId } from "../rules/src/records/ids";
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { tsImport } from "tsx/esm/api";
import { cacheApp } from "./support/caching";
import { expect, test } from "./support/fixtures";
import { addMember, openSignedIn } from "./support/members";
import { slowProxy } from "./support/slowProxy";

test.skip(!process.env.WEAK_SIGNAL, "It takes minutes. Set WEAK_SIGNAL=1.");

/** Noise, so that it stays over 290 kB when the app and the server encode it again. */
const robotPhoto = () =>
  sharp({
    create: {
      width: 1000,
      height: 800,
      channels: 3,
      noise: { type: "gaussian", mean: 128, sigma: 30 },
    },
  })
    .jpeg()
    .toBuffer();

async function fillWorkspace(server, { token, workspace }) {
  const put = (name, id, body) =>
    server.api("PUT", `/workspaces/${workspace.id}/${name}/${id}`, {
      token,
      body: { ...body, updatedAt: new Date().toISOString() },
    });
  const { scoutedEntries } = await tsImport(
    "../rules/src/test/scoutedEntries",
    import.meta.url,
  );
  for (const entry of scoutedEntries(1500))
    await put("match-scouts", entry.id, entry);
  const [id, body] = [randomUUID(), new FormData()];
  body.append("id", id);
  body.append("workspaceId", workspace.id);
  body.append("file", new Blob([await robotPhoto()]));
  await fetch(`${server.url}/media`, {
    method: "POST",
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  await put("team-scouts", teamScoutId(workspace.id, 11), {
    teamNumber: 11,
    photoUrl: `/media/${id}`,
  });
}

test("at 50 kbit/s with a 1 s round trip, a first sync, a save and photos both ways all get through", async ({
  server,
  page,
}) => {
  test.setTimeout(420_000);
  const member = await addMember(server);
  await fillWorkspace(server, member);
  const proxy = await slowProxy(server.url);
  const context = page.context();
  await context.route("**/changes*", (route) => route.abort());
  await openSignedIn(proxy, page, member);
  await cacheApp(page);
  await page.goto(`${proxy.url}/app/teams/new`);
  await page.getByLabel("Team number").fill("22");
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /from the library/ }).click();
  await (
    await chooser
  ).setFiles({
    name: "robot.jpg",
    mimeType: "image/jpeg",
    buffer: await robotPhoto(),
  });
  await page.getByAltText("Robot photo").waitFor({ state: "attached" });

  proxy.throttle(50, 1000);
  const asked = page.waitForRequest("**/changes*");
  await context.unrouteAll({ behavior: "wait" });
  const [calls, failed] = [[], []];
  page.on(
    "requestfailed",
    (request) => request.resourceType() === "xhr" && failed.push(request.url()),
  );
  page.on("requestfinished", async (request) => {
    if (request.resourceType() !== "xhr") return;
    const { startTime, responseEnd } = request.timing();
    const name = /changes|media|team-scouts/.exec(request.url());
    const { responseBodySize: bytes } = await request.sizes();
    calls.push({
      call: `${request.method()} ${name}`,
      startTime,
      ms: responseEnd,
      bytes,
    });
  });
  await asked;
  await page.getByRole("button", { name: /^Save/ }).click();
  const slowly = { timeout: 300_000 };
  await expect(page.getByText(/Receiving \d+%/)).toBeVisible(slowly);
  await expect(page.getByText("Online · 0 pending")).toBeVisible(slowly);
  const named = (name) => calls.filter(({ call }) => call === name);
  await expect.poll(() => named("GET media"), slowly).toHaveLength(1);
  expect(failed).toEqual([]);

  const pages = named("GET changes").filter(({ bytes }) => bytes > 10_000);
  const end = ({ startTime, ms }) => startTime + ms;
  const [save] = named("PUT team-scouts");
  expect(end(save)).toBeLessThan(end(pages[0]));
  const { token, workspace } = member;
  const { items } = await server.api(
    "GET",
    `/workspaces/${workspace.id}/team-scouts`,
    { token },
  );
  const uploaded = await fetch(server.url + items.at(-1).photoUrl, {
    headers: { authorization: `Bearer ${token}` },
  });
  const figures = {
    "First sync": {
      ms: end(pages.at(-1)) - pages[0].startTime,
      bytes: pages.reduce((sum, { bytes }) => sum + bytes, 0),
    },
    "Save during it": save,
    "Photo up": {
      ...named("POST media")[0],
      bytes: (await uploaded.blob()).size,
    },
    "Photo down": named("GET media")[0],
  };
  console.table(figures, ["ms", "bytes"]);
  expect(
    Math.min(figures["Photo up"].bytes, figures["Photo down"].bytes),
  ).toBeGreaterThan(290_000);

  await expect(page.getByText("Online · 0 pending")).toBeVisible();
  proxy.stop();
  await expect(page.getByText("Offline · 0 pending")).toBeVisible();
  await page.goto(`${proxy.url}/app/teams/11`);
  await page.getByAltText("Robot photo").waitFor({ state: "attached" });
});
