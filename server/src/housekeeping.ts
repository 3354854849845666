import type { FastifyInstance } from "fastify";
import { endSessions, sessionLifeMs } from "./auth/sessions";
import type { Db } from "./db/tables";
import { prunePhotos } from "./media/uses";
import { reasonOf } from "./plainError";

const sweepEveryMs = 3_600_000;

/** Drops the sign-ins, rate-limit counts and unused photos that have run out. */
export async function sweep(db: Db, now: number): Promise<void> {
  const longAgo = now - sessionLifeMs;
  await db.deleteFrom("endedSessions").where("endedAt", "<", longAgo).execute();
  await endSessions(db, "expired", (session) =>
    session("usedAt", "<", longAgo),
  );
  await db.deleteFrom("rateLimits").where("endsAt", "<", now).execute();
  await prunePhotos(db, now);
}

/** Sweeps every hour, and once on listening, since a team's laptop may never run for an hour. */
export function keepHouse(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  let sweeping = Promise.resolve();
  function sweepNext(): void {
    sweeping = sweeping
      .then(() => sweep(app.db, Date.now()))
      .catch((error: unknown) =>
        app.log.warn(`Housekeeping failed: ${reasonOf(error)}`),
      );
  }
  app.addHook("onListen", async () => {
    sweepNext();
    timer = setInterval(sweepNext, sweepEveryMs);
  });
  app.addHook("preClose", async () => {
    clearInterval(timer);
    await sweeping;
  });
}
