import { Refused, type Write } from "@toolbox/rules/merge";
import { recordSchemas, type CollectionName } from "@toolbox/rules/records";
import { copiedFrom } from "@toolbox/rules/upgrade";
import type { Db } from "../db/tables";
import { readCollection } from "./rows";

const scheduleKey = recordSchemas["scheduled-matches"].pick({
  level: true,
  matchNumber: true,
});

function isUnconvertedCopy(collection: CollectionName, write: Write): boolean {
  if (!write.copy) return false;
  if (collection === "team-scouts")
    return !write.answers && (write.gameData ?? write.pickStatus) !== undefined;
  const units = [
    ...Object.keys(write.fieldTimes ?? {}),
    ...(write.conflicts ?? []).map(({ field }) => field),
  ];
  return (
    units.includes("lineup") || write.fieldTimes?.["red+blue"] !== undefined
  );
}

/**
 * Refuses what only the app's own upgrade can turn into today's records: its copies of records that
 * have changed shape, and its schedule's copies of matches. It keeps them until it has been updated.
 */
export async function refuseOutdated(
  trx: Db,
  {
    workspaceId,
    collection,
    id,
  }: { workspaceId: string; collection: CollectionName; id: string },
  write: Write,
): Promise<void> {
  if (write.recordFormat || !(write.base || write.copy)) return;
  let outdated = isUnconvertedCopy(collection, write);
  if (collection === "scheduled-matches") {
    const key = scheduleKey.safeParse(write).data;
    const competitions = await readCollection(trx, workspaceId, "competitions");
    outdated = !!key && !!copiedFrom({ ...key, id }, competitions.values());
  }
  if (outdated)
    throw new Refused(
      "update_needed",
      "This change comes from an older version of the app. Update the app, and it will be sent.",
      426,
    );
}
