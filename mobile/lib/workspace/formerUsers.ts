import type { SignedIn, User, Workspace } from "@toolbox/rules/api";
import { serverUrl } from "../api/client";
import { disk } from "../storage/disk";
import { ownerOf, storageKeys } from "../storage/keys";
import { moveData } from "../storage/ownedData";
import { parseStored } from "../storage/parseStored";
import { parsePosition } from "../sync/replica/reading";
import type { Position } from "../sync/types";

// A signed-out user's workspaces are noted, since the server may not list them at the next sign-in.

type Former = { server: string; user: User; workspaces: Workspace[] };
const prefix = storageKeys.formerUsers;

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

async function positionsOf({
  user,
  workspaces,
}: Former): Promise<[string, Position][]> {
  return Promise.all(
    workspaces.map(async ({ id }) => {
      const key = storageKeys.position(ownerOf(user.id, id));
      return [key, parsePosition(await disk.get(key))];
    }),
  );
}

/**
 * What this phone held for someone who signs in. If a restore took their account and they have made
 * it again, with the same email on the same server, their data passes to the new account's id.
 * Nobody checks an email, so the team's records stay hidden, and its join code is left behind, until
 * the server lets the new account in.
 */
export async function takeOverFormerUser({
  user,
  epoch,
}: SignedIn): Promise<Former | undefined> {
  const all: Former[] = [];
  await disk.scan(prefix, (text) => {
    const former = parseStored<Former>(text);
    if (former?.user) all.push(former);
  });
  const same = all.find((former) => former.user.id === user.id);
  if (same) return same;
  for (const lost of all) {
    if (lost.server !== serverUrl() || lost.user.email !== user.email) continue;
    const positions = await positionsOf(lost);
    const seen = positions.flatMap(([, position]) => position.epoch ?? []);
    // With no restore since its last sync, the account was deleted, and anyone may have its email now.
    if (!epoch || seen.length === 0 || seen.includes(epoch)) continue;
    await disk.set(
      positions.map(([key, position]) => [
        key,
        JSON.stringify({
          ended: "membership_lost",
          ...position,
        } satisfies Position),
      ]),
    );
    await moveData(lost.user.id, user.id);
    return {
      ...lost,
      workspaces: lost.workspaces.map((workspace) => ({
        ...workspace,
        joinCode: "",
      })),
    };
  }
  return undefined;
}
