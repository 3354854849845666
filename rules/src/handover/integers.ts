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
  for (let from = 0; from < values.length; from += size) {
    let byte = 0;
    for (let at = Math.min(from + size, values.length) - 1; at >= from; at--)
      byte = byte * radix + (values[at] ?? 0);
    out.push(byte);
  }
  return out;
}

function asVarints(head: number[], values: readonly number[] = []): number[] {
  const out: number[] = [];
  for (const value of head.concat(values)) pushVarint(out, value);
  return out;
}

const asRice = (head: number[], values: readonly number[]): number[] =>
  asVarints(head).concat(riceBytes(values));

/** Steps only rise. They wrap round at the radix, as event times do when the next entry starts. */
const gapsIn = (values: readonly number[], radix: number): number[] =>
  values.map((value, at) => (value - (values[at - 1] ?? 0) + radix) % radix);

type Way = (values: readonly number[]) => number[];

/** Trying every way on all of a backup's values would take most of its time. */
const sampleSize = 10_000;

function shortestWay(values: readonly number[]): Way {
  const least = values.reduce((a, b) => Math.min(a, b));
  const radix = values.reduce((a, b) => Math.max(a, b)) + 1;
  const inBytes: Way[] =
    radix < steps
      ? [(run) => asDigits(run, radix)]
      : [
          (run) => asVarints([plain], run),
          (run) => asVarints([steps, radix], gapsIn(run, radix)),
        ];
  const inBits: Way[] = [
    (run) =>
      asRice(
        [rice, least],
        run.map((value) => value - least),
      ),
    (run) => asRice([riceSteps, radix], gapsIn(run, radix)),
  ];
  const sample = values.slice(0, sampleSize);
  return (radix <= riceLimit ? [...inBytes, ...inBits] : inBytes)
    .map((way) => ({
      way,
      // Deflate finds repeats only in whole bytes, so bits have to be clearly shorter.
      cost: way(sample).length * (inBytes.includes(way) ? 0.9 : 1),
    }))
    .reduce((best, next) => (next.cost < best.cost ? next : best)).way;
}

export function writeIntegers(out: number[], values: readonly number[]): void {
  const [first] = values;
  if (first === undefined) return;
  if (values.every((value) => value === first)) {
    if (values.length > 1) out.push(same);
    return pushVarint(out, first);
  }
  for (const byte of shortestWay(values)(values)) out.push(byte);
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
