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

/** No write may be scored by the old rules and commit after the re-scoring has passed it. */
export function holdOffWrites(trx: Db): Promise<void> {
  return lockTables(trx, ["workspaces"]);
}

/** Stores a season and re-scores its records, after `holdOffWrites`. Returns how many changed. */
export async function storeSeason(
  trx: Db,
  season: Season,
  { source, createdAt }: Pick<SeasonRow, "source" | "createdAt">,
): Promise<number> {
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
  return rescore(trx, season);
}

/** A season that `season add` has replaced stays as it was added. */
async function needsStoring(db: Db, shipped: Season): Promise<boolean> {
  const stored = await db
    .selectFrom("seasons")
    .selectAll()
    .where("id", "=", shipped.id)
    .executeTakeFirst();
  return stored?.source !== "added" && stored?.body !== JSON.stringify(shipped);
}

/** Brings in this release's seasons. */
export async function storeShippedSeasons(
  db: Db,
  seasons: Season[] = shippedSeasons(),
): Promise<void> {
  const now = Date.now();
  for (const [age, season] of seasons.entries()) {
    if (!(await needsStoring(db, season))) continue;
    await db.transaction().execute(async (trx) => {
      await holdOffWrites(trx);
      // Another instance may have stored it while this one waited.
      if (await needsStoring(trx, season))
        await storeSeason(trx, season, {
          source: "shipped",
          createdAt: now - age,
        });
    });
  }
}
