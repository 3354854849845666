import type { Competition } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { dayText, goTo, mergeCompetitions } from "../../competition";

type Props = { ours: Competition; theirs: Competition; onClose(): void };

/** The records are stored by now, so closing this loses nothing. */
export function OtherCompetition({ ours, theirs, onClose }: Props): ReactNode {
  const session = useWorkspace();
  const sameDay = dayText(ours) === dayText(theirs);
  return (
    <Dialog
      title="Is it the same competition?"
      onClose={onClose}
      actions={
        <>
          <Button
            variant={sameDay ? "accent" : "neutral"}
            label="Yes, merge them"
            onPress={() =>
              mergeCompetitions(session, theirs, ours).then(onClose)
            }
          />
          <Button
            variant={sameDay ? "neutral" : "accent"}
            label="No, keep them apart"
            onPress={onClose}
          />
          <Button
            label="No, and we are at theirs"
            onPress={() => goTo(session, theirs).then(onClose)}
          />
        </>
      }
    >
      <Txt>
        These records are from {theirs.name} ({dayText(theirs)}). The team is at{" "}
        {ours.name} ({dayText(ours)}).
      </Txt>
    </Dialog>
  );
}
