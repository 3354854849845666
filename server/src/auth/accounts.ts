import { randomUUID } from "node:crypto";
import type { PasswordChange, SignedIn, User } from "@toolbox/rules/api";
import { readEpoch } from "../db/epoch";
import type { Db, Tables } from "../db/tables";
import { HttpError } from "../http/errors";
import { forgetSignInTries } from "../http/rateLimit";
import { hashPassword, passwordMatches } from "./passwords";
import { endSessions, signedOut, startSession } from "./sessions";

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
        changedAt: Date.now(),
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

/** Sets the password of the account that matches, and ends its sign-ins but for one. False if none matches. */
async function setPassword(
  db: Db,
  matching: Partial<Tables["users"]>,
  password: string,
  sparedTokenHash = "",
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .updateTable("users")
      .set({ passwordHash, changedAt: Date.now() })
      .where((row) => row.and(matching))
      .returning(["id", "email"])
      .executeTakeFirst();
    if (!user) return false;
    await endSessions(trx, "passwordChanged", (session) =>
      session("userId", "=", user.id).and("tokenHash", "!=", sparedTokenHash),
    );
    await forgetSignInTries(trx, user.email);
    return true;
  });
}

/** Sets the password and signs the account out everywhere. False if there is no such account. */
export function resetPassword(
  db: Db,
  { email, password }: Credentials,
): Promise<boolean> {
  return setPassword(db, { email }, password);
}

export function readUser(db: Db, userId: string): Promise<Tables["users"]> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .executeTakeFirstOrThrow(() => signedOut("accountDeleted"));
}

/** The phone that asks stays signed in, and every other is signed out. */
export async function changePassword(
  db: Db,
  { userId, tokenHash }: { userId: string; tokenHash: string },
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { id, passwordHash } = await readUser(db, userId);
  const changed =
    (await passwordMatches(passwordHash, currentPassword)) &&
    (await setPassword(db, { id, passwordHash }, newPassword, tokenHash));
  // Not a 401, which would sign the phone out for a slip of the thumb.
  if (!changed)
    throw new HttpError(
      403,
      "wrong_password",
      "That isn't your current password.",
    );
}

export function rename(
  db: Db,
  userId: string,
  displayName: string,
): Promise<User> {
  return db
    .updateTable("users")
    .set({ displayName, changedAt: Date.now() })
    .where("id", "=", userId)
    .returning(["id", "email", "displayName"])
    .executeTakeFirstOrThrow(() => signedOut("accountDeleted"));
}
