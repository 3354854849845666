import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  autoAbilitiesOf,
  hasChoice,
  rosterChanges,
  scoutOfPit,
  sharePits,
  withChoice,
} from ".";
import { shippedSeasons } from "../season";

describe("choices in a text", () => {
  const choices = ["Leave", "Park", "Low, then high (2)"];

  test("count only as whole items, in any case", () => {
    const texts = ["park", "Leave, Park", "Slow\nPark", "Parks", "Can't Park"];
    expect(texts.filter((text) => hasChoice(text, "Park"))).toEqual(
      texts.slice(0, 3),
    );
  });

  test("come in one order, however they were tapped", () => {
    const parked = withChoice("", choices, "Park", true);
    expect(withChoice(parked, choices, "Leave", true)).toBe("Leave, Park");
  });

  test.each([
    "Scores its preload, then goes back for more.",
    "17,5 × 18\n\nParks, sometimes",
  ])("leave “%s” as it was typed", (typed) => {
    const set = (text, on) =>
      choices.reduce((now, one) => withChoice(now, choices, one, on), text);
    expect(set(typed, true)).toBe([...choices, typed].join(", "));
    expect(set(set(typed, true), false)).toBe(typed);
  });
});

test("autonomous abilities come from each season's scoring", () => {
  const abilities = Object.fromEntries(
    shippedSeasons().map((season) => [season.id, autoAbilitiesOf(season)]),
  );
  expect(abilities["biobuzz-2026"]).toEqual(["Leave", "Park", "Tips"]);
  expect(abilities["into-the-deep-2024"]).toContain("High basket");
  expect(abilities["into-the-deep-2024"]).not.toContain("None");
});

test("pits are shared out evenly, each scout's in one stretch", () => {
  const teams = fc.uniqueArray(fc.integer({ min: 2, max: 99_998 }), {
    minLength: 1,
    maxLength: 64,
    size: "max",
  });
  fc.assert(
    fc.property(teams, fc.integer({ min: 1, max: 8 }), (numbers, crew) => {
      const scouts = [..."ABCDEFGH"].slice(0, crew);
      const shares = sharePits(numbers, scouts);
      const names = [...numbers]
        .sort((a, b) => a - b)
        .map((team) => scoutOfPit(shares, team));
      const loads = scouts.map((one) => names.filter((n) => n === one).length);
      expect(names).toEqual([...names].sort());
      expect(Math.max(...loads) - Math.min(...loads)).toBeLessThanOrEqual(1);
      // Teams that are added later get a scout too.
      expect([scoutOfPit(shares, 1), scoutOfPit(shares, 99_999)]).toEqual([
        "A",
        names.at(-1),
      ]);
    }),
    { seed: 18 },
  );
});

test("a list of bare numbers keeps the roster's names", () => {
  const roster = {
    1: { name: "Ants", city: "Elm" },
    2: { name: "Bees", city: "", removed: true },
  };
  const listed = [1, 2, 3].map((teamNumber) => ({ teamNumber }));
  expect(rosterChanges({ roster }, [1], listed)).toEqual([
    { team: 2, name: "Bees", city: "", kind: "back" },
    { team: 3, name: "", city: "", kind: "new" },
  ]);
});
