import type { Workspace } from "@toolbox/rules/api";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { ApiError } from "../../../api/errors";
import { useAccount } from "../../../storage/account";
import { usePhone, type PhoneWorkspace } from "../../../storage/phone";
import { workOnPhoneFor } from "../../../workspace/connect";
import { workspaceTitle } from "../../../workspace/identity";
import { openWorkspace } from "../../../workspace/session";
import { connectAndSay } from "../connectAndSay";
import type { ConnectProps } from "./Connect";
import { PhoneWorkspaces } from "./PhoneWorkspaces";
import { Create, Join, OwnWorkspaces } from "./ServerWorkspaces";
import { SignedInAs } from "./SignedInAs";
import { WaysIn, type WaysInProps } from "./WaysIn";

export function WorkspaceChoice({
  onAccount,
  onConnected,
  ...ways
}: WaysInProps & ConnectProps & { onAccount(): void }): ReactNode {
  const { onOpened } = ways;
  const [asking, setAsking] = useState<[PhoneWorkspace, Workspace]>();
  const invitedWith = useAccount(({ invitation }) => invitation?.joinCode);
  const joinedWith = usePhone(({ workspaces }) =>
    workspaces.map(({ workspace }) => workspace.joinCode).find(Boolean),
  );

  async function enter(workspace: Workspace, isNew = true): Promise<void> {
    const found = workOnPhoneFor(workspace);
    if (found && !found.surely && isNew)
      return setAsking([found.unlinked, workspace]);
    const open = (): Promise<void> => openWorkspace(workspace).then(onOpened);
    if (!found?.surely) return open();
    await connectAndSay(found.unlinked, workspace).then(
      onConnected,
      (error: unknown) => {
        // With no signal, the work comes along the next time.
        if (error instanceof ApiError) return open();
        throw error;
      },
    );
  }

  return (
    <Pane>
      <Txt kind="title" role="heading">
        Choose your team
      </Txt>
      <OwnWorkspaces enter={(workspace) => enter(workspace, false)} />
      <PhoneWorkspaces onOpened={onOpened} />
      <Join enter={enter} joinCode={invitedWith ?? joinedWith} isMain />
      <Create enter={enter} />
      <SignedInAs onAccount={onAccount} />
      <WaysIn {...ways} start="Start one on this phone only" />
      {asking && (
        <Dialog
          title="Bring this phone’s work?"
          onClose={() => setAsking(undefined)}
          actions={
            <>
              <Button
                variant="accent"
                label="Bring it along"
                onPress={() => connectAndSay(...asking).then(onConnected)}
              />
              <Button
                label="Keep it apart"
                onPress={() => openWorkspace(asking[1]).then(onOpened)}
              />
            </>
          }
        >
          <Txt>{`${workspaceTitle(asking[0].workspace)} is also on this phone. Its records can go to the whole team.`}</Txt>
        </Dialog>
      )}
    </Pane>
  );
}
