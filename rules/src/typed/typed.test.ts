import { expect, test } from "vitest";
import { parseWholeNumber } from ".";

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
