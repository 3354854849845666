import { expect, test } from "vitest";
import { bracket } from ".";

test("the bracket's own matches, given back with results, play it to its end", () => {
  const alliances = [1, 2, 3, 4].map((seed) => [seed, seed + 100]);
  const result = { red: { total: 9 }, blue: { total: 1 } };
  let played = [];
  for (let round = 0; round < 8; round++)
    played = bracket(alliances, played).map((match) => ({ ...match, result }));
  expect(played.map(({ number }) => number)).toEqual([1, 2, 3, 4, 5, 6]);
  const qualifications = played.map((match) => ({
    ...match,
    level: "qualification",
  }));
  expect(bracket(alliances, qualifications)).toHaveLength(2);
});
