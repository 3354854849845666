import { randomUUID } from "node:crypto";
import { changedUnits } from "@toolbox/rules/merge";
import { collectionNames } from "@toolbox/rules/records";
import { currentResult } from "@toolbox/rules/standings";
import { expect, test } from "vitest";
import { fields } from "./routes";
import { now, testServer } from "./support";

// A client that reads a record, changes it and puts it back whole, under an id of its own.

async function client() {
  const { captain, path } = await (await testServer()).team();
  const id = randomUUID();
  let tick = 0;
  const send = (name, record) =>
    captain.call("PUT", `${path}/${name}/${id}`, {
      ...record,
      updatedAt: now(++tick * 1000),
    });
  return {
    send,
    now: () => now(++tick * 1000),
    setSeason: (seasonId) => captain.call("PATCH", path, { seasonId }),
    async put(name, record) {
      const { status, body } = await send(name, record);
      expect(status, body.message).toBe(200);
      return body;
    },
  };
}

const stroke = (color) => ({ color, width: 3, points: [[0, 1]] });
const result = { red: { total: 9 }, blue: { total: 3 } };

test("one field changes and the rest stay, in every collection", async () => {
  const { put } = await client();
  const changes = {
    "score-sheets": [{ red: { autoTips: 1 } }, { note: "x" }],
    "team-scouts": [{ gameData: { autoTips: 1 } }, { notes: "x" }],
    "match-scouts": [{ driverRating: 3 }, { comments: "x" }],
    plans: [{ strokes: [stroke("#ff0000")] }, { name: "x" }],
    "scheduled-matches": [{ remind: true }, { eventName: "x" }],
    competitions: [{ roster: { 7: {} } }, { name: "x" }],
    matches: [{ red: [1, 2], scouts: { red1: "Ana" } }, { result }],
    picks: [{ shortlistRank: 1 }, { note: "x" }],
    "pit-questions": [{}, { label: "x" }],
  };
  for (const name of collectionNames) {
    const [first, change] = changes[name];
    const read = await put(name, { ...fields, ...first });
    const saved = await put(name, { ...read, ...change });
    expect(Object.fromEntries(changedUnits(name, read, saved))).toEqual(change);
  }
});

test("strokes can be recoloured, copied and reordered with the ids that they were read with", async () => {
  const { put } = await client();
  const [red, green, blue] = ["#ff0000", "#00ff00", "#0000ff"];
  let plan = await put("plans", {
    name: "A",
    strokes: [red, green].map(stroke),
  });
  async function colorsAfter(edit, base) {
    plan = await put("plans", { ...plan, strokes: edit(plan.strokes), base });
    return plan.strokes.map(({ color }) => color);
  }
  expect(await colorsAfter(([a, b]) => [{ ...a, color: blue }, b])).toEqual([
    blue,
    green,
  ]);
  expect(await colorsAfter(([a, b]) => [b, a, b])).toEqual([
    green,
    blue,
    green,
  ]);
  expect(
    await colorsAfter(([a, b, c]) => [a, b, { ...c, color: red }], {
      strokes: plan.strokes,
    }),
  ).toEqual([green, blue, red]);
});

test("changed game data outlasts a second save of the same copy, and stays in its season", async () => {
  const { put, setSeason } = await client();
  const read = await put("team-scouts", {
    teamNumber: 7,
    gameData: { autoTips: 1 },
  });
  const mine = { ...read, gameData: { autoTips: 2 } };
  await put("team-scouts", mine);
  const saved = await put("team-scouts", { ...mine, notes: "Fast" });
  expect(saved.gameData).toEqual({ autoTips: 2 });

  const answers = { [saved.seasonId]: { autoTips: 3 } };
  const latest = await put("team-scouts", { ...saved, answers });
  await setSeason("decode-2025");
  expect((await put("team-scouts", latest)).answers).toEqual(answers);
});

test("a replay voids the result that is sent back with it, until another is entered", async () => {
  const { put, now } = await client();
  const played = await put("matches", { ...fields, result });
  const marked = await put("matches", { ...played, replayedAt: now() });
  const retimed = await put("matches", { ...marked, time: "15:00" });
  const second = { ...result, red: { total: 20 } };
  const replayed = await put("matches", { ...retimed, result: second });
  expect([played, marked, retimed, replayed].map(currentResult)).toEqual([
    result,
    undefined,
    undefined,
    second,
  ]);
});

test("a record with more answers than could ever be merged is refused from the start", async () => {
  const { send } = await client();
  const keyed = (length, value) =>
    Object.fromEntries(Array.from({ length }, (_, at) => [`k${at}`, value]));
  const answers = keyed(6, keyed(200, 1));
  expect((await send("team-scouts", { teamNumber: 7, answers })).status).toBe(
    413,
  );
});
