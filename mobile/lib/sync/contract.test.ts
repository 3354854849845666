import { randomUUID } from "node:crypto";
import { teamScoutId } from "@toolbox/rules/records";
import { describe, expect, test } from "vitest";
import { engines } from "../../../server/test/support";
import { prunePhotos } from "./photoFiles";
import { phoneOn, takePhoto } from "./test/device";
import { fakeServer } from "./test/fakeApi";
import { realServer } from "./test/realServer";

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
        phone.engine.patch("team-scouts", team, { location: "Pit 4" }),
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
    ["keepBoth", "late\nearly"],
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
    await phone.engine.resolveClash(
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
    await other.engine.sync();
    await server.removeMember(userId);
    await expect(changes()).rejects.toMatchObject({
      status: 403,
      code: "not_member",
    });
    await server.deleteWorkspace();
    await other.engine.sync();
    expect(other.state().ended).toBe("workspace_deleted");
  });

  test("a deletion that is first heard of after a restore does not take the only copies", async () => {
    const server = await start();
    const phone = await phoneOn(server);
    const restore = await server.backUp();
    await phone.engine.save("plans", randomUUID(), { name: "Only copy" });
    await phone.engine.sync();
    await restore();
    await server.deleteWorkspace();
    await phone.engine.sync();
    expect(phone.state().ended).toBe("membership_lost");
    expect(phone.state().records.plans.size).toBe(0);

    await restore();
    await phone.engine.sync();
    expect(phone.state().queue).toEqual([]);
    expect([...phone.state().records.plans.values()]).toMatchObject([
      { name: "Only copy" },
    ]);
  });

  test("after a restore, someone who joined since keeps the only copies and photos until let in again", async () => {
    const server = await start();
    const { workspace } = server;
    const late = await server.stranger();
    const captain = await phoneOn(server);
    const restore = await server.backUp();
    await server.admit(late.userId);
    const phone = await phoneOn({ workspace, join: () => late });
    const [team, photoId] = [teamScoutId(workspace.id, 1234), randomUUID()];
    await takePhoto(phone, team, 1234, photoId);
    await phone.engine.sync();
    expect(phone.state().queue).toEqual([]);

    await restore();
    await phone.engine.sync();
    expect(phone.state().ended).toBe("membership_lost");
    expect(phone.get("team-scouts", team)).toBeUndefined();
    await phone.restart();
    expect(phone.get("team-scouts", team)).toBeUndefined();
    await prunePhotos(phone.storage, phone.photos, 0);

    await server.admit(late.userId);
    await phone.engine.sync();
    await captain.engine.sync();
    expect(captain.get("team-scouts", team).photoUrl).toBe(`/media/${photoId}`);
    expect(phone.state().records).toEqual(captain.state().records);
    expect(await server.photos()).toEqual([photoId]);

    await server.removeMember(late.userId);
    await phone.engine.sync();
    await prunePhotos(phone.storage, phone.photos, 0);
    expect(phone.state().ended).toBe("not_member");
    expect([...phone.storage.data.values()].join()).not.toContain(team);
    expect(await phone.photos.list()).toEqual([]);
  });
});
