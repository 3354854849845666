import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { teamScoutId } from "@toolbox/rules/records";
import { expect, test } from "vitest";
import { fields } from "./routes";
import { now, testServer } from "./support";

const stroke = (points) => ({ color: "#ff0000", width: 2, points });
const strokes = (count, points, point = [0.5, 0.5]) =>
  Array(count).fill(stroke(Array(points).fill(point)));
const events = (count) =>
  Array(count).fill({ t: 1, period: "auto", key: "leave1" });
const keys = (count, prefix) =>
  Object.fromEntries(Array.from({ length: count }, (_, n) => [prefix + n, 0]));
const nested = (depth) => JSON.parse("[".repeat(depth) + "]".repeat(depth));

test("a record may reach each limit, and one past it is told the limit", async () => {
  const { captain, path } = await (await testServer()).team();
  const put = (name, extra) =>
    captain.call("PUT", `${path}/${name}/${randomUUID()}`, {
      ...fields,
      ...extra,
    });
  const roster = (length) =>
    Object.fromEntries(Array.from({ length }, (_, n) => [n + 1, {}]));
  for (const [name, field, within, past, message] of [
    ["match-scouts", "events", events(2000), events(2001), "2000 events"],
    ["plans", "strokes", strokes(2000, 1), strokes(2001, 1), "2000 strokes"],
    // Points that are also wrong show that they are counted before they are checked.
    [
      "plans",
      "strokes",
      strokes(4, 10_000),
      strokes(4, 10_001, 0),
      "40000 points",
    ],
    ["plans", "base", keys(1000, "a"), keys(1001, "a"), "1000 keys"],
    ["plans", "extra", nested(11), nested(12), "12 levels"],
    ["plans", "name", "a".repeat(200), "a".repeat(201), "200 characters"],
    ["plans", "extra", "a".repeat(1_990_000), "a".repeat(2e6), "2 MB"],
    ["competitions", "roster", roster(500), roster(501), "500 teams"],
  ]) {
    expect((await put(name, { [field]: within })).status, message).toBe(200);
    expect((await put(name, { [field]: past })).body.message).toContain(
      message,
    );
  }
});

test("writes can't add up to more keys than one write may hold", async () => {
  const { captain, path, workspace } = await (await testServer()).team();
  const clear = (prefix) =>
    captain.call(
      "PUT",
      `${path}/team-scouts/${teamScoutId(workspace.id, 1234)}`,
      {
        ...fields,
        base: keys(600, `gameData.${prefix}`),
      },
    );
  expect((await clear("a")).status).toBe(200);
  expect((await clear("b")).body.message).toContain("1000 keys");
});

test("a delete can't carry a drawing into a full workspace", async () => {
  const server = await testServer("sqlite", { workspaceBytes: 500 });
  const { captain, path } = await server.team();
  const url = `${path}/plans/${randomUUID()}`;
  await captain.call("PUT", url, fields);
  const { body } = await captain.call("PUT", url, {
    deleted: true,
    strokes: strokes(1, 10_000),
    updatedAt: now(1000),
  });
  expect(body.code).toBe("storage_full");
});

test("an upload that is too large is refused before it has arrived", async () => {
  const { app, signUp } = await testServer();
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });
  const upload = request(`${origin}/media`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${(await signUp()).token}`,
      "content-type": "multipart/form-data; boundary=b",
      "content-length": 300_000_000,
    },
  });
  upload.write("--b\r\n");
  const [reply] = await once(upload, "response");
  const { message } = await json(reply);
  upload.destroy();
  expect([reply.statusCode, message]).toEqual([
    413,
    "A photo may be at most 15 MB.",
  ]);
});
