import type { Changes, SignedIn, Workspace } from "@toolbox/rules/api";
import { sameValue } from "@toolbox/rules/merge";
import { defaultSeasonId } from "@toolbox/rules/season";
import { serverUrl, setBearer } from "../api/client";
import { readToken, writeToken } from "../device/keystore";
import { useAccount } from "../storage/account";
import { disk } from "../storage/disk";
import { retried } from "../storage/guarded";
import { ownerOf, type Owner } from "../storage/keys";
import { migrateStorage } from "../storage/migrations";
import { usePhone, type PhoneWorkspace } from "../storage/phone";
import { usePreferences } from "../storage/preferences";
import { useServerSeasons } from "../storage/seasons";
import { openLocalEngine } from "../sync/localEngine";
import type { Engine } from "../sync/types";
import { closeEngines, localDeps, startEngine } from "./engines";
import { followSeasons } from "./fetchSeasons";
import { dropFormerUser, formerUsers, noteFormerUser } from "./formerUsers";
import { noteWork } from "./lastCopy";
import { notedRecords } from "./launchNotes";
import { useSession, type Session } from "./sessionStore";

export { useSession, type Session };

/** Counts the changes of workspace, so that a slow opening can tell that it was overtaken. */
let openings = 0;

/** Loads what the first screen needs. It never waits for a network. */
export async function startSession(): Promise<void> {
  try {
    const [token] = await Promise.all([
      // A keystore that fails must not lock the app at a venue. Its first call will ask to sign in.
      retried(readToken).catch(() => "unreadable"),
      useAccount.ready,
      usePhone.ready,
      useServerSeasons.ready,
      usePreferences.ready,
      migrateStorage(disk),
    ]);
    const { user, workspaces, workspaceId } = useAccount.getState();
    const workspace = workspaces.find(({ id }) => id === workspaceId);
    const onPhone = usePhone.getState();
    const unlinked = onPhone.workspaces.find(
      ({ owner }) => owner === onPhone.open,
    );
    if (token && user) {
      setBearer({ token, onRefused: signOutHere });
      if (workspace) await openWorkspace(workspace);
    } else if (user)
      await signOutHere("This phone no longer has your sign-in.");
    if (unlinked) await openOnPhone(unlinked);
    useSession.setState({ started: true });
  } catch (failure) {
    useSession.setState({ failure });
  }
}

function leaveSession(): void {
  openings += 1;
  closeEngines();
  useSession.getState().open?.engine.close();
}

/** Tabs share one token and one list of workspaces, so each follows what the others do to them. */
function followOtherTab(userChanged: boolean): void {
  const { open } = useSession.getState();
  const isListed = open?.linked
    ? useAccount
        .getState()
        .workspaces.some(({ id }) => id === open.workspace.id)
    : usePhone.getState().workspaces.some(({ owner }) => owner === open?.owner);
  if (!userChanged && (isListed || !open)) return showUser();
  setBearer(undefined);
  leaveSession();
  useSession.setState({ open: undefined, started: false });
  void startSession();
}
useAccount.onOtherTab = (before) =>
  followOtherTab(before.user?.id !== useAccount.getState().user?.id);
usePhone.onOtherTab = () => followOtherTab(false);

export async function acceptSignIn({ token, user }: SignedIn): Promise<void> {
  const former = (await formerUsers()).get(user.id);
  await writeToken(token);
  setBearer({ token, onRefused: signOutHere });
  const workspaces = former?.workspaces ?? [];
  const stored = await useAccount.update({
    user,
    scoutingAs: undefined,
    signOutReason: undefined,
    workspaces,
    workspaceId: undefined,
  });
  // Storage may still name the last user, whose workspace this token would open at the next launch.
  if (!stored) await writeToken(null);
  else if (former) await dropFormerUser(former.user.id);
}

/** Signs out on this phone. The user's records and queue stay, for when they sign in again. */
export async function signOutHere(reason?: string): Promise<void> {
  const { user, workspaces } = useAccount.getState();
  setBearer(undefined);
  closeEngines();
  await Promise.all([
    user &&
      noteFormerUser({
        server: serverUrl(),
        user,
        workspaces,
        byChoice: !reason,
      }),
    useSession.getState().open?.linked !== false && closeWorkspace(),
    useAccount.update({
      user: undefined,
      workspaces: [],
      invitation: undefined,
      signOutReason: reason,
    }),
    writeToken(null),
  ]);
}

function accountUser(user: Session["user"]): Session["user"] {
  const { scoutingAs } = useAccount.getState();
  return scoutingAs ? { ...user, displayName: scoutingAs } : user;
}

function profileUser(id: string): Session["user"] {
  return {
    id,
    email: "",
    displayName: usePhone.getState().profile?.name ?? "",
  };
}

/** Shows the open workspace the name that is stored now. */
export function showUser(): void {
  const { open } = useSession.getState();
  if (!open) return;
  const user = open.linked
    ? accountUser(useAccount.getState().user ?? open.user)
    : profileUser(open.user.id);
  if (!sameValue(user, open.user))
    useSession.setState({ open: { ...open, user } });
}

/** Stores a workspace as the server now has it. */
export async function rememberWorkspace(workspace: Workspace): Promise<void> {
  const { workspaces } = useAccount.getState();
  const { open } = useSession.getState();
  const isSame = (known: Workspace): boolean => sameValue(known, workspace);
  if (
    open?.linked &&
    open.workspace.id === workspace.id &&
    !isSame(open.workspace)
  )
    useSession.setState({ open: { ...open, workspace } });
  if (workspaces.some(isSame)) return;
  await useAccount.update({
    workspaces: [
      workspace,
      ...workspaces.filter(({ id }) => id !== workspace.id),
    ],
  });
}

export function unlistWorkspace(workspaceId: string): Promise<unknown> {
  const { workspaces } = useAccount.getState();
  return useAccount.update({
    workspaces: workspaces.filter(({ id }) => id !== workspaceId),
  });
}

/** Notes which workspace the next launch opens. */
function noteOpen(workspaceId?: string, open?: Owner): Promise<unknown> {
  return Promise.all([
    useAccount.getState().workspaceId !== workspaceId &&
      useAccount.update({ workspaceId }),
    usePhone.getState().open !== open && usePhone.update({ open }),
  ]);
}

export async function openWorkspace(workspace: Workspace): Promise<void> {
  const { user } = useAccount.getState();
  if (!user) return;
  leaveSession();
  const engine = await engineFor(user.id, workspace.id);
  if (!engine) return;
  const owner = ownerOf(user.id, workspace.id);
  useSession.setState({
    open: { engine, user: accountUser(user), workspace, linked: true, owner },
  });
  await rememberWorkspace(workspace);
  await noteOpen(workspace.id);
}

export async function openOnPhone(unlinked: PhoneWorkspace): Promise<void> {
  const { owner, userId, workspace } = unlinked;
  leaveSession();
  const opening = openings;
  const deps = { ...localDeps(unlinked), readFirst: notedRecords(owner) };
  const engine = await openLocalEngine(deps, () => {
    // The next change tries again.
    noteWork(unlinked).catch(() => undefined);
  });
  if (opening !== openings) return engine.close();
  useSession.setState({
    open: {
      engine,
      user: profileUser(userId),
      workspace,
      linked: false,
      owner,
    },
  });
  await noteOpen(undefined, owner);
}

/** Back to Workspace choice or, with no account, the first screen. */
export async function closeWorkspace(): Promise<void> {
  leaveSession();
  useSession.setState({ open: undefined });
  await noteOpen();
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
    readFirst: notedRecords(ownerOf(userId, workspaceId)),
    onSignedOut: signOutHere,
    onChanges: (changes) => void followServer(changes),
  });
}

async function followServer({
  seasonsVersion,
  workspace,
}: Omit<Changes, "items">): Promise<void> {
  if (!(await followSeasons(seasonsVersion))) return;
  const { open } = useSession.getState();
  if (open?.linked && open.workspace.id === workspace.id)
    await rememberWorkspace(workspace);
}
