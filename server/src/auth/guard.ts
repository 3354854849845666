import { idSchema } from "@toolbox/rules/records";
import type { FastifyInstance } from "fastify";
import { storageFailure } from "../db/failures";
import type { Db, Tables, WorkspaceRow } from "../db/tables";
import { noAccess, requireCaptain } from "../workspaces/access";
import {
  dayMs,
  hashToken,
  sessionLifeMs,
  signedOut,
  whySignedOut,
} from "./sessions";

export type Access = "public" | "captain";

export type Caller = Tables["server"] & {
  userId: string;
  tokenHash: string;
  /** On a route with `:workspaceId`: that workspace, as it was when the request arrived. */
  workspace: WorkspaceRow;
};

/**
 * One query answers all that an empty poll asks: who, whether a member, and what has changed.
 * It is compiled once, since building it costs more than running it.
 */
function prepareLookUp(db: Db) {
  const query = db
    .selectFrom("sessions")
    .crossJoin("server")
    .leftJoin("memberships", (join) =>
      join
        .onRef("memberships.userId", "=", "sessions.userId")
        .on("memberships.workspaceId", "=", "<workspaceId>"),
    )
    .leftJoin("workspaces", "workspaces.id", "memberships.workspaceId")
    .select(["sessions.userId", "usedAt", "epoch", "seasonsVersion"])
    .selectAll("workspaces")
    .where("tokenHash", "=", "<tokenHash>")
    .compile();
  return async (workspaceId: string, tokenHash: string) => {
    const bound: typeof query = {
      ...query,
      parameters: [workspaceId, tokenHash],
    };
    return (await db.executeQuery(bound)).rows[0];
  };
}

/** A full disk must not stop people from reading, so then the use goes unrecorded. */
async function noteUse(
  db: Db,
  tokenHash: string,
  usedAt: number,
): Promise<void> {
  try {
    await db
      .updateTable("sessions")
      .set({ usedAt })
      .where("tokenHash", "=", tokenHash)
      .execute();
  } catch (error) {
    if (!storageFailure(error)) throw error;
  }
}

/** Checks each request's token and membership before its body is read. A route has to opt out. */
export function guardRoutes(app: FastifyInstance): void {
  const { db } = app;
  const lookUp = prepareLookUp(db);
  app.decorateRequest("caller");
  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;

    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? "",
    )?.[1];
    if (!token) throw signedOut("noToken");
    const tokenHash = hashToken(token);
    const named = (request.params as { workspaceId?: string }).workspaceId;
    const workspaceId =
      named === undefined ? "" : (idSchema.safeParse(named).data ?? "");
    const found = await lookUp(workspaceId, tokenHash);
    const now = Date.now();
    if (!found) throw await whySignedOut(db, tokenHash);
    if (found.usedAt < now - sessionLifeMs) throw signedOut("expired");

    const { userId, usedAt, epoch, seasonsVersion, ...joined } = found;
    const workspace = joined as WorkspaceRow;
    if (usedAt < now - dayMs) await noteUse(db, tokenHash, now);
    if (named !== undefined && joined.id === null)
      throw await noAccess(db, workspaceId);
    if (access === "captain") requireCaptain(workspace, userId);
    request.caller = { userId, tokenHash, epoch, seasonsVersion, workspace };
  });
}
