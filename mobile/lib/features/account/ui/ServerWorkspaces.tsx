import { joinSchema, type Workspace } from "@toolbox/rules/api";
import { counted } from "@toolbox/rules/text";
import { useState, type ReactNode } from "react";
import { v4 } from "uuid";
import { joinWorkspace } from "../../../api/workspaces";
import { Button } from "../../../components/Button";
import { Card, ListRow } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { ErrorText, Txt } from "../../../components/Txt";
import { useAction } from "../../../components/useAction";
import { useAccount } from "../../../storage/account";
import type { PhoneWorkspace } from "../../../storage/phone";
import { refreshWorkspaces } from "../../../workspace/endedAccess";
import { workspaceTitle } from "../../../workspace/identity";
import { positionOf } from "../../../workspace/unlink";
import { useRefresh } from "../../../workspace/useRefresh";
import { useUnsent } from "../../../workspace/useUnsent";
import { createOnce } from "../createOnce";
import { typedTeamOf, typedTeamSchema } from "../forms";
import { useSimpleForm } from "../useSimpleForm";
import { TeamFields } from "./TeamFields";

type Entering = { enter(workspace: Workspace): Promise<void> };

/** Of the two ways into a workspace, the likelier one has the accent. */
type WayIn = Entering & { isMain?: boolean };

export function OwnWorkspaces({ enter }: Entering): ReactNode {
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
          title={workspaceTitle(workspace)}
          detail={roleIn(workspace)}
          onPress={() => opening.run(() => enter(workspace))}
        />
      ))}
      <ErrorText>{list.error}</ErrorText>
      {list.error ? <Button label="Try again" onPress={list.refresh} /> : null}
    </>
  );
}

export function Join({
  enter,
  joinCode: offered = "",
  isMain,
}: WayIn & { joinCode?: string }): ReactNode {
  const { control, submit, busy, error } = useSimpleForm({
    schema: joinSchema,
    values: { joinCode: offered },
    refusals: { wrong_code: "joinCode" },
    async send({ joinCode }) {
      const joined = await joinWorkspace(joinCode);
      await useAccount.update({ invitation: undefined });
      await enter(joined);
    },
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
      <Button
        variant={isMain ? "accent" : "neutral"}
        label="Join"
        working={busy}
        onPress={submit}
      />
    </Card>
  );
}

/** `from` is the workspace on this phone that the new one is made for. */
export function Create({
  enter,
  from,
  isMain,
}: WayIn & { from?: PhoneWorkspace }): ReactNode {
  const [id] = useState(() => v4());
  const form = useSimpleForm({
    schema: typedTeamSchema,
    values: typedTeamOf(from?.workspace),
    async send(team) {
      const keepsItsId = from && (await positionOf(from.owner)).reclaimable;
      await enter(
        await createOnce(keepsItsId ? from.workspace.id : id, {
          ...team,
          seasonId: from?.workspace.seasonId,
        }),
      );
    },
  });
  return (
    <Card heading="Start one as captain">
      <TeamFields form={form} />
      <ErrorText>{form.error}</ErrorText>
      <Button
        variant={isMain ? "accent" : "neutral"}
        label="Create workspace"
        working={form.busy}
        onPress={form.submit}
      />
    </Card>
  );
}
