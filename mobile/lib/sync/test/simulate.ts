import { photosOf } from "@toolbox/rules/records";
import { v5 } from "uuid";
import { expect } from "vitest";
import { ApiError } from "../../api/errors";
import { migrateStorage } from "../../storage/migrations";
import { prunePhotos } from "../photoFiles";
import { phoneOn } from "./device";
import { release1Phone } from "./release1Phone";
import { simulatedWork } from "./simulatedWork";

const year = 365 * 86_400_000;

/**
 * Six phones work, and hand over to each other, through every fault at once. Afterwards all must
 * agree, and every value, stroke and photo that nobody knowingly replaced must still be there.
 * The first phone has a second tab open, and the last joins after the first backup.
 * With a `newer` server the second phone is a version ahead, so all the others are one behind.
 * With any other, a seventh phone runs release 1.0.0 until it is updated halfway.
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

  function connect({ userId, api }) {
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
    const calls = ["put", "changes", "uploadPhoto"].map((method) => [
      method,
      unreliable(method),
    ]);
    return { userId, life, api: { ...api, ...Object.fromEntries(calls) } };
  }
  const phones = [];
  function addPhone(phone, life) {
    phones.push(Object.assign(phone, { life }));
    phone.storage.beforeWrite = () => {
      life.crashed ||= faulty && random() < 0.03;
      if (life.crashed) throw new Error("Crashed");
    };
  }
  async function start({ life, ...member }, skew, more = {}) {
    const { workspace } = server;
    let { seasonId } = workspace;
    const deps = {
      now: () => time + skew,
      newId,
      seasonId: () => seasonId,
      onChanges: (page) => ({ seasonId } = page.workspace),
      ...more,
    };
    addPhone(await phoneOn({ workspace, join: () => member }, deps), life);
  }
  for (const [index, skew] of [0, 90_000, -90_000, year, -year, 0].entries())
    await start(connect(users[index]), skew);
  addPhone(await phones[0].newTab(), phones[0].life);
  const olderUser = connect(await server.join());
  const older = release1Phone({
    ...olderUser,
    workspace: server.workspace,
    newId,
    now: () => time,
  });

  const work = simulatedWork({
    random,
    pick,
    newId,
    workspaceId: server.workspace.id,
  });
  async function act(phone) {
    const roll = random();
    if (roll < 0.3 && server.newer && phone === phones[1])
      await work.newerWork(phone);
    else if (roll < 0.46) await pick(work.jobs)(phone);
    else if (roll < 0.52) await work.handOver(pick(phones), phone);
    else if (roll < 0.6) phone.life.offline = !phone.life.offline;
    else
      await Promise.all([
        phone.engine.sync(),
        random() < 0.2 && work.pit(phone, "drivetrain"),
      ]);
  }

  // In every other run the server is also put back to a backup, more than once. In the rest, phones
  // run out of room: a save that only the server holds could not outlast its restore.
  let restore;
  for (let step = 0; step < 150; step++) {
    time += Math.floor(random() * 4000);
    if (seed % 2 && step % 60 === 20) restore = await server.backUp();
    if (step % 60 === 21) await admitLast();
    if (seed % 2 && step % 60 === 50) await restore();
    if (step % 50 === 40)
      await server.switchSeason(step === 90 ? "biobuzz-2026" : "decode-2025");
    // It keeps no copies to send again, so it has been updated before the first restore can lose its work.
    const update = seed % 2 ? 19 : 80;
    if (step < update && !server.newer && random() < 0.3)
      await pick(older.jobs)();
    if (step === update) {
      await migrateStorage(older.storage);
      await start(olderUser, 0, { storage: older.storage });
    }
    const phone = pick(phones);
    if (seed % 2 === 0 && random() < 0.3) phone.storage.full = random() < 0.2;
    await act(phone).catch((error) => {
      if (!phone.life.crashed && !phone.storage.full) throw error;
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
      phone.storage.full = false;
      await phone.engine.retry();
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
  expect(work.lost(newcomer), `seed ${seed}`).toEqual([]);
  expect(work.written.length).toBeGreaterThan(20);
}
