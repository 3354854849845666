import fc from "fast-check";
import { expect, test } from "vitest";
import {
  allSlices,
  bestWithUs,
  checkEntries,
  entryStats,
  forecast,
  forecastText,
  outlookOf,
  projectPlayoffs,
  rateTeams,
  ratingOf,
  recordables,
  shippedSeasons,
  watchSuggestions,
  type RatingInput,
} from "..";
import { periods } from "../clock";
import { pointsReader } from "./entryPoints";
import {
  entry,
  match,
  season,
  steadyEntries as entries,
  steadyMatches as matches,
} from "./test/small";

const rated = (input: Omit<RatingInput, "season">, team: number) =>
  ratingOf(rateTeams({ season, ...input }), team);

test.each([
  ["results alone", { matches }],
  ["scouting alone", { entries }],
  ["both", { matches, entries }],
  [
    "gaps in both",
    {
      matches: matches.slice(0, 8),
      entries: entries.filter((_, at) => at % 3),
    },
  ],
])("%s finds what each robot adds", (_, input) => {
  const { teams, hasData } = rateTeams({ season, ...input });
  expect(hasData).toBe(true);
  expect(teams.map(({ team }) => team)).toEqual([8, 7, 6, 5, 4, 3, 2, 1]);
  for (const { team, rating } of teams)
    expect(Math.abs(rating - 10 * team)).toBeLessThan(4);
});

test("with no data it says so, and lists the line-up's teams", () => {
  const next = match(1, [1, 2], [3, 4]);
  const ratings = rateTeams({
    season,
    matches: [next],
    earlier: [{ matches: [next] }],
  });
  expect(ratings.hasData).toBe(false);
  expect(ratings.teams).toHaveLength(4);
  expect(forecast(ratings, next)).toEqual({ red: 0, blue: 0, redWins: 0.5 });
});

test("a team that hasn't played is average, and the least certain", () => {
  const input = { matches: [...matches, match(15, [9, 1], [2, 3])] };
  expect(Math.abs(rated(input, 9).rating - 45)).toBeLessThan(2);
  expect(rated(input, 9).spread).toBeGreaterThan(2 * rated(input, 8).spread);
});

test("a forecast adds the robots up, and favours neither colour", () => {
  const ratings = rateTeams({ season, matches, entries });
  const said = forecast(ratings, { red: [8, 4], blue: [5, 3] });
  expect(Math.abs(said.red - 120)).toBeLessThan(5);
  expect(Math.abs(said.blue - 80)).toBeLessThan(5);
  expect(said.redWins).toBeGreaterThan(0.85);
  expect(forecast(ratings, { red: [5, 3], blue: [1, 4, 8] })).toEqual({
    red: said.blue,
    blue: said.red,
    redWins: expect.closeTo(1 - said.redWins, 6),
  });
});

test("a forecast is worded for our side", () => {
  const said = { red: 74, blue: 58, redWins: 0.68 };
  expect(forecastText(said, "red")).toBe("Likely win, 68%");
  expect(forecastText(said, "blue")).toBe("Likely loss, 32% to win");
  expect(forecastText(said)).toBe("Red favoured, 68%");
});

test("results correct a scout who counts low", () => {
  const low = entries.map(({ matchNumber, teamNumber }) =>
    entry(matchNumber, teamNumber, 7.5 * teamNumber),
  );
  expect(rated({ entries: low }, 8).rating).toBeLessThan(61);
  expect(rated({ matches, entries: low }, 8).rating).toBeGreaterThan(76);
});

test.each([900, 99_999, 0])("%i typed for 90 moves no rating far", (total) => {
  const wrong = [match(1, [1, 8], [2, 7], [total, 90]), ...matches.slice(1)];
  for (const team of [1, 2, 8])
    for (const scouted of [[], entries]) {
      const moved =
        rated({ matches: wrong, entries: scouted }, team).rating -
        rated({ matches, entries: scouted }, team).rating;
      expect(Math.abs(moved)).toBeLessThan(6);
    }
});

test("teams start from their earlier competitions, the latest most", () => {
  const next = [match(1, [1, 8], [2, 9])];
  const earlier = [{ matches, entries }];
  const before = rateTeams({ season, matches: next, earlier });
  expect(before.hasData).toBe(true);
  expect(before.teams.map(({ team }) => team)).toEqual([8, 9, 2, 1]);
  const rebuilt = {
    entries: [1, 2, 3, 4, 5].map((number) => entry(number, 1, 60)),
  };
  expect(
    rated({ matches: next, earlier: [...earlier, rebuilt] }, 1).rating,
  ).toBeGreaterThan(45);
});

test("a competition added to the same earlier list counts", () => {
  const earlier = [{ entries }];
  const input = { matches: [match(1, [1, 8], [2, 9])], earlier };
  const before = rated(input, 9);
  expect(rated(input, 9)).toEqual(before);
  earlier.push({ entries: [entry(1, 9, 100), entry(2, 9, 100)] });
  expect(rated(input, 9).rating).toBeGreaterThan(before.rating + 20);
});

test("what says nothing of the robots changes no rating", () => {
  const replayedAt = "2026-11-07T18:00:00Z";
  const before = "2026-11-07T17:00:00Z";
  const zero = {
    red: { total: 0, auto: 40 },
    blue: { total: 0 },
    disqualified: [8, 1],
  };
  const noise = {
    matches: [
      ...matches,
      { ...match(1, [1, 2], [3, 4], [500, 0]), level: "practice" as const },
      { ...match(1, [7, 8], [1, 2]), level: "playoff" as const, result: zero },
      { ...match(15, [1, 2], [3, 4], [300, 0]), deleted: true },
      {
        ...match(16, [1, 2], [3, 4], [300, 0]),
        replayedAt,
        fieldTimes: { result: before },
      },
    ],
    entries: [
      entry(16, 1, 200, { startedAt: before }),
      entry(1, 1, 200, { voided: true }),
      entry(1, 1, 200, { training: true }),
      entry(1, 1, 200, { deleted: true }),
    ],
  };
  expect(rateTeams({ season, ...noise })).toEqual(
    rateTeams({ season, matches }),
  );
});

test("an entry that was ended early isn't taken for the robot's whole match", () => {
  const cut = [entry(1, 8, 5, { endedAt: 40 })];
  expect(rated({ matches, entries: cut }, 8).rating).toBeGreaterThan(72);
  expect(rated({ matches, entries: cut }, 1).rating).toBeLessThan(15);
});

const team = fc.integer({ min: 1, max: 7 });
const number = fc.integer({ min: 1, max: 6 });
const points = fc.constantFrom(0, 1, 20, 75, 99_999);
const side = fc.record(
  {
    total: points,
    foulPoints: points,
    auto: points,
    bonuses: fc.subarray(["swarm"]),
  },
  { requiredKeys: ["total"] },
);
const anyMatch = fc
  .tuple(
    number,
    fc.uniqueArray(team, { maxLength: 6 }),
    fc.nat(3),
    fc.option(fc.record({ red: side, blue: side }), { nil: undefined }),
  )
  .map(([at, teams, cut, result]) => ({
    ...match(at, teams.slice(0, cut), teams.slice(cut)),
    result,
  }));
const anyEntry = fc
  .tuple(
    number,
    team,
    fc.constantFrom(0, 5, 50),
    fc.constantFrom("Ana", "Bo", undefined),
    fc.boolean(),
  )
  .map(([at, robot, made, scoutName, noShow]) =>
    entry(at, robot, made, { scoutName, noShow }),
  );

test("any records, in any order, give the same finite figures", () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(anyMatch, { selector: (one) => one.number, maxLength: 6 }),
      fc.array(anyEntry),
      fc.boolean(),
      (matches, entries, hasEarlier) => {
        const earlier = hasEarlier
          ? [{ matches: matches.slice(2), entries }]
          : undefined;
        const input = { season, matches, entries, earlier, ourTeam: 1 };
        const ratings = rateTeams(input);
        const reversed = {
          matches: [...matches].reverse(),
          entries: [...entries].reverse(),
        };
        expect(rateTeams({ ...input, ...reversed })).toEqual(ratings);
        const outlook = outlookOf(input, ratings);
        const answers = [
          ratings,
          bestWithUs(input, ratings),
          checkEntries(input, ratings),
          matches.length === 1 &&
            allSlices(projectPlayoffs(ratings, [[1], [2, 3]])),
          matches.map((one) => [
            forecast(ratings, one),
            outlook.auto(one.red),
            outlook.bonuses(one.blue),
            watchSuggestions({ ...input, ratings }, one),
          ]),
        ];
        JSON.stringify(answers, (key, value) => {
          if (typeof value === "number" && !Number.isFinite(value))
            expect.fail(`${key} is ${value}`);
          return value;
        });
        expect(ratings.teams.filter(({ rating }) => rating < 0)).toEqual([]);
      },
    ),
    { seed: 15, numRuns: 200 },
  );
});

test("the rating reads the same contribution as the averages do", () => {
  for (const game of shippedSeasons().flatMap((one) => [
    one,
    { ...one, actions: [] },
  ])) {
    const read = pointsReader(game);
    const event = fc.record({
      t: fc.nat(158),
      period: fc.constantFrom(...periods),
      key: fc.constantFrom(...recordables(game).map(({ key }) => key)),
      count: fc.integer({ min: 1, max: 3 }),
    });
    fc.assert(
      fc.property(fc.array(event, { maxLength: 30, size: "max" }), (events) => {
        const stats = entryStats(game, { events });
        expect(read({ matchNumber: 1, teamNumber: 1, events })).toMatchObject({
          points: stats.contribution,
          auto: stats.contributionIn.auto,
          given: stats.pointsGivenAway,
        });
      }),
      { seed: 15, numRuns: 50 },
    );
  }
});
