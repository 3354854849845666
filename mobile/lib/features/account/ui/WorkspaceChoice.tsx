import {
  joinSchema,
  newWorkspaceSchema,
  type Workspace,
} from "@toolbox/rules/api";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { createWorkspace, joinWorkspace } from "../../../api/workspaces";
import { Button } from "../../../components/Button";
import { Card, ListRow } from "../../../components/Card";
import { counted } from "../../../components/counted";
import { Confirm } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { fieldErrors } from "../../../components/fieldErrors";
import { Screen } from "../../../components/Screen";
import { ErrorText, Txt } from "../../../components/Txt";
import { messageOf, useAction } from "../../../components/useAction";
import { useAccount } from "../../../storage/account";
import { refreshWorkspaces } from "../../../workspace/endedAccess";
import { openWorkspace, signOut } from "../../../workspace/session";
import { useRefresh } from "../../../workspace/useRefresh";
import { useUnsent } from "../../../workspace/useUnsent";
import { useTypedForm } from "../useTypedForm";

async function enter(workspace: Workspace): Promise<void> {
  await openWorkspace(workspace);
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}

export function WorkspaceChoice(): ReactNode {
  const { workspaces, user } = useAccount();
  const { form, bind, setErrors } = useTypedForm({
    joinCode: "",
    teamNumber: "",
    teamName: "",
  });
  const [leaving, setLeaving] = useState(false);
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

  async function join(): Promise<void> {
    const parsed = joinSchema.safeParse(form);
    setErrors(fieldErrors(parsed.error));
    if (parsed.success)
      await joinWorkspace(parsed.data.joinCode).then(enter, (failure) =>
        setErrors({ joinCode: messageOf(failure) }),
      );
  }

  async function create(): Promise<void> {
    const parsed = newWorkspaceSchema.safeParse({
      ...form,
      teamNumber: Number(form.teamNumber),
    });
    setErrors(fieldErrors(parsed.error));
    if (parsed.success) await enter(await createWorkspace(parsed.data));
  }

  return (
    <Screen>
      <Txt kind="title" role="heading">
        Choose your team
      </Txt>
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
      <Card heading="Join a workspace">
        <Field
          label="Join code"
          hint="Your captain finds it in Settings."
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => opening.run(join)}
          {...bind("joinCode")}
        />
        <Button variant="accent" label="Join" onPress={join} />
      </Card>
      <Card heading="Start one as captain">
        <Field
          label="Team number"
          inputMode="numeric"
          {...bind("teamNumber")}
        />
        <Field label="Team name" {...bind("teamName")} />
        <Button label="Create workspace" onPress={create} />
      </Card>
      <Txt center>{`Signed in as ${user?.email ?? ""}`}</Txt>
      <Button
        variant="plain"
        label="Sign out"
        onPress={() => setLeaving(true)}
      />
      {leaving && (
        <Confirm
          title="Sign out?"
          message="Signing in needs a connection."
          action="Sign out now"
          onConfirm={signOut}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
