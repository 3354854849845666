import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { builtCommand } from "./command";
import { release1Storage } from "./release1";
import { emptyStorage, engines, now, password, pullAll } from "./support";

const { start } = builtCommand();
const many = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const save = (user, path, id) =>
  user.call("PUT", `${path}/plans/${id}`, { name: id, updatedAt: now() });
const idsOf = (records) => records.map(({ id }) => id);

describe.each(engines)("on %s", (engine) => {
  test("kill -9 during writes, 20 times, loses no acknowledged write", async () => {
    const env = await emptyStorage(engine);
    let server = await start(env);
    const { captain, path } = await server.team();
    const acknowledged = [];
    for (let round = 0; round < 20; round++) {
      const killAt = acknowledged.length + 3 + round;
      await many(4, async () => {
        for (;;) {
          const id = randomUUID();
          const reply = await save(server.as(captain), path, id).catch(
            () => undefined,
          );
          if (!reply) return;
          expect(reply.status).toBe(200);
          if (acknowledged.push(id) === killAt) await server.stop("SIGKILL");
        }
      });
      expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
      server = await start(env);
    }
    expect(idsOf((await pullAll(server.as(captain), path)).records)).toEqual(
      expect.arrayContaining(acknowledged),
    );
  }, 400_000);

  test("two instances that start together miss no row under six writers", async () => {
    const env = await emptyStorage(engine);
    const servers = await Promise.all([start(env), start(env)]);
    const { captain, path } = await servers[0].team();
    const [written, seen] = [[], []];
    let writing = true;
    const writers = many(6, async (writer) => {
      for (let n = 0; n < 40; n++) {
        const { body } = await save(
          servers[writer % 2].as(captain),
          path,
          randomUUID(),
        );
        written.push(body.id);
      }
    }).finally(() => (writing = false));
    for (let [turn, cursor, last] = [0, undefined, false]; !last; turn++) {
      last = !writing;
      const pulled = await pullAll(servers[turn % 2].as(captain), path, cursor);
      seen.push(...idsOf(pulled.records));
      cursor = pulled.cursor;
    }
    await writers;
    expect(seen).toHaveLength(240);
    expect(seen.sort()).toEqual(written.sort());
  });

  test("two instances that start together upgrade a database once", async () => {
    const env = await release1Storage(engine);
    for (const server of await many(2, () => start(env)))
      expect(
        (await server.signIn("scout@example.org", "a long password")).status,
      ).toBe(200);
  });

  test("100 phones behind one address sign in, then keep writing and polling with none refused", async () => {
    // The writes alone, and the polls alone, pass the 1,000 that any limit allows one address.
    const [teams, phonesPerTeam, rounds] = [10, 10, 12];
    const server = await start(await emptyStorage(engine));
    async function accepted(call) {
      const { status, body } = await call;
      expect(status).toBe(200);
      return body;
    }
    await many(teams, async () => {
      const { path, addMember } = await server.team();
      const phones = await many(phonesPerTeam, async () => {
        const body = { email: (await addMember()).email, password };
        return server.as(
          await accepted(server.call("POST", "/auth/login", { body })),
        );
      });
      const queries = phones.map(() => "");
      for (let round = 0; round < rounds; round++) {
        const ids = phones.map(() => randomUUID()).sort();
        await many(phonesPerTeam, (n) =>
          accepted(save(phones[n], path, ids[n])),
        );
        await many(phonesPerTeam, async (n) => {
          const { items, cursor } = await accepted(
            phones[n].call("GET", `${path}/changes${queries[n]}`),
          );
          expect(idsOf(items.plans).sort()).toEqual(ids);
          queries[n] = `?since=${cursor}`;
        });
      }
    });
  });
});
