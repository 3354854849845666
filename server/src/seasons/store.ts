import { randomUUID } from "node:crypto";
import {
  defaultSeasonId,
  seasonShape,
  shippedSeasons,
  type Season,
} from "@toolbox/rules/season";
import { lockTables } from "../db/engine";
import type { Db, Tables } from "../db/tables";
import { rescore } from "./rescore";

type Seasons = ReadonlyMap<string, Season>;
type SeasonRow = Tables["seasons"];
export type SeasonChange = {
  outcome: "added" | "corrected" | "unchanged";
  rescored: number;
};

/** A version is random, so it names one list of seasons in whichever database it is found. */
let cached: { version: string; seasons: Seasons } | undefined;

/** The default season first, then the newest. Another process may add one at any time. */
export async function currentSeasons(db: Db): Promise<Seasons> {
  const { seasonsVersion: version } = await db
    .selectFrom("server")
    .select("seasonsVersion")
    .executeTakeFirstOrThrow();
  if (cached?.version === version) return cached.seasons;
  const rows = await db
    .selectFrom("seasons")
    .select(["id", "body"])
    .orderBy((row) => row("id", "=", defaultSeasonId), "desc")
    .orderBy("createdAt", "desc")
    .execute();
  const seasons = new Map(
    rows.map(({ id, body }) => [id, seasonShape.parse(JSON.parse(body))]),
  );
  cached = { version, seasons };
  return seasons;
}

function findSeason(db: Db, id: string): Promise<SeasonRow | undefined> {
  return db
    .selectFrom("seasons")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
}

/** Stores a season and re-scores its records, all or nothing, unless `keeps` says the stored one stays. */
function storeSeason(
  db: Db,
  season: Season,
  { source, createdAt }: Pick<SeasonRow, "source" | "createdAt">,
  keeps: (stored: SeasonRow) => boolean,
): Promise<SeasonChange> {
  return db.transaction().execute(async (trx) => {
    // No write may be scored by the old rules and commit after the re-scoring has passed it.
    await lockTables(trx, ["workspaces"]);
    const stored = await findSeason(trx, season.id);
    if (stored && keeps(stored)) return { outcome: "unchanged", rescored: 0 };
    const body = JSON.stringify(season);
    await trx
      .insertInto("seasons")
      .values({ id: season.id, body, source, createdAt })
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet({ body, source }),
      )
      .execute();
    await trx
      .updateTable("server")
      .set({ seasonsVersion: randomUUID() })
      .execute();
    return {
      outcome: stored ? "corrected" : "added",
      rescored: await rescore(trx, season),
    };
  });
}

/** Adds a season or corrects one. Adding a shipped season's own file makes it follow releases again. */
export function addSeason(db: Db, season: Season): Promise<SeasonChange> {
  const body = JSON.stringify(season);
  const shipped = shippedSeasons().some(
    (other) => JSON.stringify(other) === body,
  );
  return storeSeason(
    db,
    season,
    { source: shipped ? "shipped" : "added", createdAt: Date.now() },
    (stored) => stored.body === body,
  );
}

/** Brings in this release's seasons, except where `season add` has replaced one. */
export async function storeShippedSeasons(
  db: Db,
  seasons: Season[] = shippedSeasons(),
): Promise<void> {
  const now = Date.now();
  for (const [age, season] of seasons.entries()) {
    const keeps = ({ source, body }: SeasonRow): boolean =>
      source === "added" || body === JSON.stringify(season);
    const stored = await findSeason(db, season.id);
    if (!stored || !keeps(stored))
      await storeSeason(
        db,
        season,
        { source: "shipped", createdAt: now - age },
        keeps,
      );
  }
}
