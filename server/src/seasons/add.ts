import { shippedSeasons, type Season } from "@toolbox/rules/season";
import type { Db } from "../db/tables";
import { PlainError } from "../plainError";
import { describeChanges, sameName, signOfAnotherGame } from "./differences";
import { currentSeasons, holdOffWrites, storeSeason } from "./store";

export type AddOptions = {
  /** Takes the file as a correction even if it looks like another game. */
  replace?: boolean;
  /** Works out the outcome, and stores nothing. */
  dryRun?: boolean;
};

type SeasonChange = {
  outcome: "added" | "corrected" | "unchanged";
  changes: string[];
  rescored: number;
};

function refuseMistakes(
  seasons: ReadonlyMap<string, Season>,
  season: Season,
  replace?: boolean,
): void {
  const stored = seasons.get(season.id);
  const sign = stored && !replace && signOfAnotherGame(stored, season);
  if (sign)
    throw new PlainError(
      `The id ${season.id} belongs to ${stored.name}, and this file looks like another game: ${sign}. Nothing was stored.\n` +
        `Give a new game an id of its own. If this is a correction, add --replace: every saved record of ${stored.name} is then re-scored.`,
    );
  if (stored && sameName(stored, season)) return;
  const namesake = [...seasons.values()].find((other) =>
    sameName(other, season),
  );
  if (namesake)
    throw new PlainError(
      `The season ${namesake.id} already has the name ${namesake.name}, and captains choose by name. Nothing was stored.\n` +
        `Give this one another name, or use that id to correct it.`,
    );
}

async function addOrCorrect(
  trx: Db,
  season: Season,
  replace?: boolean,
): Promise<SeasonChange> {
  await holdOffWrites(trx);
  const seasons = await currentSeasons(trx);
  const stored = seasons.get(season.id);
  const isThisFile = (other?: Season): boolean =>
    JSON.stringify(other) === JSON.stringify(season);
  if (isThisFile(stored))
    return { outcome: "unchanged", changes: [], rescored: 0 };
  refuseMistakes(seasons, season, replace);
  return {
    outcome: stored ? "corrected" : "added",
    changes: stored ? describeChanges(stored, season) : [],
    rescored: await storeSeason(trx, season, {
      source: shippedSeasons().some(isThisFile) ? "shipped" : "added",
      createdAt: Date.now(),
    }),
  };
}

/** Adds a season or corrects one. Adding a shipped season's own file makes it follow releases again. */
export async function addSeason(
  db: Db,
  season: Season,
  { replace, dryRun }: AddOptions = {},
): Promise<SeasonChange> {
  const trx = await db.startTransaction().execute();
  try {
    const change = await addOrCorrect(trx, season, replace);
    await (dryRun ? trx.rollback() : trx.commit()).execute();
    return change;
  } catch (error) {
    await trx.rollback().execute();
    throw error;
  }
}
