import { randomUUID } from "node:crypto";
import { teamScoutId } from "@toolbox/rules/records";
import { expect, test } from "vitest";
import { takePhoto } from "./test/device";
import { pits, syncRefused, twoPhones } from "./test/team";

const discardRefused = ({ engine, state }) =>
  engine.discard(state().queue.find(({ problem }) => problem).key);

test.each([
  ["before", 1234, "Their notes"],
  ["after", 1234, "Their notes"],
  ["before", 77, ""],
  ["after", 77, ""],
])(
  "a discarded save stays out, and one made %s the refusal goes in (team %i)",
  async (when, teamNumber, notes) => {
    const { server, phone, other, syncAll } = await twoPhones();
    const id = teamScoutId(server.workspace.id, teamNumber);
    await phone.engine.save(pits, id, {
      teamNumber,
      notes: "Refused",
      location: "Refused too",
    });
    if (when === "after") await syncRefused(phone, pits);
    await phone.engine.save(pits, id, {
      location: "Pit 4",
      drivetrain: "Tank",
    });
    await syncRefused(phone, pits);
    await discardRefused(phone);
    await syncAll();
    expect(other.get(pits, id)).toMatchObject({
      notes,
      location: "Pit 4",
      drivetrain: "Tank",
    });
    expect(other.get(pits, id).conflicts).toBeUndefined();
    expect(JSON.stringify(server.records())).not.toContain("Refused");
  },
);

test("a discarded sheet's counts don't go along with a later tap", async () => {
  const { phone, other, syncAll } = await twoPhones();
  const sheet = {
    name: "score-sheets",
    id: randomUUID(),
    seasonId: "decode-2025",
  };
  await phone.engine.saveBatch([{ ...sheet, units: { "red.depot": 9 } }]);
  await phone.engine.saveBatch([{ ...sheet, units: { "blue.depot": 1 } }]);
  await syncRefused(phone, sheet.name);
  await discardRefused(phone);
  await syncAll();
  expect(other.get(sheet.name, sheet.id)).toMatchObject({
    redTotal: 0,
    blueTotal: 1,
  });
});

test("an edit takes what it corrects out of the refused save", async () => {
  const { phone, other, syncAll } = await twoPhones();
  const id = randomUUID();
  const stroke = (color) => ({ color, width: 2, points: [[0, 0]] });
  await phone.engine.save("plans", id, {
    name: "Refused",
    strokes: [stroke("#ff0000"), stroke("#bad000")],
  });
  await syncRefused(phone, "plans");
  await phone.engine.save("plans", id, {
    name: "Mended",
    strokes: phone.get("plans", id).strokes.slice(0, 1),
  });
  expect(JSON.stringify(phone.state().queue)).not.toMatch(/Refused|#bad000/);
  await syncAll();
  expect(other.get("plans", id)).toMatchObject({
    name: "Mended",
    strokes: [stroke("#ff0000")],
  });
  expect(other.get("plans", id).conflicts).toBeUndefined();
});

test.each([1, 2])(
  "after %i refused photos are discarded, the earlier photo returns",
  async (count) => {
    const { server, phone, other, team, syncAll } = await twoPhones();
    const earlier = randomUUID();
    await takePhoto(phone, team, 1234, earlier);
    await syncAll();
    for (let n = 0; n < count; n++)
      await takePhoto(phone, team, 1234, randomUUID());
    await syncRefused(phone, "media", 413);
    for (let n = 0; n < count; n++) await discardRefused(phone);
    await syncAll();
    await syncAll();
    expect(other.get(pits, team).photoUrl).toBe(`/media/${earlier}`);
    expect(server.photos()).toEqual([earlier]);
    expect(phone.state().queue).toEqual([]);
  },
);

test.each([pits, "media"])(
  "a photo whose %s item is discarded stays out, until Undo",
  async (refused) => {
    const { server, phone, other, team, syncAll } = await twoPhones();
    const photoId = randomUUID();
    await takePhoto(phone, team, 1234, photoId);
    await syncRefused(phone, refused);
    const undo = await discardRefused(phone);
    await syncAll();
    expect(other.get(pits, team).photoUrl).toBeUndefined();
    expect([server.photos(), phone.state().queue]).toEqual([[], []]);

    await undo();
    await phone.engine.retry();
    await syncAll();
    expect(other.get(pits, team).photoUrl).toBe(`/media/${photoId}`);
    expect(server.photos()).toEqual([photoId]);
  },
);
