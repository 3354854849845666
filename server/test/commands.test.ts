import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { get } from "node:https";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { seasonRevision, shippedSeasons } from "@toolbox/rules/season";
import { describe, expect, test, vi } from "vitest";
import { storeShippedSeasons } from "../src/seasons/store";
import { builtCommand } from "./command";
import { emptyStorage, engines, now, pullAll, testServer } from "./support";

// These start many processes or hash many passwords, which a busy machine does slowly.
vi.setConfig({ testTimeout: 200_000 });

const { run, runWith, start } = builtCommand();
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
    expect(
      (await captain.call("GET", `/seasons?revision=${seasonRevision}`))
        .body[0],
    ).toEqual(season);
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
});

test("restoring from a killed server's data folder brings its last writes", async () => {
  const old = await emptyStorage();
  await (await start(old)).stop("SIGTERM");
  const server = await start(old);
  await server.team();
  await server.stop("SIGKILL");
  expect((await run(old, "restore", old.DATA_DIR)).err).toContain(
    "no file by that name",
  );
  const file = join(old.DATA_DIR, "toolbox.sqlite");
  expect((await run(await emptyStorage(), "restore", file)).out).toContain(
    "accounts: 1, workspaces: 1",
  );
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

test("reset-password gives or reads a working password, and ends every sign-in", async () => {
  const { env, signUp, call } = await testServer();
  const { email, ...user } = await signUp();
  const signIn = async (password) =>
    (await call("POST", "/auth/login", { body: { email, password } })).status;
  const given = /is: (\S+)/.exec(
    (await run(env, "reset-password", email.toUpperCase())).out,
  )[1];
  expect((await user.call("GET", "/workspaces")).status).toBe(401);

  const choose = (input) =>
    runWith(input, env, "reset-password", email, "--stdin");
  expect(await choose("short\n")).toMatchObject({
    code: 1,
    err: expect.stringContaining("at least 8"),
  });
  expect(await signIn(given)).toBe(200);
  const chosen = " pâté en croûte ";
  expect((await choose(`${chosen}\r\n`)).out).not.toContain(chosen.trim());
  expect([await signIn(chosen), await signIn(given)]).toEqual([200, 401]);
});

test("with TLS_CERT and TLS_KEY the server speaks HTTPS, and a wrong key is named", async ({
  skip,
}) => {
  const env = await emptyStorage();
  const [TLS_CERT, TLS_KEY] = ["cert", "key"].map((name) =>
    join(env.DATA_DIR, name),
  );
  const [subject, address] = ["/CN=localhost", "subjectAltName=IP:127.0.0.1"];
  const { error } = spawnSync("openssl", [
    ..."req -x509 -newkey rsa:2048 -nodes -days 1".split(" "),
    ...[
      "-subj",
      subject,
      "-addext",
      address,
      "-keyout",
      TLS_KEY,
      "-out",
      TLS_CERT,
    ],
  ]);
  skip(error !== undefined, "openssl is not installed");
  const { origin } = await start({ ...env, TLS_CERT, TLS_KEY });
  const [reply] = await once(
    get(`${origin}/health`, { ca: readFileSync(TLS_CERT) }),
    "response",
  );
  expect(await text(reply)).toBe('{"status":"ok"}');
  expect(reply.headers).toHaveProperty("strict-transport-security");
  expect(await run({ ...env, TLS_CERT, TLS_KEY: TLS_CERT })).toMatchObject({
    code: 1,
    err: expect.stringMatching(/^TLS_CERT and TLS_KEY must name/),
  });
});

test("a taken port and bad settings get plain messages with no secret, and a signal a clean stop", async () => {
  const env = await emptyStorage();
  const server = await start(env);
  const PORT = new URL(server.origin).port;
  for (const [settings, message] of [
    [{ PORT }, "already in use"],
    [{ PORT: "http" }, "PORT must be"],
    [{ TRUST_PROXY: "0.0.0.0/0" }, "TRUST_PROXY must"],
    [{ TLS_KEY: "key.pem" }, "TLS_CERT"],
    [
      { DOCUMENTS_FILE: fileWith(env, '[{"url": "?k=s3cret"},]') },
      "DOCUMENTS_FILE",
    ],
    [{ DATABASE_URL: "postgres://u:s3cret@127.0.0.1:9/db" }, "DATABASE_URL"],
    [{ DATABASE_URL: "postgres://u:s3cret#@127.0.0.1:9/db" }, "DATABASE_URL"],
  ]) {
    const { code, err } = await run({ ...env, ...settings });
    expect([code, err]).toEqual([1, expect.stringContaining(message)]);
    expect(err).not.toMatch(/^\s+at |cret/m);
  }
  expect((await run(env, "--help")).out).toContain("season add FILE");
  expect((await server.call("GET", "/health")).status).toBe(200);
  expect(await server.stop("SIGTERM")).toEqual([0, null]);
});
