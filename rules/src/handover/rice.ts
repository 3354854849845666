import type { ByteReader } from "./bytes";
import { HandoverError } from "./errors";

// Rice coding suits the gaps between things that happen at random, such as taps. A value's low bits
// are written as they are, and the rest of it as that many ones and a zero.

const widest = 30;
export const riceLimit = 2 ** widest;

/** Each value must be below `riceLimit`. */
export function riceBytes(values: readonly number[]): number[] {
  const mean = values.reduce((a, b) => a + b) / values.length;
  const width = Math.floor(Math.log2(Math.max(1, mean)));
  const out = [width];
  let [byte, filled] = [0, 0];
  const put = (bit: number): void => {
    byte |= bit << filled;
    if (++filled < 8) return;
    out.push(byte);
    byte = filled = 0;
  };
  for (const value of values) {
    for (let place = 0; place < width; place++) put((value >> place) & 1);
    for (let rest = value >> width; rest > 0; rest--) put(1);
    put(0);
  }
  if (filled > 0) out.push(byte);
  return out;
}

/** Gives a function that reads the next value. */
export function riceReader(reader: ByteReader): () => number {
  const width = reader.byte();
  if (width > widest) throw new HandoverError("damaged");
  let [byte, left] = [0, 0];
  const bit = (): number => {
    if (left === 0) {
      byte = reader.byte();
      left = 8;
    }
    return (byte >> (8 - left--)) & 1;
  };
  return () => {
    let value = 0;
    for (let place = 0; place < width; place++) value |= bit() << place;
    while (bit()) value += 1 << width;
    return value;
  };
}
