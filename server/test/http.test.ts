import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import {
  brotliCompressSync,
  brotliDecompressSync,
  gunzipSync,
} from "node:zlib";
import { expect, test } from "vitest";
import { emptyStorage, password, smallPhoto, testServer } from "./support";

test("the web app is served compressed, cached by name, under a strict policy", async () => {
  const env = await emptyStorage();
  const webDir = join(env.DATA_DIR, "web");
  const script = `entry-${"0a".repeat(16)}.js`;
  mkdirSync(webDir);
  for (const name of ["index.html", "sw.js", script])
    writeFileSync(join(webDir, name), name);
  writeFileSync(join(webDir, `${script}.br`), brotliCompressSync(script));
  const { call } = await testServer("sqlite", { env, webDir });
  const get = (url) =>
    call("GET", url, { headers: { "accept-encoding": "gzip, br" } });

  expect((await get("/")).headers.location).toBe("/app/");
  for (const url of ["/app/", "/app/teams/1234"])
    expect(await get(url)).toMatchObject({
      body: "index.html",
      headers: { "cache-control": "no-cache" },
    });
  const { headers } = await get("/app/sw.js");
  expect(headers["cache-control"]).toBe("no-cache");
  expect(headers["content-security-policy"]).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(JSON.stringify(headers)).not.toMatch(
    /upgrade-insecure|strict-transport/,
  );
  expect((await get(`/app/${script}`)).headers).toMatchObject({
    "content-encoding": "br",
    "cache-control": expect.stringContaining("immutable"),
  });
  expect(await get(`/app/gone-${script}`)).toMatchObject({
    status: 404,
    headers: { "cache-control": "no-store" },
  });
  for (const url of ["/app/..%2fdocuments.json", "/app/%00.js", "/app/%zz"])
    expect([400, 403, 404]).toContain((await get(url)).status);
});

const origin = "https://team.example.org";

test("by default a page on any origin may call the API, and read its refusals and photos", async () => {
  const { call, team, upload } = await testServer();
  const { captain } = await team();
  const preflight = await call("OPTIONS", "/auth/account", {
    headers: {
      origin,
      "access-control-request-method": "PATCH",
      "access-control-request-headers": "authorization,content-type",
    },
  });
  expect(preflight).toMatchObject({
    status: 204,
    headers: {
      "access-control-allow-origin": "*",
      "access-control-allow-methods": "GET, POST, PUT, PATCH, DELETE",
      "access-control-allow-headers": "authorization,content-type",
    },
  });
  const { url } = (await upload(captain, {}, smallPhoto)).body;
  for (const token of [captain.token, "wrong"]) {
    const { headers } = await call("GET", url, { token, headers: { origin } });
    expect(headers).toMatchObject({
      "access-control-allow-origin": "*",
      "access-control-expose-headers": "age, stale, feed-origin, retry-after",
    });
    expect(headers).not.toHaveProperty("access-control-allow-credentials");
  }
});

test("ALLOW_ORIGINS lets in only the origins that it lists", async () => {
  const env = { ...(await emptyStorage()), ALLOW_ORIGINS: `${origin}/` };
  const { call } = await testServer("sqlite", { env });
  const allowed = async (origin) =>
    (await call("OPTIONS", "/seasons", { headers: { origin } })).headers[
      "access-control-allow-origin"
    ];
  expect(await allowed(origin)).toBe(origin);
  expect(await allowed("https://other.example.org")).toBeUndefined();
});

test("only a trusted proxy is believed", async () => {
  const headers = { "x-forwarded-proto": "https" };
  for (const trustProxy of [[], ["loopback"]]) {
    const { call } = await testServer("sqlite", { trustProxy });
    const reply = await call("GET", "/health", { headers });
    expect("strict-transport-security" in reply.headers).toBe(
      trustProxy.length > 0,
    );
  }
});

test("a long reply is compressed in a way that the client accepts", async () => {
  const { call } = await testServer();
  const get = (encoding) =>
    call("GET", "/openapi.json", { headers: { "accept-encoding": encoding } });
  const plain = String((await get("identity")).bytes);
  expect(String(gunzipSync((await get("gzip")).bytes))).toBe(plain);
  expect(String(brotliDecompressSync((await get("br")).bytes))).toBe(plain);
  expect(String((await get("gzip;q=0")).bytes)).toBe(plain);
});

test("the OpenAPI document describes bodies and replies", async () => {
  const { paths } = (await (await testServer()).call("GET", "/openapi.json"))
    .body;
  const { put } = paths["/workspaces/{workspaceId}/match-scouts/{id}"];
  expect(
    put.requestBody.content["application/json"].schema.properties,
  ).toHaveProperty("events");
  expect(Object.keys(put.responses)).toEqual(["200", "409", "default"]);
  expect(paths["/auth/login"].post.security).toEqual([]);
});

test("no password or token reaches the log or the database", async () => {
  let log = "";
  const { app, call, signUp } = await testServer("sqlite", {
    logLevel: "info",
    logStream: { write: (line) => (log += line) },
  });
  const user = await signUp();
  await call("POST", "/auth/login", {
    body: { email: user.email, password: `${password}!` },
  });
  await user.call("GET", `/workspaces?token=${user.token}`);
  expect(log).toContain("/auth/login");
  const tables = await Promise.all(
    ["users", "sessions", "rateLimits"].map((table) =>
      app.db.selectFrom(table).selectAll().execute(),
    ),
  );
  for (const secret of [password, user.token])
    expect(log + JSON.stringify(tables)).not.toContain(secret);
});

test.each([
  "http://user:s3cret@127.0.0.1:9/rss.xml",
  "http://127.0.0.1:9/s3cret/rss.xml?key=s3cret",
])("a failure to reach %s is logged by its host alone", async (newsFeedUrl) => {
  let log = "";
  const { signUp } = await testServer("sqlite", {
    newsFeedUrl,
    logStream: { write: (line) => (log += line) },
  });
  expect((await (await signUp()).call("GET", "/news")).status).toBe(502);
  expect(log).toContain("127.0.0.1:9");
  expect(log).not.toContain("s3cret");
});
