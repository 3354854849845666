import { expect, test } from "vitest";
import { memoryStorage, phoneOn } from "./test/device";
import { fakeServer } from "./test/fakeApi";
// Keys and values as the first release stored them. Never edit it: later releases must open it.
import version1 from "./test/version1.json";

const listed = ({ records }) =>
  Object.fromEntries(
    Object.entries(records).map(([name, byId]) => [
      name,
      [...byId.values()].sort((a, b) => a.matchNumber - b.matchNumber),
    ]),
  );

test("version 1 data opens whole, and all of it reaches a server", async () => {
  const entries = Object.entries(version1);
  const userId = entries[0][0].split("/")[1];
  const storage = memoryStorage(
    new Map(entries.map(([key, value]) => [key, JSON.stringify(value)])),
  );
  const server = fakeServer();
  server.admit(userId);
  const phone = await phoneOn(server, {
    userId,
    storage,
    api: server.client(userId),
  });
  const records = {
    "score-sheets": [{ red: { autoTips: 1 } }],
    "team-scouts": [
      {
        notes: "Fast",
        conflicts: [{ value: "Slow" }],
        photoUrl: expect.any(String),
      },
    ],
    "match-scouts": [1, 2, 3].map((matchNumber) => ({
      matchNumber,
      events: [{ t: 3, key: "leave" }],
    })),
    plans: [{ name: "Plan B", strokes: [{ points: [[0.1, 0.2]] }] }],
    "scheduled-matches": [{ matchNumber: 5, deleted: true }],
    competitions: [{ name: "Qualifier" }],
  };
  expect(listed(phone.state())).toMatchObject(records);
  const { queue } = phone.state();
  expect(queue).toMatchObject([
    { name: "plans", problem: "Full." },
    { name: "match-scouts" },
    { name: "team-scouts", kind: "write" },
    { kind: "photo" },
    { write: { copy: true } },
  ]);

  // The server is empty, as after a restore.
  server.backUp()();
  await phone.engine.retry(queue[0].key);
  await phone.engine.sync();
  await phone.engine.sync();
  const other = await phoneOn(server);
  await other.engine.sync();
  expect(listed(other.state())).toMatchObject(records);
  expect(server.photos()).toEqual([queue[3].photoId]);
});
