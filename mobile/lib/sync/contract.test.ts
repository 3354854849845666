import { randomUUID } from "node:crypto";
import { changesSchema } from "@toolbox/rules/api";
import { recordSchemas, teamScoutId } from "@toolbox/rules/records";
import { describe, expect, test } from "vitest";
import { engines, testServer } from "../../../server/test/support";
import { ApiError } from "../api/errors";
import { phoneOn } from "./test/device";
import { fakeServer } from "./test/fakeApi";
import { simulate } from "./test/simulate";

/** The real server behind the fake's interface. */
async function realServer(engine) {
  const { captain, workspace, path, addMember } = await (
    await testServer(engine)
  ).team();
  return {
    workspace,
    removeMember: (userId) =>
      captain.call("DELETE", `${path}/members/${userId}`),
    deleteWorkspace: () => captain.call("DELETE", path),
    async join() {
      const member = await addMember();
      async function call(schema, ...request) {
        const { status, body } = await member.call(...request);
        if (status !== 200 && status !== 409)
          throw new ApiError(status, body.code, body.message);
        return schema.parse(body);
      }
      const api = {
        put: (_, name, id, write) =>
          call(recordSchemas[name], "PUT", `${path}/${name}/${id}`, write),
        changes: (_, since) =>
          call(
            changesSchema,
            "GET",
            `${path}/changes${since ? `?since=${since}` : ""}`,
          ),
      };
      return { userId: member.id, api };
    },
  };
}

const at = (seconds) =>
  new Date(Date.UTC(2026, 0, 1, 0, 0, seconds)).toISOString();

describe.each(["fake", ...engines])("the sync contract on %s", (kind) => {
  const start = async () => (kind === "fake" ? fakeServer() : realServer(kind));
  async function setUp() {
    const server = await start();
    const { userId, api } = await server.join();
    const workspaceId = server.workspace.id;
    const team = teamScoutId(workspaceId, 1234);
    return {
      server,
      userId,
      team,
      put: (write, id = team, name = "team-scouts") =>
        api.put(workspaceId, name, id, write),
      changes: (since?) => api.changes(workspaceId, since),
    };
  }

  test("work that is sent late comes after the cursor, and a repeat changes nothing", async () => {
    const { put, changes } = await setUp();
    await put({ teamNumber: 1234, updatedAt: at(50) });
    const { cursor } = await changes();
    const late = [{ name: "Late", updatedAt: at(1) }, randomUUID(), "plans"];
    const stored = await put(...late);
    expect(await put(...late)).toEqual(stored);
    const page = await changes(cursor);
    expect(page.items).toEqual({ plans: [stored] });
    expect((await changes(page.cursor)).items).toEqual({});
  });

  test("a delete keeps the fields, and only a form brings the record back", async () => {
    const { server, team } = await setUp();
    const phone = await phoneOn(server);
    const after = async (edit) => {
      await edit;
      await phone.engine.sync();
      expect(phone.state().queue).toEqual([]);
      return phone.get("team-scouts", team);
    };
    await after(
      phone.engine.save("team-scouts", team, {
        teamNumber: 1234,
        notes: "kept",
      }),
    );
    await after(phone.engine.remove("team-scouts", team));
    expect(
      await after(
        phone.engine.patch("team-scouts", team, { pickStatus: "picked" }),
      ),
    ).toMatchObject({ deleted: true, notes: "kept" });
    expect(
      await after(phone.engine.save("team-scouts", team, {})),
    ).toMatchObject({ deleted: false, notes: "kept" });
  });

  test("another id for a team gets the existing record", async () => {
    const { put } = await setUp();
    const stored = await put({ teamNumber: 1234, updatedAt: at(1) });
    expect(
      await put({ teamNumber: 1234, updatedAt: at(2) }, randomUUID()),
    ).toEqual(stored);
  });

  test.each([
    ["restore", "early"],
    ["dismiss", "late"],
  ])("a losing value is kept until %s", async (choice, notes) => {
    const { server, team, put } = await setUp();
    await put({
      teamNumber: 1234,
      notes: "late",
      base: { notes: null },
      updatedAt: at(2),
    });
    const merged = await put({
      teamNumber: 1234,
      notes: "early",
      location: "Pit 4",
      base: { notes: null, location: null },
      updatedAt: at(1),
    });
    expect(merged).toMatchObject({
      notes: "late",
      location: "Pit 4",
      conflicts: [{ value: "early" }],
    });
    const phone = await phoneOn(server);
    await phone.engine.sync();
    await phone.engine.resolveConflict(
      "team-scouts",
      team,
      merged.conflicts[0].id,
      choice,
    );
    await phone.engine.sync();
    expect(phone.state().queue).toEqual([]);
    expect(phone.get("team-scouts", team).notes).toBe(notes);
    expect(phone.get("team-scouts", team).conflicts).toBeUndefined();
  });

  test("refusals carry their status and code", async () => {
    const { server, userId, put, changes } = await setUp();
    await expect(
      put({ teamNumber: 0, updatedAt: at(1) }),
    ).rejects.toMatchObject({ status: 422, code: "invalid" });
    await expect(
      put({ teamNumber: 1234, updatedAt: "2999-01-01T00:00:00.000Z" }),
    ).rejects.toMatchObject({ status: 422, code: "clock_ahead" });
    const other = await phoneOn(server);
    await server.removeMember(userId);
    await expect(changes()).rejects.toMatchObject({
      status: 403,
      code: "not_member",
    });
    await server.deleteWorkspace();
    await other.engine.sync();
    expect(other.state().ended).toBe("workspace_deleted");
  });

  test.each([0, 2])("six phones converge and lose nothing, seed %i", (seed) =>
    simulate(seed, start),
  );
});
