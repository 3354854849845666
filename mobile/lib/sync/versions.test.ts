import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { ApiError } from "../api/errors";
import { openEngine } from "./engine";
import { phoneOn } from "./test/device";
import { pits, storedText, twoPhones } from "./test/team";

const keyEnding = ({ storage }, end) =>
  [...storage.data.keys()].find((key) => key.endsWith(end));

test("a newer server's collection, field and option are kept whole through an edit, a restart and a restore", async () => {
  const { server, phone, other } = await twoPhones({ newer: true });
  const restore = server.backUp();
  const [award, entry] = [randomUUID(), randomUUID()];
  const put = (name, id, fields) =>
    other.api.put(server.workspace.id, name, id, {
      ...fields,
      updatedAt: new Date().toISOString(),
    });
  await put("awards", award, { prize: "Inspire" });
  await put("match-scouts", entry, {
    matchNumber: 1,
    teamNumber: 1,
    alliance: "red",
    level: "scrimmage",
    battery: 12.6,
  });
  await phone.engine.sync();
  await phone.engine.save("match-scouts", entry, { comments: "Quick" });
  await phone.engine.sync();
  const withoutStamp = ({ syncedAt, ...record }) => record;
  const byId = () =>
    Object.fromEntries(
      server.records().map((record) => [record.id, withoutStamp(record)]),
    );
  const before = byId();

  await phone.restart();
  expect(phone.get("awards", award).prize).toBe("Inspire");
  expect(phone.get("match-scouts", entry)).toMatchObject({
    level: "scrimmage",
    battery: 12.6,
    comments: "Quick",
  });
  restore();
  await phone.engine.sync();
  expect(byId()).toEqual(before);

  server.removeMember(phone.userId);
  await phone.engine.sync();
  expect(storedText(phone)).not.toContain("Inspire");
});

test("a served record that this app can't read is stored as it came, and the rest of its page shows", async () => {
  const { server, phone, other, team } = await twoPhones();
  await other.engine.save("plans", randomUUID(), { name: "Readable" });
  await other.engine.save(pits, team, { notes: "Rich" });
  await other.engine.sync();
  const served = server.records().find(({ id }) => id === team);
  served.notes = { blocks: ["Rich"] };
  await phone.engine.sync();
  await phone.restart();
  await phone.engine.sync();
  expect(phone.state()).toMatchObject({ reachable: true, unreadable: 1 });
  expect([
    phone.state().records.plans.size,
    phone.state().records[pits].size,
  ]).toEqual([1, 0]);
  expect(JSON.parse(phone.storage.data.get(keyEnding(phone, team)))).toEqual(
    served,
  );
});

test("writes that the server can't keep whole wait for its update, and hold up no others", async () => {
  const { server, phone, team } = await twoPhones();
  for (let n = 0; n < 10; n++)
    await phone.engine.save("plans", randomUUID(), { name: "Newer" });
  await phone.engine.save(pits, team, { notes: "Plain" });
  phone.api.switches.refuse = (name) =>
    name === "plans" &&
    new ApiError(426, "update_needed", "Update the server.");
  await phone.engine.sync();
  expect(server.records()).toMatchObject([{ notes: "Plain" }]);
  expect(phone.state().failure.status).toBe(426);

  phone.api.switches.refuse = undefined;
  await phone.engine.sync();
  expect(server.records()).toHaveLength(11);
});

test.each(['{"id":"cut sho', "null", "{}"])(
  "a record and a change stored as %s stop nothing, and the record is fetched again once",
  async (text) => {
    const { server, phone, team } = await twoPhones();
    for (const name of ["Damaged", "Whole"])
      await phone.engine.save("plans", randomUUID(), { name });
    const item = keyEnding(phone, phone.state().queue[0].key);
    const record = keyEnding(phone, team);
    for (const key of [item, record, `${record}-stray`])
      phone.storage.data.set(key, key === record ? text : `${text} `);
    await phone.restart();
    expect(phone.state()).toMatchObject({ loaded: true, unreadable: 3 });
    await phone.engine.sync();
    expect(phone.get(pits, team).notes).toBe("Their notes");
    expect(server.records().at(-1).name).toBe("Whole");
    expect(phone.storage.data.get(item)).toBe(`${text} `);

    await phone.restart();
    const changes = vi.spyOn(phone.api, "changes");
    await phone.engine.sync();
    expect(changes).toHaveBeenCalledExactlyOnceWith(
      server.workspace.id,
      expect.any(String),
    );
  },
);

test("a value that fails its whole page, as on Android, is the only one left out", async () => {
  const { phone, syncAll } = await twoPhones();
  const [large, small] = [randomUUID(), randomUUID()];
  for (const id of [large, small])
    await phone.engine.save("plans", id, { name: "Plan" });
  await syncAll();
  const { scan, get } = phone.storage;
  const tooBig = () =>
    Promise.reject(new Error("Row too big to fit into CursorWindow"));
  phone.storage.scan = (prefix, visit) =>
    prefix.endsWith("plans/") ? tooBig() : scan(prefix, visit);
  phone.storage.get = (key) => (key.endsWith(large) ? tooBig() : get(key));
  await phone.restart();
  expect([...phone.state().records.plans.keys()]).toEqual([small]);
});

test("a read that fails is reported, and the next sync reads again", async () => {
  const { phone, team } = await twoPhones();
  const locked = new Error("database is locked");
  vi.spyOn(phone.storage, "keys").mockRejectedValueOnce(locked);
  const { store, sync } = await openEngine(phone);
  await expect.poll(() => store.getState().readFailure).toBe(locked);
  await sync();
  expect(store.getState()).toMatchObject({
    loaded: true,
    readFailure: undefined,
  });
  expect(store.getState().records[pits].has(team)).toBe(true);
});

test("nothing is sent to a server of the first release, which would trim it, until it is updated", async () => {
  const { server } = await twoPhones();
  const phone = await phoneOn(server);
  const { changes } = phone.api;
  phone.api.changes = async (...args) => ({
    ...(await changes(...args)),
    recordFormat: undefined,
  });
  await phone.engine.save("plans", randomUUID(), { name: "Kept" });
  await phone.engine.sync();
  expect(server.records()).toHaveLength(1);
  expect(phone.state().records[pits].size).toBe(0);
  expect(phone.state().failure.message).toMatch("server needs updating");

  phone.api.changes = changes;
  await phone.engine.sync();
  await phone.engine.sync();
  expect(server.records()).toHaveLength(2);
});
