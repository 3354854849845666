import { nameChangeSchema } from "@toolbox/rules/api";
import { readInvitation, type Invitation } from "@toolbox/rules/handover";
import { useMemo, type ReactNode } from "react";
import { serverUrl } from "../../../api/client";
import { Button } from "../../../components/Button";
import { Card, Empty } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { Pane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { messageOf } from "../../../components/useAction";
import { useAccount } from "../../../storage/account";
import { usePhone } from "../../../storage/phone";
import { workspaceTitle } from "../../../workspace/identity";
import { openWorkspace } from "../../../workspace/session";
import { useConnected } from "../../../workspace/useSyncDriver";
import { nameField, useSimpleForm } from "../../account";
import { InstallCard } from "../../install";
import { canJoinWithAccount, joinOnPhone, rememberInvitation } from "../accept";

type Links = {
  onOpened(): void;
  /** Leads to Sign up or, for someone who is signed in, Workspace choice. */
  onAccount(): void;
};

function WaysToJoin({
  invitation,
  onOpened,
  onAccount,
}: Links & { invitation: Invitation }): ReactNode {
  const user = useAccount((state) => state.user);
  const withAccount = useConnected() && canJoinWithAccount(invitation);
  const { server = serverUrl() } = invitation;
  const { control, submit, busy, error } = useSimpleForm({
    schema: nameChangeSchema,
    values: {
      displayName:
        usePhone.getState().profile?.name || (user?.displayName ?? ""),
    },
    send: ({ displayName }) =>
      joinOnPhone(invitation, displayName).then(onOpened),
  });
  return (
    <>
      {server !== serverUrl() && (
        <Txt center>
          {withAccount
            ? `Its server is ${server}. Whoever runs it gets your password and your work.`
            : `Its server is ${server}, which this app isn’t using.`}
        </Txt>
      )}
      {withAccount && (
        <Button
          variant="accent"
          label={user ? "Join with my account" : "Join with an account"}
          onPress={() => rememberInvitation(invitation).then(onAccount)}
        />
      )}
      <Card heading={withAccount ? "No signal?" : undefined}>
        <Txt>
          {`Scout on this phone, and pass your work on in Hand over.${invitation.joinCode ? " A later account takes it along." : ""}`}
        </Txt>
        <FormField
          {...nameField}
          control={control}
          name="displayName"
          onSubmitEditing={submit}
        />
        <ErrorText>{error}</ErrorText>
        <Button
          variant={withAccount ? "neutral" : "accent"}
          label="Join on this phone"
          working={busy}
          onPress={submit}
        />
      </Card>
    </>
  );
}

function readOrExplain(code: string): Invitation | string {
  try {
    return readInvitation(code);
  } catch (error) {
    return messageOf(error);
  }
}

export function AcceptInvitation({
  code,
  ...links
}: Links & { code: string }): ReactNode {
  const invitation = useMemo(() => readOrExplain(code), [code]);
  const workspaces = useAccount((state) => state.workspaces);
  if (typeof invitation === "string")
    return (
      <Pane width="main">
        <Empty icon="error" title="Nothing was changed" hint={invitation} />
      </Pane>
    );
  const { sender, competition } = invitation;
  const own = workspaces.find(({ id }) => id === sender.id);
  return (
    <Pane width="main">
      <Empty
        icon="groups"
        title={workspaceTitle(sender)}
        hint={
          own
            ? "You are a member already."
            : competition && `At ${competition.name}`
        }
      />
      <InstallCard />
      {own ? (
        <Button
          variant="accent"
          label="Open"
          onPress={() => openWorkspace(own).then(links.onOpened)}
        />
      ) : (
        <WaysToJoin invitation={invitation} {...links} />
      )}
    </Pane>
  );
}
