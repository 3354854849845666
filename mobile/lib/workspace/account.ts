import type { User } from "@toolbox/rules/api";
import { postLogout } from "../api/auth";
import { useAccount } from "../storage/account";
import { showUser, signOutHere } from "./session";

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
