import type { Changes, SignedIn, Workspace } from "@toolbox/rules/api";
import { sameValue } from "@toolbox/rules/merge";
import { defaultSeasonId, seasonRevision } from "@toolbox/rules/season";
import { create } from "zustand";
import { postLogout } from "../api/auth";
import { setBearer } from "../api/client";
import { listSeasons } from "../api/seasons";
import { readToken, writeToken } from "../device/keystore";
import { useAccount } from "../storage/account";
import { disk } from "../storage/disk";
import { retried } from "../storage/guarded";
import { migrateStorage } from "../storage/migrations";
import { usePreferences } from "../storage/preferences";
import { useServerSeasons } from "../storage/seasons";
import type { Engine } from "../sync/types";
import { closeEngines, startEngine } from "./engines";
import {
  dropFormerUser,
  noteFormerUser,
  takeOverFormerUser,
} from "./formerUsers";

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
      // A keystore that fails must not lock the app at a venue. Its first call will ask to sign in.
      retried(readToken).catch(() => "unreadable"),
      useAccount.ready,
      useServerSeasons.ready,
      usePreferences.ready,
      migrateStorage(disk),
    ]);
    const { user, workspaces, workspaceId } = useAccount.getState();
    const workspace = workspaces.find(({ id }) => id === workspaceId);
    if (token && user) {
      setBearer({ token, onRefused: signOutHere });
      if (workspace) await openWorkspace(workspace);
    } else if (user)
      await signOutHere("This phone no longer has your sign-in.");
    useSession.setState({ started: true });
  } catch (failure) {
    useSession.setState({ failure });
  }
}

// Tabs share one token, so each follows the others' sign-in and sign-out.
useAccount.onOtherTab = (before) => {
  if (before.user?.id === useAccount.getState().user?.id) return;
  setBearer(undefined);
  closeEngines();
  useSession.setState({ open: undefined, started: false });
  void startSession();
};

export async function acceptSignIn(signedIn: SignedIn): Promise<void> {
  const { token, user } = signedIn;
  const former = await takeOverFormerUser(signedIn);
  await writeToken(token);
  setBearer({ token, onRefused: signOutHere });
  const workspaces = former?.workspaces ?? [];
  const stored = await useAccount.update({
    user,
    signOutReason: undefined,
    workspaces,
    workspaceId: undefined,
  });
  if (former && stored) await dropFormerUser(former.user.id);
}

/** Signs out on this phone. The user's records and queue stay, for when they sign in again. */
export async function signOutHere(reason?: string): Promise<void> {
  const { user, workspaces } = useAccount.getState();
  setBearer(undefined);
  await Promise.all([
    user && noteFormerUser(user, workspaces),
    closeWorkspace(),
    useAccount.update({
      user: undefined,
      workspaces: [],
      signOutReason: reason,
    }),
    writeToken(null),
  ]);
}

export async function signOut(): Promise<void> {
  // With no signal the token is only dropped here, and expires on the server by itself.
  postLogout().catch(() => undefined);
  await signOutHere();
}

/** Stores the signed-in user as the server now has them. */
export async function rememberUser(user: Session["user"]): Promise<void> {
  if (useAccount.getState().user?.id !== user.id) return;
  const { open } = useSession.getState();
  if (open) useSession.setState({ open: { ...open, user } });
  await useAccount.update({ user });
}

/** Stores a workspace as the server now has it. */
export async function rememberWorkspace(workspace: Workspace): Promise<void> {
  const { workspaces } = useAccount.getState();
  const { open } = useSession.getState();
  const isSame = (known: Workspace): boolean => sameValue(known, workspace);
  if (open?.workspace.id === workspace.id && !isSame(open.workspace))
    useSession.setState({ open: { ...open, workspace } });
  if (workspaces.some(isSame)) return;
  await useAccount.update({
    workspaces: [
      workspace,
      ...workspaces.filter(({ id }) => id !== workspace.id),
    ],
  });
}

export async function openWorkspace(workspace: Workspace): Promise<void> {
  const { user, workspaceId } = useAccount.getState();
  if (!user) return;
  closeEngines();
  const engine = await engineFor(user.id, workspace.id);
  if (!engine) return;
  useSession.setState({ open: { engine, user, workspace } });
  await rememberWorkspace(workspace);
  if (workspaceId !== workspace.id)
    await useAccount.update({ workspaceId: workspace.id });
}

/** Back to Workspace choice. */
export async function closeWorkspace(): Promise<void> {
  closeEngines();
  useSession.setState({ open: undefined });
  await useAccount.update({ workspaceId: undefined });
}

export function engineFor(
  userId: string,
  workspaceId: string,
): Promise<Engine | undefined> {
  return startEngine({
    userId,
    workspaceId,
    seasonId: () =>
      useSession.getState().open?.workspace.seasonId ?? defaultSeasonId,
    onSignedOut: signOutHere,
    onChanges: (changes) => void followServer(changes),
  });
}

/** False if they couldn't be fetched, and then the next poll asks again. */
export async function fetchSeasons(version?: string): Promise<boolean> {
  const seasons = await listSeasons().catch(() => undefined);
  if (seasons) await useServerSeasons.update({ version, seasons });
  return seasons !== undefined;
}

async function followServer({
  seasonsVersion,
  workspace,
}: Omit<Changes, "items">): Promise<void> {
  const { version, writeFailed } = useServerSeasons.getState();
  // The server sends only what an app can read, so an updated app fetches the seasons again.
  const current = `${seasonRevision}/${seasonsVersion}`;
  if (version !== current) {
    if (!(await fetchSeasons(current))) return;
  } else if (writeFailed) await useServerSeasons.update({});
  if (useSession.getState().open?.workspace.id === workspace.id)
    await rememberWorkspace(workspace);
}
