import fc from "fast-check";
import { create } from "qrcode";
import { expect, test } from "vitest";
import {
  createFrameReader,
  fromQrFrames,
  HandoverError,
  toQrFrames,
  withSpareFrames,
} from ".";
import { scoutedEntries } from "../test/scoutedEntries";
import { checksum, fromBase45, toBase45 } from "./bytes";
import { framesOf } from "./frames";
import { pieceAt } from "./spares";

const day = { "match-scouts": scoutedEntries(38) };
const needed = toQrFrames(day).length;
const loop = withSpareFrames(toQrFrames(day));
const options = { seed: 3, numRuns: 60 };

test("any 8 of a day's 16 codes open it, and each one counts as it is seen", () => {
  expect([needed, loop.length]).toEqual([8, 16]);
  const some = fc.shuffledSubarray(loop, { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(some, (codes) => {
      const steps = codes.map(createFrameReader());
      expect(steps.map(({ seen }) => seen.filter(Boolean).length)).toEqual([
        1, 2, 3, 4, 5, 6, 7, 8,
      ]);
      expect(steps.map(({ open }) => open?.().records)).toEqual([
        ...Array(7),
        day,
      ]);
      expect(() => fromQrFrames(codes.slice(1))).toThrow(/is missing/);
    }),
    options,
  );
  expect(fromQrFrames(loop.slice(3))).toEqual(day);
});

test("a spare that is wrong behind a right checksum is refused", () => {
  fc.assert(
    fc.property(fc.nat(400), fc.integer({ min: 1, max: 255 }), (at, flip) => {
      const body = [...fromBase45(loop[needed]!.slice(5)).slice(4)];
      body[at]! ^= flip;
      const wrong = `RCT2:${toBase45([...checksum(body), ...body])}`;
      expect(() => fromQrFrames([...loop.slice(0, needed - 1), wrong])).toThrow(
        HandoverError,
      );
    }),
    {
      ...options,
      examples: [0, 1, 2, 6].map((at): [number, number] => [at, 1]),
    },
  );
});

test.each([
  [1, 0],
  [2, 2],
  [240, 16],
  [255, 1],
  [300, 0],
])("%i full codes get %i spares, which are no denser", (total, spares) => {
  const all = withSpareFrames(
    framesOf(Array.from({ length: 473 * total }, (_, at) => at % 251)),
  );
  expect(all).toHaveLength(total + spares);
  const content = [{ data: all.at(-1)!, mode: "alphanumeric" as const }];
  expect(create(content, { errorCorrectionLevel: "M" }).version).toBe(17);
});

test("the highest spare makes up for a piece of the longest hand-over that has one", () => {
  const pieces = new Map<number, Uint8Array>(
    Array.from({ length: 255 }, (_, at) => [at, Uint8Array.of(at * at + 9, 0)]),
  );
  pieces.set(255, pieceAt(255, pieces, 2)).delete(3);
  expect(pieceAt(3, pieces, 2)).toEqual(Uint8Array.of(18, 0));
});
