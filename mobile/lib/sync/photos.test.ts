import { randomUUID } from "node:crypto";
import { teamScoutId } from "@toolbox/rules/records";
import { expect, test, vi } from "vitest";
import { ApiError } from "../api/errors";
import { prunePhotos } from "./photoFiles";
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

test("sync fetches the photos of the current competition's teams, also one that is uploaded late", async () => {
  const { server, phone, photograph } = await setUp();
  const goTo = (name, teams) =>
    phone.engine.save("competitions", randomUUID(), {
      name,
      chosenAt: `2099-01-0${teams.length}T00:00:00.000Z`,
      roster: Object.fromEntries(teams.map((number) => [number, {}])),
    });
  await photograph(phone, 1);
  const here = await photograph(phone, 3);
  await goTo("Meet", [1]);
  await goTo("Qualifier", [2, 3]);
  await phone.engine.sync();
  const late = await photograph(phone, 2);
  phone.api.switches.refuse = (name) =>
    name === "media" && new ApiError(0, "unreachable", "Timed out.");
  await phone.engine.sync();

  const viewer = await phoneOn(server);
  const { downloadPhoto } = viewer.api;
  const fetched = [];
  viewer.api.downloadPhoto = async (id) => {
    await downloadPhoto(id);
    viewer.files.add(id);
    fetched.push(id);
  };
  await viewer.engine.sync();
  await expect.poll(() => fetched).toEqual([here]);
  phone.api.switches.refuse = undefined;
  await phone.engine.sync();
  await viewer.engine.sync();
  await expect.poll(() => fetched).toEqual([here, late]);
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
