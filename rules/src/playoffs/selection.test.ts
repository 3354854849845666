import fc from "fast-check";
import { expect, test } from "vitest";
import { gapsText, standings, standingsGaps } from "../standings";
import { testOnEvents } from "../test/officialEvents";
import {
  allianceCount,
  selectionBoard,
  selectionRefusal,
  selectionStepTypes,
} from ".";

const teams = (count) => Array.from({ length: count }, (_, index) => index + 1);
const steps = (text) =>
  text.split(", ").map((step) => ({
    type: step.split(" ")[0],
    team: Number(step.split(" ")[1]),
  }));
const board = (count, text, tier?) =>
  selectionBoard({ order: teams(count), tier }, steps(text));

test("the number of alliances follows the number of teams", () => {
  expect([3, 4, 10, 11, 20, 21, 40, 41, 64].map(allianceCount)).toEqual([
    0, 2, 2, 4, 4, 6, 6, 8, 8,
  ]);
});

test("leads move up when one accepts or is absent", () => {
  expect(board(12, "accept 3").alliances).toEqual([[1, 3], [2], [4], [5]]);
  expect(board(12, "accept 3, absent 2, absent 5")).toMatchObject({
    alliances: [[1, 3], [4], [6], [7]],
    turn: { seed: 2, lead: 4, round: 1 },
  });
});

test("a team that declined can't be invited, but still leads when its rank gets there", () => {
  const { alliances, refused, marks } = board(
    12,
    "decline 5, accept 2, accept 5, absent 9",
  );
  expect(alliances).toEqual([[1, 2], [3], [4], [5]]);
  expect([...refused]).toEqual([
    [2, "5 declined, so it can't be invited again."],
  ]);
  expect([1, 2, 3, 4, 5, 9].map((team) => marks.get(team))).toEqual([
    "unavailable",
    "picked",
    "unavailable",
    "none",
    "declined",
    "unavailable",
  ]);
});

test("the Championship's second round runs in reverse", () => {
  expect(board(8, "accept 2, accept 4", "championship").turn).toEqual({
    seed: 2,
    lead: 3,
    round: 2,
  });
  expect(
    board(8, "accept 2, accept 4, accept 5, accept 6", "championship"),
  ).toMatchObject({
    alliances: [
      [1, 2, 6],
      [3, 4, 5],
    ],
    turn: undefined,
  });
});

test("an alliance with nobody left to invite plays alone", () => {
  expect(board(4, "decline 4, accept 2")).toMatchObject({
    alliances: [[1, 2], [3]],
    turn: undefined,
  });
  expect(board(4, "absent 3, absent 4")).toMatchObject({
    alliances: [[1], [2]],
    turn: undefined,
  });
});

test.each([
  ["accept 2", "accept 2", "2 is already in an alliance."],
  ["accept 2", "decline 3", "3 is already in an alliance."],
  ["absent 5", "accept 5", "5 is absent."],
  ["accept 2", "accept 99", "99 is not at this competition."],
  ["accept 2, accept 4", "accept 5", "Selection is over."],
  ["decline 5", "absent 5", undefined],
])("after %s, %s gets: %s", (before, next, refusal) => {
  expect(
    selectionRefusal({ order: teams(8) }, steps(before), steps(next)[0]),
  ).toBe(refusal);
});

testOnEvents(
  "our standings and the official picks give the official leads",
  (events) => {
    // The other events lack their bonuses, so their order can't be worked out.
    const whole = events.filter(
      ({ season, matches, alliances }) =>
        alliances &&
        !gapsText(standingsGaps(season, matches)).includes("bonuses"),
    );
    expect(whole.length).toBeGreaterThanOrEqual(6);
    for (const { code, season, matches, alliances } of whole) {
      const thirds = alliances.flatMap((members) => members.slice(2)).reverse();
      const picks = [...alliances.map((members) => members[1]), ...thirds];
      const order = standings(season, matches).map(({ team }) => team);
      expect(
        selectionBoard(
          { order, tier: thirds.length > 0 ? "championship" : "regular" },
          picks.map((team) => ({ type: "accept", team })),
        ).alliances,
        code,
      ).toEqual(alliances);
    }
  },
);

test("any steps, allowed or not, leave a board that keeps the rules", () => {
  const anyStep = fc.record({
    type: fc.constantFrom("accept", ...selectionStepTypes),
    team: fc.oneof(
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 1, max: 45 }),
    ),
  });
  const check = (size, tier, all) => {
    const order = teams(size);
    const count = allianceCount(size);
    const taken = { accept: [], decline: [], absent: [] };
    let before = selectionBoard({ order, tier });
    for (const [index, { type, team }] of all.entries()) {
      const now = selectionBoard({ order, tier }, all.slice(0, index + 1));
      const allowed = !now.refused.has(index);
      if (type !== "absent")
        expect(allowed).toBe(before.invitable.includes(team));
      if (allowed) taken[type].push(team);
      else
        expect([now.alliances, now.turn]).toEqual([
          before.alliances,
          before.turn,
        ]);
      if (allowed && type === "accept")
        expect(now.alliances[before.turn.seed - 1].at(-1)).toBe(team);

      const unpicked = order.filter(
        (one) => !taken.accept.includes(one) && !taken.absent.includes(one),
      );
      expect(now.alliances.map(([lead]) => lead)).toEqual(
        unpicked.slice(0, count),
      );
      expect(
        now.alliances.flatMap((members) => members.slice(1)).sort(),
      ).toEqual([...taken.accept].sort());
      const marked = (mark) =>
        order.filter((one) => now.marks.get(one) === mark);
      expect(marked("picked").sort()).toEqual([...taken.accept].sort());

      const picks = taken.accept.length;
      const open = unpicked
        .slice(Math.min(picks + 1, count))
        .filter((one) => !taken.decline.includes(one));
      const goesOn =
        picks < count * (tier === "championship" ? 2 : 1) &&
        open.length > 0 &&
        unpicked.length > count;
      expect(now.turn?.seed).toBe(
        goesOn ? (picks < count ? picks + 1 : 2 * count - picks) : undefined,
      );
      expect(now.invitable).toEqual(goesOn ? open : []);
      if (goesOn) expect(marked("none")).toEqual(open);
      before = now;
    }
  };
  fc.assert(
    fc.property(
      fc.constantFrom(4, 5, 7, 11, 12, 21, 44),
      fc.constantFrom("regular", "championship"),
      fc.array(anyStep, { maxLength: 60, size: "max" }),
      check,
    ),
    { seed: 16, numRuns: 80 },
  );
});
