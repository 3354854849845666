import { existsSync, readFileSync } from "node:fs";
import { resolve } from "node:path";
import { expect, test } from "vitest";
import { shippedSeasons } from "../season";
import { rankingPoints, scoreMatch, sheetProblems } from ".";

for (const name of ["biobuzz", "decode", "into-the-deep"]) {
  const file = resolve(
    import.meta.dirname,
    `../../../../shared/data/results-${name}.json`,
  );
  test(`every official ${name} result is reproduced`, ({ skip }) => {
    skip(!existsSync(file), "The official results are not on this machine.");
    const { seasonId, matches } = JSON.parse(readFileSync(file, "utf8"));
    const season = shippedSeasons().find(({ id }) => id === seasonId)!;
    expect(matches.length).toBeGreaterThan(0);
    for (const match of matches) {
      const sheet = { red: match.red.sheet, blue: match.blue.sheet };
      expect(sheetProblems(season, sheet)).toEqual([]);
      for (const alliance of ["red", "blue"] as const) {
        const { total, auto, bonuses } = match[alliance];
        expect(
          scoreMatch(season, sheet)[alliance],
          `match ${match.match}`,
        ).toMatchObject({ total, auto });
        const earned = rankingPoints(season, sheet)![alliance].bonuses.filter(
          (bonus) => bonus.earned,
        );
        if (bonuses) expect(earned.map(({ key }) => key)).toEqual(bonuses);
      }
    }
  });
}
