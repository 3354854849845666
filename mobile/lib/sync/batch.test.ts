import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { pits, twoPhones } from "./test/team";

const stroke = (x) => ({ color: "#ff0000", width: 2, points: [[x, x]] });

test("a batch is stored with its photos in one write, or not at all", async () => {
  const { server, phone, team } = await twoPhones();
  const photoId = randomUUID();
  const edits = (name) => [
    {
      name: pits,
      id: team,
      change: { photoUrl: `/media/${photoId}` },
      photoIds: [photoId],
    },
    { name: "plans", id: randomUUID(), change: { name } },
  ];
  const set = vi.spyOn(phone.storage, "set");
  await expect(phone.engine.saveBatch(edits(""))).rejects.toThrow("name");
  expect(phone.state().queue).toEqual([]);

  await phone.engine.saveBatch(edits("Plan A"));
  expect(set).toHaveBeenCalledOnce();
  await phone.restart();
  await phone.engine.sync();
  expect(server.records()).toHaveLength(2);
  expect(server.photos()).toEqual([photoId]);
});

test("a save stays in the season that it names, after the team has switched", async () => {
  const { phone, other, syncAll } = await twoPhones();
  const id = randomUUID();
  await phone.engine.saveBatch([
    {
      name: "score-sheets",
      id,
      seasonId: "decode-2025",
      change: { red: { depot: 9 } },
    },
  ]);
  await syncAll();
  expect(other.get("score-sheets", id)).toMatchObject({
    seasonId: "decode-2025",
    redTotal: 9,
  });
});

test("a value that arrived after the user began to type is kept as a clash", async () => {
  const { phone, other, team, syncAll } = await twoPhones();
  await other.engine.save(pits, team, { notes: "Newer", drivetrain: "Tank" });
  await syncAll();
  await phone.engine.saveBatch([
    {
      name: pits,
      id: team,
      units: { notes: "Mine", location: "My town" },
      replaced: {
        notes: "Their notes",
        location: "Their town",
        drivetrain: "",
      },
    },
  ]);
  expect(Object.keys(phone.state().queue[0].write.base).sort()).toEqual([
    "location",
    "notes",
  ]);
  await syncAll();
  expect(other.get(pits, team)).toMatchObject({
    notes: "Mine",
    drivetrain: "Tank",
    conflicts: [{ value: "Newer" }],
  });
});

test("Undo takes back a sent batch, and leaves what a teammate has changed since", async () => {
  const { phone, other, team, syncAll } = await twoPhones();
  const [drawn, dropped, added] = [randomUUID(), randomUUID(), randomUUID()];
  await phone.engine.save("plans", drawn, {
    name: "A",
    strokes: [stroke(0.1)],
  });
  await phone.engine.save("plans", dropped, { name: "B" });
  const undo = await phone.engine.saveBatch([
    { name: pits, id: team, change: { notes: "", drivetrain: "Tank" } },
    { name: "plans", id: drawn, change: { strokes: [stroke(0.2)] } },
    { name: "plans", id: dropped, change: { deleted: true } },
    { name: "plans", id: added, change: { name: "C" } },
  ]);
  await syncAll();
  await other.engine.save(pits, team, { location: "Moved" });
  await undo();
  await syncAll();
  expect(other.get(pits, team)).toMatchObject({
    notes: "Their notes",
    drivetrain: "",
    location: "Moved",
  });
  expect(other.get(pits, team).conflicts).toBeUndefined();
  expect(
    [drawn, dropped, added].map((id) => other.get("plans", id)),
  ).toMatchObject([
    { strokes: [stroke(0.1)] },
    { deleted: false },
    { deleted: true },
  ]);
});

test.each([
  ["use", "notes", "Early", ["Late"]],
  ["keepBoth", "notes", "Late\nEarly", []],
  ["keepBoth", "location", "Late / Early", []],
  ["dismiss", "notes", "Late", []],
])(
  "%s on a clash of %s gives %j, and can be undone",
  async (choice, field, text, others) => {
    const { phone, other, team, syncAll } = await twoPhones();
    const seen = phone.get(pits, team);
    await other.engine.save(pits, team, { [field]: "Early" });
    await syncAll();
    await phone.engine.save(pits, team, { [field]: "Late" }, seen);
    async function versions() {
      await syncAll();
      const { [field]: value, conflicts = [] } = other.get(pits, team);
      return [value, conflicts.map((clash) => clash.value)];
    }
    const [{ id, at }] = phone.get(pits, team).conflicts;
    const undo = await phone.engine.resolveClash(pits, team, id, choice);
    expect(await versions()).toEqual([text, others]);
    await expect(
      phone.engine.resolveClash(pits, team, id, choice),
    ).rejects.toThrow("already");

    await undo();
    expect(await versions()).toEqual(["Late", ["Early"]]);
    expect(other.get(pits, team).conflicts).toMatchObject([
      { at, by: other.userId },
    ]);
  },
);
