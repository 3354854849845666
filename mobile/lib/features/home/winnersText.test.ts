import { expect, test } from "vitest";
import { winnersText } from "./winnersText";

const afterBlueWins = (wins, red, blue) =>
  winnersText({
    contents: { competition: { alliances: [red, blue] } },
    matches: Array.from({ length: wins }, (_, at) => ({
      level: "playoff",
      number: at + 1,
      red,
      blue,
      result: { red: { total: 10 }, blue: { total: 20 } },
    })),
  });

test("the winners are named only once the final is decided", () => {
  expect(afterBlueWins(1, [1, 2], [3, 4])).toBeUndefined();
  expect(afterBlueWins(2, [1, 2], [3, 4])).toBe("3 and 4 won the event");
  expect(afterBlueWins(2, [1, 2, 5], [3, 4, 6])).toBe(
    "3, 4 and 6 won the event",
  );
});
