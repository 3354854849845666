import { describe, expect, test } from "vitest";
import {
  bestWithUs,
  outlookOf,
  rateTeams,
  resultQuestions,
  tellApart,
  type RatingInput,
} from ".";
import type { Side } from "../records";
import { simulateCompetition, simulateCrew } from "../simulation";
import type { Entry } from "../stats";
import {
  entry,
  match,
  season,
  steadyEntries as entries,
  steadyMatches as matches,
  taps,
} from "./test/small";
import { crewOf } from "./test/trials";

describe("an alliance's outlook", () => {
  const event = simulateCompetition({ season, pace: 14, rounds: 8 });
  const scouted = simulateCrew(event, crewOf(4, 1));
  const order = rateTeams({ ...event, entries: scouted }).teams.map(
    ({ team }) => team,
  );
  const [strong, weak] = [order.slice(0, 2), order.slice(-2)];
  const outlook = (input: RatingInput) => outlookOf(input, rateTeams(input));
  const untallied = ({ tiebreaks, ...side }: Side) => side;
  const flagsOnly = event.matches.map(({ result, ...rest }) => ({
    ...rest,
    result: { red: untallied(result!.red), blue: untallied(result!.blue) },
  }));

  test.each([
    ["whole results", { matches: event.matches }],
    ["results without tiebreaks", { matches: flagsOnly }],
    ["scouting alone", { entries: scouted }],
  ])("follows its robots, from %s", (_, known) => {
    const { bonuses, auto } = outlook({ season, ...known });
    const [, easier, harder] = bonuses(strong);
    expect(easier).toMatchObject({ needs: "4 tips", leastScore: 80 });
    expect(easier!.text).toMatch(/^Pollinator 1 \d\d%: needs 4 tips/);
    expect(easier!.chance).toBeGreaterThan(0.8);
    expect(harder!.chance).toBeLessThan(easier!.chance!);
    expect(bonuses(weak)[1]!.chance).toBeLessThan(0.1);
    expect(auto(strong)).toBeGreaterThan(2 * auto(weak)!);
  });

  test("has no figure that nothing has shown", () => {
    const { auto, bonuses } = outlook({ season, matches });
    expect(auto([1, 2])).toBeUndefined();
    expect(bonuses([1, 2])[1]).toMatchObject({
      chance: undefined,
      text: "Pollinator 1: needs 4 tips",
    });
    expect(
      outlook({ ...event, tier: "championship" }).bonuses(strong)[0],
    ).toMatchObject({
      chance: undefined,
      text: "Swarm: threshold not announced",
    });
  });
});

describe("a typed result", () => {
  const next = match(15, [1, 2], [7, 8]);
  const reasons = (
    red: Side,
    total = 150,
    known: Partial<RatingInput> = { matches },
  ) =>
    resultQuestions({ season, ...known }, next, { red, blue: { total } }).map(
      ({ reason }) => reason,
    );

  test.each([
    [{ total: 20, foulPoints: 25 }, "Red has 25 foul points in a total of 20."],
    [
      { total: 20, foulPoints: 7 },
      "Red can't have 7 foul points: no fouls add up to that.",
    ],
    [
      { total: 20, foulPoints: 5, auto: 16 },
      "Red has 16 points in auto, but scored 15 in all.",
    ],
    [
      { total: 30, tiebreaks: { tips: 2 } },
      "Red scored 30, which is too few for “Tips: 2”.",
    ],
    [
      { total: 30, bonuses: ["pollinator1"] },
      "Red needs 80 points for Pollinator 1, but scored 30.",
    ],
    [
      { total: 150, bonuses: ["pollinator2"] },
      "Red can't have Pollinator 2 without Pollinator 1.",
    ],
    [
      { total: 90, bonuses: [], tiebreaks: { tips: 4 } },
      "Red has 4 tips, so it must have Pollinator 1.",
    ],
    [{ total: NaN }, "Red needs whole numbers from 0 to 99999."],
  ])("%j is impossible", (red, reason) => {
    expect(reasons(red, 150, {})).toEqual([reason]);
  });

  test("is questioned for a digit too many or too few, but not for a good or bad match", () => {
    expect(reasons({ total: 180 })).toEqual([
      expect.stringMatching(
        /^Red was forecast to score about 3\d. Is 180 right\?$/,
      ),
    ]);
    expect(reasons({ total: 18 }, 15)).toEqual([
      expect.stringContaining("Is 15 right?"),
    ]);
    expect(reasons({ total: 18 }, 80)).toEqual([]);
    expect(reasons({ total: 55 })).toEqual([]);
    expect(reasons({ total: 180, foulPoints: 150 })).toEqual([]);
    expect(reasons({ total: 180 }, 150, {})).toEqual([]);
  });

  test("is believed when scouting agrees, and not when it was only saved before", () => {
    const seen = [entry(15, 1, 90), entry(15, 2, 85)];
    expect(reasons({ total: 180 }, 150, { matches, entries: seen })).toEqual(
      [],
    );
    const saved = [...matches, match(15, [1, 2], [7, 8], [180, 150])];
    expect(reasons({ total: 180 }, 150, { matches: saved })).toHaveLength(1);
  });

  test("is judged, as the day's first, only where all of an alliance's robots were watched", () => {
    const seen = [entry(15, 1, 3), entry(15, 2, 3)];
    expect(reasons({ total: 180 }, 120, { entries: seen.slice(1) })).toEqual(
      [],
    );
    expect(reasons({ total: 180 }, 120, { entries: seen })).toEqual([
      expect.stringContaining("Is 180 right?"),
    ]);
  });

  test("is questioned when the colours look swapped", () => {
    expect(reasons({ total: 150 }, 30)).toEqual([
      expect.stringContaining("swapped"),
    ]);
  });

  test("may be 0 for a disqualified alliance", () => {
    const result = {
      red: { total: 30 },
      blue: { total: 0, auto: 40 },
      disqualified: [7],
    };
    expect(
      resultQuestions(
        { season, matches },
        { ...next, level: "playoff" },
        result,
      ),
    ).toEqual([]);
  });
});

test("teams are told apart only as far as the data goes", () => {
  const early = rateTeams({ season, matches: matches.slice(0, 2) });
  expect(tellApart(early, [8, 1])).toMatchObject({
    clear: false,
    text: "The data can't tell 1 and 8 apart.",
  });
  const late = rateTeams({
    season,
    matches,
    entries: [...entries, entry(20, 9, 20)],
  });
  expect(tellApart(late, [2, 8, 9]).text).toBe(
    "8 is clearly ahead of 9 and 2. The data can't tell 9 and 2 apart.",
  );
});

test("of equal scorers, the best with us neither stops, fouls nor needs our side", () => {
  const habits: Record<number, Entry["events"]> = {
    1: [],
    2: [],
    3: taps("stopped", 1, 100),
    4: taps("majorFoul"),
    5: [],
  };
  const input = {
    season,
    ourTeam: 1,
    entries: [1, 2, 3, 4, 5].flatMap((team) =>
      [1, 2, 3].map((number) =>
        entry(number, team, 30, {
          events: [...taps("hit", 4, 10), ...habits[team]!],
        }),
      ),
    ),
    pitAnswers: (team: number) => ({
      autoStart: team <= 2 ? "Rear" : "Audience",
    }),
  };
  const best = bestWithUs(input, rateTeams(input));
  expect(best.map(({ team, reason }) => `${team}: ${reason}`)).toEqual([
    "5: Adds about 40 points · No stops in 3 matches",
    "2: Adds about 40 points · Both autos start left · No stops in 3 matches",
    "3: Adds about 40 points · Stopped in Q1, Q2, Q3",
    "4: Adds about 40 points · Gives away about 12 in fouls · No stops in 3 matches",
  ]);
  expect(best[0]!.score - best[1]!.score).toBeCloseTo(5);
});
