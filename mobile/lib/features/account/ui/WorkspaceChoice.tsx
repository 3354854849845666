import { joinSchema, type Workspace } from "@toolbox/rules/api";
import { counted } from "@toolbox/rules/text";
import { useState, type ReactNode } from "react";
import { v4 } from "uuid";
import { joinWorkspace } from "../../../api/workspaces";
import { Button } from "../../../components/Button";
import { Card, ListRow } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { useAccount } from "../../../storage/account";
import { refreshWorkspaces } from "../../../workspace/endedAccess";
import { openWorkspace } from "../../../workspace/session";
import { useRefresh } from "../../../workspace/useRefresh";
import { useUnsent } from "../../../workspace/useUnsent";
import { createOnce } from "../createOnce";
import { typedTeamSchema } from "../forms";
import { useSimpleForm } from "../useSimpleForm";
import { SignedInAs } from "./SignedInAs";
import { TeamFields } from "./TeamFields";

type Entering = { enter(workspace: Workspace): Promise<void> };

function OwnWorkspaces({ enter }: Entering): ReactNode {
  const { workspaces, user } = useAccount();
  const [ended, setEnded] = useState<string[]>([]);
  const list = useRefresh(async () => setEnded(await refreshWorkspaces()));
  const opening = useAction();
  const unsent = useUnsent();

  function roleIn({ id, ownerId }: Workspace): string {
    if (ended.includes(id)) return "Access ended · work is kept on this phone";
    const role = ownerId === user?.id ? "Captain" : "Member";
    const pending = unsent.filter((other) => other === id).length;
    return pending > 0
      ? `${role} · ${counted(pending, "change")} not sent`
      : role;
  }

  return (
    <>
      <ErrorText>{opening.error}</ErrorText>
      {list.busy && workspaces.length === 0 && (
        <Txt>Looking for your teams…</Txt>
      )}
      {workspaces.map((workspace) => (
        <ListRow
          key={workspace.id}
          title={`${workspace.teamNumber} ${workspace.teamName}`}
          detail={roleIn(workspace)}
          onPress={() => opening.run(() => enter(workspace))}
        />
      ))}
      <ErrorText>{list.error}</ErrorText>
      {list.error ? <Button label="Try again" onPress={list.refresh} /> : null}
    </>
  );
}

function Join({ enter }: Entering): ReactNode {
  const { control, submit, busy, error } = useSimpleForm({
    schema: joinSchema,
    values: { joinCode: "" },
    refusals: { wrong_code: "joinCode" },
    send: ({ joinCode }) => joinWorkspace(joinCode).then(enter),
  });
  return (
    <Card heading="Join a workspace">
      <FormField
        control={control}
        name="joinCode"
        label="Join code"
        hint="Your captain finds it in Settings."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ErrorText>{error}</ErrorText>
      <Button variant="accent" label="Join" working={busy} onPress={submit} />
    </Card>
  );
}

function Create({ enter }: Entering): ReactNode {
  const [id] = useState(() => v4());
  const form = useSimpleForm({
    schema: typedTeamSchema,
    values: { teamNumber: "", teamName: "" },
    send: (team) => createOnce(id, team).then(enter),
  });
  return (
    <Card heading="Start one as captain">
      <TeamFields form={form} />
      <ErrorText>{form.error}</ErrorText>
      <Button
        label="Create workspace"
        working={form.busy}
        onPress={form.submit}
      />
    </Card>
  );
}

export function WorkspaceChoice({
  onOpened,
  onAccount,
}: {
  onOpened(): void;
  onAccount(): void;
}): ReactNode {
  const enter = (workspace: Workspace): Promise<void> =>
    openWorkspace(workspace).then(onOpened);
  return (
    <Pane>
      <Txt kind="title" role="heading">
        Choose your team
      </Txt>
      <OwnWorkspaces enter={enter} />
      <Join enter={enter} />
      <Create enter={enter} />
      <SignedInAs onAccount={onAccount} />
    </Pane>
  );
}
