import type { z } from "zod";
import { collectionOf, type CollectionName, type Records } from "../records";
import { fitsAsIs } from "./fitsAsIs";
import { isWritten } from "./units";
import { isFields, type Fields } from "./values";

// A newer release may add fields and options. A phone keeps them whole; a server refuses them.

/** Puts back into `parsed`, which a schema has just made, the keys that it dropped from `sent`. */
function restoreDroppedKeys(sent: unknown, parsed: unknown): void {
  if (sent === parsed) return;
  if (Array.isArray(sent) && Array.isArray(parsed))
    for (let at = 0; at < parsed.length; at++)
      restoreDroppedKeys(sent[at], parsed[at]);
  else if (isFields(sent) && isFields(parsed))
    for (const key in sent) {
      if (Object.hasOwn(parsed, key))
        restoreDroppedKeys(sent[key], parsed[key]);
      else if (sent[key] !== undefined && !(key in parsed))
        parsed[key] = sent[key];
    }
}

export function holdsData(value: unknown): boolean {
  return value != null && !(Array.isArray(value) && value.length === 0);
}

/** The path of the first value that a schema dropped from `sent`. */
export function firstDropped(
  sent: unknown,
  parsed: unknown,
): string[] | undefined {
  if (sent === parsed || typeof sent !== "object" || typeof parsed !== "object")
    return undefined;
  for (const [key, value] of Object.entries(sent ?? {})) {
    if (!holdsData(value)) continue;
    if (!parsed || !Object.hasOwn(parsed, key)) return [key];
    const deeper = firstDropped(value, (parsed as Fields)[key]);
    if (deeper) return [key, ...deeper];
  }
  return undefined;
}

/** Sets the value at `path`, in place, and returns the one that was there. */
function swap(data: unknown, path: PropertyKey[], value: unknown): unknown {
  type Node = Record<PropertyKey, unknown>;
  const parent = path
    .slice(0, -1)
    .reduce((node, key) => node[key] as Node, data as Node);
  const key = path[path.length - 1] ?? "";
  const before = parent[key];
  parent[key] = value;
  return before;
}

/** Checks all that the schema knows, and keeps the fields and options that it doesn't. */
export function parseKeepingUnknown<Parsed>(
  schema: z.ZodType<Parsed>,
  sent: unknown,
): z.ZodSafeParseResult<Parsed> {
  let result = schema.safeParse(sent);
  if (!result.success) {
    // Known options stand in for the unknown ones while the rest is checked.
    const known: unknown = JSON.parse(JSON.stringify(sent));
    const options: [PropertyKey[], unknown][] = [];
    for (const issue of result.error.issues) {
      if (issue.code !== "invalid_value") return result;
      const option = swap(known, issue.path, issue.values[0]);
      if (typeof option !== "string") return result;
      options.push([issue.path, option]);
    }
    result = schema.safeParse(known);
    if (!result.success) return result;
    for (const [path, option] of options) swap(result.data, path, option);
  }
  restoreDroppedKeys(sent, result.data);
  return result;
}

/** A write's fields without its instructions, and without those that are never stored. */
export function storedFieldsOf(name: CollectionName, write: Fields): Fields {
  const { shape } = collectionOf(name).schema as unknown as z.ZodObject;
  const isStored = (field: string): boolean =>
    Object.hasOwn(shape, field) || isWritten(name, field);
  return Object.keys(write).every(isStored)
    ? write
    : Object.fromEntries(
        Object.entries(write).filter(([field]) => isStored(field)),
      );
}

/** A record from a server or from storage, with whatever a newer release put in it. None if it is unreadable. */
export function readRecord<Name extends CollectionName>(
  name: Name,
  data: unknown,
): Records[Name] | undefined {
  if (!isFields(data)) return undefined;
  const { schema } = collectionOf(name);
  const read = fitsAsIs(schema, data)
    ? data
    : parseKeepingUnknown(schema, data).data;
  return read as Records[Name] | undefined;
}
