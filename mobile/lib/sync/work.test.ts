import { applyWrite } from "@toolbox/rules/merge";
import { randomUUID } from "node:crypto";
import { afterEach, expect, test, vi } from "vitest";
import { openLocalEngine } from "./localEngine";
import { twoPhones } from "./test/team";

vi.mock("@toolbox/rules/merge", { spy: true });
afterEach(() => vi.useRealTimers());

const newPlans = (count) =>
  Array.from({ length: count }, (_, at) => ({
    name: "plans",
    id: randomUUID(),
    change: { name: `Plan ${at}` },
  }));

test.each(["linked", "on the phone"])(
  "a save merges once in a workspace that is %s, whatever waits before it",
  async (kind) => {
    const { phone, other } = await twoPhones();
    const engine =
      kind === "linked" ? phone.engine : await openLocalEngine(phone);
    const id = randomUUID();
    await other.engine.save("plans", id, { name: "Handed over" });
    await engine.receive({ plans: [other.get("plans", id)] });

    applyWrite.mockClear();
    for (const name of ["One", "Two", "Three"])
      await engine.save("plans", id, { name });
    expect(applyWrite).toHaveBeenCalledTimes(3);
    expect(engine.store.getState().records.plans.get(id).name).toBe("Three");
  },
);

test("sending a batch changes no shown record, and the queue only once", async () => {
  const { phone, server } = await twoPhones();
  await phone.engine.saveBatch(newPlans(34));
  const { records } = phone.state();
  const lengths = [];
  phone.engine.store.subscribe(({ queue }, before) => {
    if (queue !== before.queue) lengths.push(queue.length);
  });
  await phone.engine.sync();
  expect(lengths).toEqual([0]);
  expect(phone.state().records).toBe(records);
  expect(server.records()).toHaveLength(35);
});

test("a reply that holds a teammate's change shows it", async () => {
  const { phone, other, team } = await twoPhones();
  await other.engine.save("team-scouts", team, { location: "Moved" });
  await other.engine.sync();
  await phone.engine.save("team-scouts", team, { notes: "Mine" });
  await phone.engine.sync();
  expect(phone.get("team-scouts", team)).toMatchObject({
    location: "Moved",
    notes: "Mine",
  });
});

test("on a slow connection the queue shows its progress", async () => {
  const { phone } = await twoPhones();
  await phone.engine.saveBatch(newPlans(10));
  vi.useFakeTimers();
  phone.api.switches.delayMs = 200;
  void phone.engine.sync();
  await vi.advanceTimersByTimeAsync(750);
  expect(phone.state().queue).toHaveLength(7);
});

test("what a caller does to its objects after a save changes nothing", async () => {
  const { phone, other, team, syncAll } = await twoPhones();
  const answers = { "decode-2025": { zones: ["Near"] } };
  await phone.engine.save("team-scouts", team, { answers });
  answers["decode-2025"].zones.push("Far");
  await syncAll();
  for (const one of [phone, other])
    expect(one.get("team-scouts", team).answers).toEqual({
      "decode-2025": { zones: ["Near"] },
    });
});
