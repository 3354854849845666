import { isFields, type Fields } from "../merge/values";
import { pushVarint } from "./bytes";
import { HandoverError, handoverLimits } from "./errors";
import { writeIntegers, zigzag } from "./integers";
import { packLetters, plainLetters } from "./letters";
import { kind, mostDecimals, vocabulary, wordTag } from "./vocabulary";

// JSON data is written column by column: all ids together, all event times together, and so on.
// Like values then sit side by side, where they pack and deflate far better than as text.

const uuid = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const isoTime = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const scales = Array.from({ length: mostDecimals + 1 }, (_, at) => 10 ** at);

function fits(value: number, places: number): boolean {
  const scale = scales[places] ?? NaN;
  const scaled = Math.round(value * scale);
  return (
    scaled >= 0 &&
    scaled < 2 ** 49 &&
    Object.is(Math.abs(scaled) / scale, value)
  );
}

function kindOf(value: unknown, places: number): number {
  if (typeof value === "boolean") return value ? kind.true : kind.false;
  if (typeof value === "number")
    return fits(value, places) ? kind.decimal + places : kind.longNumber;
  if (typeof value === "string")
    return isoTime.test(value) && new Date(value).toJSON() === value
      ? kind.time
      : kind.word;
  if (Array.isArray(value)) return kind.list;
  return isFields(value) ? kind.object : kind.null;
}

function placesFor(values: readonly unknown[]): number {
  let places = 0;
  for (const value of values) {
    if (typeof value !== "number" || !fits(value, mostDecimals)) continue;
    while (places < mostDecimals && !fits(value, places)) places++;
  }
  return places;
}

/** The distinct values in order of appearance, and each value's place among them. */
function indexed(values: readonly string[]): [string[], number[]] {
  const seen = new Map<string, number>();
  const places = values.map((value) => {
    const place = seen.get(value) ?? seen.size;
    if (place === seen.size) seen.set(value, place);
    return place;
  });
  return [[...seen.keys()], places];
}

/** The values by key, and each object's list of keys as JSON. */
function intoColumns(objects: Fields[]): {
  columns: Map<string, unknown[]>;
  shapeOfEach: string[];
} {
  const columns = new Map<string, unknown[]>();
  // Neighbours nearly always have the same keys, so the last object's are tried first.
  const last: { key: string; column: unknown[] }[] = [];
  let shape: string | undefined;
  const shapeOfEach = objects.map((object) => {
    let count = 0;
    for (const key in object) {
      const value = object[key];
      if (value === undefined) continue;
      if (last[count]?.key !== key) {
        const column = columns.get(key) ?? [];
        columns.set(key, column);
        last[count] = { key, column };
        shape = undefined;
      }
      last[count++]?.column.push(value);
    }
    if (count < last.length) [last.length, shape] = [count, undefined];
    return (shape ??= JSON.stringify(last.map(({ key }) => key)));
  });
  return { columns, shapeOfEach };
}

export function pack(data: unknown): Uint8Array {
  const out: number[] = [];
  const known = new Map(vocabulary.map((word, place) => [word, place]));
  let [valueCount, weight] = [0, 0];
  // Times are written as offsets from the first one.
  let epoch: number | undefined;

  const writeWord = (word: string): void => {
    const place = known.get(word);
    if (place !== undefined) return pushVarint(out, place + wordTag.known);
    known.set(word, known.size);
    if (uuid.test(word)) {
      out.push(
        wordTag.uuid,
        ...(word.match(/\w\w/g) ?? []).map((pair) => parseInt(pair, 16)),
      );
      return;
    }
    if (
      word.length <= 48 &&
      [...word].every((char) => plainLetters.includes(char))
    ) {
      out.push(wordTag.plain, ...packLetters(word));
      return;
    }
    out.push(wordTag.text);
    pushVarint(out, word.length);
    for (let at = 0; at < word.length; at++)
      pushVarint(out, word.charCodeAt(at));
  };

  const writeWords = (words: string[]): void => {
    for (const word of words) weight += word.length;
    const [distinct, places] = indexed(words);
    if (words.length > 1) pushVarint(out, distinct.length);
    distinct.forEach(writeWord);
    if (distinct.length > 1 && distinct.length < words.length)
      writeIntegers(out, places);
  };

  // Keys mostly follow the vocabulary's order, so they are written as runs: a word, and how many follow it.
  const writeKeys = (keys: string[]): void => {
    const runs: { first: string; more: number }[] = [];
    for (const key of keys) {
      const run = runs[runs.length - 1];
      if (
        run &&
        vocabulary[(known.get(run.first) ?? NaN) + run.more + 1] === key
      )
        run.more++;
      else runs.push({ first: key, more: 0 });
    }
    pushVarint(out, runs.length);
    for (const { first } of runs) writeWord(first);
    writeIntegers(
      out,
      runs.map(({ more }) => more),
    );
  };

  const writeObjects = (objects: Fields[], depth: number): void => {
    const { columns, shapeOfEach } = intoColumns(objects);
    for (const [key, { length }] of columns) weight += key.length * length;
    const [shapes, places] = indexed(shapeOfEach);
    pushVarint(out, shapes.length);
    for (const keys of shapes.map((shape) => JSON.parse(shape) as string[])) {
      writeKeys(keys);
    }
    if (shapes.length > 1) writeIntegers(out, places);
    for (const column of columns.values()) writeColumn(column, depth + 1);
  };

  const writeColumn = (values: unknown[], depth: number): void => {
    valueCount += values.length;
    if (depth > handoverLimits.nesting || valueCount > handoverLimits.values)
      throw new HandoverError("oversized");
    const places = placesFor(values);
    const kinds = values.map((value) => kindOf(value, places));
    writeIntegers(out, kinds);
    const present = new Set(kinds);
    for (const each of present) {
      const group =
        present.size === 1
          ? values
          : values.filter((_, at) => kinds[at] === each);
      if (each === kind.word) writeWords(group as string[]);
      else if (each === kind.longNumber)
        writeWords(
          group.map((value) => (Object.is(value, -0) ? "-0" : String(value))),
        );
      else if (each === kind.object) writeObjects(group as Fields[], depth);
      else if (each === kind.list) {
        writeIntegers(
          out,
          (group as unknown[][]).map((list) => list.length),
        );
        writeColumn(group.flat(), depth + 1);
      } else if (each === kind.time) {
        const times = (group as string[]).map((time) => Date.parse(time));
        writeIntegers(
          out,
          times.map((time) => zigzag(time - (epoch ?? 0))),
        );
        epoch ??= times[0];
      } else if (each >= kind.decimal)
        writeIntegers(
          out,
          (group as number[]).map((value) => Math.round(value * 10 ** places)),
        );
    }
  };

  writeColumn([data], 0);
  if (
    out.length > handoverLimits.unpackedBytes ||
    weight > handoverLimits.weight
  )
    throw new HandoverError("oversized");
  return Uint8Array.from(out);
}
