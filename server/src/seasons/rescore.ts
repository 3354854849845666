import { sameValue, seasonRules } from "@toolbox/rules/merge";
import { collectionNames, type AnyRecord } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import type { Db } from "../db/tables";
import { recordOf, storeRecord } from "../records/rows";

const batchSize = 200;

/**
 * Works out the totals of a season's records again, and returns how many changed. Those get a new
 * stamp, so that phones pull them, but keep `updatedAt`, so that they beat nobody's unsent edit.
 */
export async function rescore(trx: Db, season: Season): Promise<number> {
  let changed = 0;
  for (let workspace of await trx
    .selectFrom("workspaces")
    .selectAll()
    .execute()) {
    for (const name of collectionNames) {
      const derive = seasonRules[name]?.derive;
      let lastId: string | undefined = "";
      while (derive && lastId !== undefined) {
        const rows = await trx
          .selectFrom("records")
          .selectAll()
          .where("workspaceId", "=", workspace.id)
          .where("collection", "=", name)
          .where("seasonId", "=", season.id)
          .where("id", ">", lastId)
          .orderBy("id")
          .limit(batchSize)
          .execute();
        for (const row of rows) {
          const record = recordOf(row);
          const totals = Object.entries(derive(record, season));
          if (
            totals.every(([field, total]) =>
              sameValue(record[field as keyof AnyRecord], total),
            )
          )
            continue;
          ({ workspace } = await storeRecord(trx, workspace, row, {
            ...record,
            ...Object.fromEntries(totals),
          }));
          changed += 1;
        }
        lastId = rows[batchSize - 1]?.id as string | undefined;
      }
    }
  }
  return changed;
}
