import type { Workspace } from "@toolbox/rules/api";
import { listRecords, selectRecords } from "@toolbox/rules/handover";
import type { HeldRecords } from "@toolbox/rules/records";
import { serverUrl } from "../api/client";
import { ApiError } from "../api/errors";
import { photoFiles } from "../device/photoStore";
import { useAccount } from "../storage/account";
import { ownerOf } from "../storage/keys";
import { usePhone, type PhoneWorkspace } from "../storage/phone";
import { readReplica, type ReplicaContents } from "../sync/readReplica";
import { localDeps } from "./engines";
import { fetchSeasons } from "./fetchSeasons";
import { importInto, type Imported } from "./importing";
import { planDraftsMove } from "./moveDrafts";
import { removeFromPhone } from "./phoneWorkspaces";
import { noteSameTeam } from "./sameTeam";
import { engineFor, openWorkspace } from "./session";

const everything = (): boolean => true;

/**
 * Anyone can make a workspace with a given id, but not with another's captain or join code. Another
 * server could claim all three.
 */
function isTheSame(
  { workspace: known, server }: PhoneWorkspace,
  served: Workspace,
): boolean {
  return (
    server === serverUrl() &&
    known.id === served.id &&
    (known.ownerId === served.ownerId || known.joinCode === served.joinCode)
  );
}

/** The workspace on this phone whose work belongs in `served`: surely, or going by its team number. */
export function workOnPhoneFor(
  served: Workspace,
): { unlinked: PhoneWorkspace; surely: boolean } | undefined {
  const real = usePhone
    .getState()
    .workspaces.filter(({ origin }) => origin !== "demo");
  const same = real.find((unlinked) => isTheSame(unlinked, served));
  const unlinked =
    same ??
    real.find(({ workspace }) => workspace.teamNumber === served.teamNumber);
  return unlinked && { unlinked, surely: same !== undefined };
}

/** When and by whom each record was made, which stays the same in every workspace. */
function origins(records: HeldRecords): string[] {
  return listRecords(selectRecords(records, everything)).map(
    ({ record }) => record.createdAt + record.createdBy,
  );
}

/**
 * Whether a member whose team's records are hidden has been let in again: by the same captain, or by
 * someone who has some of those records. A workspace of their own making proves nothing.
 */
function isLetInAgain(
  { workspace: known }: PhoneWorkspace,
  { position, shown, all }: ReplicaContents,
  served: Workspace,
  servedRecords: HeldRecords,
): boolean {
  if (known.ownerId === served.ownerId) return true;
  if (position.reclaimable && known.id === served.id) return true;
  const hidden = new Set(origins(all));
  for (const own of origins(shown)) hidden.delete(own);
  return origins(servedRecords).some((origin) => hidden.has(origin));
}

/**
 * Moves a workspace's records, photos and drafts from this phone into one on the server, and opens
 * that. The old one goes last, so a move that was cut off can be made again.
 */
export async function connect(
  unlinked: PhoneWorkspace,
  workspace: Workspace,
): Promise<Imported> {
  const { id, joinCode } = unlinked.workspace;
  if (joinCode === workspace.joinCode && id !== workspace.id)
    throw new Error(
      "The invitation’s join code belongs to another workspace. Ask for a new invitation.",
    );
  const userId = useAccount.getState().user?.id;
  const engine = userId && (await engineFor(userId, workspace.id));
  if (!engine) throw new Error("Sign in, and try again.");
  const owner = ownerOf(userId, workspace.id);
  try {
    await Promise.all([engine.sync(), fetchSeasons()]);
    const { reachable, receiving, ended, failure, records } =
      engine.store.getState();
    if (!reachable || receiving || ended)
      throw new ApiError(
        0,
        "unreachable",
        failure?.message ?? "Can't reach the server.",
      );

    const source = await readReplica(localDeps(unlinked));
    const whole =
      source.position.ended !== "membership_lost" ||
      isLetInAgain(unlinked, source, workspace, records);
    const moveDrafts = await planDraftsMove(
      unlinked,
      { owner, workspace },
      source.all,
    );
    const imported = await importInto(
      { engine, workspace, linked: true },
      {
        sender: unlinked.workspace,
        records: selectRecords(whole ? source.all : source.shown, everything),
      },
      { photoIds: new Set(await photoFiles.list()) },
    );
    await moveDrafts();
    await noteSameTeam({ owner }, unlinked.workspace.id);
    await openWorkspace(workspace);
    const isAllMoved =
      whole || origins(source.all).length === origins(source.shown).length;
    if (isAllMoved && source.unreadable === 0)
      await removeFromPhone(unlinked.owner);
    return imported;
  } finally {
    engine.close();
  }
}
