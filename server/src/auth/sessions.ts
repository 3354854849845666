import { createHash, randomBytes } from "node:crypto";
import type { Db } from "../db/tables";
import { HttpError } from "../http/errors";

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

export function signedOut(): HttpError {
  return new HttpError(401, "signed_out", "Sign in to continue.", {
    headers: { "www-authenticate": "Bearer" },
  });
}

/** An account can be deleted while its request's body arrives, but not while a workspace is locked. */
export async function requireAccount(trx: Db, userId: string): Promise<void> {
  await trx
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow(() => signedOut());
}
