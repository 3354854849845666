import { expect, test } from "vitest";
import { matchId } from "../records";
import { afterWrites, at, workspaceId } from "../test/writes";
import { writeForChange, writeForCopy } from ".";

const q1 = {
  competitionId: workspaceId,
  level: "qualification",
  number: 1,
  red: [1, 2],
  blue: [3, 4],
};
const after = (stored, ...writes) =>
  afterWrites("matches", stored, writes, { id: matchId(workspaceId, q1) });
const listed = after(undefined, { ...q1, updatedAt: at(0) });
const resultWith = (red, blue) => ({
  red: { total: 74, ...red },
  blue: { total: 58, ...blue },
});
const enter = (result, second, seen = listed) =>
  writeForChange("matches", seen, { result }, at(second));

const detailed = resultWith({ auto: 20, bonuses: ["a", "b"] });
const [early, late] = [enter(detailed, 1), enter(resultWith(), 2)];

test.each([
  ["only the totals", resultWith(), detailed],
  [
    "other details",
    resultWith({ bonuses: ["b", "a"] }, { foulPoints: 5 }),
    resultWith({ auto: 20, bonuses: ["b", "a"] }, { foulPoints: 5 }),
  ],
])(
  "a result entered again with %s keeps every detail, in either order, with no clash",
  (_, again, whole) => {
    const writes = [early, enter(again, 2)];
    const joined = after(listed, ...writes);
    expect([joined.result, joined.conflicts]).toEqual([whole, undefined]);
    expect(after(listed, writes[1], writes[0])).toEqual(joined);
    expect(after(joined, ...writes)).toEqual(joined);
  },
);

test.each([{ total: 47 }, { auto: 21 }, { bonuses: [] }])(
  "results that differ in %j clash",
  (red) => {
    expect(after(listed, early, enter(resultWith(red), 2))).toMatchObject({
      result: resultWith(red),
      conflicts: [{ value: detailed }],
    });
  },
);

test("a copy brings the joined details to a phone that has either account", () => {
  const joined = after(listed, early, late);
  for (const own of [early, late]) {
    const { result, conflicts } = after(listed, own, writeForCopy(joined));
    expect([result, conflicts]).toEqual([detailed, undefined]);
  }
});

test("details that someone took out on purpose stay out", () => {
  const joined = after(listed, early, late);
  const { result, conflicts } = after(
    joined,
    enter(resultWith(), 3, joined),
    early,
    writeForCopy(joined),
  );
  expect([result, conflicts]).toEqual([resultWith(), undefined]);
});
