import { describe, expect, test } from "vitest";
import { migrateStorage } from ".";
import { release1Server } from "../../../../server/test/release1";
import { engines, pullAll } from "../../../../server/test/support";
import { memoryStorage } from "../../sync/test/device";
import {
  apiOf,
  copyOfQ1,
  expectWhole,
  oldStorage,
  owner,
  queued,
  unstamped,
  updatedPhone,
  workspace,
} from "./test/released";

describe.each(engines)("a server of release 1.0.0 on %s", (engine) => {
  test.each(["database", "backup"])(
    "makes the same records of its %s as a phone does",
    async (kind) => {
      const { captain, path, app } = await release1Server(engine, kind);
      const storage = oldStorage();
      await migrateStorage(storage);
      const onPhone = [...storage.data]
        .filter(([key]) => key.includes("/records/"))
        .map(([, text]) => JSON.parse(text));
      expect(unstamped((await pullAll(captain, path)).records)).toEqual(
        unstamped(onPhone),
      );
      const bytesIn = async (table) =>
        (await app.db.selectFrom(table).select("bytes").execute()).reduce(
          (sum, { bytes }) => sum + bytes,
          0,
        );
      expect(await bytesIn("workspaces")).toBe(
        (await bytesIn("records")) + (await bytesIn("media")),
      );
    },
  );

  test("gets all the unsent work of an old app that meets it before updating", async () => {
    const server = await release1Server(engine);
    const api = apiOf(server);
    const storage = oldStorage(
      queued(
        1,
        "scheduled-matches",
        copyOfQ1,
        { lateMinutes: 10 },
        { lateMinutes: 0 },
      ),
    );
    const kept = [];
    // The old app drops an item that is accepted or refused as invalid, and keeps any other.
    for (const key of (await storage.keys(`v1/${owner}/queue/`)).sort()) {
      const { name, id, write } = JSON.parse(storage.data.get(key));
      if (write)
        await api.put(workspace.id, name, id, write).then(
          () => storage.data.delete(key),
          ({ status }) => kept.push([name, status]),
        );
    }
    expect(kept).toEqual([
      ["competitions", 426],
      ["scheduled-matches", 426],
    ]);

    // It then pulls, and keeps only the collections and fields that it knows.
    const {
      items: { matches, picks, ...known },
      cursor,
      epoch,
    } = await api.changes(workspace.id);
    for (const [name, records] of Object.entries(known))
      for (const {
        answers,
        roster,
        date,
        delay,
        erased,
        fieldAuthors,
        ...record
      } of records) {
        if (name === "competitions") record.lineup = [];
        record.strokes &&= record.strokes.map(({ id, ...stroke }) => stroke);
        storage.data.set(
          `v1/${owner}/records/${name}/${record.id}`,
          JSON.stringify(record),
        );
      }
    storage.data.set(
      `v1/${owner}/position`,
      JSON.stringify({ cursor, epoch, offset: 0 }),
    );

    const phones = [
      await updatedPhone(storage, api),
      await updatedPhone(memoryStorage(), api),
    ];
    for (const phone of phones) await phone.engine.sync();
    expect(phones[0].state().queue).toEqual([]);
    expectWhole(phones[1].state().records);
    expect(phones[0].state().records).toEqual(phones[1].state().records);
  });
});
