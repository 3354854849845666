import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { scoutedEntries } from "../../../rules/src/test/scoutedEntries";
import { pits, storedText, twoPhones } from "./test/team";

/** `other` saves a plan and hands it to `phone`. */
async function handOver({ phone, other }, name = "Handed over") {
  const id = randomUUID();
  await other.engine.save("plans", id, { name });
  await phone.engine.receive({ plans: [other.get("plans", id)] });
  return id;
}

test("a received record is not the receiver's own work, and is sent only if the server lacks some of it", async () => {
  const phones = await twoPhones();
  const { server, phone, other } = phones;
  await handOver(phones);
  await other.engine.sync();
  const lacking = await handOver(phones);
  expect([phone.state().unsent.size, phone.state().ownUnsent.size]).toEqual([
    2, 0,
  ]);

  const put = vi.spyOn(phone.api, "put");
  await phone.restart();
  await phone.engine.sync();
  expect(put.mock.calls.map(([, , id]) => id)).toEqual([lacking]);
  expect(phone.state().queue).toEqual([]);
  expect(phone.state().records.plans.size).toBe(2);
  expect(server.records().at(-1)).toMatchObject({
    id: lacking,
    createdBy: other.userId,
  });
});

test.each(["not_member", "membership_lost"])(
  "after %s only the user's own changes show, and they fit in if the user returns",
  async (ended) => {
    const phones = await twoPhones();
    const { server, phone, other, team, syncAll } = phones;
    await handOver(phones, "Their plan");
    await phone.engine.save(pits, team, { notes: "First" });
    await phone.engine.save(pits, team, { notes: "Mine" });
    // The first release sent every field along.
    for (const [key, text] of phone.storage.data)
      if (text.includes('"Mine"'))
        phone.storage.data.set(
          key,
          text.replace('"write":{', '"write":{"location":"Their town",'),
        );
    await phone.restart();
    server.removeMember(phone.userId);
    if (ended === "membership_lost") server.backUp()();
    await phone.engine.sync();
    await phone.restart();
    await phone.engine.sync();

    expect(phone.state()).toMatchObject({
      ended,
      queue: [{ id: team }, { id: team }],
    });
    expect(phone.state().records.plans.size).toBe(0);
    expect(phone.get(pits, team)).toMatchObject({
      teamNumber: 1234,
      notes: "Mine",
      location: "",
    });
    expect(storedText(phone).includes("Their")).toBe(
      ended === "membership_lost",
    );

    server.admit(phone.userId);
    await syncAll();
    expect(other.get(pits, team)).toMatchObject({
      notes: "Mine",
      location: "Their town",
    });
    expect(other.get(pits, team).conflicts).toBeUndefined();
  },
);

test("a newer app's collection is passed on, unless its name is not a plain one", async () => {
  const { server, phone, other } = await twoPhones({ newer: true });
  const id = randomUUID();
  await other.engine.save("awards", id, { prize: "Inspire" });
  const awards = [other.get("awards", id)];
  await expect(phone.engine.receive({ "../awards": awards })).rejects.toThrow(
    "no kind",
  );
  expect(await phone.engine.receive({ awards })).toMatchObject({ added: 1 });
  await phone.engine.sync();
  expect(server.records().at(-1)).toMatchObject({ id, prize: "Inspire" });
});

test("a large backup reports its progress, and is stored only once all of it has passed", async () => {
  const { phone } = await twoPhones();
  const entries = scoutedEntries(1250).map((entry) => ({
    ...entry,
    workspaceId: phone.workspaceId,
  }));
  const keysBefore = phone.storage.data.size;
  const steps = [];
  const receive = (list) =>
    phone.engine.receive(
      { "match-scouts": list },
      {
        onProgress: (share) =>
          steps.push([share, phone.storage.data.size - keysBefore]),
      },
    );
  const wrong = { ...entries[0], id: randomUUID(), teamNumber: 0 };
  await expect(receive([...entries, wrong])).rejects.toThrow("team number");
  expect(await receive(entries)).toMatchObject({ added: 1250 });
  expect(steps).toEqual([
    [1000 / 1251, 0],
    [0.8, 0],
    [1, 0],
  ]);
});
