import { randomUUID } from "node:crypto";
import {
  collectionNames,
  collections,
  teamScoutId,
} from "@toolbox/rules/records";
import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { engines, now, password, pullAll, testServer } from "./support";

// These start many processes or hash many passwords, which a busy machine does slowly.
vi.setConfig({ testTimeout: 200_000 });

const photo = await sharp({
  create: { width: 8, height: 8, channels: 3, background: "red" },
})
  .png()
  .toBuffer();
const fields = {
  name: "Plan A",
  teamNumber: 1234,
  teamName: "Gears",
  matchNumber: 5,
  alliance: "red",
  startTime: now(),
  updatedAt: now(),
};

/** Every route of the API, from the server's own description, so that a new one can't be missed. */
function routesOf(app) {
  return Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
}

// Who gets past the guard: a stranger, another team's member, a removed member, a member, the captain.
const ok = "let in";
const [anyone, users] = [Array(5).fill(ok), [401, ok, ok, ok, ok]];
const [members, captainOnly] = [
  [401, 403, 403, ok, ok],
  [401, 403, 403, 403, ok],
];
const inside = "/workspaces/{workspaceId}";
const table = {
  "GET /health": anyone,
  "POST /auth/signup": anyone,
  "POST /auth/login": anyone,
  "GET /seasons": users,
  "GET /workspaces": users,
  "POST /workspaces": users,
  "POST /workspaces/join": users,
  "GET /documents": users,
  "GET /documents/{id}/file": users,
  "GET /documents/{id}/text": users,
  "GET /news": users,
  "POST /media": members,
  "GET /media/{id}": [401, 404, 404, ok, ok],
  [`GET ${inside}/members`]: members,
  [`GET ${inside}/changes`]: members,
  ...Object.fromEntries(
    collectionNames.flatMap((name) => [
      [`GET ${inside}/${name}`, members],
      [`PUT ${inside}/${name}/{id}`, members],
    ]),
  ),
  [`PATCH ${inside}`]: captainOnly,
  [`DELETE ${inside}/members/{userId}`]: captainOnly,
  [`DELETE ${inside}`]: captainOnly,
  "POST /auth/logout": users,
  "DELETE /auth/account": users,
};

describe.each(engines)("access on %s", (engine) => {
  test("every route lets in exactly whom it should", async () => {
    const server = await testServer(engine);
    const { captain, workspace, path, addMember } = await server.team();
    const [removed, member, bystander] = [
      await addMember(),
      await addMember(),
      await addMember(),
    ];
    await captain.call("DELETE", `${path}/members/${removed.id}`);
    const people = [
      {},
      (await server.team()).captain,
      removed,
      member,
      captain,
    ];
    expect(routesOf(server.app).filter((route) => !(route in table))).toEqual(
      [],
    );

    const id = randomUUID();
    for (const [route, expected] of Object.entries(table)) {
      const [method, pattern] = route.split(" ");
      const url = pattern
        .replace("{workspaceId}", workspace.id)
        .replace("{userId}", bystander.id)
        .replace("{id}", id);
      const outcomes = [];
      for (const [index, person] of people.entries()) {
        const credentials = {
          email: route.endsWith("signup")
            ? `${randomUUID()}@example.org`
            : captain.email,
          password,
        };
        if (route === "DELETE /auth/account" && person.email)
          person.token = (
            await server.call("POST", "/auth/login", {
              body: { email: person.email, password },
            })
          ).body.token;
        const body = /^P/.test(method)
          ? { ...fields, ...credentials, joinCode: workspace.joinCode }
          : undefined;
        const { status } = await (route === "POST /media"
          ? server.upload(person, { id, workspaceId: workspace.id }, photo)
          : server.call(method, url, { token: person.token, body }));
        // The old join code and the relay's absent sources fail for reasons of their own.
        const ownFailure =
          /join|documents|news/.test(route) && ![401, 403].includes(status);
        outcomes[index] =
          status < 300 || status === 409 || ownFailure ? ok : status;
      }
      expect({ route, outcomes }).toEqual({ route, outcomes: expected });
    }
    for (const name of ["records", "media"])
      expect(
        await server.app.db.selectFrom(name).select("id").execute(),
      ).toEqual([]);
    expect(await bystander.call("GET", `${path}/changes`)).toMatchObject({
      status: 410,
      body: { code: "workspace_deleted" },
    });
  });

  test("a record's id from another workspace neither reads nor overwrites it", async () => {
    const server = await testServer(engine);
    const [ours, theirs, id] = [
      await server.team(),
      await server.team(),
      randomUUID(),
    ];
    const { body } = await ours.captain.call(
      "PUT",
      `${ours.path}/plans/${id}`,
      { name: "Secret", updatedAt: now() },
    );
    for (const later of [-9000, 9000]) {
      const reply = await theirs.captain.call(
        "PUT",
        `${theirs.path}/plans/${id}`,
        {
          name: "Theirs",
          workspaceId: ours.workspace.id,
          updatedAt: now(later),
        },
      );
      expect(reply.body).toMatchObject({
        name: "Theirs",
        workspaceId: theirs.workspace.id,
      });
    }
    expect((await pullAll(ours.captain, ours.path)).records).toEqual([body]);
  });

  test("removal changes the code; a captain hands over before leaving; an heir takes over from a deleted account", async () => {
    const { captain, path, workspace, addMember } = await (
      await testServer(engine)
    ).team();
    const [second, third, removed] = [
      await addMember(),
      await addMember(),
      await addMember(),
    ];
    await captain.call("DELETE", `${path}/members/${removed.id}`);
    expect((await removed.call("GET", `${path}/changes`)).body.code).toBe(
      "not_member",
    );
    expect(
      (
        await removed.call("POST", "/workspaces/join", {
          joinCode: workspace.joinCode,
        })
      ).body.code,
    ).toBe("wrong_code");
    expect(
      (await captain.call("DELETE", `${path}/members/${captain.id}`)).body.code,
    ).toBe("captain_must_hand_over");
    expect(
      (await captain.call("PATCH", path, { ownerId: removed.id })).status,
    ).toBe(422);
    await captain.call("PATCH", path, { ownerId: second.id });
    expect(
      (await captain.call("DELETE", `${path}/members/${captain.id}`)).status,
    ).toBe(204);
    await second.call("DELETE", "/auth/account");
    expect((await third.call("GET", `${path}/members`)).body).toMatchObject([
      { userId: third.id, role: "captain" },
    ]);
  });

  test("guesses are limited for a quarter of an hour, and a sign-in slides for a year", async () => {
    const { call, signUp } = await testServer(engine);
    const [user, other] = [await signUp(), await signUp()];
    const login = async (email, password) =>
      (await call("POST", "/auth/login", { body: { email, password } })).status;
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => login(user.email, "a wrong guess")),
    );
    expect(guesses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
    expect(await login(` ${other.email.toUpperCase()} `, password)).toBe(200);
    for (let n = 0; n < 11; n++)
      expect(
        (await user.call("POST", "/workspaces/join", { joinCode: "AAAAA\0" }))
          .status,
      ).toBe(n < 10 ? 404 : 429);

    vi.useFakeTimers({ toFake: ["Date"] });
    onTestFinished(() => vi.useRealTimers());
    for (const [days, status] of [
      [300, 200],
      [300, 200],
      [366, 401],
    ]) {
      vi.setSystemTime(Date.now() + days * 86_400_000);
      expect((await user.call("GET", "/workspaces")).status).toBe(status);
    }
    expect(await login(user.email, password)).toBe(200);
  });

  test("generated bodies never give a 500", async () => {
    const server = await testServer(engine);
    const { captain, workspace } = await server.team();
    const text = fc.string({
      unit: fc.constantFrom(
        "\0",
        "\ud83e",
        "\udd16",
        "a",
        "'",
        "%",
        "__proto__",
      ),
      maxLength: 6,
    });
    const names = [
      ...collectionNames.flatMap((name) =>
        Object.keys(collections[name].fields),
      ),
      ..."email password displayName joinCode ownerId seasonId id base copy dismiss deleted conflicts fieldTimes".split(
        " ",
      ),
    ];
    const value = fc.oneof(
      text,
      fc.boolean(),
      fc.jsonValue({ maxDepth: 3 }),
      fc.dictionary(fc.constantFrom(...names), text),
    );
    const valid = {
      ...fields,
      email: "scout@example.org",
      password,
      joinCode: "AAAAAA",
    };
    const body = fc
      .dictionary(fc.constantFrom(...names), value, { maxKeys: 2 })
      .map((odd) => JSON.stringify({ ...valid, ...odd }));
    const extremes = [
      "",
      "{",
      "null",
      "[".repeat(200_000) + "]".repeat(200_000),
      "x".repeat(2_000_001),
      JSON.stringify({ ...valid, displayName: "\0", teamName: "\0" }),
      JSON.stringify({
        ...valid,
        events: Array(150_000).fill(0),
        strokes: [{ points: Array(150_000).fill(0) }],
      }),
    ];
    for (const route of routesOf(server.app).filter(
      (route) => /^P/.test(route) && !route.endsWith("logout"),
    )) {
      const [method, pattern] = route.split(" ");
      const url = pattern
        .replace("{workspaceId}", workspace.id)
        .replace("{id}", teamScoutId(workspace.id, 1234));
      for (const payload of [
        ...extremes,
        ...fc.sample(body, { seed: route.length, numRuns: 40 }),
      ]) {
        const { status } = await server.call(method, url, {
          token: captain.token,
          payload,
          headers: { "content-type": "application/json" },
        });
        expect(status, `${route} ${payload.slice(0, 400)}`).toBeLessThan(500);
      }
    }
  });
});
