import type { WorkspacePatch } from "@toolbox/rules/api";
import { useState, type ReactNode } from "react";
import { patchWorkspace } from "../../../api/workspaces";
import { Empty, ListRow } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { Confirm } from "../../../components/Dialog";
import { Pane } from "../../../components/Pane";
import { RowsCard } from "../../../components/RowsCard";
import { useSeasons, useWorkspace } from "../../../workspace/hooks";
import { rememberWorkspace } from "../../../workspace/session";
import {
  FormDialog,
  TeamFields,
  typedTeamSchema,
  useServerForm,
} from "../../account";
import { useMembers } from "../useMembers";
import { NoMembersYet } from "./Members";

type Question = {
  title: string;
  message: string;
  action: string;
  patch: WorkspacePatch;
};
type Asking = { ask(question: Question): void };

const change = (workspaceId: string, patch: WorkspacePatch): Promise<void> =>
  patchWorkspace(workspaceId, patch).then(rememberWorkspace);

function TeamDialog({ onClose }: { onClose(): void }): ReactNode {
  const { id, teamNumber, teamName } = useWorkspace().workspace;
  const form = useServerForm({
    schema: typedTeamSchema,
    values: { teamNumber: String(teamNumber), teamName },
    send: (team) => change(id, team).then(onClose),
  });
  return (
    <FormDialog title="Number and name" form={form} onClose={onClose}>
      <TeamFields form={form} />
    </FormDialog>
  );
}

function SeasonChoice({ ask }: Asking): ReactNode {
  const { seasonId } = useWorkspace().workspace;
  return (
    <RowsCard heading="Season">
      {useSeasons().map(({ id, name }) => (
        <CheckRow
          key={id}
          role="radio"
          label={name}
          checked={id === seasonId}
          onChange={(chosen) =>
            chosen &&
            ask({
              title: `Switch to ${name}?`,
              message:
                "This changes the game for the whole team. Saved records keep their own season.",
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

/** What only the captain can change. */
export function TeamSettings({
  onNewCaptain,
}: {
  onNewCaptain(): void;
}): ReactNode {
  const { user, workspace } = useWorkspace();
  const [renaming, setRenaming] = useState(false);
  const [asked, setAsked] = useState<Question>();
  async function confirm({ patch }: Question): Promise<void> {
    await change(workspace.id, patch);
    if (patch.ownerId) onNewCaptain();
  }
  return (
    <Pane width="main">
      {workspace.ownerId === user.id ? (
        <>
          <ListRow
            title="Number and name"
            detail={`${workspace.teamNumber} ${workspace.teamName}`}
            onPress={() => setRenaming(true)}
          />
          <SeasonChoice ask={setAsked} />
          <CaptainChoice ask={setAsked} />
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
