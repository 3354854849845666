import { pushVarint, repeat, type ByteReader } from "./bytes";
import { HandoverError } from "./errors";
import { riceBytes, riceLimit, riceReader } from "./rice";

// A run of whole numbers, of known length, is written in the shortest of these ways.
// Any other mode is a radix: that many small values, several to a byte.
const [same, plain, steps, riceSteps, rice] = [0, 1, 17, 18, 19];

export const zigzag = (value: number): number =>
  value < 0 ? -2 * value - 1 : 2 * value;
export const unzigzag = (value: number): number =>
  value % 2 ? -(value + 1) / 2 : value / 2;
const perByte = (radix: number): number => Math.floor(8 / Math.log2(radix));

function asDigits(values: readonly number[], radix: number): number[] {
  const out = [radix];
  const size = perByte(radix);
  for (let at = 0; at < values.length; at += size)
    out.push(
      values
        .slice(at, at + size)
        .reduceRight((sum, value) => sum * radix + value),
    );
  return out;
}

function asVarints(head: number[], values: readonly number[] = []): number[] {
  const out: number[] = [];
  for (const value of head.concat(values)) pushVarint(out, value);
  return out;
}

const asRice = (head: number[], values: readonly number[]): number[] =>
  asVarints(head).concat(riceBytes(values));

const shorter = (a: number[], b: number[]): number[] =>
  b.length < a.length ? b : a;

export function writeIntegers(out: number[], values: readonly number[]): void {
  const [first] = values;
  if (first === undefined) return;
  if (values.every((value) => value === first)) {
    if (values.length > 1) out.push(same);
    return pushVarint(out, first);
  }
  const least = values.reduce((a, b) => Math.min(a, b));
  const radix = values.reduce((a, b) => Math.max(a, b)) + 1;
  // Steps only rise. They wrap round at the radix, as event times do when the next entry starts.
  const gaps = values.map(
    (value, at) => (value - (values[at - 1] ?? 0) + radix) % radix,
  );
  let bytes =
    radix < steps
      ? asDigits(values, radix)
      : shorter(asVarints([plain], values), asVarints([steps, radix], gaps));
  if (radix <= riceLimit) {
    const bits = shorter(
      asRice(
        [rice, least],
        values.map((value) => value - least),
      ),
      asRice([riceSteps, radix], gaps),
    );
    // Deflate finds repeats only in whole bytes, so bits have to be clearly shorter.
    if (bits.length < 0.9 * bytes.length) bytes = bits;
  }
  for (const byte of bytes) out.push(byte);
}

/** Gives a function that reads the next value of a run. */
function readerFor(mode: number, reader: ByteReader): () => number {
  const varint = (): number => reader.varint();
  if (mode === plain) return varint;
  let [held, done] = [0, 0];
  if (mode < steps) {
    const size = perByte(mode);
    return () => {
      held = done++ % size === 0 ? reader.byte() : Math.floor(held / mode);
      return held % mode;
    };
  }
  if (mode === rice) {
    const [least, next] = [varint(), riceReader(reader)];
    return () => least + next();
  }
  const wrap = varint();
  if (mode > rice || wrap === 0) throw new HandoverError("damaged");
  const gap = mode === steps ? varint : riceReader(reader);
  return () => (held = (held + gap()) % wrap);
}

export function readIntegers(reader: ByteReader, count: number): number[] {
  if (count === 0) return [];
  const mode = count === 1 ? same : reader.byte();
  return mode === same
    ? new Array<number>(count).fill(reader.varint())
    : repeat(count, readerFor(mode, reader));
}
