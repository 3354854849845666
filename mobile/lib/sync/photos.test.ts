import { randomUUID } from "node:crypto";
import { teamScoutId } from "@toolbox/rules/records";
import { expect, test, vi } from "vitest";
import { ApiError } from "../api/errors";
import { prunePhotos } from "./photos";
import { phoneOn, takePhoto } from "./test/device";
import { fakeServer } from "./test/fakeApi";

async function setUp() {
  const server = fakeServer();
  const team = (number) => teamScoutId(server.workspace.id, number);
  async function photograph(phone, number) {
    const id = randomUUID();
    await takePhoto(phone, team(number), number, id);
    return id;
  }
  return { server, team, photograph, phone: await phoneOn(server) };
}

test("after a restore each lost photo is uploaded once, by any phone that holds it", async () => {
  const { server, phone, photograph } = await setUp();
  const [viewer, bystander] = [await phoneOn(server), await phoneOn(server)];
  const before = await photograph(phone, 1);
  await phone.engine.sync();
  const recordOnly = await photograph(phone, 2);
  phone.api.switches.refuse = (name) =>
    name === "media" && new ApiError(0, "unreachable", "Timed out.");
  await phone.engine.sync();
  const restore = server.backUp();
  phone.api.switches.refuse = undefined;
  const after = await photograph(phone, 3);
  for (const { engine } of [phone, viewer, bystander]) await engine.sync();
  for (const id of phone.files) viewer.files.add(id);

  restore();
  const uploads = [bystander, viewer, phone].map(({ api }) =>
    vi.spyOn(api, "uploadPhoto"),
  );
  for (const { engine } of [bystander, viewer, phone, bystander, viewer, phone])
    await engine.sync();
  expect(server.photos().sort()).toEqual([before, recordOnly, after].sort());
  expect(uploads.map(({ mock }) => mock.calls.length)).toEqual([0, 2, 0]);
});

test("a record can't draw another workspace's photo off a phone", async () => {
  const { phone, photograph } = await setUp();
  const secret = await photograph(phone, 1);
  await phone.engine.sync();
  const other = fakeServer();
  other.workspace.id = randomUUID();
  const asker = await phoneOn(other);
  await asker.engine.save("team-scouts", teamScoutId(other.workspace.id, 1), {
    teamNumber: 1,
    photoUrl: `/media/${secret}`,
  });
  await asker.engine.sync();

  const { storage, files } = phone;
  const same = await phoneOn(other, { storage, files });
  await same.engine.sync();
  expect(same.state().records["team-scouts"].size).toBe(1);
  expect(other.photos()).toEqual([]);
});

test("a discarded photo is not queued again", async () => {
  const { phone, team, photograph } = await setUp();
  await photograph(phone, 1);
  phone.api.switches.refuse = (name) =>
    name === "media" && new ApiError(413, "storage_full", "Full.");
  await phone.engine.sync();
  expect(phone.state().queue).toMatchObject([{ problem: "Full." }]);
  await phone.engine.discard(phone.state().queue[0].key);
  await phone.engine.patch("team-scouts", team(1), { pickStatus: "picked" });
  await phone.engine.sync();
  expect(phone.state().queue).toEqual([]);
});

test("pruning keeps every photo that anyone on the phone may still need", async () => {
  const { server, phone, team, photograph } = await setUp();
  const { storage, files, photos } = phone;
  const rival = await phoneOn(server, { files });
  const replaced = await photograph(phone, 1);
  await photograph(phone, 1);
  await photograph(rival, 2);
  await photograph(phone, 2);
  await photograph(phone, 3);
  await phone.engine.remove("team-scouts", team(3));
  await rival.engine.sync();
  await phone.engine.sync();
  await photograph(await phoneOn(server, { storage, files }), 4);
  const beingSaved = randomUUID();
  files.add(beingSaved);

  const needed = [...files].filter((id) => id !== replaced);
  const pruning = prunePhotos(storage, photos, 50);
  await new Promise((resolve) => setTimeout(resolve));
  await takePhoto(phone, team(5), 5, beingSaved);
  await pruning;
  expect([...files]).toEqual(needed);
});
