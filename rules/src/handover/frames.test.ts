import base45 from "base45";
import fc from "fast-check";
import { deflateSync } from "fflate";
import { create } from "qrcode";
import { expect, test } from "vitest";
import {
  createFrameReader,
  fromHandoverFile,
  fromQrFrames,
  HandoverError,
  toHandoverFile,
  toQrFrames,
} from ".";
import { scoutedEntries } from "../test/scoutedEntries";
import { compress } from "./bundle";
import { fromBase45, pushVarint, toBase45 } from "./bytes";
import { framesOf } from "./frames";
import { pack } from "./pack";
import { unpack } from "./unpack";
import version1 from "./version1.test.json";

const day = { "match-scouts": scoutedEntries(38) };
const frames = toQrFrames(day);
const versionOf = (text: string) =>
  create(text, { errorCorrectionLevel: "M" }).version;
const options = { seed: 6, numRuns: 400 };

function reasonOf(read: () => unknown) {
  try {
    read();
  } catch (error) {
    if (error instanceof HandoverError) return error.reason;
    throw error;
  }
}

test.each([1, 2, 3, 4, 5])(
  "an entry fits version 13, and a day 8 frames of version 17 (seed %i)",
  (seed) => {
    const one = toQrFrames({ "match-scouts": scoutedEntries(1, seed) });
    expect(one).toHaveLength(1);
    expect(versionOf(one[0]!)).toBeLessThanOrEqual(13);
    const all = toQrFrames({ "match-scouts": scoutedEntries(38, seed) });
    expect(all.length).toBeLessThanOrEqual(8);
    expect(Math.max(...all.map(versionOf))).toBeLessThanOrEqual(17);
  },
);

test("frames come back in any order with repeats, and so does a file", () => {
  expect(fromQrFrames([...frames, ...frames].reverse())).toEqual(day);
  expect(
    fromHandoverFile(`\uFEFF${toHandoverFile(day).replace(/\n/g, "\r\n")}`),
  ).toEqual(day);
});

test("a file's title, blank lines and footer are skipped, and are no hand-over alone", () => {
  const around = (text) =>
    `Saturday's scouting\n \n${text}\t\nSent from my phone`;
  expect(fromHandoverFile(around(toHandoverFile(day)))).toEqual(day);
  expect(reasonOf(() => fromHandoverFile(around("")))).toBe("foreign");
});

test("codes and a file written by version 1 are still read", () => {
  const { code, codes, file, records } = version1;
  expect(fromQrFrames(code)).toEqual({
    "match-scouts": records["match-scouts"].slice(0, 1),
  });
  expect(fromQrFrames(codes)).toEqual(records);
  expect(fromHandoverFile(file)).toEqual(records);
});

test("any record survives the round trip unchanged", () => {
  const leaf = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.uuid(),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
    fc.integer().map((value) => value / 1000),
    fc
      .date({
        min: new Date("0000-01-01"),
        max: new Date("9999-12-31"),
        noInvalidDate: true,
      })
      .map((date) => date.toISOString()),
    fc.string({ unit: fc.nat(65535).map((code) => String.fromCharCode(code)) }),
  );
  const record = fc.dictionary(
    fc.constantFrom("id", "t", "x", "__proto__"),
    fc.oneof(leaf, fc.array(leaf)),
  );
  fc.assert(
    fc.property(fc.array(record), (plans) => {
      expect(fromQrFrames(toQrFrames({ plans } as never))).toEqual({ plans });
    }),
    options,
  );
});

test("base45 agrees with the base45 package", () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(toBase45([...bytes])).toBe(base45.encode(bytes));
      expect(fromBase45(base45.encode(bytes))).toEqual(bytes);
    }),
    options,
  );
});

test("a changed character is always refused", () => {
  fc.assert(
    fc.property(
      fc.nat(frames[0]!.length - 1),
      fc.string({ maxLength: 2 }),
      (at, put) => {
        const changed =
          frames[0]!.slice(0, at) + put + frames[0]!.slice(at + 1);
        fc.pre(changed !== frames[0]);
        expect(
          reasonOf(() => fromQrFrames([changed, ...frames.slice(1)])),
        ).toBeDefined();
      },
    ),
    options,
  );
});

test("damage behind a right checksum never crashes the reader", () => {
  const small = { "match-scouts": scoutedEntries(2) };
  fc.assert(
    fc.property(fc.nat(), fc.nat(255), (at, byte) => {
      const [packed, compressed] = [pack(small), compress(small)];
      packed[at % packed.length] = compressed[at % compressed.length] = byte;
      expect(() => reasonOf(() => unpack(packed))).not.toThrow();
      expect(() =>
        reasonOf(() => fromQrFrames(framesOf(compressed))),
      ).not.toThrow();
    }),
    options,
  );
});

test("each refusal has its reason", () => {
  const other = toQrFrames({ "match-scouts": scoutedEntries(1, 9) });
  const claiming = (size: number, packed: Uint8Array) => {
    const head: number[] = [];
    pushVarint(head, size);
    return framesOf([...head, ...deflateSync(packed)]);
  };
  const hugeList = Uint8Array.of(5, 255, 255, 255, 127, 0, 0);
  const cases = {
    foreign: ["https://example.com"],
    newer: [frames[0]!.replace("RCT2", "RCT3")],
    incomplete: frames.slice(1),
    mixed: [...frames, ...other],
    workspace: other,
    oversized: claiming(hugeList.length, hugeList),
    damaged: claiming(100, new Uint8Array(1_000_000)),
  };
  for (const [reason, given] of Object.entries(cases))
    expect(
      reasonOf(() => fromQrFrames(given, day["match-scouts"][0]!.workspaceId)),
    ).toBe(reason);
});

test("the camera's reader keeps its progress through a glimpse of another hand-over", () => {
  const read = createFrameReader();
  for (const frame of frames.slice(1)) expect(read(frame).open).toBeUndefined();
  expect(
    read(toQrFrames({ "match-scouts": scoutedEntries(9, 7) })[0]!).open,
  ).toBeUndefined();
  expect(read(frames[0]!).open?.().records).toEqual(day);
});
