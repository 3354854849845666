import { createHash, randomBytes } from "node:crypto";
import type { Db } from "../db/tables";

export const dayMs = 86_400_000;
/** Signing in needs a network, so a sign-in outlasts a season, counted from its last use. */
export const sessionLifeMs = 365 * dayMs;

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

/** Returns the token. Only its hash is stored. */
export async function startSession(db: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashToken(token), userId, usedAt: Date.now() })
    .execute();
  return token;
}
