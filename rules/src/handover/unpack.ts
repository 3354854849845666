import { ByteReader, repeat } from "./bytes";
import { HandoverError, handoverLimits } from "./errors";
import { readIntegers, unzigzag } from "./integers";
import { readLetters } from "./letters";
import {
  kind,
  mostDecimals,
  vocabulary as latestWords,
  wordTag,
} from "./vocabulary";

function present<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new HandoverError("damaged");
  return value;
}

const hexPairs = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).padStart(2, "0"),
);

function readUuid(reader: ByteReader): string {
  return [4, 2, 2, 2, 6]
    .map((bytes) => repeat(bytes, () => hexPairs[reader.byte()]).join(""))
    .join("-");
}

/** Reads one run of values for each distinct label, then deals them back into the labels' order. */
function deal<Label>(
  labels: readonly Label[],
  read: (label: Label, count: number) => unknown[],
): unknown[] {
  const [first] = labels;
  if (first !== undefined && labels.every((label) => label === first))
    return read(first, labels.length);
  const counts = new Map<Label, number>();
  for (const label of labels) counts.set(label, (counts.get(label) ?? 0) + 1);
  const runs = new Map(
    [...counts].map(([label, count]) => [label, read(label, count).reverse()]),
  );
  return labels.map((label) => runs.get(label)?.pop());
}

/** The inverse of `pack`. A few bytes can claim any amount of data, so every claim is counted first. */
export function unpack(bytes: Uint8Array, vocabulary = latestWords): unknown {
  const reader = new ByteReader(bytes);
  const known = [...vocabulary];
  const left = {
    values: Number(handoverLimits.values),
    weight: Number(handoverLimits.weight),
  };
  let epoch: number | undefined;

  const spend = (budget: keyof typeof left, amount: number): void => {
    left[budget] -= amount;
    if (left[budget] < 0) throw new HandoverError("oversized");
  };

  const readWord = (): string => {
    const tag = reader.varint();
    if (tag >= wordTag.known) return present(known[tag - wordTag.known]);
    const word =
      tag === wordTag.plain
        ? readLetters(reader)
        : tag === wordTag.uuid
          ? readUuid(reader)
          : repeat(reader.varint(), () =>
              String.fromCharCode(reader.varint()),
            ).join("");
    known.push(word);
    return word;
  };

  const readPlaces = (choices: number, count: number): number[] =>
    choices > 1
      ? readIntegers(reader, count)
      : new Array<number>(count).fill(0);

  const readWords = (count: number): string[] => {
    const distinct = repeat(count > 1 ? reader.varint() : 1, readWord);
    const words =
      distinct.length === count
        ? distinct
        : readPlaces(distinct.length, count).map((place) =>
            present(distinct[place]),
          );
    for (const word of words) spend("weight", word.length);
    return words;
  };

  const readKeys = (): string[] => {
    const firsts = repeat(reader.varint(), readWord);
    return readIntegers(reader, firsts.length).flatMap((more, run) => {
      const first = present(firsts[run]);
      const next = vocabulary.indexOf(first) + 1;
      spend("weight", 10 * more);
      return [first, ...vocabulary.slice(next, next + more)];
    });
  };

  const readObjects = (count: number, depth: number): unknown[] => {
    const shapes = repeat(reader.varint(), readKeys).map((keys) => ({
      keys,
      // Copying one object is far quicker than building each from its keys.
      blank: Object.fromEntries<unknown>(keys.map((key) => [key, null])),
      uses: 0,
    }));
    const used = readPlaces(shapes.length, count).map((place) =>
      present(shapes[place]),
    );
    for (const shape of used) shape.uses += 1;
    const sizes = new Map<string, number>();
    for (const { keys, uses } of shapes)
      for (const key of keys) sizes.set(key, (sizes.get(key) ?? 0) + uses);
    const columns = new Map<string, { key: string; values: unknown[] }>();
    for (const [key, size] of sizes) {
      spend("weight", key.length * size);
      columns.set(key, { key, values: readColumn(size, depth + 1).reverse() });
    }
    const columnsOf = new Map(
      shapes.map((shape) => [
        shape,
        shape.keys.map((key) => present(columns.get(key))),
      ]),
    );
    return used.map((shape) => {
      const object = { ...shape.blank };
      for (const { key, values } of present(columnsOf.get(shape)))
        object[key] = values.pop();
      return object;
    });
  };

  const readRun = (each: number, count: number, depth: number): unknown[] => {
    if (each <= kind.true)
      return repeat(count, () =>
        each === kind.null ? null : each === kind.true,
      );
    if (each === kind.word) return readWords(count);
    if (each === kind.longNumber) return readWords(count).map(Number);
    if (each === kind.object) return readObjects(count, depth);
    if (each > kind.decimal + mostDecimals) throw new HandoverError("damaged");
    const numbers = readIntegers(reader, count);
    if (each === kind.list) {
      const items = readColumn(
        numbers.reduce((a, b) => a + b),
        depth + 1,
      );
      let at = 0;
      return numbers.map((length) => items.slice(at, (at += length)));
    }
    if (each !== kind.time) {
      const scale = 10 ** (each - kind.decimal);
      return scale === 1 ? numbers : numbers.map((value) => value / scale);
    }
    const times = numbers.map((value) => unzigzag(value) + (epoch ?? 0));
    epoch ??= times[0];
    return times.map((time) => new Date(time).toJSON());
  };

  const readColumn = (count: number, depth: number): unknown[] => {
    if (depth > handoverLimits.nesting) throw new HandoverError("oversized");
    spend("values", count);
    return deal(readIntegers(reader, count), (each, size) =>
      readRun(each, size, depth),
    );
  };

  const [data] = readColumn(1, 0);
  if (reader.position !== bytes.length) throw new HandoverError("damaged");
  return data;
}
