import type { User, Workspace } from "@toolbox/rules/api";
import { disk } from "../storage/disk";
import { storageKeys } from "../storage/keys";
import { parseStored } from "../storage/parseStored";

/** A signed-out user's workspaces are noted, since the server may not list them at the next sign-in. */
type FormerUser = {
  server: string;
  user: User;
  workspaces: Workspace[];
  /** They signed out themselves, so the phone may have changed hands. */
  byChoice?: boolean;
};
const prefix = storageKeys.formerUsers;

export function noteFormerUser(former: FormerUser): Promise<void> {
  return disk.set([[prefix + former.user.id, JSON.stringify(former)]]);
}

export function dropFormerUser(userId: string): Promise<void> {
  return disk.remove([prefix + userId]);
}

/** By user id. */
export async function formerUsers(): Promise<Map<string, FormerUser>> {
  const all = new Map<string, FormerUser>();
  await disk.scan(prefix, (text) => {
    const former = parseStored<FormerUser>(text);
    if (former?.user) all.set(former.user.id, former);
  });
  return all;
}
