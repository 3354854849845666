import { createHash } from "node:crypto";
import { sql } from "kysely";
import type { Db } from "../db/tables";
import { HttpError } from "./errors";

const windowMs = 15 * 60_000;

/** Tries per window. A whole venue shares one address, so its allowance is that of 100 phones. */
const allowances = {
  signInByEmailAndAddress: 10,
  signInByEmail: 100,
  signInByAddress: 1000,
  signUpByAddress: 1000,
  passwordByUser: 10,
  joinByUser: 10,
  joinByAddress: 1000,
  photoByUser: 1000,
};

/** Which allowance a try draws on, and whose. */
export type Bucket = [
  allowance: keyof typeof allowances,
  who: string,
  where?: string,
];

/** Hashed, because people type passwords into the email field. */
function keyOf([allowance, who, where = ""]: Bucket): string {
  return `${allowance}:${createHash("sha256").update(who).digest("hex")}:${where}`;
}

/** Counts one try against each bucket in turn, and refuses it at the first that is used up. */
export async function spend(db: Db, buckets: Bucket[]): Promise<void> {
  const now = Date.now();
  const ended = sql`${sql.ref("rateLimits.endsAt")} <= ${now}`;
  for (const bucket of buckets) {
    const { count, endsAt } = await db
      .insertInto("rateLimits")
      .values({ key: keyOf(bucket), count: 1, endsAt: now + windowMs })
      .onConflict((conflict) =>
        conflict.column("key").doUpdateSet({
          count: sql`case when ${ended} then 1 else ${sql.ref("rateLimits.count")} + 1 end`,
          endsAt: sql`case when ${ended} then ${sql.ref("excluded.endsAt")} else ${sql.ref("rateLimits.endsAt")} end`,
        }),
      )
      .returning(["count", "endsAt"])
      .executeTakeFirstOrThrow();
    if (count <= allowances[bucket[0]]) continue;
    const seconds = Math.ceil((endsAt - now) / 1000);
    throw new HttpError(
      429,
      "rate_limited",
      `Too many tries. Wait ${Math.ceil(seconds / 60)} min, then try again.`,
      { headers: { "retry-after": String(seconds) } },
    );
  }
}

/** Counts a try, and takes it back if it proves right. Counting first keeps parallel guesses within the allowance. */
export async function limitFailures<Result>(
  db: Db,
  buckets: Bucket[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await spend(db, buckets);
  const result = await attempt();
  for (const bucket of buckets) {
    await db
      .updateTable("rateLimits")
      .set((row) => ({ count: row("count", "-", 1) }))
      .where("key", "=", keyOf(bucket))
      .where("count", ">", 0)
      .execute();
  }
  return result;
}

export async function forgetSignInTries(db: Db, email: string): Promise<void> {
  for (const allowance of ["signInByEmailAndAddress", "signInByEmail"] as const)
    await db
      .deleteFrom("rateLimits")
      .where("key", "like", `${keyOf([allowance, email])}%`)
      .execute();
}
