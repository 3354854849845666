import {
  joinSchema,
  newWorkspaceSchema,
  type Workspace,
} from "@toolbox/rules/api";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { createWorkspace, joinWorkspace } from "../../api/workspaces";
import { Button } from "../../components/Button";
import { Card, ListRow } from "../../components/Card";
import { Field } from "../../components/Field";
import { fieldErrors } from "../../components/fieldErrors";
import { Screen } from "../../components/Screen";
import { ErrorText, Txt } from "../../components/Txt";
import { useAction } from "../../components/useAction";
import { useAccount } from "../../storage/account";
import { refreshWorkspaces } from "../../workspace/endedAccess";
import { openWorkspace, signOut } from "../../workspace/session";
import { useRefresh } from "../../workspace/useRefresh";

async function enter(workspace: Workspace): Promise<void> {
  await openWorkspace(workspace);
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}

export function WorkspaceChoice(): ReactNode {
  const { workspaces, user } = useAccount();
  const [form, setForm] = useState({
    joinCode: "",
    teamNumber: "",
    teamName: "",
  });
  const [errors, setErrors] = useState(fieldErrors(undefined));
  const [ended, setEnded] = useState<string[]>([]);
  const list = useRefresh(async () => setEnded(await refreshWorkspaces()));
  const opening = useAction();
  const bind = (name: keyof typeof form) => ({
    value: form[name],
    error: errors[name],
    onChangeText: (text: string) =>
      setForm((held) => ({ ...held, [name]: text })),
  });

  function roleIn({ id, ownerId }: Workspace): string {
    if (ended.includes(id)) return "Access ended · work is kept on this phone";
    return ownerId === user?.id ? "Captain" : "Member";
  }

  async function join(): Promise<void> {
    const parsed = joinSchema.safeParse(form);
    setErrors(fieldErrors(parsed.error));
    if (parsed.success) await enter(await joinWorkspace(parsed.data.joinCode));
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
      <ErrorText>{opening.error ?? list.error}</ErrorText>
      {list.error ? <Button label="Try again" onPress={list.refresh} /> : null}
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
      <Card heading="Join a workspace">
        <Field
          label="Join code"
          hint="Your captain finds it in Settings."
          autoCapitalize="characters"
          autoCorrect={false}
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
      <Button variant="plain" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
