import { readFileSync } from "node:fs";
import { contentsOf, currentCompetition } from "@toolbox/rules/competition";
import { expect } from "vitest";
import { migrateStorage } from "..";
import { ApiError } from "../../../api/errors";
import { memoryStorage, phoneOn } from "../../../sync/test/device";

export const fixture = (name) =>
  readFileSync(`fixtures/release-1/${name}`, "utf8");
const released = JSON.parse(fixture("phone.json"));
export const {
  user,
  workspaces: [workspace],
} = released["v1/account"];
const { seasonId } = workspace;
export const owner = `${user.id}/${workspace.id}`;
const under = (part) =>
  Object.entries(released).filter(([key]) =>
    key.startsWith(`v1/${owner}/${part}`),
  );
export const oldRecord = (name, found) =>
  under(`records/${name}/`)
    .map(([, record]) => record)
    .find(found);
export const [copyOfQ1, copyOfQ2] = [1, 2].map((number) =>
  oldRecord("scheduled-matches", ({ matchNumber }) => matchNumber === number),
);

export function oldStorage(more = {}) {
  const entries = Object.entries({ ...released, ...more });
  return memoryStorage(
    new Map(entries.map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

export function queued(order, name, record, change, base) {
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

export async function updatedPhone(storage, api = {}) {
  await migrateStorage(storage);
  return phoneOn(
    { workspace, join: () => ({ userId: user.id, api }) },
    { storage },
  );
}

export function apiOf({ captain, path }) {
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

export const today = ({ competitions, ...records }) =>
  contentsOf(
    { competitions, ...records },
    { seasonId, competitionId: currentCompetition(competitions, seasonId).id },
  );
export const unstamped = (records) =>
  Object.fromEntries(
    records.map(({ syncedAt, ...record }) => [record.id, record]),
  );

/** All of the fixture's work, what was unsent included. */
export function expectWhole(records) {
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
