import { expect, test } from "vitest";
import { writeForCopy } from "../merge";
import { limits } from "../records";
import { afterWrites, at, send } from "../test/writes";
import { upgradeRecords } from ".";

test.each([
  [limits.recordBytes - 1000, "won"],
  [limits.recordBytes + 1000, "refused"],
])(
  "a 2,000-stroke plan that took %i bytes before its strokes had ids is %s",
  (bytes, outcome) => {
    const other = { id: "a", field: "name", value: "", at: at(0) };
    const old = {
      ...afterWrites("plans", undefined, [{ name: "A", updatedAt: at(1) }]),
      strokes: Array(2000).fill({ color: "#ffffff", width: 1, points: [] }),
      conflicts: [other],
    };
    other.value = "x".repeat(bytes - JSON.stringify(old).length);
    const [{ record }] = upgradeRecords([{ name: "plans", record: old }], {});
    expect(send("plans", undefined, writeForCopy(record)).outcome).toBe(
      outcome,
    );
  },
);
