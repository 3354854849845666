import { listWorkspaces } from "../api/workspaces";
import { useAccount } from "../storage/account";
import { ownerOf } from "../storage/keys";
import { eraseData, holdsDraft } from "../storage/ownedData";
import { findSeason } from "../storage/seasons";
import { dropUnusedPhotos } from "./engines";
import { eraseTeamTraces } from "./eraseTeamTraces";
import { fetchSeasons } from "./fetchSeasons";
import { dropFormerUser } from "./formerUsers";
import { dropLocalStores } from "./hooks";
import {
  closeWorkspace,
  engineFor,
  signOutHere,
  unlistWorkspace,
  useSession,
  type Session,
} from "./session";
import { unlink } from "./unlink";

/** Removes all that this phone holds for a user whose account is deleted. */
export async function eraseUser(userId: string): Promise<void> {
  await signOutHere();
  await eraseData(userId);
  await dropFormerUser(userId);
  await dropUnusedPhotos();
}

/** Removes all that this phone holds of a workspace to which the user's access has ended. */
export async function eraseWorkspace({
  owner,
  workspace,
}: Session): Promise<void> {
  await Promise.all([closeWorkspace(), unlistWorkspace(workspace.id)]);
  await eraseData(owner);
  dropLocalStores(owner);
  await dropUnusedPhotos();
}

/**
 * A workspace that the server no longer lists is synced once, which ends access to it. It stays in
 * the list while this phone holds work for it, unless the server has lost it.
 * Resolves to the ids of those.
 */
export async function refreshWorkspaces(): Promise<string[]> {
  const { user } = useAccount.getState();
  const listed = await listWorkspaces();
  // A workspace may first be opened at a venue, where no poll can bring its season.
  if (listed.some(({ seasonId }) => !findSeason(seasonId)))
    await fetchSeasons();
  const { workspaces, user: still } = useAccount.getState();
  if (!user || still?.id !== user.id) return [];
  const gone = workspaces.filter(
    ({ id }) => !listed.some((workspace) => workspace.id === id),
  );
  await useAccount.update({ workspaces: [...listed, ...gone] });
  const mayVisit = (id: string): boolean =>
    useAccount.getState().user?.id === user.id &&
    useSession.getState().open?.owner !== ownerOf(user.id, id);
  for (const workspace of gone) {
    const { id } = workspace;
    const engine = mayVisit(id) && (await engineFor(user.id, id));
    if (!engine) continue;
    if (mayVisit(id)) await engine.sync();
    engine.close();
    const { ended, queue } = engine.store.getState();
    const hasWork =
      queue.length > 0 || (await holdsDraft(ownerOf(user.id, id)));
    if (!ended || !mayVisit(id)) continue;
    if (ended === "membership_lost") await unlink(user, workspace);
    else {
      await eraseTeamTraces(ownerOf(user.id, id));
      if (!hasWork) await unlistWorkspace(id);
    }
  }
  return gone.map(({ id }) => id);
}
