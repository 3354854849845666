import { useEffect, useRef, useState, type ReactNode } from "react";
import { deleteAccount } from "../../../api/auth";
import { deleteWorkspace, removeMember } from "../../../api/workspaces";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { counted } from "../../../components/counted";
import { Confirm } from "../../../components/Dialog";
import { Txt } from "../../../components/Txt";
import { eraseUser, eraseWorkspace } from "../../../workspace/endedAccess";
import { useSyncState, useWorkspace } from "../../../workspace/hooks";
import {
  closeWorkspace,
  signOut,
  useSession,
} from "../../../workspace/session";
import { useUnsent } from "../../../workspace/useUnsent";

type Question =
  "signOut" | "leave" | "erase" | "deleteWorkspace" | "deleteAccount";

const warningOf = (pending: number): string =>
  pending > 0
    ? ` ${counted(pending, "change has", "changes have")} not been sent.`
    : "";

export function AccountActions(): ReactNode {
  const session = useWorkspace();
  const { engine, user, workspace } = session;
  const pending = useSyncState((state) => state.queue.length);
  const ended = useSyncState((state) => state.ended);
  const [asked, setAsked] = useState<Question>();
  const warning = warningOf(pending);
  const pendingAnywhere =
    pending + useUnsent().filter((id) => id !== workspace.id).length;
  const closedQuestions = useRef(0);
  useEffect(() => () => void (closedQuestions.current += 1), [asked]);

  /** Nothing can be sent afterwards. On a bad network this takes long enough for a change of mind. */
  async function sendFirst(): Promise<void> {
    const before = closedQuestions.current;
    await engine.sync();
    if (closedQuestions.current !== before) throw new Error("Cancelled.");
  }

  async function quit(request: () => Promise<unknown>): Promise<void> {
    await sendFirst();
    await request();
    // The server's refusal makes the engine drop the team's records from this phone.
    await engine.sync();
    if (useSession.getState().open?.engine === engine) await closeWorkspace();
  }

  async function eraseAccount(): Promise<void> {
    await sendFirst();
    await deleteAccount();
    await eraseUser(user.id);
  }

  const questions = {
    signOut: {
      title: "Sign out?",
      message: `Signing in needs a connection.${warningOf(pendingAnywhere)}${pendingAnywhere > 0 ? " Unsent work stays on this phone until you sign in here again." : ""}`,
      action: "Sign out now",
      onConfirm: signOut,
    },
    leave: {
      title: `Leave ${workspace.teamName}?`,
      message: `You will need the join code to come back.${warning}`,
      action: "Leave now",
      onConfirm: () => quit(() => removeMember(workspace.id, user.id)),
    },
    erase: {
      title: `Remove ${workspace.teamName} from this phone?`,
      message: `What this phone still holds for it may be the only copy, and can't be brought back.${warning}`,
      action: "Remove for good",
      onConfirm: () => eraseWorkspace(session),
    },
    deleteWorkspace: {
      title: `Delete ${workspace.teamName}?`,
      message: `This deletes all its records and photos for every member, and can't be undone.${warning}`,
      action: "Delete for everyone",
      onConfirm: () => quit(() => deleteWorkspace(workspace.id)),
    },
    deleteAccount: {
      title: "Delete your account?",
      message: `This can't be undone. What you sent stays with your teammates, and a workspace with no other member is deleted.${warningOf(pendingAnywhere)}`,
      action: "Delete my account",
      onConfirm: eraseAccount,
    },
  };

  return (
    <Card heading="Account">
      <Txt>{`Signed in as ${user.email}`}</Txt>
      <Button
        icon="swap_horiz"
        label="Switch workspace"
        onPress={closeWorkspace}
      />
      <Button
        icon="logout"
        label="Sign out"
        onPress={() => setAsked("signOut")}
      />
      {ended ? (
        <Button
          icon="delete"
          label="Remove from this phone"
          onPress={() => setAsked("erase")}
        />
      ) : workspace.ownerId === user.id ? (
        <Button
          icon="delete"
          label="Delete workspace"
          onPress={() => setAsked("deleteWorkspace")}
        />
      ) : (
        <Button label="Leave workspace" onPress={() => setAsked("leave")} />
      )}
      <Button
        icon="delete"
        label="Delete account"
        onPress={() => setAsked("deleteAccount")}
      />
      {asked && (
        <Confirm {...questions[asked]} onClose={() => setAsked(undefined)} />
      )}
    </Card>
  );
}
