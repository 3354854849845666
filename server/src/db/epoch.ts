import type { Db } from "./tables";

/** Changes with each restore from a backup. */
export async function readEpoch(db: Db): Promise<string> {
  const { epoch } = await db
    .selectFrom("server")
    .select("epoch")
    .executeTakeFirstOrThrow();
  return epoch;
}
