import { expect, test } from "vitest";
import { firstDayOf, withDates, withMatches } from ".";
import type { Match } from "../records";

const lineup: Match[] = ["16:00", "16:30", "09:00"].map((time, at) => ({
  level: "qualification",
  number: at + 1,
  red: [1111, 2222],
  blue: [22223, 4444],
  time,
}));

test.each([
  ["a postponed match is no night", 1, ["07", "07", "07", "07", "07", "08"]],
  [
    "a list of only our matches has its nights",
    9,
    ["07", "07", "08", "08", "08", "09"],
  ],
])("%s", (_, step, days) => {
  const times = ["10:21", "15:30", "10:35", "23:55", "23:59", "00:02"];
  const timed = times.map((time, at) => ({
    ...lineup[0]!,
    number: 1 + at * step,
    time,
  }));
  expect(
    withDates(timed, "2026-11-07").map(({ date }) => date!.slice(8, 10)),
  ).toEqual(days);
});

test("the first day follows from a match that was placed on either day", () => {
  const from = (matchNumber: number, day: string) =>
    firstDayOf(lineup, [{ level: "qualification", matchNumber, day }]);
  expect(from(2, "2026-11-30")).toBe("2026-11-30");
  expect(from(3, "2026-12-01")).toBe("2026-11-30");
  expect(from(4, "2026-12-01")).toBeUndefined();
});

test("a retyped match replaces its teams and keeps its time", () => {
  const typed: Match = {
    level: "qualification",
    number: 2,
    red: [1, 2],
    blue: [3, 4],
  };
  expect(withMatches(lineup, [typed])).toEqual([
    lineup[0],
    { ...typed, time: "16:30" },
    lineup[2],
  ]);
});
