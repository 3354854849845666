import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  crewKey,
  drivingMatches,
  jobOf,
  longestShift,
  planRota,
  rotaProblems,
  shortestBreak,
  stationOfScout,
  withScoutAt,
} from ".";
import { stations, teamAt } from "../lineup";
import { match, season } from "../rating/test/small";
import { drawLineup } from "../simulation/lineup";
import { seededRandom } from "../simulation/random";
import { whomToWatch } from "../watching";

const names = ["Ana", "Ben", "Cal", "Dee", "Eli", "Fay", "Gus", "Hal"];
const ourTeam = 1;
const crewOf = (size, drivers = 0) =>
  names.slice(0, size).map((name, at) => ({ name, drives: at < drivers }));
const lineup = (teams = 28, seed = 1) =>
  drawLineup(
    Array.from({ length: teams }, (_, at) => at + 1),
    5,
    seededRandom(seed),
  );

function withRota(matches, crew, from?) {
  const rota = planRota({ season, matches, crew, ourTeam }, from);
  return matches.map((one) => ({
    ...one,
    scouts: rota.get(one) ?? one.scouts,
  }));
}
/** A character for each match: "x" on duty, "." off. */
const dayOf = (matches, name) =>
  matches.map((one) => (stationOfScout(one, name) ? "x" : ".")).join("");
const shareOf = (matches, name) =>
  dayOf(matches, name).replaceAll(".", "").length;
const onDuty = ({ scouts }) => Object.values(scouts);
const watchedIn = (one) =>
  onDuty(one).map((name) => teamAt(one, stationOfScout(one, name)));

const lineups = fc
  .tuple(fc.integer({ min: 6, max: 30 }), fc.nat(1000))
  .map(([teams, seed]) => lineup(teams, seed));
const sizes = fc.integer({ min: 1, max: 8 });
const holds = (property) => fc.assert(property, { seed: 18, numRuns: 40 });

describe("any rota", () => {
  test("gives each person one robot at most, breaks, and none to the drive team around our matches", () =>
    holds(
      fc.property(lineups, sizes, fc.nat(4), (matches, size, drivers) => {
        const crew = crewOf(size, drivers);
        const planned = withRota(matches, crew);
        expect(rotaProblems(planned, 0, crew, ourTeam).size).toBe(0);
        for (const { name, drives } of crew) {
          const day = dayOf(planned, name);
          expect(day).not.toContain("x".repeat(longestShift + 1));
          expect(day).not.toContain("x.x");
          matches.forEach(({ red, blue }, at) => {
            if (drives && [...red, ...blue].includes(ourTeam))
              expect(day.slice(Math.max(0, at - 2), at + 2)).not.toContain("x");
          });
        }
        // No more than one scout at a time is on a break that leaves a robot unwatched.
        for (const one of planned)
          expect(onDuty(one).length).toBeGreaterThanOrEqual(
            Math.min(4, size - drivers - 1),
          );
      }),
    ));

  test("shares the matches evenly among those who don't drive", () =>
    holds(
      fc.property(lineups, sizes, fc.nat(4), (matches, size, drivers) => {
        const planned = withRota(matches, crewOf(size, drivers));
        const shares = names
          .slice(drivers, size)
          .map((name) => shareOf(planned, name));
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(
          shortestBreak,
        );
      }),
    ));

  test("redone for another crew, keeps what came before and counts the shifts under way", () =>
    holds(
      fc.property(
        lineups,
        sizes,
        sizes,
        fc.nat(),
        (matches, before, after, at) => {
          const from = at % matches.length;
          const first = withRota(matches, crewOf(before));
          const second = withRota(first, crewOf(after), first[from]);
          expect(second.slice(0, from)).toEqual(first.slice(0, from));
          expect(rotaProblems(second, from, crewOf(after), ourTeam).size).toBe(
            0,
          );
          for (const name of names)
            expect(dayOf(second, name)).not.toContain(
              "x".repeat(longestShift + 1),
            );
        },
      ),
    ));
});

describe("a rota for 28 teams", () => {
  const matches = lineup();

  test.each([1, 2, 3])(
    "starts a crew of %i on the robots that whomToWatch names",
    (size) => {
      const [first] = withRota(matches, crewOf(size));
      expect(watchedIn(first).sort()).toEqual(
        whomToWatch({ season, matches, ourTeam }, matches[0], size).sort(),
      );
    },
  );

  test("lets a lone scout see every team, in spite of breaks", () => {
    const planned = withRota(matches, crewOf(1));
    expect(dayOf(planned, "Ana")).toBe("xxxxxxxx..".repeat(3) + "xxxxx");
    expect(new Set(planned.flatMap(watchedIn)).size).toBe(28);
  });

  test("spreads two scouts' looks over the teams", () => {
    const looks = withRota(matches, crewOf(2)).flatMap(watchedIn);
    for (let team = 1; team <= 28; team++)
      expect([1, 2, 3]).toContain(looks.filter((one) => one === team).length);
  });

  test("varies who shares an alliance", () => {
    const mates = withRota(matches, crewOf(5))
      .slice(0, 10)
      .flatMap(({ scouts }) => [
        [scouts.red1, scouts.red2],
        [scouts.blue1, scouts.blue2],
      ])
      .filter((pair) => pair.includes("Ana"));
    expect(new Set(mates.flat()).size).toBe(5);
  });

  test("takes lunch as a break, and leaves practice matches out", () => {
    const timed = matches.map((one, at) => ({
      ...one,
      time: `${at < 7 ? 11 : 13}:${10 + at}`,
    }));
    const practice = { ...matches[0], level: "practice" };
    expect(dayOf(withRota([practice, ...timed], crewOf(1)), "Ana")).toMatch(
      /^\.x{15}\.\.x/,
    );
  });

  test("needs no crew and no team number", () => {
    expect(withRota(matches, []).flatMap(onDuty)).toEqual([]);
    expect(drivingMatches(matches).size).toBe(0);
  });
});

describe("cells", () => {
  const one = {
    ...match(1, [1, 2], [3, 4]),
    scouts: { red1: "Ana", blue2: "Ben" },
  };
  const [red1, red2] = stations;

  test("a scout who is put on another robot swaps or moves", () => {
    expect(withScoutAt(one, red1, "Ben")).toEqual({
      red1: "Ben",
      blue2: "Ana",
    });
    expect(withScoutAt(one, red2, "Ben")).toEqual({ red1: "Ana", red2: "Ben" });
    expect(withScoutAt(one, red1, "Cal")).toEqual({
      red1: "Cal",
      blue2: "Ben",
    });
    expect(withScoutAt(one, red1, undefined)).toEqual({ blue2: "Ben" });
  });

  test("a scout who can't be there is pointed out, until the match is played", () => {
    const merged = {
      ...one,
      scouts: { ...one.scouts, red2: "Zoe", blue1: "ben" },
    };
    const problems = (played) => [
      ...rotaProblems([merged], played, crewOf(2, 1), ourTeam).values(),
    ];
    expect(problems(0)).toEqual([
      { red1: "driving", red2: "not here", blue1: "twice", blue2: "twice" },
    ]);
    expect(problems(1)).toEqual([]);
  });
});

describe("a scout's job", () => {
  const matches = [
    { ...match(12, [16464, 2], [3, 4]), scouts: { red1: "Zoë Li" } },
    match(13, [5, 6], [7, 8]),
    { ...match(19, [1, 2], [3, 9476]), scouts: { blue2: "Zoë Li" } },
  ];

  test("follows the matches, however the name was typed", () => {
    expect(
      [0, 1, 2, 3].map((played) => jobOf(matches, played, " zoë  LI").text),
    ).toEqual([
      "You: Q12, 16464",
      "Free until Q19",
      "You: Q19, 9476",
      "No more matches to scout",
    ]);
    expect(crewKey(" zoë  LI")).toBe(crewKey("Zoë Li"));
  });

  test("is none for someone whom the rota lacks, or who gave no name", () => {
    expect(jobOf(matches, 0, "Ben")).toBeUndefined();
    expect(jobOf(matches, 0, "")).toBeUndefined();
  });
});
