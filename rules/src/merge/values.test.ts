import fc from "fast-check";
import { expect, test } from "vitest";
import { canonical, sameValue } from "./values";

test("two values are the same exactly when their canonical texts are", () => {
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 2 },
      fc.constantFrom(undefined, null, 0, "0"),
      fc.array(tie("value"), { maxLength: 1 }),
      fc.dictionary(fc.constantFrom("0", "a", "__proto__"), tie("value"), {
        maxKeys: 2,
      }),
    ),
  }));
  const values = fc.sample(value, { seed: 1, numRuns: 300 });
  const texts = values.map(canonical);
  for (const [at, one] of values.entries())
    expect(values.map((other) => sameValue(one, other))).toEqual(
      texts.map((text) => text === texts[at]),
    );
});
