import { randomBytes } from "node:crypto";
import { statfs } from "node:fs/promises";
import { limits } from "@toolbox/rules/records";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { isPostgres } from "./db/engine";
import { readEpoch } from "./db/epoch";
import { diskFull, storageFailure } from "./db/failures";
import type { Db } from "./db/tables";

/** Writes as much as the largest record, since a few bytes may still fit where a save does not. */
async function probeDisk(db: Db): Promise<void> {
  const filler = randomBytes(limits.recordBytes / 2).toString("hex");
  await db.insertInto("diskProbe").values({ filler }).execute();
  await db.deleteFrom("diskProbe").execute();
}

async function requireFreeSpace(folder: string): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < limits.recordBytes) throw diskFull();
}

/** Serves `/health`. Add it before the other routes, whose failures it watches. */
export function watchHealth(app: FastifyInstance): void {
  const { db, settings } = app;
  let writeFailed = false;
  let probing: Promise<void> | undefined;

  // A quota, or PostgreSQL's own disk, shows only when a write fails.
  app.addHook("onError", (_request, _reply, error, done) => {
    if (storageFailure(error)?.status === 507) writeFailed = true;
    done();
  });

  app.get(
    "/health",
    {
      config: { access: "public" },
      schema: {
        summary:
          "Whether the server can reach its database and has room to save",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await readEpoch(db);
      if (!isPostgres(db)) await requireFreeSpace(settings.dataDir);
      if (writeFailed) {
        await (probing ??= probeDisk(db).finally(() => (probing = undefined)));
        writeFailed = false;
      }
      return { status: "ok" };
    },
  );
}
