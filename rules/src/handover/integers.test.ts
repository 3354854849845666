import { expect, test } from "vitest";
import { ByteReader } from "./bytes";
import { readIntegers, writeIntegers } from "./integers";

test.each([3, 1000, 2 ** 30 - 1, 2 ** 48])(
  "a long run comes back whole and short, though only its end has values up to %i",
  (most) => {
    const values = Array.from({ length: 20_001 }, (_, at) =>
      at < 15_000 ? at % 2 : most - (at % 3),
    );
    const out: number[] = [];
    writeIntegers(out, values);
    const reader = new ByteReader(Uint8Array.from(out));
    expect(readIntegers(reader, values.length)).toEqual(values);
    expect(out.length).toBeLessThan(8 * values.length);
  },
);
