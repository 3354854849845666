import type { Workspace, WorkspacePatch } from "@toolbox/rules/api";
import { defaultSeasonId } from "@toolbox/rules/season";
import { v4 } from "uuid";
import { patchWorkspace } from "../api/workspaces";
import { useAccount } from "../storage/account";
import { ownerOf, type Owner } from "../storage/keys";
import { eraseData } from "../storage/ownedData";
import { usePhone, type PhoneWorkspace } from "../storage/phone";
import { openLocalEngine } from "../sync/localEngine";
import type { Engine } from "../sync/types";
import { dropUnusedPhotos, localDeps } from "./engines";
import {
  closeWorkspace,
  openOnPhone,
  rememberWorkspace,
  showUser,
  useSession,
  type Session,
} from "./session";

export async function ownProfile(): Promise<{ id: string; name: string }> {
  const known = usePhone.getState().profile;
  const profile = known ?? { id: v4(), name: "" };
  if (!known) await usePhone.update({ profile });
  return profile;
}

async function changePhoneList(
  change: (list: PhoneWorkspace[]) => PhoneWorkspace[],
): Promise<void> {
  const { workspaces } = usePhone.getState();
  await usePhone.updateOrRevert({ workspaces: change(workspaces) });
}

/** Lists a workspace once `fill` has stored its data. After a failure nothing could reach that data, so it is erased. */
export async function addToPhone(
  made: PhoneWorkspace,
  fill: () => Promise<unknown>,
): Promise<void> {
  try {
    await fill();
    await changePhoneList((list) => [made, ...list]);
  } catch (error) {
    await Promise.allSettled([eraseData(made.owner)]);
    await dropUnusedPhotos();
    throw error;
  }
}

/**
 * Makes a workspace on this phone and opens it. Unless `details` name a captain, the user is.
 * It is listed only once `fill` has worked.
 */
export async function startOnPhone(
  details: Partial<Workspace> = {},
  {
    fill,
    ...source
  }: Pick<PhoneWorkspace, "server" | "invitedAt" | "origin"> & {
    fill?(target: { engine: Engine; workspace: Workspace }): Promise<unknown>;
  } = {},
): Promise<void> {
  const { id: userId } = await ownProfile();
  const workspace: Workspace = {
    id: v4(),
    teamNumber: 0,
    teamName: "",
    joinCode: "",
    ownerId: userId,
    seasonId: defaultSeasonId,
    createdAt: new Date().toISOString(),
    ...details,
  };
  const owner = ownerOf(v4(), workspace.id);
  const made = { ...source, owner, userId, workspace };
  await addToPhone(made, async () => {
    if (!fill) return;
    const engine = await openLocalEngine(localDeps(made));
    await fill({ engine, workspace }).finally(engine.close);
  });
  await openOnPhone(made);
}

export async function removeFromPhone(owner: Owner): Promise<void> {
  if (useSession.getState().open?.owner === owner) await closeWorkspace();
  // The data goes first, so that a full phone has room to store the list.
  await eraseData(owner);
  await changePhoneList((list) => list.filter((one) => one.owner !== owner));
  await dropUnusedPhotos();
}

export async function changeOnPhone(
  owner: Owner,
  change: Pick<PhoneWorkspace, "workspace" | "invitedAt">,
): Promise<void> {
  await changePhoneList((list) =>
    list.map((one) => (one.owner === owner ? { ...one, ...change } : one)),
  );
  const { open } = useSession.getState();
  if (open?.owner === owner)
    useSession.setState({ open: { ...open, workspace: change.workspace } });
}

/** Changes the team's number, name, season or captain, on the server if there is one. */
export async function changeWorkspace(
  { linked, owner, workspace }: Pick<Session, "linked" | "owner" | "workspace">,
  patch: WorkspacePatch,
): Promise<void> {
  if (linked)
    await rememberWorkspace(await patchWorkspace(workspace.id, patch));
  else await changeOnPhone(owner, { workspace: { ...workspace, ...patch } });
}

/** Sets the name that goes on what is scouted. An account's own name stays as it is. */
export async function scoutAs(
  { linked }: Pick<Session, "linked">,
  name: string,
): Promise<void> {
  const isOwn = name === useAccount.getState().user?.displayName;
  await (linked
    ? useAccount.update({ scoutingAs: isOwn ? undefined : name })
    : usePhone.update({ profile: { ...(await ownProfile()), name } }));
  showUser();
}
