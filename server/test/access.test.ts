import { randomUUID } from "node:crypto";
import { collectionNames } from "@toolbox/rules/records";
import { describe, expect, test, vi } from "vitest";
import { fields, routesOf } from "./routes";
import {
  engines,
  now,
  password,
  pullAll,
  smallPhoto,
  testServer,
} from "./support";

// These send many requests or hash many passwords, which a busy machine does slowly.
vi.setConfig({ testTimeout: 200_000 });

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
  "GET /auth/accounts/{userId}": anyone,
  "GET /auth/account": users,
  "PATCH /auth/account": users,
  "POST /auth/password": users,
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
  [`POST ${inside}/join-code`]: captainOnly,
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
          ? {
              ...fields,
              ...credentials,
              displayName: "Sam",
              currentPassword: password,
              newPassword: password,
              joinCode: workspace.joinCode,
            }
          : undefined;
        const { status } = await (route === "POST /media"
          ? server.upload(person, { id, workspaceId: workspace.id }, smallPhoto)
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
});
