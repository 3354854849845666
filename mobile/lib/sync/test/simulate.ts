import { readUnit } from "@toolbox/rules/merge";
import { teamScoutId } from "@toolbox/rules/records";
import { v5 } from "uuid";
import { expect } from "vitest";
import { ApiError } from "../../api/errors";
import { phoneOn } from "./device";

const year = 365 * 86_400_000;
const textFields = ["notes", "autoNotes", "location"];

/**
 * Six phones edit three teams and add entries through every fault at once. Afterwards all must
 * agree, and every typed value that nobody knowingly replaced must still be there.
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

  const phones = [];
  for (const skew of [0, 0, 90_000, -90_000, year, -year]) {
    const { userId, api } = await server.join();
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
          api: { put: unreliable("put"), changes: unreliable("changes") },
        }),
      },
      { now: () => time + skew, newId },
    );
    phone.storage.beforeWrite = () => {
      life.crashed ||= faulty && random() < 0.03;
      if (life.crashed) throw new Error("Crashed");
    };
    phones.push(Object.assign(phone, { life }));
  }

  const typed = [];
  const replaced = new Set();
  async function type(phone, name, id, field, fixed) {
    const value = `typed ${serial++}`;
    const seen = phone.get(name, id);
    // A teammate's edit may arrive while the form is open.
    if (random() < 0.2) await phone.engine.sync();
    if (seen) replaced.add(seen[field]);
    await phone.engine.save(
      name,
      id,
      { ...fixed, [field]: value },
      seen ?? null,
    );
    typed.push({ name, id, field, value });
  }

  async function act(phone) {
    const teamNumber = pick([11, 22, 33]);
    const id = teamScoutId(server.workspace.id, teamNumber);
    const known = phone.get("team-scouts", id);
    const roll = random();
    if (roll < 0.3)
      await type(phone, "team-scouts", id, pick(textFields), { teamNumber });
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
    if (seed % 2 && server.backUp) {
      if (step % 60 === 20) restore = server.backUp();
      if (step % 60 === 50) restore();
    }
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
  for (const phone of phones) {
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
