import { describe, expect, test } from "vitest";
import {
  openPad,
  pressCell,
  pressKey,
  pressMinutes,
  pressTeam,
  stations,
  teamsAhead,
  withKeysFor,
  withMatches,
} from "..";

const named = { ">": "Next", "<": "Erase", "*": "Surrogate" };

/**
 * Digits are themselves. "[724]" is a team's key, "(2.3)" the third team of Q2, "(2)" its time,
 * "{7}" seven minutes a match, "{}" only this match, and "P" the PM key.
 */
function type(taps: string, lineup = []) {
  let pressed = { pad: openPad({ teams: [] }, lineup) };
  for (const tap of taps.match(/\[.*?]|\(.*?\)|{.*?}|\S/g)) {
    const pad = openPad(JSON.parse(JSON.stringify(pressed.pad)), lineup);
    const inner = tap.slice(1, -1);
    const [matchNumber, slot] = inner.split(".").map(Number);
    const at = { level: "qualification", matchNumber };
    pressed = (
      {
        "[": () => pressTeam(pad, lineup, Number(inner)),
        "(": () => pressCell(pad, lineup, at, stations[slot - 1]),
        "{": () => pressMinutes(pad, lineup, Number(inner) || undefined),
        P: () => ({ pad: { ...pad, cell: { ...pad.cell, afternoon: true } } }),
      }[tap[0]] ?? (() => pressKey(pad, lineup, named[tap] ?? tap))
    )();
    lineup = withMatches(lineup, pressed.save ?? []);
  }
  return {
    ...pressed,
    ...openPad(pressed.pad, lineup),
    times: lineup.map(({ time }) => time),
    rows: lineup.map(
      ({ number, red, blue, surrogates = [] }) =>
        `Q${number} ${[...red, ...blue].map((team) => (surrogates.includes(team) ? `${team}*` : team)).join(" ")}`,
    ),
  };
}

const four = "[1][2][3][4]";
const timed = (...times) =>
  times.map((time, at) => ({
    level: "qualification",
    number: at + 1,
    red: [1, 2],
    blue: [3, 4],
    time,
  }));

describe("typing teams", () => {
  test("five digits or a team's key move on, and a needless Next or a leading zero changes nothing", () => {
    expect(
      type("11111> 0724> 2222> 33333 [2222] 11[11111] [33333] 724> 5"),
    ).toMatchObject({
      rows: ["Q1 11111 724 2222 33333", "Q2 2222 11111 33333 724"],
      at: { matchNumber: 3 },
      teams: ["5"],
    });
  });

  test("59801 is never split into the known 5980 and 1", () => {
    expect(type("5980> [2][3][4] 59801 5980> [3][4] (1.2) 59801").rows).toEqual(
      ["Q1 5980 59801 3 4", "Q2 59801 5980 3 4"],
    );
  });

  test("a key never drops the digits of another team", () => {
    expect(type("724 [11111]")).toMatchObject({
      teams: ["724"],
      problem: "Tap Next to keep 724, or erase it.",
    });
  });

  test("Erase takes back a team with its mark, and reaches into a match that a slip has finished", () => {
    expect(type("[1][2]* < [2][3][4]").rows).toEqual(["Q1 1 2 3 4"]);
    expect(type("11111 22222 33333 44445 < 44444").rows).toEqual([
      "Q1 11111 22222 33333 44444",
    ]);
  });

  test("a team typed twice is questioned and can be mended", () => {
    expect(type("11111 11111").problem).toContain("already");
    expect(type("11111 [11111]").problem).toContain("already");
    expect(type("11111 11111 2").problem).toContain("at most 5");
    expect(type("11111 11111 <2").teams).toEqual(["11111", "11112", ""]);
  });

  test("the star marks the team before it, wherever that is, and unmarks it again", () => {
    expect(type(`1* [2][3][4]* [1]** [2][3] 4* ${four} (3.2)*`).rows).toEqual([
      "Q1 1* 2 3 4*",
      "Q2 1 2 3 4*",
      "Q3 1 2* 3 4",
    ]);
  });

  test("typing can start anywhere, and never runs into a match that exists", () => {
    expect(type(`[5] (2.1) [6][7][8] (1.3) ${four} [9][2][3][4]`).rows).toEqual(
      ["Q1 1 2 3 4", "Q2 5 6 7 8", "Q3 9 2 3 4"],
    );
  });
});

describe("correcting a cell in two taps", () => {
  test.each([
    ["(1.1)[9]", "Q1 9 2* 3 4"],
    ["(1.2)[9]", "Q1 1 9* 3 4"],
    ["(1.3)[9]", "Q1 1 2* 9 4"],
    ["(1.4)[2]", "Q1 1 4 3 2*"],
    ["(1.2)[2]", "Q1 1 2* 3 4"],
  ])("%s keeps the surrogate mark: %s", (taps, row) => {
    expect(type(`[1][2]*[3][4] [5] 67 ${taps}`)).toMatchObject({
      rows: [row],
      teams: ["5", "67"],
      cell: undefined,
    });
  });

  test("also works in the match being typed", () => {
    expect(type("[1]*[2] 3 (1.1)[9] 3> [4]").rows).toEqual(["Q1 9* 2 33 4"]);
  });

  test("says what it replaced", () => {
    expect(type(`${four} (1.3)[9]`).replaced).toMatchObject({
      message: "Q1: 3 is now 9",
      matches: [{ blue: [3, 4] }],
    });
  });

  test("ends when a teammate deletes the match", () => {
    const { pad } = type(`${four} ${four} (1.3)`);
    expect(openPad(pad, []).cell).toBeUndefined();
  });
});

describe("times", () => {
  test.each([
    ["9", "09:00"],
    ["1045", "10:45"],
    ["12", "12:00"],
    ["115", "13:15"],
    ["0630", "06:30"],
    ["1930", "19:30"],
    ["730P", "19:30"],
  ])("%s is %s", (digits, time) => {
    expect(type(`(1) ${digits} {7} ${four}`).times).toEqual([time]);
  });

  test.each(["", "975", "2400"])("“%s” is refused", (digits) => {
    expect(type(`${four} (1) ${digits} {7}`)).toMatchObject({
      times: [undefined],
      problem: expect.stringContaining("Type the start"),
    });
  });

  test("a start reaches the matches typed before and after it, up to the next start", () => {
    expect(
      type(`${four}${four} (3) 1 {6.5} ${four} (1) 11 {7} ${four}${four}`)
        .times,
    ).toEqual(["11:00", "11:07", "13:00", "13:06", "13:13"]);
  });

  test("new minutes stop at a break in pasted times, and one match can move alone", () => {
    const pasted = timed("11:00", "11:07", "13:00", "13:07");
    expect(type("(1){5}", pasted)).toMatchObject({
      times: ["11:00", "11:05", "13:00", "13:07"],
      replaced: { matches: pasted.slice(0, 2) },
    });
    expect(type("(3) 1255 {}", pasted).times.slice(2)).toEqual([
      "12:55",
      "13:07",
    ]);
  });

  test("no match gets a time past midnight", () => {
    expect(type(`(1) 2355 {7} ${four}${four}`).times).toEqual([
      "23:55",
      undefined,
    ]);
  });
});

test("no team's key moves as teams come and go", () => {
  const keys = withKeysFor([], [20, 30, 40]);
  expect(withKeysFor(keys, [20, 30, 40])).toBe(keys);
  expect(withKeysFor(keys, [10, 20, 30, 40])).toEqual([20, 30, 40, 10]);
  const gapped = withKeysFor(keys, [30, 40]);
  expect(gapped).toEqual([undefined, 30, 40]);
  expect(withKeysFor(gapped, [30, 40])).toBe(gapped);
  expect(withKeysFor(gapped, [30, 40, 50, 60])).toEqual([50, 30, 40, 60]);
});

test("the teams that have played this round are known", () => {
  const matches = [...timed(""), { red: [5, 6], blue: [1, 3] }];
  expect([...teamsAhead([1, 2, 3, 4, 5, 6], matches)]).toEqual([1, 3]);
});
