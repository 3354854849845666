import { createHash, randomBytes } from "node:crypto";
import type { Expression, ExpressionBuilder, SqlBool } from "kysely";
import { isPostgres } from "../db/engine";
import type { Db, Tables } from "../db/tables";
import { HttpError } from "../http/errors";

export const dayMs = 86_400_000;
/** Signing in needs a network, so a sign-in outlasts a season, counted from its last use. */
export const sessionLifeMs = 365 * dayMs;

type EndReason = Tables["endedSessions"]["reason"];

const messages: Record<EndReason | "noToken" | "unknown", string> = {
  noToken: "Sign in to continue.",
  unknown:
    "The server no longer knows this sign-in. It may have been reset, or restored from a backup.",
  signedOut: "You signed out.",
  expired: "This sign-in wasn't used for a year, so it has run out.",
  passwordChanged: "Your password was changed. Sign in with the new one.",
  accountDeleted: "Your account was deleted.",
};

export function signedOut(reason: keyof typeof messages): HttpError {
  return new HttpError(401, "signed_out", messages[reason], {
    headers: { "www-authenticate": "Bearer" },
  });
}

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

/** Ends the sign-ins that match, and notes why for the phones that still hold their tokens. */
export async function endSessions(
  db: Db,
  reason: EndReason,
  matching: (
    session: ExpressionBuilder<Tables, "sessions">,
  ) => Expression<SqlBool>,
): Promise<void> {
  const ended = await db
    .deleteFrom("sessions")
    .where(matching)
    .returning("tokenHash")
    .execute();
  for (const { tokenHash } of ended)
    await db
      .insertInto("endedSessions")
      .values({ tokenHash, reason, endedAt: Date.now() })
      .execute();
}

/** The refusal of a token that has no sign-in. */
export async function whySignedOut(
  db: Db,
  tokenHash: string,
): Promise<HttpError> {
  const ended = await db
    .selectFrom("endedSessions")
    .select("reason")
    .where("tokenHash", "=", tokenHash)
    .executeTakeFirst();
  return signedOut(ended?.reason ?? "unknown");
}

/** An account can be deleted while its request's body arrives. After this, not until the transaction ends. */
export async function lockAccount(trx: Db, userId: string): Promise<void> {
  await trx
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .$if(isPostgres(trx), (query) => query.forUpdate())
    .executeTakeFirstOrThrow(() => signedOut("accountDeleted"));
}
