import { randomUUID } from "node:crypto";
import { gunzipSync } from "node:zlib";
import { changesSchema } from "@toolbox/rules/api";
import { teamScoutId } from "@toolbox/rules/records";
import { describe, expect, test } from "vitest";
import { engines, now, pullAll, testServer } from "./support";

const plan = (extra) => ({ name: "Plan A", updatedAt: now(), ...extra });

describe.each(engines)("records on %s", (engine) => {
  test("the server scores a sheet, the later write wins, and a repeat changes nothing", async () => {
    const { captain, path } = await (await testServer(engine)).team();
    const url = `${path}/score-sheets/${randomUUID()}`;
    const sheet = {
      red: { autoTips: 1 },
      blue: { minorFouls: 1 },
      redTotal: 999,
      note: "\0 \ud83e",
      updatedAt: now(),
    };
    const saved = await captain.call("PUT", url, sheet);
    expect(saved).toMatchObject({
      status: 200,
      body: {
        redTotal: 25,
        blueTotal: 0,
        note: sheet.note,
        createdBy: captain.id,
      },
    });
    for (const updatedAt of [sheet.updatedAt, now(-60_000)])
      expect(
        await captain.call("PUT", url, { ...sheet, updatedAt }),
      ).toMatchObject({ status: 409, body: saved.body });
    const { pages, cursor } = await pullAll(captain, path);
    expect(changesSchema.parse(pages[0]).items).toEqual({
      "score-sheets": [saved.body],
    });
    expect((await pullAll(captain, path, cursor)).records).toEqual([]);
    expect(
      (await captain.call("GET", `${path}/score-sheets`)).body.items,
    ).toEqual([saved.body]);
    expect((await captain.call("GET", `${path}/plans`)).body.items).toEqual([]);
  });

  test.each([
    [{ red: { autoTips: -1 } }, "autoTips"],
    [{ red: { autoTips: 1.5 } }, "autoTips"],
    [{ red: { leave1: 2 } }, "leave1"],
    [{ red: { unheardOf: 1 } }, "unheardOf"],
    [
      { red: { flower1Pieces: 1 }, blue: { flower1Pieces: 1 } },
      "flower1Pieces",
    ],
    [{ updatedAt: "2999-01-01T00:00:00Z" }, "years ahead"],
  ])("%j is refused by name", async (fields, named) => {
    const { captain, path } = await (await testServer(engine)).team();
    const { status, body } = await captain.call(
      "PUT",
      `${path}/score-sheets/${randomUUID()}`,
      { updatedAt: now(), ...fields },
    );
    expect([status, body.message]).toEqual([
      422,
      expect.stringContaining(named),
    ]);
  });

  test("a client that makes up a team's id gets one record per number", async () => {
    const { captain, path, workspace } = await (
      await testServer(engine)
    ).team();
    const put = (id, fields, later) =>
      captain.call("PUT", `${path}/team-scouts/${id}`, {
        id,
        teamNumber: 1234,
        updatedAt: now(later),
        ...fields,
      });
    const [own, other, id] = [
      randomUUID(),
      randomUUID(),
      teamScoutId(workspace.id, 1234),
    ];
    expect(await put(own, { notes: "a" }, 0)).toMatchObject({
      status: 200,
      body: { id },
    });
    expect(await put(own, { notes: "b" }, 1000)).toMatchObject({
      status: 200,
      body: { id, notes: "b" },
    });
    expect(await put(other, { notes: "c" }, 2000)).toMatchObject({
      status: 409,
      body: { id, notes: "b" },
    });
    for (const address of [id, own])
      expect(await put(address, { teamNumber: 99 }, 3000)).toMatchObject({
        status: 422,
        body: { code: "key_changed" },
      });
    await put(own, { deleted: true }, 4000);
    expect(await put(other, { notes: "d" }, 5000)).toMatchObject({
      status: 200,
      body: { id, notes: "d", deleted: false },
    });
    expect((await pullAll(captain, path)).records).toHaveLength(1);
  });

  test("pages end at 500 records or a megabyte, miss none, and travel gzipped", async () => {
    const server = await testServer(engine);
    const { captain, path } = await server.team();
    const strokes = [
      {
        color: "#ff0000",
        width: 2,
        points: Array(30_000).fill([0.123456, 0.654321]),
      },
    ];
    for (let n = 0; n < 504; n++)
      await captain.call(
        "PUT",
        `${path}/plans/${randomUUID()}`,
        plan(n > 499 && { strokes }),
      );
    const { pages, records } = await pullAll(captain, path);
    expect(pages.map(({ items }) => items.plans.length)).toEqual([500, 2, 2]);
    expect(new Set(records.map(({ syncedAt }) => syncedAt)).size).toBe(504);
    const packed = await server.call("GET", `${path}/changes`, {
      token: captain.token,
      headers: { "accept-encoding": "gzip" },
    });
    expect(JSON.parse(gunzipSync(packed.bytes)).items).toEqual(pages[0].items);
  });

  test("a full workspace refuses to grow but can still delete", async () => {
    const { captain, path } = await (
      await testServer(engine, { workspaceBytes: 500 })
    ).team();
    const url = `${path}/plans/${randomUUID()}`;
    expect((await captain.call("PUT", url, plan())).status).toBe(200);
    expect(
      await captain.call("PUT", `${path}/plans/${randomUUID()}`, plan()),
    ).toMatchObject({ status: 413, body: { code: "storage_full" } });
    expect(
      (
        await captain.call(
          "PUT",
          url,
          plan({ deleted: true, updatedAt: now(1000) }),
        )
      ).status,
    ).toBe(200);
    expect((await pullAll(captain, path)).records).toHaveLength(1);
  });
});
