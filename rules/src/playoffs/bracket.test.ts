import fc from "fast-check";
import { expect, test } from "vitest";
import { testOnEvents } from "../test/officialEvents";
import {
  bracket,
  bracketChanges,
  playoffSimulator,
  seedOf,
  wholeBracket,
} from ".";

const seeded = (count) =>
  Array.from({ length: count }, (_, index) => [index + 1, index + 101]);
const four = seeded(4);
const scores = { r: [9, 1], b: [1, 9], t: [5, 5] };
const ended = (match, letter) => ({
  ...match,
  level: "playoff",
  result: {
    red: { total: scores[letter][0] },
    blue: { total: scores[letter][1] },
  },
});
/** Plays the next match for each letter: red wins, blue wins or a tie. */
const play = (alliances, letters) =>
  [...letters].reduce((played, letter) => {
    const [next] = bracketChanges(alliances, played).add;
    return next ? [...played, ended(next, letter)] : played;
  }, []);
const line = ({ number, play, red, blue }) =>
  `M${number}${play ? `.${play}` : ""} ${red[0]}-${blue[0]}`;
const lines = (alliances, matches) =>
  bracket(alliances, matches).map(line).join(", ");

testOnEvents(
  "each official pairing follows from the results before it, and no other",
  (events) => {
    const withPlayoffs = events.filter(({ alliances }) => alliances);
    expect(withPlayoffs.length).toBeGreaterThan(0);
    for (const { code, alliances, matches } of withPlayoffs) {
      const playoffs = matches.filter(({ level }) => level === "playoff");
      const whole = (side) =>
        alliances.find((teams) => side.every((team) => teams.includes(team)));
      const official = playoffs.map(({ number, play, red, blue }) => ({
        number,
        play,
        red: whole(red),
        blue: whole(blue),
      }));
      for (const [index, pairing] of official.entries())
        expect(
          bracket(alliances, playoffs.slice(0, index)),
          code,
        ).toContainEqual(pairing);
      expect(bracket(alliances, [...matches].reverse()), code).toEqual(
        official,
      );
      const { result, red, blue } = playoffs.at(-1);
      expect(wholeBracket(alliances, matches).winner).toBe(
        seedOf(alliances, result.red.total > result.blue.total ? red : blue),
      );
    }
  },
);

test("before any result, only the first round is known and the rest say what they wait for", () => {
  expect(bracket(four, [])).toStrictEqual([
    { number: 1, red: [1, 101], blue: [4, 104] },
    { number: 2, red: [2, 102], blue: [3, 103] },
  ]);
  expect(
    wholeBracket(four, play(four, "b")).matches.map(
      ({ round, half, red, blue, ifNeeded }) =>
        `${round} ${half}: ${red.label}, ${blue.label}${ifNeeded ? "?" : ""}`,
    ),
  ).toEqual([
    "1 upper: Alliance 1, Alliance 4",
    "1 upper: Alliance 2, Alliance 3",
    "2 lower: Alliance 1, Loser of M2",
    "2 upper: Alliance 4, Winner of M2",
    "3 lower: Loser of M4, Winner of M3",
    "4 final: Winner of M4, Winner of M5",
    "4 final: Winner of M4, Winner of M5?",
  ]);
});

test("the final repeats in the same colours until a side has lost twice", () => {
  const two = seeded(2);
  expect(lines(two, play(two, "rr"))).toBe("M1 1-2, M2 1-2");
  expect(lines(two, play(two, "rtb"))).toBe("M1 1-2, M2 1-2, M2.2 1-2, M3 1-2");
  expect(lines(four, play(four, "rrrrrb"))).toMatch(/M6 1-2, M7 1-2$/);
  expect(wholeBracket(four, play(four, "rrrrrbb"))).toMatchObject({
    out: [3, 4, 1],
    winner: 2,
  });
  expect(wholeBracket(four, play(four, "rrrrrr")).matches).toHaveLength(6);
});

test("a tiebreaker decides its match even if nobody entered the tie", () => {
  const played = play(four, "tbr");
  expect(bracket(four, played.slice(1))).toEqual(bracket(four, played));
});

test("one disqualified team costs its alliance the match, and two sides' make a tie", () => {
  const winner = (letter, disqualified) => {
    const [match] = play(four, letter);
    return wholeBracket(four, [
      { ...match, result: { ...match.result, disqualified } },
    ]).matches[0].winner;
  };
  expect([winner("r", [101]), winner("t", [4]), winner("r", [1, 4])]).toEqual([
    "blue",
    "red",
    undefined,
  ]);
});

test("a result counts in swapped colours, but not once it is deleted or replayed", () => {
  const swapped = ended({ number: 1, red: [104], blue: [101, 1] }, "r");
  const first = (match) => wholeBracket(four, [match]).matches[0];
  expect(first(swapped)).toMatchObject({
    winner: "blue",
    plays: [{ result: { blue: { total: 9 } } }],
  });
  expect(first({ ...swapped, deleted: true }).winner).toBeUndefined();
  const replay = {
    replayedAt: "2027-01-09T15:00:00Z",
    fieldTimes: { result: "2027-01-09T14:00:00Z" },
  };
  expect(first({ ...swapped, ...replay }).winner).toBeUndefined();
});

test("a corrected result mends what follows, and results of the old pairings don't count", () => {
  const played = play(four, "rrrrr");
  played[0] = ended(played[0], "b");
  expect(lines(four, played)).toBe("M1 1-4, M2 2-3, M3 1-3, M4 4-2");
  const { add, replace, unreached } = bracketChanges(four, played);
  expect(add).toEqual([]);
  expect(
    replace.map(({ stored, pairing }) => [line(stored), line(pairing)]),
  ).toEqual([
    ["M3 4-3", "M3 1-3"],
    ["M4 1-2", "M4 4-2"],
  ]);
  expect(replace.map(({ result }) => result)).toEqual([undefined, undefined]);
  expect(unreached.map(line)).toEqual(["M5 2-4"]);
});

test("a corrected pick changes a match's teams and keeps its result", () => {
  const played = play(four, "rr");
  expect(
    bracketChanges([[1, 999], ...four.slice(1)], played).replace,
  ).toMatchObject([
    { pairing: { number: 1, red: [1, 999] }, result: played[0].result },
  ]);
});

test("a tie corrected to a win drops its tiebreaker", () => {
  const [tie, second] = play(four, "tb");
  expect(
    wholeBracket(four, [ended(tie, "r"), second]).matches[0],
  ).toMatchObject({ winner: "red", plays: [{ play: 1 }] });
});

test("there is no bracket for an odd number of alliances, or an empty one", () => {
  for (const alliances of [[], seeded(3), seeded(10), [[1], []]])
    expect(bracket(alliances, [])).toEqual([]);
});

test("however the matches go, all but the winner lose exactly twice, and a simulation agrees", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(2, 4, 6, 8),
      fc.array(fc.constantFrom("r", "b", "tr", "ttb"), {
        minLength: 15,
        maxLength: 15,
      }),
      fc.nat(15),
      (count, outcomes, known) => {
        const alliances = seeded(count);
        const played = play(alliances, outcomes.join(""));
        const { out, winner } = wholeBracket(alliances, played);
        const losers = played
          .filter(({ result }) => result.red.total !== result.blue.total)
          .map(
            ({ result, red, blue }) =>
              (result.red.total < result.blue.total ? red : blue)[0],
          );
        const losses = (seed) =>
          losers.filter((loser) => loser === seed).length;
        expect(out.map(losses)).toEqual(Array(count - 1).fill(2));
        expect(losses(winner)).toBeLessThan(2);
        const rest = outcomes.slice(known);
        const simulate = playoffSimulator(
          alliances,
          played.filter(({ number }) => number <= known),
        );
        expect(simulate(() => rest.shift().endsWith("r"))).toBe(winner);
      },
    ),
    { seed: 16, numRuns: 60 },
  );
});
