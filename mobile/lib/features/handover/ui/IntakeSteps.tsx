import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { workspaceTitle } from "../../../workspace/identity";
import type { Intake, Step } from "../useIntake";
import { describeBundle, describeProgress } from "../words";
import { KeepAwake } from "./KeepAwake";
import { Received } from "./Received";

function Question({
  intake: { answer, reset },
  handover,
  isOtherTeam,
}: Extract<Step, { kind: "asking" }> & { intake: Intake }): ReactNode {
  const { sender, records, photos: isFile } = handover;
  return (
    <Pane width="main">
      <Empty
        icon="groups"
        title={
          sender?.teamNumber
            ? `From ${workspaceTitle(sender)}`
            : "From another workspace"
        }
        hint={describeBundle(records)}
      />
      <Txt center>
        Another team’s records only fill your gaps. Nothing of yours changes,
        and their picks and schedule stay out.
      </Txt>
      {!isOtherTeam && (
        <Button
          variant="accent"
          label="They are our team’s"
          onPress={() => answer(handover, "ours")}
        />
      )}
      <Button
        variant={isOtherTeam ? "accent" : "neutral"}
        label="Add as another team’s"
        onPress={() => answer(handover, "onlyAdd")}
      />
      {isFile && (
        <Button
          label="Open as a new workspace"
          onPress={() => answer(handover, "asNew")}
        />
      )}
      <Button variant="plain" label="Cancel" onPress={reset} />
    </Pane>
  );
}

type Props = {
  intake: Intake;
  /** The label of a button that starts over. */
  again?: string;
  onDone(): void;
  /** Shown until there is something to take in. */
  children: ReactNode;
};

export function IntakeSteps({
  intake,
  again,
  onDone,
  children,
}: Props): ReactNode {
  const { step } = intake;
  const footer = (
    <>
      {again ? (
        <Button
          variant="accent"
          icon="qr_code_scanner"
          label={again}
          onPress={intake.reset}
        />
      ) : null}
      <Button label="Done" onPress={onDone} />
    </>
  );
  switch (step?.kind) {
    case undefined:
      return children;
    case "asking":
      return <Question intake={intake} {...step} />;
    case "working":
      return (
        <Pane width="main">
          <KeepAwake />
          <Empty
            icon="download"
            title="Taking the records in…"
            hint={describeProgress(step.share)}
          />
        </Pane>
      );
    case "failed":
      return (
        <Pane width="main" footer={footer}>
          <Empty icon="error" title="Nothing was changed">
            <Txt role="alert" center>
              {step.problem}
            </Txt>
          </Empty>
        </Pane>
      );
    case "done":
      return <Received outcome={step.outcome} footer={footer} />;
  }
}
