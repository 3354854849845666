import { expect, test } from "vitest";
import { firstFreeMatch, pressKey, withMatches, type Pressed } from ".";
import type { Match } from "../records";

/** ">" is Next and "<" is Erase. */
function type(keys: string) {
  let lineup: Match[] = [];
  let pad: Pressed = { at: firstFreeMatch(lineup, "qualification"), teams: [] };
  for (const key of keys.replace(/ /g, "")) {
    pad = pressKey(pad, { ">": "Next", "<": "Erase" }[key] ?? key, lineup);
    if (pad.finished) lineup = withMatches(lineup, [pad.finished]);
  }
  return {
    ...pad,
    rows: lineup.map(({ number, red, blue }) => [number, ...red, ...blue]),
  };
}

test("the pad moves on by itself, and a needless Next or a leading zero changes nothing", () => {
  expect(
    type("11111> 0724> 2222> 33333 2222 11111 33333 724> 5"),
  ).toMatchObject({
    rows: [
      [1, 11111, 724, 2222, 33333],
      [2, 2222, 11111, 33333, 724],
    ],
    at: { matchNumber: 3 },
    teams: ["5"],
  });
});

test("Erase reaches back into a match that a slip has finished", () => {
  expect(type("11111 22222 33333 44445 <<4").rows).toEqual([
    [1, 11111, 22222, 33333, 44444],
  ]);
});

test("a team typed twice is questioned and can be mended", () => {
  expect(type("11111 11111").problem).toContain("already");
  expect(type("11111 11111 2").problem).toContain("at most 5");
  expect(type("11111 11111 <2").teams).toEqual(["11111", "11112", ""]);
});
