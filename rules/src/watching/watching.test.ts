import { describe, expect, test } from "vitest";
import { checkEntries, compareScouts, watchSuggestions, whomToWatch } from "..";
import {
  entry,
  match,
  season,
  steadyEntries,
  steadyMatches,
} from "../rating/test/small";
import type { Entry } from "../stats";
import { rotatingCrew, scoutTrial, watchingTrial } from "./test/trials";

describe("whom to watch", () => {
  const matches = [
    match(1, [1, 2], [3, 4]),
    match(2, [1, 5], [6, 7]),
    match(3, [9, 4], [1, 8]),
  ];
  const input = { season, matches, ourTeam: 9 };

  test("our coming partner is first, on the last chance to see it", () => {
    expect(watchSuggestions(input, matches[0]!)[0]).toEqual({
      team: 4,
      alliance: "blue",
      reason: "our partner in Q3, not seen yet",
    });
  });

  test("a second scout takes the other alliance, and no robot comes twice", () => {
    const all = whomToWatch(input, matches[0]!, 8);
    expect([...all].sort()).toEqual([1, 2, 3, 4]);
    expect([1, 2]).toContain(all[1]);
    expect(whomToWatch(input, matches[0]!, 2)).toEqual(all.slice(0, 2));
    expect(whomToWatch(input, matches[0]!, 0)).toEqual([]);
  });

  test("our own robot comes last", () => {
    expect(whomToWatch(input, matches[2]!, 4).at(-1)).toBe(9);
  });

  test("one scout sees every team, and as many before we meet them as the line-up allows", () => {
    const { station, suggested } = watchingTrial(25);
    expect(suggested.teamsSeen).toBe(28);
    expect(suggested.seenBeforeWeMeet).toBeCloseTo(suggested.mostPossible);
    expect(suggested.ratingError).toBeLessThan(station.ratingError);
  });
});

describe("checking entries", () => {
  const check = (entries: Entry[], matches = steadyMatches) =>
    checkEntries({ season, matches, entries });
  /** Q13 is 7 and 8 against 1 and 6, and Q14 is 2 and 5 against 3 and 4. */
  const without = (number: number, ...teams: number[]) =>
    steadyEntries.filter(
      (one) => one.matchNumber !== number || !teams.includes(one.teamNumber),
    );

  function expectMended(entries: Entry[], expected: object) {
    const found = check(entries);
    expect(found).toMatchObject([expected]);
    const mended = entries.map((one) => ({
      ...one,
      ...found[0]!.mend!.edits.find((edit) => edit.entry === one)?.change,
    }));
    expect(check(mended)).toEqual([]);
  }

  test("entries that add up pass, and so does a match whose unwatched robot stopped", () => {
    expect(check(steadyEntries)).toEqual([]);
    const stopped = [...steadyMatches, match(15, [7, 8], [1, 2], [70, 30])];
    expect(check([...steadyEntries, entry(15, 7, 70)], stopped)).toEqual([]);
  });

  test("finds missed launches", () => {
    expectMended([...without(13, 8), entry(13, 8, 30)], {
      problem: "Red's entries add up to 100, but it scored 150.",
      cause: "missed actions",
      reason: "Some launches of 8 were probably missed.",
    });
  });

  test("finds the wrong robot", () => {
    expectMended([...without(13, 1, 8), entry(13, 1, 80)], {
      cause: "wrong robot",
      mend: { label: "Move it to 8" },
    });
  });

  test("finds two swapped entries, once", () => {
    expectMended([...without(13, 1, 8), entry(13, 1, 80), entry(13, 8, 10)], {
      reason: "The entries for 1 and 8 look swapped.",
    });
  });

  test("finds the wrong match from the line-up", () => {
    expectMended([...without(13, 8), entry(14, 8, 80)], {
      problem: "8 is not in Q14.",
      cause: "wrong match",
      mend: { label: "Move it to Q13" },
    });
  });

  test("finds a scout who was a match ahead", () => {
    const entries = without(13, 7).filter(
      (one) => one.matchNumber !== 14 || one.teamNumber !== 2,
    );
    expectMended([...entries, entry(14, 2, 70)], {
      cause: "wrong match",
      mend: { label: "Move it to 7 in Q13" },
    });
  });

  test("offers no mend when two causes are about as likely", () => {
    // 65 points fit team 6 as well as team 7.
    const [found] = check([...without(13, 1, 6, 7, 8), entry(13, 5, 65)]);
    expect(found).toMatchObject({ cause: "wrong robot", mend: undefined });
  });

  test("drops a flag that was confirmed, until its sums change", () => {
    const short = (points) => [...without(13, 8), entry(13, 8, points)];
    const [{ confirmation }] = check(short(30));
    const matches = steadyMatches.map((one) =>
      one.number === 13 ? { ...one, confirmed: confirmation } : one,
    );
    expect(check(short(30), matches)).toEqual([]);
    expect(check(short(20), matches)).toHaveLength(1);
  });

  test("flags no entry of a match whose teams aren't known", () => {
    const matches = [...steadyMatches, match(15, [], [])];
    expect(check([...steadyEntries, entry(15, 7, 70)], matches)).toEqual([]);
  });

  test("blames no entry for a mistyped result", () => {
    const matches = [
      ...steadyMatches.slice(0, 13),
      match(14, [2, 5], [3, 4], [700, 70]),
    ];
    expect(check(steadyEntries, matches)).toMatchObject([
      { cause: "unknown", mend: undefined },
    ]);
  });
});

describe("comparing scouts", () => {
  const entries = steadyEntries.map(({ matchNumber, teamNumber }, at) =>
    at % 4 === 0
      ? entry(matchNumber, teamNumber, 7.5 * teamNumber, {
          scoutName: at ? "Zoe" : " zoe",
        })
      : entry(matchNumber, teamNumber, 10 * teamNumber, {
          scoutName: `Ana ${at % 4}`,
        }),
  );

  test("tells each by name how their counts compare", () => {
    const told = compareScouts({ season, matches: steadyMatches, entries });
    expect(told.map(({ name, text }) => `${name}: ${text}`)).toEqual([
      "Ana 1: close to the results over 14 matches",
      "Ana 2: close to the results over 14 matches",
      "Ana 3: close to the results over 14 matches",
      "Zoe: about 25% low over 14 matches",
    ]);
  });

  test("waits for results", () => {
    const after = (count: number) =>
      compareScouts({
        season,
        matches: steadyMatches.slice(0, count),
        entries,
      })[3]!.text;
    expect(after(0)).toBe("no results to compare with yet");
    expect(after(2)).toBe("too early to tell after 2 matches");
  });

  test("with the rota's changing pairs, finds nearly every such scout and blames no alliance-mate", () => {
    const [careless, ...careful] = scoutTrial(
      200,
      [0.3, 0, 0, 0],
      10,
      rotatingCrew,
    );
    expect(careless).toBeGreaterThan(0.85);
    expect(Math.max(...careful)).toBeLessThan(0.05);
  });

  test("usually finds a scout who misses 30% in ten matches, and rarely a careful one", () => {
    const [careless, ...careful] = scoutTrial(200, [0.3, 0, 0, 0], 10);
    expect(careless).toBeGreaterThan(0.7);
    expect(careful.reduce((sum, share) => sum + share) / 3).toBeLessThan(0.1);
  });
});
