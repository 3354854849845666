import { describe, expect, test } from "vitest";
import type { Match } from "../records";
import {
  findLineupMatch,
  nearestTeam,
  stationLabel,
  stationOf,
  stations,
} from ".";

const lineup: Match[] = [
  { level: "playoff", number: 1, red: [11, 16053], blue: [33, 44] },
  { level: "qualification", number: 4, red: [16036, 22], blue: [33, 7911] },
  { level: "qualification", number: 1, red: [11, 16053], blue: [33, 44] },
  { level: "qualification", number: 2, red: [55], blue: [22, 11] },
];
const q = (matchNumber: number) =>
  ({ level: "qualification", matchNumber }) as const;

test("stations are named as on the field", () => {
  expect(stations.map(stationLabel).join()).toBe("Red 1,Red 2,Blue 1,Blue 2");
  const match = findLineupMatch(lineup, q(4))!;
  expect(stationOf(match, 7911)).toEqual({ alliance: "blue", position: 2 });
  expect(stationOf(match, 11)).toBeUndefined();
});

describe("the nearest team", () => {
  test.each([
    [16035, 16053],
    [791, 7911],
    [79111, 7911],
    [7912, 7911],
  ])("to %i is %i", (typed, meant) => {
    expect(nearestTeam(lineup, typed)).toBe(meant);
  });

  test("is one that plays in the match, when two are as near", () => {
    expect(nearestTeam(lineup, 16035, q(4))).toBe(16036);
  });

  test("is nothing for a listed team, or without a line-up", () => {
    expect(nearestTeam(lineup, 16053)).toBeUndefined();
    expect(nearestTeam([], 16035)).toBeUndefined();
  });
});
