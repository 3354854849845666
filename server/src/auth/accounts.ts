import { randomUUID } from "node:crypto";
import type { SignedIn, User } from "@toolbox/rules/api";
import { lockTables } from "../db/engine";
import { readEpoch } from "../db/epoch";
import type { Db } from "../db/tables";
import { HttpError } from "../http/errors";
import { forgetSignInTries } from "../http/rateLimit";
import { listMembers } from "../workspaces/members";
import { eraseWorkspace } from "../workspaces/store";
import { hashPassword, passwordMatches } from "./passwords";
import { startSession } from "./sessions";

type Credentials = { email: string; password: string };

const wrongCredentials = (): HttpError =>
  new HttpError(
    401,
    "wrong_credentials",
    "That email and password don't match. Check both and try again.",
  );

async function signedInAs(db: Db, user: User): Promise<SignedIn> {
  return {
    token: await startSession(db, user.id),
    user,
    epoch: await readEpoch(db),
  };
}

export async function signUp(
  db: Db,
  { email, password, displayName }: Credentials & { displayName?: string },
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .insertInto("users")
      .values({
        id: randomUUID(),
        email,
        displayName: displayName || email.slice(0, email.indexOf("@")),
        passwordHash,
        createdAt: Date.now(),
      })
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returning(["id", "email", "displayName"])
      .executeTakeFirst();
    if (!user)
      throw new HttpError(
        409,
        "email_taken",
        "That email already has an account. Sign in instead.",
      );
    return signedInAs(trx, user);
  });
}

export async function signIn(
  db: Db,
  { email, password }: Credentials,
): Promise<SignedIn> {
  const found = await db
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirst();
  if (!(await passwordMatches(found?.passwordHash, password)) || !found)
    throw wrongCredentials();
  return db.transaction().execute(async (trx) => {
    // The check took a while. This holds off a reset or deletion, or finds that one came first.
    const user = await trx
      .updateTable("users")
      .set({ passwordHash: found.passwordHash })
      .where("id", "=", found.id)
      .where("passwordHash", "=", found.passwordHash)
      .returning(["id", "email", "displayName"])
      .executeTakeFirstOrThrow(wrongCredentials);
    return signedInAs(trx, user);
  });
}

/** Sets the password and signs the account out everywhere. False if there is no such account. */
export async function resetPassword(
  db: Db,
  { email, password }: Credentials,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .updateTable("users")
      .set({ passwordHash })
      .where("email", "=", email)
      .returning("id")
      .executeTakeFirst();
    if (!user) return false;
    await trx.deleteFrom("sessions").where("userId", "=", user.id).execute();
    await forgetSignInTries(trx, email);
    return true;
  });
}

/**
 * The team keeps what the user recorded. A workspace that they captain passes to its longest-standing
 * member, and is deleted only if nobody else is in it.
 */
export async function deleteAccount(db: Db, userId: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    // Otherwise someone could hand this user a workspace, or join one of theirs, half-way through.
    await lockTables(trx, ["workspaces"]);
    const captained = await trx
      .selectFrom("workspaces")
      .selectAll()
      .where("ownerId", "=", userId)
      .execute();
    for (const workspace of captained) {
      const heir = (await listMembers(trx, workspace)).find(
        (member) => member.userId !== userId,
      );
      if (heir)
        await trx
          .updateTable("workspaces")
          .set({ ownerId: heir.userId })
          .where("id", "=", workspace.id)
          .execute();
      else await eraseWorkspace(trx, workspace.id);
    }
    await trx.deleteFrom("users").where("id", "=", userId).execute();
  });
}
