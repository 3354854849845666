import type { User, Workspace } from "@toolbox/rules/api";
import { persistedStore } from "./persistedStore";

type Account = {
  /** Set when the address from the build was changed on Sign in. */
  server?: string;
  user?: User;
  workspaces: Workspace[];
  workspaceId?: string;
};

export const useAccount = persistedStore<Account>("account", {
  workspaces: [],
});
