import { sessionLifeMs } from "./auth/sessions";
import type { Db } from "./db/tables";

/** Drops sign-ins and rate-limit counts that have run out. */
export async function sweep(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("usedAt", "<", now - sessionLifeMs)
    .execute();
  await db.deleteFrom("rateLimits").where("endsAt", "<", now).execute();
}
