import type { User, Workspace } from "@toolbox/rules/api";
import { serverUrl } from "../api/client";
import { disk } from "../storage/disk";
import { moveData } from "../storage/ownedData";

// A signed-out user's workspaces are noted, since the server may not list them at the next sign-in.

type Former = { server: string; user: User; workspaces: Workspace[] };
const prefix = "v1/former/";

export function noteFormerUser(
  user: User,
  workspaces: Workspace[],
): Promise<void> {
  const former: Former = { server: serverUrl(), user, workspaces };
  return disk.set([[prefix + user.id, JSON.stringify(former)]]);
}

export function dropFormerUser(userId: string): Promise<void> {
  return disk.remove([prefix + userId]);
}

/**
 * What this phone held for someone who signs in. If a restore took their account and they have made
 * it again, with the same email on the same server, their data passes to the new account's id.
 */
export async function takeOverFormerUser(
  user: User,
): Promise<Former | undefined> {
  const all: Former[] = [];
  await disk.scan(prefix, (text) => void all.push(JSON.parse(text)));
  const same = all.find((former) => former.user.id === user.id);
  if (same) return same;
  const lost = all.find(
    (former) =>
      former.server === serverUrl() && former.user.email === user.email,
  );
  if (!lost) return undefined;
  await moveData(lost.user.id, user.id);
  return {
    ...lost,
    workspaces: lost.workspaces.map((workspace) =>
      workspace.ownerId === lost.user.id
        ? { ...workspace, ownerId: user.id }
        : workspace,
    ),
  };
}
