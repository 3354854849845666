import { useState, type ReactNode } from "react";
import { deleteAccount } from "../../api/auth";
import { deleteWorkspace, removeMember } from "../../api/workspaces";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Confirm } from "../../components/Dialog";
import { Txt } from "../../components/Txt";
import { disk } from "../../storage/disk";
import { useSyncState, useWorkspace } from "../../workspace/hooks";
import { closeWorkspace, forgetUser, signOut } from "../../workspace/session";

type Question = "signOut" | "leave" | "deleteWorkspace" | "deleteAccount";

export function AccountActions(): ReactNode {
  const { engine, user, workspace } = useWorkspace();
  const pending = useSyncState((state) => state.queue.length);
  const ended = useSyncState((state) => state.ended);
  const [asked, setAsked] = useState<Question>();
  const unsent = `${pending} ${pending === 1 ? "change has" : "changes have"} not been sent.`;
  const warning = pending > 0 ? ` ${unsent}` : "";

  async function quit(request: Promise<unknown>): Promise<void> {
    await request;
    // The server's refusal makes the engine drop the team's records from this phone.
    await engine.sync();
    await closeWorkspace();
  }

  async function eraseAccount(): Promise<void> {
    await deleteAccount();
    await forgetUser();
    for (const area of ["v1", "v1/local"]) {
      await disk.remove(await disk.keys(`${area}/${user.id}/`));
    }
  }

  const questions = {
    signOut: {
      title: "Sign out?",
      message: `${pending > 0 ? `${unsent} Unsent work stays on this phone until you sign in here again. ` : ""}Signing in needs a connection.`,
      action: "Sign out now",
      onConfirm: signOut,
    },
    leave: {
      title: `Leave ${workspace.teamName}?`,
      message: `You will need a new join code to come back.${warning}`,
      action: "Leave now",
      onConfirm: () => quit(removeMember(workspace.id, user.id)),
    },
    deleteWorkspace: {
      title: `Delete ${workspace.teamName}?`,
      message: `This deletes all its records and photos for every member, and can't be undone.${warning}`,
      action: "Delete for everyone",
      onConfirm: () => quit(deleteWorkspace(workspace.id)),
    },
    deleteAccount: {
      title: "Delete your account?",
      message: `This can't be undone. What you sent stays with your teammates, and a workspace with no other member is deleted.${warning}`,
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
      {ended ? null : workspace.ownerId === user.id ? (
        <Button
          variant="danger"
          label="Delete workspace"
          onPress={() => setAsked("deleteWorkspace")}
        />
      ) : (
        <Button label="Leave workspace" onPress={() => setAsked("leave")} />
      )}
      <Button
        variant="plain"
        label="Delete account"
        onPress={() => setAsked("deleteAccount")}
      />
      {asked && (
        <Confirm {...questions[asked]} onClose={() => setAsked(undefined)} />
      )}
    </Card>
  );
}
