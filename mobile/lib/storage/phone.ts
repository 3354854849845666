import type { Workspace } from "@toolbox/rules/api";
import type { Season } from "@toolbox/rules/season";
import type { Owner } from "./keys";
import { persistedStore } from "./persistedStore";

/** A workspace with no link to a server. Whoever holds the phone can open it. */
export type PhoneWorkspace = {
  /** Where its data is stored. No two have the same, even if they are copies of one workspace. */
  owner: Owner;
  /** The author of what is saved in it. */
  userId: string;
  workspace: Workspace;
  /** The server that its invitation named, or that lost it. */
  server?: string;
  /** When the invitation that gave it its details was made. */
  invitedAt?: number;
  origin?: "demo" | "lost";
};

type Phone = {
  /** Who uses this phone where there is no account. The name is empty until something needs it. */
  profile?: { id: string; name: string };
  workspaces: PhoneWorkspace[];
  open?: Owner;
  /** Seasons that came with a hand-over or a backup, or from a server that no longer lists them. */
  seasons: Season[];
};

export const usePhone = persistedStore<Phone>("phone", {
  workspaces: [],
  seasons: [],
});
