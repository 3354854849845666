import type { ReactNode } from "react";
import { Pane } from "../../../components/Pane";
import { useWorkspace } from "../../../workspace/hooks";
import { useIntake } from "../useIntake";
import { CodeScanner } from "./CodeScanner";
import { IntakeSteps } from "./IntakeSteps";

type Props = {
  onDone(): void;
  onNewWorkspace(): void;
  onInvitation(code: string): void;
};

export function ReceiveCodes({
  onDone,
  onNewWorkspace,
  onInvitation,
}: Props): ReactNode {
  const intake = useIntake(useWorkspace(), onNewWorkspace);
  return (
    <IntakeSteps intake={intake} again="Scan another phone" onDone={onDone}>
      <Pane width="main">
        <CodeScanner
          prompt="Point at a teammate’s code"
          onHandover={intake.takeCodes}
          onInvitation={onInvitation}
        />
      </Pane>
    </IntakeSteps>
  );
}
