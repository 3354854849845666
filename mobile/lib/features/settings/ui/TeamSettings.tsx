import type { WorkspacePatch } from "@toolbox/rules/api";
import { useState, type ReactNode } from "react";
import { Empty, ListRow } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { Confirm } from "../../../components/Dialog";
import { Pane } from "../../../components/Pane";
import { RowsCard } from "../../../components/RowsCard";
import { useSeasons, useWorkspace } from "../../../workspace/hooks";
import { isCaptain, workspaceTitle } from "../../../workspace/identity";
import { changeWorkspace } from "../../../workspace/phoneWorkspaces";
import { TeamDialog } from "../../profile";
import { useMembers } from "../useMembers";
import { NoMembersYet } from "./Members";

type Question = {
  title: string;
  message: string;
  action: string;
  patch: WorkspacePatch;
};
type Asking = { ask(question: Question): void };

function SeasonChoice({ ask }: Asking): ReactNode {
  const { workspace, linked } = useWorkspace();
  return (
    <RowsCard heading="Season">
      {useSeasons().map(({ id, name }) => (
        <CheckRow
          key={id}
          role="radio"
          label={name}
          checked={id === workspace.seasonId}
          onChange={(chosen) =>
            chosen &&
            ask({
              title: `Switch to ${name}?`,
              message: `This changes the game ${linked ? "for the whole team" : "on this phone"}. Saved records keep their own season.`,
              action: "Switch season",
              patch: { seasonId: id },
            })
          }
        />
      ))}
    </RowsCard>
  );
}

function CaptainChoice({ ask }: Asking): ReactNode {
  const { ownerId } = useWorkspace().workspace;
  const { members, error } = useMembers();
  return (
    <RowsCard heading="Captain">
      {!members && <NoMembersYet error={error} />}
      {members?.map(({ userId, displayName, email }) => (
        <CheckRow
          key={userId}
          role="radio"
          label={displayName}
          detail={email}
          checked={userId === ownerId}
          onChange={(chosen) =>
            chosen &&
            ask({
              title: `Make ${displayName} captain?`,
              message:
                "You stay a member. Only the captain can remove members, change the season or delete the workspace.",
              action: "Make captain",
              patch: { ownerId: userId },
            })
          }
        />
      ))}
    </RowsCard>
  );
}

/** On a server, only the captain can change these. */
export function TeamSettings({
  onNewCaptain,
}: {
  onNewCaptain(): void;
}): ReactNode {
  const session = useWorkspace();
  const [renaming, setRenaming] = useState(false);
  const [asked, setAsked] = useState<Question>();
  async function confirm({ patch }: Question): Promise<void> {
    await changeWorkspace(session, patch);
    if (patch.ownerId) onNewCaptain();
  }
  return (
    <Pane width="main">
      {isCaptain(session) || !session.linked ? (
        <>
          <ListRow
            title="Number and name"
            detail={workspaceTitle(session.workspace)}
            onPress={() => setRenaming(true)}
          />
          <SeasonChoice ask={setAsked} />
          {session.linked && <CaptainChoice ask={setAsked} />}
        </>
      ) : (
        <Empty
          title="Ask your captain"
          hint="Only they can change the team's number, name, season or captain."
        />
      )}
      {renaming && <TeamDialog onClose={() => setRenaming(false)} />}
      {asked && (
        <Confirm
          {...asked}
          variant="accent"
          onConfirm={() => confirm(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Pane>
  );
}
