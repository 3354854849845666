import type { User, Workspace } from "@toolbox/rules/api";
import { v4 } from "uuid";
import { getAccountFate } from "../api/auth";
import { serverUrl } from "../api/client";
import { useAccount } from "../storage/account";
import { disk } from "../storage/disk";
import { ownerOf, storageKeys, type Owner } from "../storage/keys";
import { copyData, eraseData, holdsData } from "../storage/ownedData";
import { usePhone, type PhoneWorkspace } from "../storage/phone";
import { oneAtATime } from "../sync/oneAtATime";
import { parsePosition } from "../sync/replica/reading";
import type { Position } from "../sync/types";
import { dropFormerUser, formerUsers } from "./formerUsers";
import { dropLocalStores } from "./hooks";
import { isCaptain } from "./identity";
import { addToPhone, ownProfile } from "./phoneWorkspaces";
import { openOnPhone, unlistWorkspace, useSession } from "./session";

// What a server has lost, as after a restore, goes on as a workspace on this phone.

export async function positionOf(owner: Owner): Promise<Position> {
  return parsePosition(await disk.get(storageKeys.position(owner)));
}

/** The captain gets all of it. A member may have been removed, so they see only their own unsent work. */
async function moveToPhone(user: User, workspace: Workspace): Promise<void> {
  const linked = ownerOf(user.id, workspace.id);
  const unlinked: PhoneWorkspace = {
    owner: ownerOf(v4(), workspace.id),
    userId: user.id,
    workspace: { ...workspace, joinCode: "" },
    server: serverUrl(),
    origin: "lost",
  };
  if (!(await holdsData(linked))) return;
  const {
    ended = "membership_lost",
    reclaimable,
    ...open
  } = await positionOf(linked);
  const position = isCaptain({ user, workspace })
    ? open
    : { ...open, ended, reclaimable };
  await addToPhone(unlinked, async () => {
    await copyData(linked, unlinked.owner);
    await disk.set([
      [storageKeys.position(unlinked.owner), JSON.stringify(position)],
    ]);
  });
  const profile = await ownProfile();
  if (!profile.name)
    await usePhone.update({ profile: { ...profile, name: user.displayName } });
  if (useSession.getState().open?.owner === linked) await openOnPhone(unlinked);
  if (useAccount.getState().user?.id === user.id)
    await unlistWorkspace(workspace.id);
  await eraseData(linked);
  dropLocalStores(linked);
}

const inTurn = oneAtATime();

/** One at a time, so that two screens that notice together make one workspace. */
export function unlink(user: User, workspace: Workspace): Promise<void> {
  return inTurn(() => moveToPhone(user, workspace));
}

/**
 * Unlinks the workspaces of whoever the server has signed out and then turns out to have lost, since
 * they can never sign in again. Those of someone who signed out themselves stay closed.
 */
export async function unlinkLostAccounts(): Promise<void> {
  for (const { server, user, workspaces, byChoice } of (
    await formerUsers()
  ).values()) {
    if (byChoice || server !== serverUrl()) continue;
    const { lost, epoch } = await getAccountFate(user.id);
    const positions = await Promise.all(
      workspaces.map(({ id }) => positionOf(ownerOf(user.id, id))),
    );
    // With no restore since its last sync, the account was deleted before servers took note of that.
    if (!lost || positions.some((position) => position.epoch === epoch))
      continue;
    for (const workspace of workspaces) await unlink(user, workspace);
    await dropFormerUser(user.id);
  }
}
