import { invitationLink } from "@toolbox/rules/handover";
import { useState, type ReactNode } from "react";
import { serverUrl } from "../../../api/client";
import { Button } from "../../../components/Button";
import { Pane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { joinAddress } from "../../../device/joinAddress";
import { sendText } from "../../../device/sendText";
import { useCompetition } from "../../../workspace/competition";
import { usePhoneWorkspace, useWorkspace } from "../../../workspace/hooks";
import { WholeCode } from "../../handover";
import { AskForTeam } from "../../profile";

export function Invite(): ReactNode {
  const { workspace, linked } = useWorkspace();
  const unlinked = usePhoneWorkspace();
  const competition = useCompetition();
  const [madeAt] = useState(Date.now);
  if (!workspace.teamNumber)
    return (
      <Pane width="main">
        <AskForTeam why="so that teammates know who invites them" />
      </Pane>
    );
  const joinCode = workspace.joinCode || undefined;
  const server = joinCode && (linked ? serverUrl() : unlinked?.server);
  const link = invitationLink(joinAddress(server), {
    sender: workspace,
    madeAt,
    server,
    joinCode,
    competition,
  });
  async function share(): Promise<void> {
    const said = await sendText(link);
    if (said) showToast(said);
  }
  return (
    <Pane
      width="main"
      footer={<Button icon="share" label="Share as a link" onPress={share} />}
    >
      <WholeCode text={link} label="Invitation code" />
      <Txt center>
        A teammate opens the app and taps Scan an invitation. Neither of you
        needs a signal.
      </Txt>
    </Pane>
  );
}
