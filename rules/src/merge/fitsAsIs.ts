import { z } from "zod";
import { isFields } from "./values";

// Nearly every record that is read has been through its schema before, and most of its values also
// stand in other records. So the schema judges each distinct value once, and nothing is copied.

type Test = (value: unknown) => boolean;

/** How many values a field remembers, and the longest text among them. */
const [mostValues, longestText] = [200, 40];

function valueTest(schema: z.ZodType): Test {
  const passed = new Set<unknown>();
  return (value) => {
    if (passed.has(value)) return true;
    const { success, data } = schema.safeParse(value);
    if (!success) return false;
    if (typeof value === "object")
      return JSON.stringify(data) === JSON.stringify(value);
    if (data !== value) return false;
    if (passed.size < mostValues && String(value).length <= longestText)
      passed.add(value);
    return true;
  };
}

/** For a number that only has bounds: whatever lies between two that passed passes too. */
function rangeTest(schema: z.ZodType): Test {
  let [least, most] = [Infinity, -Infinity];
  return (value) => {
    if (typeof value !== "number") return false;
    if (value >= least && value <= most) return true;
    if (!schema.safeParse(value).success) return false;
    [least, most] = [Math.min(least, value), Math.max(most, value)];
    return true;
  };
}

function objectTest({ shape }: z.ZodObject): Test {
  const tests = new Map<string, { test: Test; isNeeded: boolean }>();
  for (const [key, field] of Object.entries<z.ZodType>(shape)) {
    const test = testFor(field);
    tests.set(key, { test, isNeeded: !test(undefined) });
  }
  const needed = [...tests.values()].filter(({ isNeeded }) => isNeeded).length;
  return (value) => {
    if (!isFields(value)) return false;
    let missing = needed;
    for (const key in value) {
      const field = tests.get(key);
      if (!field?.test(value[key])) return false;
      if (field.isNeeded) missing -= 1;
    }
    return missing === 0;
  };
}

function listTest(schema: z.ZodArray<z.ZodType>): Test {
  const itemFits = testFor(schema.element);
  const lengths = new Set<number>();
  return (value) => {
    if (!Array.isArray(value)) return false;
    if (!lengths.has(value.length)) {
      if (!schema.safeParse(value).success) return false;
      if (lengths.size < mostValues) lengths.add(value.length);
    }
    for (const item of value) if (!itemFits(item)) return false;
    return true;
  };
}

/** An object or list with a rule that spans its parts is judged whole, like a single value. */
function testFor(schema: z.ZodType): Test {
  const { type, checks = [] } = schema.def;
  const onlyChecks = (kind: RegExp): boolean =>
    checks.every((check) => kind.test(check._zod.def.check));
  if (type === "array" && onlyChecks(/_length$/))
    return listTest(schema as z.ZodArray<z.ZodType>);
  // A format, such as whole numbers, leaves gaps.
  if (type === "number" && onlyChecks(/_than$/) && !("format" in schema.def))
    return rangeTest(schema);
  if (checks.length > 0) return valueTest(schema);
  if (type === "object" && !(schema as z.ZodObject).def.catchall)
    return objectTest(schema as z.ZodObject);
  if (type !== "default") return valueTest(schema);
  const test = testFor((schema as z.ZodDefault<z.ZodType>).unwrap());
  return (value) => value !== undefined && test(value);
}

const tests = new WeakMap<z.ZodType, Test>();

/** True only if parsing `value` would succeed and change nothing. It is several times quicker than parsing. */
export function fitsAsIs<Parsed>(
  schema: z.ZodType<Parsed>,
  value: unknown,
): value is Parsed {
  let test = tests.get(schema);
  if (!test) tests.set(schema, (test = testFor(schema)));
  return test(value);
}
