import { describe, expect, test } from "vitest";
import { matchLabel } from "../records";
import { shippedSeasons } from "../season";
import {
  afterMatches,
  simulateCompetition,
  simulateEntry,
} from "../simulation";
import { nextToScout, robotsToWatch } from ".";

const season = shippedSeasons()[0]!;
const event = simulateCompetition({ season, seed: 1, teams: 28, rounds: 5 });
const lineup = afterMatches(event.matches, 0);
const ourTeam = lineup[9]!.red[0];
const [ana, ben, cy] = ["Ana", "Ben", "Cy"].map((name) => ({
  id: name,
  name,
  leads: name === "Ana",
}));
const entry = (matchNumber, more = {}) => ({
  matchNumber,
  teamNumber: 1,
  scoutName: "Ana",
  events: [],
  ...more,
});

describe("the next match", () => {
  const next = (entries, matches = lineup, scout = ana) =>
    matchLabel(nextToScout({ matches, entries }, scout).match);

  test.each([
    ["with", lineup],
    ["without", []],
  ])("follows the entries, %s a line-up", (_, matches) => {
    const upToQ3 = [1, 2, 3].map((number) => entry(number));
    expect(next([], matches)).toBe("Q1");
    expect(next([...upToQ3, entry(2)], matches)).toBe("Q4");
    for (const mark of ["deleted", "training", "voided"])
      expect(next([...upToQ3, entry(34, { [mark]: true })], matches)).toBe(
        "Q4",
      );
    expect(next([entry(4, { unfinished: true })], matches)).toBe("Q5");
  });

  test("is a match again once its play is abandoned", () => {
    const [first, ...rest] = lineup;
    const matches = [{ ...first, replayedAt: "2027-01-09T10:05:00Z" }, ...rest];
    const abandoned = entry(1, { startedAt: "2027-01-09T10:00:00Z" });
    expect(next([abandoned], matches)).toBe("Q1");
  });

  test("is not moved on by a teammate's no-show, or by a number that the line-up lacks", () => {
    const noShow = [entry(1, { noShow: true })];
    expect([next(noShow), next(noShow, lineup, ben)]).toEqual(["Q2", "Q1"]);
    expect(next([entry(1), entry(222)])).toBe("Q2");
  });

  test("runs on past a line-up that is partly typed, and into the playoffs after a whole one", () => {
    expect(next([entry(10)], lineup.slice(0, 10))).toBe("Q11");
    expect(next([entry(35)])).toBe("M1");
    expect(next([entry(30), entry(1, { level: "playoff" })])).toBe("M2");
  });

  test("is the tiebreaker after a tied playoff match", () => {
    const m1 = { level: "playoff", number: 1, red: [1, 2], blue: [3, 4] };
    const matches = [...lineup, m1, { ...m1, number: 2 }, { ...m1, play: 2 }];
    const entries = [entry(1, { level: "playoff" })];
    expect(next(entries, matches)).toBe("M1.2");
    entries.push(entry(1, { level: "playoff", play: 2 }));
    expect(next(entries, matches)).toBe("M2");
  });
});

describe("the robot to watch", () => {
  const pick = (scout, match, entries = [], matches = lineup) =>
    robotsToWatch({ season, matches, entries, ourTeam }, match, scout)[0];

  /** For each match, the team that each scout was sent to. */
  function scoutTheDay(scouts, { signal, lostAfter = Infinity }) {
    const entries = [];
    return lineup.map((match) => {
      const teams = scouts.map((scout) => {
        const known = entries.filter(
          (one) =>
            (signal && one.matchNumber <= lostAfter) ||
            one.scoutName === scout.name,
        );
        const isCutOff = !signal || match.number > lostAfter;
        return pick({ ...scout, isCutOff }, match, known).team;
      });
      teams.forEach((team, at) =>
        entries.push({
          ...simulateEntry(event, match, team, { ...scouts[at], misses: 0 }),
          createdBy: scouts[at].id,
        }),
      );
      return teams;
    });
  }
  const robotsPerMatch = (day) => day.map((teams) => new Set(teams).size);

  test("is the rota's, before a kept station", () => {
    const keeper = { ...ben, keeps: { alliance: "red", position: 2 } };
    const q19 = { ...lineup[18], scouts: { blue1: "ben" } };
    const matches = lineup.map((one) => (one.number === 19 ? q19 : one));
    expect(nextToScout({ matches, entries: [] }, keeper)).toMatchObject({
      match: { matchNumber: 19 },
      job: "Free until Q19",
    });
    expect(pick(keeper, q19).team).toBe(q19.blue[0]);
    expect(pick(keeper, lineup[0]).team).toBe(lineup[0].red[1]);
  });

  test("is none that the rota gives to someone else", () => {
    const scouts = { red1: "Ben", red2: "Cy", blue2: "Di" };
    expect(pick(ana, { ...lineup[0], scouts }).team).toBe(lineup[0].blue[0]);
  });

  test("lets a lone scout see every team", () => {
    expect(new Set(scoutTheDay([ben], { signal: true }).flat()).size).toBe(28);
  });

  test.each([[[ana, ben]], [[ana, ben, cy]]])(
    "differs from scout to scout once their entries meet",
    (scouts) => {
      const [first, ...later] = robotsPerMatch(
        scoutTheDay(scouts, { signal: true }),
      );
      expect(first).toBeGreaterThan(1);
      expect(new Set(later)).toEqual(new Set([scouts.length]));
    },
  );

  test.each([[[ana, ben]], [[ana, ben, cy]]])(
    "goes on differing after the phones have lost each other",
    (scouts) => {
      const day = scoutTheDay(scouts, { signal: true, lostAfter: 1 });
      expect(new Set(robotsPerMatch(day).slice(1))).toEqual(
        new Set([scouts.length]),
      );
    },
  );

  test("is any robot again once a teammate has stopped, or has handed over the same phone", () => {
    const theirs = entry(1, { createdBy: ana.id });
    const sides = (scout, entries) =>
      new Set(
        lineup.slice(5).map((match) => pick(scout, match, entries).alliance),
      );
    expect(sides({ ...ben, isCutOff: true }, [theirs]).size).toBe(1);
    expect(sides(ben, [theirs]).size).toBe(2);
    expect(sides({ ...ben, id: ana.id, isCutOff: true }, [theirs]).size).toBe(
      2,
    );
  });

  test("is in most matches not the same on three phones that never meet", () => {
    const day = robotsPerMatch(scoutTheDay([ana, ben, cy], { signal: false }));
    expect(day.filter((robots) => robots === 1).length).toBeLessThan(
      day.length / 2,
    );
  });
});
