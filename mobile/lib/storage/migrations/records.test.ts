import { fromHandoverFile, fromQrFrames } from "@toolbox/rules/handover";
import { shippedSeasons } from "@toolbox/rules/season";
import { describe, expect, test } from "vitest";
import { migrateStorage } from ".";
import { memoryStorage } from "../../sync/test/device";
import {
  copyOfQ1,
  copyOfQ2,
  expectWhole,
  fixture,
  oldRecord,
  oldStorage,
  owner,
  queued,
  today,
  updatedPhone,
  workspace,
} from "./test/released";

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
