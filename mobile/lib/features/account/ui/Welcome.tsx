import type { ReactNode } from "react";
import { colors } from "../../../colors";
import { Card } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { useAccount } from "../../../storage/account";
import { usePhone } from "../../../storage/phone";
import { InstallCard } from "../../install";
import { AppMark } from "./AppMark";
import { CredentialsForm } from "./CredentialsForm";
import { PhoneWorkspaces } from "./PhoneWorkspaces";
import { WaysIn, type WaysInProps } from "./WaysIn";

/** The first screen. Sign in comes first for someone who was just signed out or invited to a server. */
export function Welcome({
  onSignUp,
  ...ways
}: WaysInProps & { onSignUp(): void }): ReactNode {
  const { signOutReason, invitation } = useAccount();
  const isNew = usePhone(({ workspaces }) =>
    workspaces.every(({ origin }) => origin === "demo"),
  );
  const needsAccount = Boolean(signOutReason ?? invitation);
  const startsHere = isNew && !needsAccount;
  const waysIn = (
    <WaysIn {...ways} start="Start without an account" leading={startsHere} />
  );
  return (
    <Pane width="main">
      <AppMark />
      <InstallCard />
      {signOutReason ? (
        <Card>
          <Txt kind="control" color={colors.stale}>
            You were signed out
          </Txt>
          <Txt role="alert">{signOutReason}</Txt>
        </Card>
      ) : null}
      <PhoneWorkspaces onOpened={ways.onOpened} />
      {!needsAccount && waysIn}
      <Txt kind="heading" role="heading">
        Sign in
      </Txt>
      <CredentialsForm
        mode="login"
        secondary={startsHere}
        onSwitch={onSignUp}
      />
      {needsAccount && waysIn}
    </Pane>
  );
}

/** Only this form offers an invitation's server. Sign in would give it the password of another. */
export function SignUp({ onSignIn }: { onSignIn(): void }): ReactNode {
  const server = useAccount(({ invitation }) => invitation?.server);
  return (
    <Pane width="main">
      <Txt kind="title" role="heading">
        Sign up
      </Txt>
      <InstallCard />
      <Txt>
        An account keeps your team’s phones in step through your team’s server.
      </Txt>
      <CredentialsForm mode="signup" server={server} onSwitch={onSignIn} />
    </Pane>
  );
}
