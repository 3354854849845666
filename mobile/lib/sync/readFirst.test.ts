import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { openEngine } from "./engine";
import { twoPhones } from "./test/team";

const entries = "match-scouts";

/** Three stored entries. The first has a change that is still unsent. */
async function scoutedPhone() {
  const { phone } = await twoPhones();
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  for (const [at, id] of ids.entries())
    await phone.engine.save(entries, id, {
      matchNumber: at + 1,
      teamNumber: 1234,
      alliance: "red",
    });
  await phone.engine.sync();
  await phone.engine.save(entries, ids[0], { comments: "Unsent" });
  phone.engine.close();
  const reopen = (listed, onUnreadable?) =>
    openEngine({
      ...phone,
      readFirst: Promise.resolve({
        competitionId: "here",
        ids: { [entries]: listed },
        onUnreadable,
      }),
    });
  return { phone, ids, reopen };
}
const shown = (engine) => engine.store.getState().records[entries];

test("the listed records show first with their unsent changes, and stay the same objects when the rest arrive", async () => {
  const { ids, reopen } = await scoutedPhone();
  const engine = await reopen([ids[0], ids[1], randomUUID()]);
  const early = shown(engine);
  expect(engine.store.getState()).toMatchObject({
    loaded: false,
    readFirst: "here",
  });
  expect([...early.values()]).toMatchObject([
    { matchNumber: 1, comments: "Unsent" },
    { matchNumber: 2 },
  ]);
  await engine.load();
  expect(shown(engine).size).toBe(3);
  expect(engine.store.getState().unreadable).toBe(0);
  for (const [id, record] of early) expect(shown(engine).get(id)).toBe(record);
});

test("a change to a record that is not yet read keeps the rest of that record", async () => {
  const { ids, reopen } = await scoutedPhone();
  const engine = await reopen([ids[0]]);
  await engine.patch(entries, ids[2], { comments: "Early" });
  expect(shown(engine).get(ids[2])).toMatchObject({
    matchNumber: 3,
    comments: "Early",
  });
});

test("if the listed records can't be read, no competition counts as read until all are", async () => {
  const { phone, ids, reopen } = await scoutedPhone();
  phone.storage.getMany = () => Promise.reject(new Error("Row too big"));
  const engine = await reopen(ids);
  expect(engine.store.getState().readFirst).toBeUndefined();
  await engine.load();
  expect(shown(engine).size).toBe(3);
});

test("a listed record of the wrong shape is withdrawn and reported", async () => {
  const { phone, ids, reopen } = await scoutedPhone();
  const key = [...phone.storage.data.keys()].find((one) =>
    one.endsWith(ids[1]),
  );
  phone.storage.data.set(key, JSON.stringify({ id: ids[1], events: 3 }));
  const onUnreadable = vi.fn();
  const engine = await reopen(ids, onUnreadable);
  await engine.load();
  expect([...shown(engine).keys()]).toEqual([ids[0], ids[2]]);
  expect(engine.store.getState().unreadable).toBe(1);
  expect(onUnreadable).toHaveBeenCalledOnce();
});
