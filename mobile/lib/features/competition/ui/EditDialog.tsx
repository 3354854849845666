import { dayOf } from "@toolbox/rules/competition";
import { changedUnits } from "@toolbox/rules/merge";
import type { Competition } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { CheckRow } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { useWorkspace } from "../../../workspace/hooks";
import { phoneTimeZone } from "../actions";
import { DetailsFields, useDetailsForm } from "./DetailsFields";

type Props = { competition: Competition; onClose(): void };

const cityOf = (zone: string): string =>
  zone.replace(/.*\//, "").replace(/_/g, " ");

export function EditDialog({ competition, onClose }: Props): ReactNode {
  const { engine } = useWorkspace();
  const { id, name, tier, timeZone } = competition;
  const [opened] = useState({ name, tier, date: dayOf(competition) });
  const { control, handleSubmit } = useDetailsForm(opened);
  const [ownZone] = useState(phoneTimeZone);
  const [movesZone, setMovesZone] = useState(false);

  const save = handleSubmit(async (details) => {
    await engine.patch("competitions", id, {
      ...Object.fromEntries(changedUnits("competitions", opened, details)),
      ...(movesZone && { timeZone: ownZone }),
    });
    onClose();
  });

  return (
    <Dialog
      title="Edit competition"
      onClose={onClose}
      actions={
        <>
          <Button variant="accent" label="Save" onPress={() => save()} />
          <Button label="Cancel" onPress={onClose} />
        </>
      }
    >
      <DetailsFields control={control} />
      {timeZone && timeZone !== ownZone && (
        <CheckRow
          label={`The venue is on ${cityOf(ownZone)} time`}
          detail={`Its match times are now read as ${cityOf(timeZone)} time.`}
          checked={movesZone}
          onChange={setMovesZone}
        />
      )}
    </Dialog>
  );
}
