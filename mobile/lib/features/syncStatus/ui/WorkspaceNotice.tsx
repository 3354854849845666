import type { ReactNode } from "react";
import { Notice } from "../../../components/Notice";
import { useCompetition, useMatches } from "../../../workspace/competition";
import { usePhoneWorkspace, useWorkspace } from "../../../workspace/hooks";
import { isCaptain } from "../../../workspace/identity";
import { lastCopyStore, workingDayMs } from "../../../workspace/lastCopy";
import { removeFromPhone } from "../../../workspace/phoneWorkspaces";
import { useOnPhone } from "../useOnPhone";

type Props = {
  onOpen(place: "handover" | "connect"): void;
  /** Drawn when there is nothing to say. */
  children: ReactNode;
};

/** For Home: what a workspace with no link needs next. */
export function WorkspaceNotice({ onOpen, children }: Props): ReactNode {
  const session = useWorkspace();
  const origin = usePhoneWorkspace()?.origin;
  const onPhone = useOnPhone();
  const competition = useCompetition();
  const hasMatches = useMatches(competition?.id).length > 0;
  if (!onPhone) return children;
  if (origin === "demo")
    return (
      <Notice
        icon="logout"
        title="Leave the demo"
        detail="Try anything: none of it is kept."
        onPress={() => void removeFromPhone(session.owner)}
      />
    );
  if (onPhone.backupDue)
    return (
      <Notice
        icon="save"
        title="Save a backup"
        detail="This phone may have the only copy."
        onPress={() => onOpen("handover")}
        onDismiss={() =>
          void lastCopyStore(session).update({
            backupDueAt: Date.now() + workingDayMs,
          })
        }
      />
    );
  if (origin === "lost")
    return (
      <Notice
        icon="cloud_off"
        title="Connect again"
        detail={
          isCaptain(session)
            ? "The server has lost this workspace."
            : "Ask your captain for the join code."
        }
        onPress={() => onOpen("connect")}
      />
    );
  if (competition && !hasMatches && !isCaptain(session))
    return (
      <Notice
        icon="qr_code_scanner"
        title="Get the matches"
        detail="Receive them from your captain."
        onPress={() => onOpen("handover")}
      />
    );
  return children;
}
