import fc from "fast-check";
import { isDeepStrictEqual } from "node:util";
import { expect, test } from "vitest";
import { z } from "zod";
import { recordSchemas } from "../records";
import { scoutedEntries } from "../test/scoutedEntries";
import { fitsAsIs } from "./fitsAsIs";

const schema = recordSchemas["match-scouts"];
const entries = scoutedEntries(3);
const entry = entries[0]!;

test("a record fits as it is exactly when parsing it would change nothing", () => {
  for (const each of entries) expect(fitsAsIs(schema, each)).toBe(true);
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(
      ...Object.values(entry),
      ...Object.values(entry.events[0]!),
      ...[undefined, -1, 0, 1.5, 1000, 7201, NaN, [0.5, 0.5], [0.5, 2], {}],
      entry.id.toUpperCase(),
      "2027-01-09T10:00:00+01:00",
      "x".repeat(201),
      Array(2001).fill(entry.events[0]),
    ),
  );
  const path = fc.oneof(
    fc.tuple(
      fc.constant(-1),
      fc.constantFrom(...Object.keys(schema.shape), "newer"),
    ),
    fc.tuple(
      fc.nat(24),
      fc.constantFrom("t", "period", "key", "count", "constructor"),
    ),
  );
  fc.assert(
    fc.property(path, value, ([event, key], value) => {
      const changed = structuredClone(entry);
      const part = changed.events[event] ?? changed;
      if (value === undefined) Reflect.deleteProperty(part, key);
      else Reflect.set(part, key, value);
      const { data } = schema.safeParse(changed);
      expect(fitsAsIs(schema, changed)).toBe(isDeepStrictEqual(data, changed));
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test("a rule that spans a list or an object is asked every time", () => {
  const rising = z.array(z.number()).refine(([a = 0, b = 0]) => a < b);
  const range = z
    .object({ a: z.number(), b: z.number() })
    .refine(({ a, b }) => a < b);
  expect([fitsAsIs(rising, [1, 2]), fitsAsIs(rising, [2, 1])]).toEqual([
    true,
    false,
  ]);
  expect([
    fitsAsIs(range, { a: 1, b: 2 }),
    fitsAsIs(range, { a: 2, b: 2 }),
  ]).toEqual([true, false]);
});

test.each([
  [z.number().min(0).max(4), true],
  [z.int().min(0).max(4), false],
  [z.number().max(4).multipleOf(2), false],
])("a number between two that fit is still held to its rules", (schema, fits) =>
  expect([0, 4, 1.5, 5, NaN].map((value) => fitsAsIs(schema, value))).toEqual([
    true,
    true,
    fits,
    false,
    false,
  ]),
);
