import { v5 } from "uuid";

export type Fields = Record<string, unknown>;

export function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** JSON in which equal values are equal text, whatever their key order. Absent and null are one. */
export function canonical(value: unknown): string {
  return JSON.stringify(value ?? null, (_key, child: unknown) =>
    isFields(child)
      ? Object.fromEntries(
          Object.entries(child).sort(([a], [b]) => (a < b ? -1 : 1)),
        )
      : child,
  );
}

export function child(value: unknown, key: string): unknown {
  return isFields(value) && Object.hasOwn(value, key) ? value[key] : undefined;
}

function sameJson(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (Array.isArray(a) && Array.isArray(b))
    return (
      a.length === b.length && a.every((item, at) => sameValue(item, b[at]))
    );
  if (!isFields(a) || !isFields(b)) return false;
  for (const key in a) if (!sameJson(a[key], child(b, key))) return false;
  for (const key in b)
    if (b[key] !== undefined && !Object.hasOwn(a, key)) return false;
  return true;
}

/** Whether two values have the same `canonical` text, without writing it. */
export function sameValue(a: unknown, b: unknown): boolean {
  return sameJson(a ?? null, b ?? null);
}

/** Names one value of one field at one time, the same on every device. */
export function versionId(field: string, at: string, value: unknown): string {
  const name = new TextEncoder().encode(`${field}\n${at}\n${canonical(value)}`);
  return v5(name, v5.URL).slice(-12);
}

export function definedFields<Held extends Fields>(fields: Held): Held {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Held;
}

/** The named fields that have a value. */
export function onlyFields(fields: Fields, names: readonly string[]): Fields {
  return definedFields(
    Object.fromEntries(names.map((name) => [name, fields[name]])),
  );
}
