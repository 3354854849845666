import { pushVarint, type ByteReader } from "./bytes";
import { HandoverError } from "./errors";

// A run of whole numbers, of known length, is written in the shortest of these ways.
// Any other mode is a radix: that many small values, several to a byte.
const [same, plain, steps] = [0, 1, 17];

export const zigzag = (value: number): number =>
  value < 0 ? -2 * value - 1 : 2 * value;
export const unzigzag = (value: number): number =>
  value % 2 ? -(value + 1) / 2 : value / 2;
const perByte = (radix: number): number => Math.floor(8 / Math.log2(radix));

export function writeIntegers(out: number[], values: readonly number[]): void {
  const [first] = values;
  if (first === undefined) return;
  if (values.every((value) => value === first)) {
    if (values.length > 1) out.push(same);
    return pushVarint(out, first);
  }
  const radix = values.reduce((a, b) => Math.max(a, b)) + 1;
  if (radix < steps) {
    out.push(radix);
    const size = perByte(radix);
    for (let at = 0; at < values.length; at += size)
      out.push(
        values
          .slice(at, at + size)
          .reduceRight((sum, value) => sum * radix + value),
      );
    return;
  }
  const [whole, stepped] = [[plain], [steps]];
  // Steps only rise. They wrap round at the radix, as event times do when the next entry starts.
  pushVarint(stepped, radix);
  values.forEach((value, at) => {
    pushVarint(whole, value);
    pushVarint(stepped, (value - (values[at - 1] ?? 0) + radix) % radix);
  });
  for (const byte of stepped.length < whole.length ? stepped : whole)
    out.push(byte);
}

export function readIntegers(reader: ByteReader, count: number): number[] {
  if (count === 0) return [];
  const mode = count === 1 ? same : reader.byte();
  if (mode === same) return new Array<number>(count).fill(reader.varint());
  if (mode > steps) throw new HandoverError("damaged");
  const values: number[] = [];
  const size = perByte(mode);
  const wrap = mode === steps ? reader.varint() : 1;
  if (wrap === 0) throw new HandoverError("damaged");
  for (let held = 0; values.length < count;) {
    if (mode === plain) values.push(reader.varint());
    else if (mode === steps)
      values.push((held = (held + reader.varint()) % wrap));
    else {
      held =
        values.length % size === 0 ? reader.byte() : Math.floor(held / mode);
      values.push(held % mode);
    }
  }
  return values;
}
