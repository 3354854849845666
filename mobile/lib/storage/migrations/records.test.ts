import { readFileSync } from "node:fs";
import { contentsOf, currentCompetition } from "@toolbox/rules/competition";
import { fromHandoverFile, fromQrFrames } from "@toolbox/rules/handover";
import { shippedSeasons } from "@toolbox/rules/season";
import { describe, expect, test } from "vitest";
import { migrateStorage } from ".";
import { release1Server } from "../../../../server/test/release1";
import { engines, pullAll } from "../../../../server/test/support";
import { ApiError } from "../../api/errors";
import { memoryStorage, phoneOn } from "../../sync/test/device";

const fixture = (name) => readFileSync(`fixtures/release-1/${name}`, "utf8");
const released = JSON.parse(fixture("phone.json"));
const {
  user,
  workspaces: [workspace],
} = released["v1/account"];
const { seasonId } = workspace;
const owner = `${user.id}/${workspace.id}`;
const under = (part) =>
  Object.entries(released).filter(([key]) =>
    key.startsWith(`v1/${owner}/${part}`),
  );
const oldRecord = (name, found) =>
  under(`records/${name}/`)
    .map(([, record]) => record)
    .find(found);
const [copyOfQ1, copyOfQ2] = [1, 2].map((number) =>
  oldRecord("scheduled-matches", ({ matchNumber }) => matchNumber === number),
);

function oldStorage(more = {}) {
  const entries = Object.entries({ ...released, ...more });
  return memoryStorage(
    new Map(entries.map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

function queued(order, name, record, change, base) {
  const key = `00179948190000${order}-a`;
  const { fieldTimes, conflicts, syncedAt, ...fields } = record;
  const write = {
    ...fields,
    ...change,
    base,
    updatedAt: `2027-01-09T08:05:0${order}.000Z`,
  };
  return {
    [`v1/${owner}/queue/${key}`]: {
      kind: "write",
      key,
      name,
      id: record.id,
      write,
    },
  };
}

async function updatedPhone(storage, api = {}) {
  await migrateStorage(storage);
  return phoneOn(
    { workspace, join: () => ({ userId: user.id, api }) },
    { storage },
  );
}

function apiOf({ captain, path }) {
  async function call(...request) {
    const { status, body } = await captain.call(...request);
    if (status >= 400 && status !== 409)
      throw new ApiError(status, body.code, body.message);
    return body;
  }
  return {
    put: (_, name, id, write) => call("PUT", `${path}/${name}/${id}`, write),
    changes: (_, since = "") => call("GET", `${path}/changes?since=${since}`),
    uploadPhoto: async () => {},
  };
}

const today = ({ competitions, ...records }) =>
  contentsOf(
    { competitions, ...records },
    { seasonId, competitionId: currentCompetition(competitions, seasonId).id },
  );
const unstamped = (records) =>
  Object.fromEntries(
    records.map(({ syncedAt, ...record }) => [record.id, record]),
  );

/** All of the fixture's work, what was unsent included. */
function expectWhole(records) {
  const { competition, matches, picks, sheets, entries, pits } = today(records);
  expect(competition).toMatchObject({
    name: "Lakeshore Qualifier",
    date: "2027-01-09",
    delay: { minutes: 10 },
  });
  expect(matches).toMatchObject([
    {
      red: [4321, 12222],
      time: "11:00",
      startTime: "2027-01-09T16:00:00.000Z",
    },
    {
      blue: [17777, 4321],
      surrogates: [4321],
      queueTime: "2027-01-09T15:55:00.000Z",
    },
    { number: 3, red: [12222, 15555] },
  ]);
  expect(
    picks
      .map(({ teamNumber, status, shortlistRank }) => [
        teamNumber,
        status,
        shortlistRank,
      ])
      .sort(),
  ).toEqual([
    [12222, "picked", 1000],
    [13333, "none", 2000],
    [16666, "none", 3000],
  ]);
  expect(
    Object.fromEntries(pits.map((pit) => [pit.teamNumber, pit.answers])),
  ).toEqual({
    12222: { [seasonId]: { autoStart: "Rear", autoTips: 1 } },
    14444: { "decode-2025": { sorts: true } },
    16666: { [seasonId]: { autoTips: 2 } },
  });
  expect(pits.flatMap(({ conflicts = [] }) => conflicts)).toMatchObject([
    { value: "Slow", by: user.id },
  ]);
  expect(sheets).toMatchObject([
    { redTotal: 53, blueTotal: 40, conflicts: [{ field: "red+blue" }] },
  ]);
  expect([entries.length, records["match-scouts"].size]).toEqual([3, 5]);
  expect([...records.plans.values()]).toMatchObject([
    {
      strokes: ["#3ee679", "#3ee679", "#1da3f6", "#ff5c5c"].map((color) => ({
        color,
      })),
      conflicts: [{ field: "strokes" }],
    },
  ]);
  expect([...records["scheduled-matches"].values()]).toMatchObject([
    { eventName: "Scrimmage" },
  ]);
}

describe("a phone of release 1.0.0", () => {
  test("opens whole with no signal, beside a record that can't be read", async () => {
    const storage = oldStorage({
      [`v1/${owner}/records/plans/odd`]: { strokes: 3 },
    });
    storage.data.set(`v1/${owner}/records/competitions/cut`, '{"id":');
    expectWhole((await updatedPhone(storage)).state().records);
    expect(storage.data.get(`v1/${owner}/records/competitions/cut`)).toBe(
      '{"id":',
    );
  });

  test("ends the same wherever the upgrade is cut off, and in two tabs at once", async () => {
    const parsed = ({ data }) =>
      Object.fromEntries(
        [...data].map(([key, text]) => [key, JSON.parse(text)]),
      );
    const start = () =>
      oldStorage({ [`v1/local/${owner}/reminders`]: { on: [copyOfQ2.id] } });
    const whole = start();
    let writes = 0;
    whole.beforeWrite = () => void writes++;
    await migrateStorage(whole);
    for (let cutAt = 0; cutAt < writes; cutAt++) {
      const storage = start();
      let left = cutAt;
      storage.beforeWrite = () => {
        if (left-- <= 0) throw new Error("Cut off");
      };
      await migrateStorage(storage).catch(() => undefined);
      await Promise.all(
        [storage.newTab(), storage.newTab()].map(migrateStorage),
      );
      expect(parsed(storage), `write ${cutAt}`).toEqual(parsed(whole));
    }
  });

  test("passes each copy's reminder switch to its match, and the line-up's draft to its competition", async () => {
    const storage = oldStorage({
      [`v1/local/${owner}/reminders`]: { on: [copyOfQ2.id, "by hand"] },
    });
    const { matches, competitionId } = today(
      (await updatedPhone(storage)).state().records,
    );
    const local = (name) =>
      JSON.parse(storage.data.get(`v1/local/${owner}/${name}`));
    expect(local("reminders")).toEqual({
      on: ["by hand", matches[1].id],
      off: [matches[0].id],
    });
    expect(local(`lineup-draft/${competitionId}`).teams).toEqual([
      "14444",
      "17",
    ]);
  });

  test("keeps a line-up that lost, match by match", async () => {
    const meet = oldRecord("competitions", ({ tier }) => tier === "regional");
    const value = [
      { ...meet.lineup[0], red: [1, 2] },
      meet.lineup[1],
      { ...meet.lineup[0], number: 9 },
    ];
    const conflicts = [
      { id: "lost", field: "lineup", value, at: "2027-01-09T07:00:00.000Z" },
    ];
    const lost = {
      [`v1/${owner}/records/competitions/${meet.id}`]: { ...meet, conflicts },
    };
    const { records } = (await updatedPhone(oldStorage(lost))).state();
    expect(
      today(records).matches.map((match) => match.conflicts?.[0].value.red),
    ).toEqual([[1, 2], undefined, undefined]);
    expect(
      [...records.matches.values()].filter(({ deleted }) => deleted),
    ).toMatchObject([{ number: 9 }]);

    const dismissed = oldStorage({
      ...lost,
      ...queued(1, "competitions", meet, { dismiss: ["lost"] }, {}),
    });
    expect(
      today((await updatedPhone(dismissed)).state().records).matches[0]
        .conflicts,
    ).toBeUndefined();
  });

  test("opens a plan of 2,000 strokes with an unsent change", async () => {
    const strokes = Array.from({ length: 2000 }, (_, n) => ({
      color: "#ffffff",
      width: 2,
      points: Array(20).fill([n / 2000, 0.5]),
    }));
    const plan = { ...oldRecord("plans", Boolean), id: workspace.id, strokes };
    const drawn = [...strokes.slice(0, -1), strokes[0]];
    const phone = await updatedPhone(
      oldStorage({
        [`v1/${owner}/records/plans/${plan.id}`]: plan,
        ...queued(1, "plans", plan, { strokes: drawn }, { strokes }),
      }),
    );
    const starts = (list) => list.map(({ points }) => points[0][0]);
    expect(starts(phone.get("plans", plan.id).strokes)).toEqual(starts(drawn));
  }, 30_000);

  test("takes in what a tab that still runs it queues after the upgrade", async () => {
    const storage = oldStorage();
    await migrateStorage(storage);
    const queueTime = "2027-01-09T15:45:00.000Z";
    const [[key, item]] = Object.entries(
      queued(
        1,
        "scheduled-matches",
        copyOfQ1,
        { lateMinutes: 25, queueTime },
        { lateMinutes: 0, queueTime: null },
      ),
    );
    storage.data.set(key, JSON.stringify(item));
    const { competition, matches } = today(
      (await updatedPhone(storage)).state().records,
    );
    expect([competition.delay.minutes, matches[0].queueTime]).toEqual([
      25,
      queueTime,
    ]);
  });
});

describe("a hand-over of release 1.0.0", () => {
  const receiver = {
    ...workspace,
    seasons: shippedSeasons(),
    competitions: new Map(),
  };
  const file = () =>
    fromHandoverFile(fixture("handover-file.txt"), workspace.id, receiver);
  const codes = () =>
    fromQrFrames(
      fixture("handover-codes.txt").trim().split("\n"),
      workspace.id,
      receiver,
    );

  test("opens whole, in either order", async () => {
    for (const bundles of [
      [codes(), file()],
      [file(), codes()],
    ]) {
      const phone = await updatedPhone(memoryStorage());
      for (const bundle of bundles) await phone.engine.receive(bundle);
      expectWhole(phone.state().records);
    }
  });

  test("adds nothing to the phone that made it", async () => {
    const { engine } = await updatedPhone(oldStorage());
    expect(await engine.receive(codes())).toMatchObject({
      added: 0,
      updated: 0,
    });
  });
});

describe.each(engines)("a server of release 1.0.0 on %s", (engine) => {
  test.each(["database", "backup"])(
    "makes the same records of its %s as a phone does",
    async (kind) => {
      const { captain, path, app } = await release1Server(engine, kind);
      const storage = oldStorage();
      await migrateStorage(storage);
      const onPhone = [...storage.data]
        .filter(([key]) => key.includes("/records/"))
        .map(([, text]) => JSON.parse(text));
      expect(unstamped((await pullAll(captain, path)).records)).toEqual(
        unstamped(onPhone),
      );
      const bytesIn = async (table) =>
        (await app.db.selectFrom(table).select("bytes").execute()).reduce(
          (sum, { bytes }) => sum + bytes,
          0,
        );
      expect(await bytesIn("workspaces")).toBe(
        (await bytesIn("records")) + (await bytesIn("media")),
      );
    },
  );

  test("gets all the unsent work of an old app that meets it before updating", async () => {
    const server = await release1Server(engine);
    const api = apiOf(server);
    const storage = oldStorage(
      queued(
        1,
        "scheduled-matches",
        copyOfQ1,
        { lateMinutes: 10 },
        { lateMinutes: 0 },
      ),
    );
    const kept = [];
    // The old app drops an item that is accepted or refused as invalid, and keeps any other.
    for (const key of (await storage.keys(`v1/${owner}/queue/`)).sort()) {
      const { name, id, write } = JSON.parse(storage.data.get(key));
      if (write)
        await api.put(workspace.id, name, id, write).then(
          () => storage.data.delete(key),
          ({ status }) => kept.push([name, status]),
        );
    }
    expect(kept).toEqual([
      ["competitions", 426],
      ["scheduled-matches", 426],
    ]);

    // It then pulls, and keeps only the collections and fields that it knows.
    const {
      items: { matches, picks, ...known },
      cursor,
      epoch,
    } = await api.changes(workspace.id);
    for (const [name, records] of Object.entries(known))
      for (const {
        answers,
        roster,
        date,
        delay,
        erased,
        fieldAuthors,
        ...record
      } of records) {
        if (name === "competitions") record.lineup = [];
        record.strokes &&= record.strokes.map(({ id, ...stroke }) => stroke);
        storage.data.set(
          `v1/${owner}/records/${name}/${record.id}`,
          JSON.stringify(record),
        );
      }
    storage.data.set(
      `v1/${owner}/position`,
      JSON.stringify({ cursor, epoch, offset: 0 }),
    );

    const phones = [
      await updatedPhone(storage, api),
      await updatedPhone(memoryStorage(), api),
    ];
    for (const phone of phones) await phone.engine.sync();
    expect(phones[0].state().queue).toEqual([]);
    expectWhole(phones[1].state().records);
    expect(phones[0].state().records).toEqual(phones[1].state().records);
  });
});
