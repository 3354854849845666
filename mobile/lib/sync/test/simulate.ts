import { readUnit } from "@toolbox/rules/merge";
import { photosOf, teamScoutId } from "@toolbox/rules/records";
import { v5 } from "uuid";
import { expect } from "vitest";
import { ApiError } from "../../api/errors";
import { prunePhotos } from "../photos";
import { phoneOn } from "./device";

const year = 365 * 86_400_000;
const typedFields = ["notes", "autoNotes", "location", "photoUrl"];

/**
 * Six phones edit three teams and add entries through every fault at once. Afterwards all must
 * agree, and every typed value and photo that nobody knowingly replaced must still be there.
 * The first phone has a second tab open, and the last joins after the first backup.
 */
export async function simulate(seed, makeServer) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  const random = () =>
    (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const pick = (list) => list[Math.floor(random() * list.length)];
  let time = Date.now();
  let serial = 0;
  let faulty = true;
  const server = await makeServer(() => time);
  const newId = () => v5(`${seed}/${serial++}`, server.workspace.id);

  const users = [];
  for (let n = 0; n < 6; n++) users.push(await server.stranger());
  for (const { userId } of users.slice(0, 5)) await server.admit(userId);
  const admitLast = () => server.admit(users[5].userId);

  const phones = [];
  for (const [index, skew] of [0, 90_000, -90_000, year, -year, 0].entries()) {
    const { userId, api } = users[index];
    const life = { offline: random() < 0.3, crashed: false };
    const unreliable =
      (method) =>
      async (...args) => {
        const roll = faulty ? random() : 1;
        if (life.offline || life.crashed || roll < 0.08)
          throw new ApiError(0, "unreachable", "Lost.");
        if (roll < 0.1) throw new ApiError(401, "signed_out", "Sign in.");
        if (roll < 0.13) throw new ApiError(503, "busy", "Busy.");
        if (roll < 0.15 && method === "put")
          throw new ApiError(422, "invalid", "Refused.");
        const reply = await api[method](...args);
        if (roll < 0.23) throw new ApiError(0, "unreachable", "Reply lost.");
        return reply;
      };
    const phone = await phoneOn(
      {
        workspace: server.workspace,
        join: () => ({
          userId,
          api: {
            put: unreliable("put"),
            changes: unreliable("changes"),
            uploadPhoto: unreliable("uploadPhoto"),
          },
        }),
      },
      { now: () => time + skew, newId },
    );
    phones.push(Object.assign(phone, { life }));
  }
  phones.push(
    Object.assign(await phones[0].newTab(), { life: phones[0].life }),
  );
  for (const { storage, life } of phones)
    storage.beforeWrite = () => {
      life.crashed ||= faulty && random() < 0.03;
      if (life.crashed) throw new Error("Crashed");
    };

  const typed = [];
  const replaced = new Set();
  async function type(phone, name, id, field, fixed) {
    const photoId = field === "photoUrl" && newId();
    const value = photoId ? `/media/${photoId}` : `typed ${serial++}`;
    const seen = phone.get(name, id);
    // A teammate's edit may arrive while the form is open.
    if (random() < 0.2) await phone.engine.sync();
    if (seen) replaced.add(seen[field]);
    if (photoId) phone.files.add(photoId);
    await phone.engine.save(
      name,
      id,
      { ...fixed, [field]: value },
      seen ?? null,
    );
    typed.push({ name, id, field, value });
    if (photoId) await phone.engine.addPhoto(photoId, id);
  }

  async function act(phone) {
    const teamNumber = pick([11, 22, 33]);
    const id = teamScoutId(server.workspace.id, teamNumber);
    const known = phone.get("team-scouts", id);
    const roll = random();
    if (roll < 0.3)
      await type(phone, "team-scouts", id, pick(typedFields), { teamNumber });
    else if (roll < 0.38)
      await type(phone, "match-scouts", newId(), "comments", {
        teamNumber,
        matchNumber: 1,
        alliance: "red",
      });
    else if (roll < 0.42 && known) await phone.engine.remove("team-scouts", id);
    else if (roll < 0.47 && known)
      await phone.engine.patch("team-scouts", id, { shortlistRank: serial++ });
    else if (roll < 0.55) phone.life.offline = !phone.life.offline;
    else
      await Promise.all([
        phone.engine.sync(),
        random() < 0.2 &&
          type(phone, "team-scouts", id, "drivetrain", { teamNumber }),
      ]);
  }

  // In every other run the server is also put back to a backup, more than once.
  let restore;
  for (let step = 0; step < 150; step++) {
    time += Math.floor(random() * 4000);
    if (seed % 2 && step % 60 === 20) restore = await server.backUp();
    if (step % 60 === 21) await admitLast();
    if (seed % 2 && step % 60 === 50) await restore();
    const phone = pick(phones);
    await act(phone).catch((error) => {
      if (!phone.life.crashed) throw error;
    });
    if (!phone.life.crashed) continue;
    await phone.engine.sync();
    await phone.restart();
    phone.life.crashed = false;
  }

  faulty = false;
  for (let round = 0; round < 3; round++)
    for (const phone of phones) {
      phone.life.offline = false;
      for (const { key } of phone.state().queue) await phone.engine.retry(key);
      await phone.engine.sync();
    }
  const newcomer = await phoneOn(server);
  await newcomer.engine.sync();
  const teams = [...newcomer.state().records["team-scouts"].values()];
  const numbers = new Set(teams.map(({ teamNumber }) => teamNumber));
  expect(teams, `seed ${seed}`).toHaveLength(numbers.size);
  const needed = teams.flatMap(photosOf);
  expect(await server.photos(), `seed ${seed}`).toEqual(
    expect.arrayContaining(needed),
  );
  for (const phone of phones) {
    const kept = [...phone.files].filter((id) => needed.includes(id));
    await prunePhotos(phone.storage, phone.photos, 0);
    expect([...phone.files], `seed ${seed}`).toEqual(kept);
    await phone.restart();
    expect(phone.state().queue, `seed ${seed}`).toEqual([]);
    expect(phone.state().records, `seed ${seed}`).toEqual(
      newcomer.state().records,
    );
  }
  const lost = typed.filter(({ name, id, field, value }) => {
    const record = newcomer.get(name, id) ?? {};
    return (
      !replaced.has(value) &&
      readUnit(record, field) !== value &&
      !record.conflicts?.some((other) => other.value === value)
    );
  });
  expect(lost, `seed ${seed}`).toEqual([]);
  expect(typed.length).toBeGreaterThan(20);
}
