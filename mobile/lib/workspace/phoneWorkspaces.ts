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

/** Rejects, and leaves the list as it was, if the phone can't store the new one. */
export async function changePhoneList(
  change: (list: PhoneWorkspace[]) => PhoneWorkspace[],
): Promise<void> {
  const { workspaces } = usePhone.getState();
  if (await usePhone.update({ workspaces: change(workspaces) })) return;
  const { writeError } = usePhone.getState();
  await usePhone.update({ workspaces });
  throw new Error(writeError);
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
  }: Pick<PhoneWorkspace, "server" | "origin"> & {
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
  if (fill) {
    const engine = await openLocalEngine(localDeps(made));
    await fill({ engine, workspace }).finally(engine.close);
  }
  await changePhoneList((list) => [made, ...list]);
  await openOnPhone(made);
}

export async function removeFromPhone(owner: Owner): Promise<void> {
  if (useSession.getState().open?.owner === owner) await closeWorkspace();
  // The data goes first, so that a full phone has room to store the list.
  await eraseData(owner);
  await changePhoneList((list) => list.filter((one) => one.owner !== owner));
  await dropUnusedPhotos();
}

/** Changes the team's number, name, season or captain, on the server if there is one. */
export async function changeWorkspace(
  {
    linked,
    owner,
    workspace: before,
  }: Pick<Session, "linked" | "owner" | "workspace">,
  patch: WorkspacePatch & Partial<Pick<Workspace, "joinCode">>,
): Promise<void> {
  if (linked) return rememberWorkspace(await patchWorkspace(before.id, patch));
  const workspace = { ...before, ...patch };
  await changePhoneList((list) =>
    list.map((one) => (one.owner === owner ? { ...one, workspace } : one)),
  );
  const { open } = useSession.getState();
  if (open?.owner === owner)
    useSession.setState({ open: { ...open, workspace } });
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
