import { expect, test } from "vitest";
import { StorageError } from "../../device/storageError";
import { pillOf } from "./status";

const well = {
  connected: true,
  reachable: true,
  pending: 0,
  refused: 0,
  clashes: 0,
};
const failing = (status) => ({ failure: { status, message: "Why." } });
const full = { writeFailure: new StorageError("QuotaExceededError") };

test.each([
  ["Online · 0 pending", "", "good", {}],
  ["Online · 2 pending", "", "waiting", { pending: 2 }],
  ["Connecting · 0 pending", "", "waiting", { reachable: undefined }],
  [
    "Receiving 33% · 0 pending",
    "",
    "waiting",
    { receiving: { done: 500, left: 1000 } },
  ],
  ["Offline · 1 pending", "", "waiting", { pending: 1, connected: false }],
  [
    "Offline · 0 pending",
    "",
    "waiting",
    { reachable: false, ...failing(0), receiving: { done: 0 } },
  ],
  ["Server error · 1 pending", "", "bad", { pending: 1, ...failing(500) }],
  [
    "Server error · 0 pending",
    "",
    "bad",
    { reachable: false, ...failing(502) },
  ],
  ["Can't sync · 1 pending", "", "waiting", { pending: 1, ...failing(0) }],
  ["Update needed · 1 pending", "", "bad", { pending: 1, ...failing(426) }],
  ["Storage full · 0 pending", "", "bad", full],
  [
    "Storage error · 0 pending",
    "",
    "bad",
    { readFailure: new Error("locked") },
  ],
  ["1 clash · 0 pending", "", "waiting", { clashes: 1 }],
  ["Needs attention · 1 pending", "", "bad", { pending: 1, refused: 1 }],
  [
    "Offline · 3 pending",
    "Storage full · 2 clashes",
    "bad",
    { pending: 3, connected: false, clashes: 2, ...full },
  ],
  [
    "Access ended · 1 pending",
    "",
    "bad",
    { pending: 1, ended: "not_member", ...failing(403) },
  ],
])("the pill says %s %s", (line, also, tone, facts) =>
  expect(pillOf({ ...well, ...facts })).toEqual({
    line: line.replace(" pending", "\u00a0pending"),
    also,
    tone,
  }),
);
