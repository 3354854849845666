import { expect, test } from "vitest";
import { parseDecimal, parseWholeNumber } from ".";

test.each(["1234", " 01234 ", "#1234", "１２３４", "\u00a01234\n"])(
  "%j is 1234",
  (typed) => expect(parseWholeNumber(typed)).toBe(1234),
);

test.each([
  "",
  " ",
  "-3",
  "1e3",
  "12.5",
  "1,234",
  "12 34",
  "0x10",
  "9".repeat(17),
])("%j is no whole number", (typed) =>
  expect(parseWholeNumber(typed)).toBeNaN(),
);

test("a decimal may have a point or a comma, but no thousands separator", () => {
  const typed = ["2.5", " 2,5 ", "-.5", "３.", "1,234", "1e3", ".", ""];
  expect(typed.map(parseDecimal)).toEqual([
    2.5,
    2.5,
    -0.5,
    3,
    NaN,
    NaN,
    NaN,
    NaN,
  ]);
});
