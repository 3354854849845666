import fc from "fast-check";
import { expect, test } from "vitest";
import { changedUnits, withUnits, writeForChange, writeForCopy } from ".";
import { limits } from "../records";
import { afterWrites, at } from "../test/writes";

const stroke = (width, points = [[0.5, 0.5]]) => ({
  color: "#ff5c5c",
  width,
  points,
});
const draw = (seen, strokes, second) =>
  writeForChange("plans", seen, { name: "A", strokes }, at(second));
const after = (plan, ...writes) => afterWrites("plans", plan, writes);
const widths = ({ strokes }) => strokes.map(({ width }) => width);
const plan = after(undefined, draw(undefined, [stroke(1), stroke(2)], 1));

test("two people each add a stroke, and each sends only their own", () => {
  const [mine, theirs] = [3, 4].map((width) =>
    draw(plan, [...plan.strokes, stroke(width)], width),
  );
  expect([widths(mine), mine.base]).toEqual([[3], { strokes: [] }]);
  const merged = after(plan, theirs, mine);
  expect(widths(merged).sort()).toEqual([1, 2, 3, 4]);
  expect(merged.conflicts).toBeUndefined();
});

test("an erased stroke stays erased through a retry, an old copy and a stale editor", () => {
  const add = draw(plan, [...plan.strokes, stroke(3)], 2);
  const three = after(plan, add);
  const erased = after(three, draw(three, three.strokes.slice(0, 1), 3));
  const stale = draw(three, [...three.strokes, stroke(4)], 4);
  expect(widths(after(erased, add, writeForCopy(three), stale))).toEqual([
    1, 4,
  ]);
});

test("a stroke that is put back on purpose returns to its place, once", () => {
  const erased = after(plan, draw(plan, plan.strokes.slice(1), 2));
  const back = after(
    erased,
    draw(erased, plan.strokes, 3),
    draw(erased, plan.strokes, 4),
  );
  expect(widths(back)).toEqual([1, 2]);
  expect(draw(back, plan.strokes, 5).base).toEqual({});
});

test("a draft of one stroke lies over a teammate's", () => {
  const draft = changedUnits("plans", plan, {
    ...plan,
    strokes: [...plan.strokes, stroke(3)],
  });
  const live = after(plan, draw(plan, plan.strokes.slice(1), 2));
  expect(widths(withUnits(live, draft))).toEqual([2, 3]);
});

test("a client that sends whole plans without ids reads back its own strokes, in order", () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.integer({ min: 1, max: 3 }))), (saves) => {
      let stored;
      for (const [second, sent] of saves.entries()) {
        const write = {
          name: "A",
          strokes: sent.map((width) => stroke(width)),
          updatedAt: at(second),
        };
        stored = after(stored, write, write);
        expect(widths(stored)).toEqual(sent);
      }
    }),
    { seed: 1 },
  );
});

test("a client that names all the strokes it saw, without ids, merges too", () => {
  const seen = [stroke(1), stroke(2)];
  const write = {
    name: "A",
    strokes: [stroke(1), stroke(5)],
    base: { strokes: seen },
    updatedAt: at(3),
  };
  const shared = after(plan, draw(plan, [...plan.strokes, stroke(3)], 9));
  expect(widths(after(shared, write, write))).toEqual([1, 5, 3]);
});

test("every phone ends with the same strokes in the same order", () => {
  const change = fc.tuple(
    fc.subarray(plan.strokes),
    fc.array(fc.integer({ min: 3, max: 9 }), { maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(change, { minLength: 1, maxLength: 4 }), (changes) => {
      const writes = changes.map(([kept, added], index) =>
        draw(
          plan,
          [...kept, ...added.map((width) => stroke(width))],
          index + 2,
        ),
      );
      const { strokes } = after(plan, ...writes);
      const copies = writes.map((write) => writeForCopy(after(plan, write)));
      for (const order of [[...writes].reverse(), copies.reverse()])
        expect(after(plan, ...order).strokes).toEqual(strokes);
    }),
    { seed: 1 },
  );
});

test("a plan at its limits can be saved, copied, cleared and drawn again", () => {
  const full = (x) =>
    Array.from({ length: limits.strokesPerPlan }, () =>
      stroke(
        4,
        Array(limits.pointsPerPlan / limits.strokesPerPlan).fill([x, 0.456]),
      ),
    );
  const first = after(undefined, draw(undefined, full(0.123), 1));
  const redrawn = after(first, draw(first, full(0.321), 2));
  const copied = after(first, writeForCopy(redrawn));
  expect(copied.strokes).toHaveLength(2000);
  expect(copied.strokes.every(({ points }) => points[0][0] === 0.321)).toBe(
    true,
  );
  expect(
    JSON.stringify(draw(redrawn, redrawn.strokes.slice(1), 3)).length,
  ).toBeLessThan(300);
}, 30_000);
