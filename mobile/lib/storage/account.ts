import type { User, Workspace } from "@toolbox/rules/api";
import { persistedStore } from "./persistedStore";

type Account = {
  /** Set when the address from the build was changed on Sign in. */
  server?: string;
  user?: User;
  /** On a shared tablet, who is scouting in place of the account's owner. */
  scoutingAs?: string;
  /** Why the last user was signed out, if they did not ask to be. */
  signOutReason?: string;
  /** From an invitation, until its workspace is joined. */
  invitation?: { server?: string; joinCode?: string };
  workspaces: Workspace[];
  workspaceId?: string;
};

export const useAccount = persistedStore<Account>("account", {
  workspaces: [],
});
