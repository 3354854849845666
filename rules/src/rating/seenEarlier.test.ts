import { expect, test } from "vitest";
import { shippedSeasons } from "../season";
import { bestWithUs, forecast, rateTeams } from ".";

const [season] = shippedSeasons();
const match = {
  level: "qualification",
  number: 1,
  red: [1, 2],
  blue: [3, 4],
};
const result = { red: { total: 100 }, blue: { total: 10 } };
const earlier = [{ matches: [{ ...match, result }] }];

test("earlier competitions give the same scores before a line-up lists the teams", () => {
  const [unlisted, listed] = [[], [match]].map((matches) =>
    forecast(
      JSON.parse(JSON.stringify(rateTeams({ season, matches, earlier }))),
      match,
    ),
  );
  expect(unlisted.redWins).toBeGreaterThan(0.6);
  expect([unlisted.red, unlisted.blue]).toEqual([listed.red, listed.blue]);
});

test("teams seen only earlier have the same score with us before a line-up lists them", () => {
  const [unlisted, listed] = [[], [match]].map((matches) => {
    const input = { season, matches, earlier, ourTeam: 1 };
    return bestWithUs(input, rateTeams(input));
  });
  expect(unlisted.map(({ team }) => team)).toEqual([2, 3, 4]);
  expect(unlisted).toEqual(listed);
});
