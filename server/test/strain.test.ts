import { randomUUID } from "node:crypto";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { sql } from "kysely";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { passwordMatches } from "../src/auth/passwords";
import { shrinkApart } from "../src/media/decoder";
import { changeWorkspace } from "../src/workspaces/access";
import { engines, now, smallPhoto, testServer } from "./support";

vi.mock("../src/auth/passwords", { spy: true });
vi.mock("../src/media/decoder", { spy: true });

const many = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const strokes = [
  { color: "#ff0000", width: 2, points: Array(5000).fill([0.5, 0.5]) },
];
const save = ({ captain, path }) =>
  captain.call("PUT", `${path}/plans/${randomUUID()}`, {
    name: "Plan A",
    strokes,
    updatedAt: now(),
  });
const blank = (edge, channels) =>
  sharp({ create: { width: edge, height: edge, channels, background: "red" } });

test.runIf(engines.includes("postgres"))(
  "an instance frozen in mid-write holds up only the teams that it was writing for, and their saves still go through",
  async () => {
    const server = await testServer("postgres");
    const frozen = await testServer("postgres", { env: server.env });
    // As many teams as an instance has connections.
    const [other, ...teams] = await many(11, () => server.team());
    const leaver = await teams[0].addMember();
    let thaw;
    const thawed = new Promise((resolve) => (thaw = resolve));
    onTestFinished(() => thaw());
    for (const { workspace, captain } of teams)
      await new Promise((locked) =>
        changeWorkspace(
          frozen.app.db,
          { workspaceId: workspace.id, userId: captain.id },
          () => (locked(), thawed),
        ).catch(() => {}),
      );

    const waiting = [...teams, ...teams].map(save);
    waiting.push(leaver.call("DELETE", "/auth/account"));
    const unaffected = (async () => {
      const newcomer = await other.addMember();
      return [
        await save(other),
        await teams[0].captain.call("GET", `${teams[0].path}/changes`),
        await newcomer.call("DELETE", "/auth/account"),
      ].map(({ status }) => status);
    })();
    expect(await Promise.race([unaffected, ...waiting])).toEqual([
      200, 200, 204,
    ]);
    expect((await Promise.all(waiting)).map(({ status }) => status)).toEqual([
      ...Array(20).fill(200),
      204,
    ]);
  },
);

// SQLite fails past its page limit exactly as on a full disk. PostgreSQL has no such limit, so a trigger raises its error.
const disks = {
  sqlite: {
    fill: "pragma max_page_count = 1",
    free: "pragma max_page_count = 1000000",
  },
  postgres: {
    fill: `create function no_space() returns trigger language plpgsql as 'begin raise disk_full; end';
      ${["records", "sessions", "diskProbe"].map((table) => `create trigger no_space before insert or update on "${table}" execute function no_space()`).join(";")}`,
    free: "drop function no_space cascade",
  },
};

test.each(engines)(
  "with %s's disk full, saves and /health say so, reading works, and both recover",
  async (engine) => {
    const server = await testServer(engine, { logLevel: "silent" });
    const { db } = server.app;
    const team = await server.team();
    await db
      .updateTable("sessions")
      .set({ usedAt: Date.now() - 2 * 86_400_000 })
      .execute();
    await sql.raw(disks[engine].fill).execute(db);
    const full = {
      status: 507,
      body: {
        code: "disk_full",
        message: expect.stringContaining("disk is full"),
      },
    };
    expect(await save(team)).toMatchObject(full);
    expect(await server.call("GET", "/health")).toMatchObject(full);
    expect(
      (await team.captain.call("GET", `${team.path}/changes`)).status,
    ).toBe(200);

    await sql.raw(disks[engine].free).execute(db);
    expect((await server.call("GET", "/health")).body).toEqual({
      status: "ok",
    });
    expect((await save(team)).status).toBe(200);
  },
);

test("a crowd's passwords are checked two at a time, and a poll doesn't wait for them", async () => {
  const { team, signIn } = await testServer();
  const { captain, path } = await team();
  let finish;
  const checked = new Promise((resolve) => (finish = resolve));
  vi.mocked(passwordMatches).mockClear().mockReturnValue(checked);
  onTestFinished(() => void vi.mocked(passwordMatches).mockReset());
  const crowd = many(20, (n) => signIn(`${n}@example.org`));
  await vi.waitFor(
    () => expect(passwordMatches).toHaveBeenCalledTimes(2),
    10_000,
  );
  expect((await captain.call("GET", `${path}/changes`)).status).toBe(200);
  expect(passwordMatches).toHaveBeenCalledTimes(2);
  finish(false);
  await crowd;
  expect(passwordMatches).toHaveBeenCalledTimes(20);
});

test("large photos are decoded apart and one at a time, while the app's own go by", async () => {
  const { team, upload } = await testServer();
  const { captain } = await team();
  const large = await blank(2000, 3).jpeg().toBuffer();
  let finish;
  vi.mocked(shrinkApart).mockReturnValueOnce(
    new Promise((resolve) => (finish = resolve)),
  );
  const first = upload(captain, {}, large);
  await vi.waitFor(() => expect(shrinkApart).toHaveBeenCalled(), 10_000);
  const others = [large, large.subarray(0, 2000)].map((photo) =>
    upload(captain, {}, photo),
  );
  expect((await upload(captain, {}, smallPhoto)).status).toBe(200);
  expect(shrinkApart).toHaveBeenCalledTimes(1);
  finish(smallPhoto);
  expect(
    (await Promise.all([first, ...others])).map(({ status }) => status),
  ).toEqual([200, 200, 422]);
});

test("a photo that would take too much memory to unpack is told what would fit", async () => {
  const { team, upload } = await testServer();
  const photo = await blank(5900, 3)
    .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
    .toBuffer();
  expect(await upload((await team()).captain, {}, photo)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining("may have 33 megapixels") },
  });
});

const filePart =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

test.each([
  ["/workspaces", "application/json", "stated"],
  ["/workspaces", "application/json", "not stated"],
  ["/media", "multipart/form-data; boundary=b", "stated"],
  ["/media", "multipart/form-data; boundary=b", "not stated"],
])(
  "20 MB to %s as %s, its length %s, gets a 413 even if the client reads only after sending",
  async (path, type, length) => {
    const { app, signUp } = await testServer();
    await app.listen({ host: "127.0.0.1", port: 0 });
    const body = filePart.padEnd(20_000_000, "x");
    const request = [
      `POST ${path} HTTP/1.1`,
      "Host: localhost",
      "Connection: close",
      `Authorization: Bearer ${(await signUp()).token}`,
      `Content-Type: ${type}`,
      ...(length === "stated"
        ? [`Content-Length: ${body.length}`, "", body]
        : [
            "Transfer-Encoding: chunked",
            "",
            body.length.toString(16),
            body,
            "0",
            "",
            "",
          ]),
    ].join("\r\n");
    const socket = connect(app.server.address().port, "127.0.0.1");
    await new Promise((resolve, reject) =>
      socket
        .on("error", reject)
        .write(request, (error) => (error ? reject(error) : resolve())),
    );
    expect(await text(socket)).toMatch(/^HTTP\/1.1 413 [^]*"too_large"/);
  },
);
