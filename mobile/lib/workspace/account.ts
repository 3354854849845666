import type { User } from "@toolbox/rules/api";
import { postCredentials, postLogout, type Credentials } from "../api/auth";
import { useAccount } from "../storage/account";
import { formerUsers } from "./formerUsers";
import { acceptSignIn, showUser, signOutHere } from "./session";

export async function signIn(
  mode: "signup" | "login",
  credentials: Credentials,
): Promise<void> {
  const signedIn = await postCredentials(mode, credentials);
  // Sync would send that user's records to this server.
  if (mode === "signup" && (await formerUsers()).has(signedIn.user.id))
    throw new Error(
      "This server answered with an account that isn’t new. Check its address.",
    );
  await acceptSignIn(signedIn);
}

export async function signOut(): Promise<void> {
  // With no signal the token is only dropped here, and expires on the server by itself.
  postLogout().catch(() => undefined);
  await signOutHere();
}

/** Stores the signed-in user as the server now has them. */
export async function rememberUser(user: User): Promise<void> {
  if (useAccount.getState().user?.id !== user.id) return;
  await useAccount.update({ user });
  showUser();
}
