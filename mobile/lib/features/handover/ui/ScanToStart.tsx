import { invitationCodeIn } from "@toolbox/rules/handover";
import { getStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Pane } from "../../../components/Pane";
import { pickBackup } from "../backup";
import { useIntake } from "../useIntake";
import { CodeScanner } from "./CodeScanner";
import { IntakeSteps } from "./IntakeSteps";

type Props = { onOpened(): void; onInvitation(code: string): void };

/** Finds an invitation, or makes a new workspace out of a hand-over or a backup. */
export function ScanToStart({ onOpened, onInvitation }: Props): ReactNode {
  const intake = useIntake(undefined, onOpened);
  // An iPhone opens every link in Safari, and never in a web app on its Home Screen.
  async function paste(): Promise<void> {
    const code = invitationCodeIn(await getStringAsync());
    if (!code) throw new Error("Copy the invitation’s link first.");
    onInvitation(code);
  }
  return (
    <IntakeSteps intake={intake} onDone={intake.reset}>
      <Pane width="main">
        <CodeScanner
          prompt="Point at a teammate’s invitation"
          onHandover={intake.takeCodes}
          onInvitation={onInvitation}
        />
        <Button icon="content_copy" label="Paste a link" onPress={paste} />
        <Button
          icon="upload"
          label="Open a backup"
          onPress={() => pickBackup().then(intake.takeFile)}
        />
      </Pane>
    </IntakeSteps>
  );
}
