import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { shippedSeasons } from "@toolbox/rules/season";
import Database from "better-sqlite3";
import { describe, expect, test, vi } from "vitest";
import { storeShippedSeasons } from "../src/seasons/store";
import { builtCommand } from "./command";
import { emptyStorage, engines, now, pullAll, testServer } from "./support";

// These start many processes or hash many passwords, which a busy machine does slowly.
vi.setConfig({ testTimeout: 200_000 });

const { run, start } = builtCommand();
const fileWith = (env, content) => {
  const file = join(env.DATA_DIR, `${randomUUID()}.json`);
  writeFileSync(file, content);
  return file;
};

describe.each(engines)("commands on %s", (engine) => {
  test("a corrected season re-scores what it changes, and outlasts a restart", async () => {
    const { env, app, team } = await testServer(engine);
    const { captain, path } = await team();
    const put = (red) =>
      captain.call("PUT", `${path}/score-sheets/${randomUUID()}`, {
        red,
        updatedAt: now(),
      });
    const [{ body: sheet }] = [
      await put({ autoTips: 2 }),
      await put({ leave1: 1 }),
    ];
    const before = await pullAll(captain, path);
    const season = structuredClone(shippedSeasons()[0]);
    season.elements.find(({ key }) => key === "autoTips").points = 25;

    expect(
      (
        await run(
          env,
          "season",
          "add",
          fileWith(env, `\ufeff${JSON.stringify(season)}`),
        )
      ).out,
    ).toContain("score changed: 1.");
    const after = await pullAll(captain, path, before.cursor);
    expect(after.records).toEqual([
      { ...sheet, redTotal: 50, syncedAt: after.cursor },
    ]);
    expect(after.pages[0].seasonsVersion).not.toBe(
      before.pages[0].seasonsVersion,
    );
    await storeShippedSeasons(app.db);
    expect((await captain.call("GET", "/seasons")).body[0]).toEqual(season);
  });

  test("a backup restores into every engine with a new epoch, keeping what it replaces", async () => {
    const { env, app, team } = await testServer(engine);
    const { captain, path, workspace } = await team();
    const save = () =>
      captain.call("PUT", `${path}/plans/${randomUUID()}`, {
        name: "\0 🤖",
        updatedAt: now(),
      });
    for (let n = 0; n < 105; n++) await save();
    const photo = {
      workspaceId: workspace.id,
      id: randomUUID(),
      createdAt: 1,
      bytes: 2,
      image: Buffer.from([0, 255]),
    };
    await app.db.insertInto("media").values(photo).execute();
    const before = await pullAll(captain, path);
    const file = join(env.DATA_DIR, "backup.sqlite");
    expect((await run(env, "backup", file)).out).toContain(
      "records: 105, photos: 1",
    );
    expect((await run(env, "backup", file)).err).toContain("already exists");
    await save();

    for (const bad of [
      "",
      "not a database",
      readFileSync(file).subarray(0, 9000),
    ])
      expect(await run(env, "restore", fileWith(env, bad))).toMatchObject({
        code: 1,
        err: expect.stringContaining("Can't restore"),
      });
    const { out } = await run(env, "restore", file);
    const after = await pullAll(captain, path);
    expect(after.records).toEqual(before.records);
    expect(after.pages[0].epoch).not.toBe(before.pages[0].epoch);

    const other = await testServer(engines.find((name) => name !== engine));
    await run(other.env, "restore", /before is in (.*);/.exec(out)[1]);
    expect(
      (await other.call("GET", `${path}/plans`, { token: captain.token })).body
        .items,
    ).toHaveLength(106);
    expect(
      await other.app.db.selectFrom("media").selectAll().execute(),
    ).toEqual([photo]);
  });

  test("data from a newer release is refused", async () => {
    const { env, app } = await testServer(engine);
    await app.db.insertInto("schemaVersion").values({ version: 999 }).execute();
    await expect(testServer(engine, { env })).rejects.toThrow("newer release");
  });
});

test("version 1 data opens whole", async () => {
  const env = await emptyStorage();
  new Database(join(env.DATA_DIR, "toolbox.sqlite"))
    .exec(readFileSync("server/test/version1.sql", "utf8"))
    .close();
  const { call } = await testServer("sqlite", { env });
  const { token } = (
    await call("POST", "/auth/login", {
      body: { email: "captain@example.org", password: "correct horse" },
    })
  ).body;
  const [workspace] = (await call("GET", "/workspaces", { token })).body;
  const path = `/workspaces/${workspace.id}`;
  const { items } = (await call("GET", `${path}/changes`, { token })).body;
  expect(items).toMatchObject({
    "score-sheets": [{ red: { rings: 2 }, redTotal: 14 }],
    "team-scouts": [{ teamNumber: 1234, notes: "Fast" }],
    "match-scouts": [{ events: [{ t: 3, key: "rings" }], estimatedScore: 7 }],
    plans: [{ name: "Plan A" }],
    "scheduled-matches": [{ matchNumber: 5 }],
    competitions: [{ name: "Qualifier" }],
  });
  const edited = await call(
    "PUT",
    `${path}/score-sheets/${items["score-sheets"][0].id}`,
    { token, body: { red: { rings: 3 }, updatedAt: now() } },
  );
  expect(edited.body.redTotal).toBe(21);
});

test("season add names the path or line of each mistake", async () => {
  const env = await emptyStorage();
  const season = structuredClone(shippedSeasons()[0]);
  Object.assign(season, { autoSeconds: -1 }).elements[2].kind = "dial";
  expect(
    (await run(env, "season", "add", fileWith(env, JSON.stringify(season))))
      .err,
  ).toMatch(/autoSeconds: [^]*elements\[2\]\.kind: /);
  expect(
    (await run(env, "season", "add", fileWith(env, '{\n"id": "a",\n}'))).err,
  ).toContain("line 3");
});

test("reset-password gives a working password and ends every sign-in", async () => {
  const { env, signUp, call } = await testServer();
  const user = await signUp();
  const password = /is: (\S+)/.exec(
    (await run(env, "reset-password", user.email.toUpperCase())).out,
  )[1];
  expect((await user.call("GET", "/workspaces")).status).toBe(401);
  expect(
    (
      await call("POST", "/auth/login", {
        body: { email: user.email, password },
      })
    ).status,
  ).toBe(200);
});

test("a taken port and bad settings get plain messages, and a signal a clean stop", async () => {
  const env = await emptyStorage();
  const server = await start(env);
  const PORT = new URL(server.origin).port;
  for (const [settings, message] of [
    [{ PORT }, "already in use"],
    [{ PORT: "http" }, "PORT must be"],
    [{ TLS_KEY: "key.pem" }, "TLS_CERT"],
    [{ DOCUMENTS_FILE: fileWith(env, "{") }, "DOCUMENTS_FILE"],
  ]) {
    const { code, err } = await run({ ...env, ...settings });
    expect([code, err]).toEqual([1, expect.stringContaining(message)]);
    expect(err).not.toMatch(/^\s+at /m);
  }
  expect((await run(env, "--help")).out).toContain("season add FILE");
  expect((await server.call("GET", "/health")).status).toBe(200);
  expect(await server.stop("SIGTERM")).toEqual([0, null]);
});
