import { randomUUID } from "node:crypto";
import { copyTable, emptyTables, insertRows } from "../db/copy";
import type { Db } from "../db/tables";
import { refreshTeamScouts } from "../records/teamScouts";
import { rescore } from "../seasons/rescore";
import { currentSeasons } from "../seasons/store";
import { accessTables, newerAccess, readAccess } from "./newerAccess";

/**
 * Fills `trx` with the backup's seasons, records and photos. `live` is a copy of what it held: from
 * there come the newer accounts and members, and the seasons and workspaces that the backup lacks.
 */
export async function rebuild(trx: Db, backup: Db, live: Db): Promise<void> {
  const saved = await readAccess(backup);
  const access = newerAccess(await readAccess(live), saved);
  const liveSeasons = await live.selectFrom("seasons").selectAll().execute();

  await emptyTables(trx);
  await insertRows(trx, "server", [
    { epoch: randomUUID(), seasonsVersion: randomUUID() },
  ]);
  await copyTable(backup, trx, "seasons");
  await trx
    .insertInto("seasons")
    .values(liveSeasons)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const table of accessTables) await insertRows(trx, table, access[table]);

  const savedIds = new Set(saved.workspaces.map(({ id }) => id));
  for (const workspace of access.workspaces) {
    const source = savedIds.has(workspace.id) ? backup : live;
    for (const table of ["records", "media"] as const)
      await copyTable(source, trx, table, workspace.id);
    // The team may have changed season since the backup.
    await refreshTeamScouts(trx, workspace);
  }

  // A newer workspace may have been scored by a correction that the backup undoes.
  if (access.workspaces.some(({ id }) => !savedIds.has(id)))
    for (const season of (await currentSeasons(trx)).values())
      await rescore(trx, season);
}
