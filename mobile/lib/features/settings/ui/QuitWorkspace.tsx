import { useState, type ReactNode } from "react";
import { deleteWorkspace, removeMember } from "../../../api/workspaces";
import { ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { eraseWorkspace } from "../../../workspace/endedAccess";
import {
  usePhoneWorkspace,
  useSyncState,
  useWorkspace,
} from "../../../workspace/hooks";
import { workspaceTitle } from "../../../workspace/identity";
import { removeFromPhone } from "../../../workspace/phoneWorkspaces";
import {
  closeWorkspace,
  useSession,
  type Session,
} from "../../../workspace/session";
import { ConfirmAfterSending, useUnsentWarning } from "../../account";

type WayOut = {
  row: string;
  title: string;
  message: string;
  action: string;
  onConfirm(): Promise<void>;
};

function wayOut(session: Session, ended: boolean): WayOut {
  const {
    engine,
    user,
    workspace: { id, teamName, ownerId },
  } = session;
  async function afterQuitting(): Promise<void> {
    // The server's refusal makes the engine drop the team's records from this phone.
    await engine.sync();
    if (useSession.getState().open?.engine === engine) await closeWorkspace();
  }
  if (ended || !session.linked)
    return {
      row: "Remove from this phone",
      title: `Remove ${workspaceTitle(session.workspace)} from this phone?`,
      message:
        "What this phone holds for it may be the only copy, and can't be brought back.",
      action: "Remove for good",
      onConfirm: () =>
        session.linked
          ? eraseWorkspace(session)
          : removeFromPhone(session.owner),
    };
  if (ownerId === user.id)
    return {
      row: "Delete workspace",
      title: `Delete ${teamName}?`,
      message:
        "This deletes all its records and photos for every member, and can't be undone.",
      action: "Delete for everyone",
      onConfirm: () => deleteWorkspace(id).then(afterQuitting),
    };
  return {
    row: "Leave workspace",
    title: `Leave ${teamName}?`,
    message: "You will need the join code to come back.",
    action: "Leave now",
    onConfirm: () => removeMember(id, user.id).then(afterQuitting),
  };
}

function Question({
  message,
  ...question
}: WayOut & { onClose(): void }): ReactNode {
  const warning = useUnsentWarning("here");
  return (
    <ConfirmAfterSending
      {...question}
      message={`${message} ${warning}`.trim()}
    />
  );
}

export function QuitWorkspace(): ReactNode {
  const way = wayOut(
    useWorkspace(),
    useSyncState((state) => Boolean(state.ended)),
  );
  // Held as it was asked, so that Leave can't turn into Delete when the user is made captain meanwhile.
  const [asked, setAsked] = useState<WayOut>();
  const unlinked = usePhoneWorkspace();
  if (unlinked?.origin === "demo")
    return (
      <ListRow
        left={<Icon name="logout" />}
        title="Leave the demo"
        onPress={() => void removeFromPhone(unlinked.owner)}
      />
    );
  return (
    <>
      <ListRow destructive title={way.row} onPress={() => setAsked(way)} />
      {asked && <Question {...asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}
