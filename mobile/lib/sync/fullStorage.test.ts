import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ApiError } from "../api/errors";
import { takePhoto } from "./test/device";
import { pits, storedText, twoPhones } from "./test/team";

test("with storage full, a save has reached the server when it resolves, and all is stored once there is room", async () => {
  const { server, phone, other, team, syncAll } = await twoPhones();
  await phone.engine.save(pits, team, { notes: "Queued before" });
  phone.storage.full = true;
  await phone.engine.save(pits, team, { notes: "Sent straight" });
  expect(server.records()).toMatchObject([{ notes: "Sent straight" }]);
  expect(server.records()[0].conflicts).toBeUndefined();
  await takePhoto(phone, team, 1234, randomUUID());
  await other.engine.save(pits, team, { drivetrain: "Tank" });
  await syncAll();
  expect(server.photos()).toHaveLength(1);
  expect(phone.state()).toMatchObject({
    queue: [],
    writeFailure: { full: true },
  });
  expect(phone.state().records).toEqual(other.state().records);

  phone.storage.full = false;
  await phone.engine.sync();
  expect(phone.state().writeFailure).toBeUndefined();
  await phone.restart();
  expect(phone.state().queue).toEqual([]);
  expect(phone.state().records).toEqual(other.state().records);
});

test("a phone that is closed while full fetches again what it could not store", async () => {
  const { phone, other, team, syncAll } = await twoPhones();
  phone.storage.full = true;
  await other.engine.save(pits, team, { drivetrain: "Tank" });
  await syncAll();
  await phone.restart();
  await phone.engine.sync();
  expect(phone.get(pits, team).drivetrain).toBe("Tank");
});

test.each([
  [new ApiError(0, "unreachable", "Offline."), "storage is full"],
  [
    new ApiError(413, "storage_full", "The workspace is full."),
    "workspace is full",
  ],
])(
  "a save that can be neither stored nor sent (%s) is reported, and never turns up later",
  async (reply, message) => {
    const { phone, team, syncAll } = await twoPhones();
    phone.storage.full = true;
    phone.api.switches.refuse = () => reply;
    await expect(
      phone.engine.save(pits, team, { notes: "Unsaved" }),
    ).rejects.toThrow(message);
    expect(phone.state()).toMatchObject({
      queue: [],
      writeFailure: { full: true },
    });

    phone.storage.full = false;
    phone.api.switches.refuse = undefined;
    await syncAll();
    expect(phone.get(pits, team).notes).toBe("Their notes");
    expect(storedText(phone)).not.toContain("Unsaved");
  },
);
