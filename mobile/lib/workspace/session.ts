import type { Changes, SignedIn, Workspace } from "@toolbox/rules/api";
import { defaultSeasonId } from "@toolbox/rules/season";
import { v4 } from "uuid";
import { create } from "zustand";
import { postLogout } from "../api/auth";
import { setBearer } from "../api/client";
import { recordsApi } from "../api/records";
import { listSeasons } from "../api/seasons";
import { listWorkspaces } from "../api/workspaces";
import { readToken, writeToken } from "../device/keystore";
import { useAccount } from "../storage/account";
import { disk } from "../storage/disk";
import { usePreferences } from "../storage/preferences";
import { findSeason, useServerSeasons } from "../storage/seasons";
import { openEngine } from "../sync/engine";
import type { Engine } from "../sync/types";

export type Session = {
  engine: Engine;
  user: SignedIn["user"];
  workspace: Workspace;
};

/** `open` is the workspace in use. */
export const useSession = create<{
  started: boolean;
  failure?: unknown;
  open?: Session;
}>(() => ({ started: false }));

/** Loads what the first screen needs. It never waits for a network. */
export async function startSession(): Promise<void> {
  try {
    const [token] = await Promise.all([
      readToken(),
      useAccount.ready,
      useServerSeasons.ready,
      usePreferences.ready,
    ]);
    const { user, workspaces, workspaceId } = useAccount.getState();
    const workspace = workspaces.find(({ id }) => id === workspaceId);
    if (token && user) {
      setBearer({ token, onRefused: () => void forgetUser() });
      if (workspace) await openWorkspace(workspace);
    } else if (user) await forgetUser();
    useSession.setState({ started: true });
  } catch (failure) {
    useSession.setState({ failure });
  }
}

export async function acceptSignIn({ token, user }: SignedIn): Promise<void> {
  await writeToken(token);
  setBearer({ token, onRefused: () => void forgetUser() });
  await useAccount.keep({ user, workspaces: [], workspaceId: undefined });
}

/** Signs out on this phone. The user's records and queue stay, for when they sign in again. */
export async function forgetUser(): Promise<void> {
  setBearer(undefined);
  await Promise.all([
    closeWorkspace(),
    useAccount.keep({ user: undefined, workspaces: [] }),
    writeToken(null),
  ]);
}

export async function signOut(): Promise<void> {
  // With no signal the token is only forgotten here, and expires on the server by itself.
  postLogout().catch(() => undefined);
  await forgetUser();
}

/** Stores a workspace as the server now has it. */
export async function rememberWorkspace(workspace: Workspace): Promise<void> {
  const { workspaces } = useAccount.getState();
  const { open } = useSession.getState();
  if (
    workspaces.some(
      (known) => JSON.stringify(known) === JSON.stringify(workspace),
    )
  )
    return;
  if (open?.workspace.id === workspace.id)
    useSession.setState({ open: { ...open, workspace } });
  await useAccount.keep({
    workspaces: [
      workspace,
      ...workspaces.filter(({ id }) => id !== workspace.id),
    ],
  });
}

/** A workspace that the server no longer lists stays while this phone holds unsent work for it. */
export async function refreshWorkspaces(): Promise<void> {
  const { user } = useAccount.getState();
  const listed = await listWorkspaces();
  const { workspaces, user: still } = useAccount.getState();
  if (!user || still?.id !== user.id) return;
  const gone = workspaces.filter(
    ({ id }) => !listed.some((workspace) => workspace.id === id),
  );
  const queues = await Promise.all(
    gone.map(({ id }) => disk.keys(`v1/${user.id}/${id}/queue/`)),
  );
  await useAccount.keep({
    workspaces: [
      ...listed,
      ...gone.filter((_, index) => queues[index]?.length),
    ],
  });
}

export async function openWorkspace(workspace: Workspace): Promise<void> {
  const { user, workspaceId } = useAccount.getState();
  if (!user) return;
  useSession.getState().open?.engine.close();
  const engine = await openEngine({
    userId: user.id,
    workspaceId: workspace.id,
    api: recordsApi,
    storage: disk,
    now: () => Date.now(),
    newId: () => v4(),
    seasonId: () =>
      useSession.getState().open?.workspace.seasonId ?? defaultSeasonId,
    findSeason,
    onSignedOut: () => void forgetUser(),
    onChanges: (changes) => void followServer(changes),
  });
  useSession.setState({ open: { engine, user, workspace } });
  await rememberWorkspace(workspace);
  if (workspaceId !== workspace.id)
    await useAccount.keep({ workspaceId: workspace.id });
}

/** Back to Workspace choice. */
export async function closeWorkspace(): Promise<void> {
  useSession.getState().open?.engine.close();
  useSession.setState({ open: undefined });
  await useAccount.keep({ workspaceId: undefined });
}

async function followServer({
  seasonsVersion,
  workspace,
}: Changes): Promise<void> {
  if (seasonsVersion !== useServerSeasons.getState().version) {
    // If this fails, the next poll asks again.
    const seasons = await listSeasons().catch(() => undefined);
    if (!seasons) return;
    await useServerSeasons.keep({ version: seasonsVersion, seasons });
  }
  if (useSession.getState().open?.workspace.id === workspace.id)
    await rememberWorkspace(workspace);
}
