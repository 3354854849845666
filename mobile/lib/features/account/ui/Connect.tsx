import type { Workspace } from "@toolbox/rules/api";
import { useState, type ReactNode } from "react";
import { Empty } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { useAccount } from "../../../storage/account";
import { usePhoneWorkspace, useWorkspace } from "../../../workspace/hooks";
import { isCaptain, workspaceTitle } from "../../../workspace/identity";
import { connectAndSay } from "../connectAndSay";
import { CredentialsForm } from "./CredentialsForm";
import { Create, Join, OwnWorkspaces } from "./ServerWorkspaces";

export type ConnectProps = {
  onConnected(otherCompetitionId: string | undefined): void;
};

/** Leads from a workspace on this phone, through an account, to a new or an existing one on a server. */
export function Connect({ onConnected }: ConnectProps): ReactNode {
  const captain = isCaptain(useWorkspace());
  const unlinked = usePhoneWorkspace();
  const email = useAccount(({ user }) => user?.email);
  const [hasAccount, setHasAccount] = useState(false);
  const [otherTeam, setOtherTeam] = useState<Workspace>();
  if (!unlinked || unlinked.origin === "demo")
    return (
      <Pane>
        <Empty
          title={
            unlinked
              ? "The demo stays on this phone"
              : "This workspace is connected"
          }
        />
      </Pane>
    );
  if (email === undefined)
    return (
      <Pane width="main">
        <Txt>
          {`Your team’s own server keeps everyone’s phones in step. ${hasAccount ? "Sign in to it" : "Make an account on it"}, and this phone’s work comes along.`}
        </Txt>
        <CredentialsForm
          key={String(hasAccount)}
          mode={hasAccount ? "login" : "signup"}
          server={unlinked.server}
          onSwitch={() => setHasAccount(!hasAccount)}
        />
      </Pane>
    );
  const moveTo = (workspace: Workspace): Promise<void> =>
    connectAndSay(unlinked, workspace).then(onConnected);
  const { teamNumber } = unlinked.workspace;
  const enter = async (workspace: Workspace): Promise<void> =>
    teamNumber && teamNumber !== workspace.teamNumber
      ? setOtherTeam(workspace)
      : moveTo(workspace);
  const create = <Create enter={moveTo} from={unlinked} isMain={captain} />;
  return (
    <Pane width="main">
      <Txt>{`Signed in as ${email}. Choose where this phone’s work goes.`}</Txt>
      <OwnWorkspaces enter={enter} />
      {captain && create}
      <Join
        enter={enter}
        joinCode={unlinked.workspace.joinCode}
        isMain={!captain}
      />
      {!captain && create}
      {otherTeam && (
        <Confirm
          title={`Give this work to ${workspaceTitle(otherTeam)}?`}
          message={`It belongs to ${workspaceTitle(unlinked.workspace)}. All of it would move to that team, your pick list too.`}
          action="Move it there"
          onConfirm={() => moveTo(otherTeam)}
          onClose={() => setOtherTeam(undefined)}
        />
      )}
    </Pane>
  );
}
