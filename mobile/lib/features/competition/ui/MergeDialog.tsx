import type { Competition } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { space } from "../../../colors";
import { Button } from "../../../components/Button";
import { CheckRow } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { Txt } from "../../../components/Txt";
import { useCompetitions } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { mergeCompetitions } from "../actions";
import { dayText } from "../words";

type Props = { competition: Competition; onClose(): void };

export function MergeDialog({ competition, onClose }: Props): ReactNode {
  const session = useWorkspace();
  const others = useCompetitions()
    .filter(({ id }) => id !== competition.id)
    .reverse();
  const [keptId, setKeptId] = useState<string>();
  const kept =
    others.length === 1 ? others[0] : others.find(({ id }) => id === keptId);

  async function merge(): Promise<void> {
    if (!kept) throw new Error("Choose the competition to merge into.");
    await mergeCompetitions(session, competition, kept);
    onClose();
  }

  return (
    <Dialog
      title={`Merge ${competition.name} into…`}
      onClose={onClose}
      dismiss="Cancel"
      actions={<Button variant="accent" label="Merge them" onPress={merge} />}
    >
      <Txt>
        For one event that was added twice. Their matches, scouting and picks
        come together, for the whole team.
      </Txt>
      <View
        role="radiogroup"
        aria-label="Merge into"
        style={{ gap: space.label }}
      >
        {others.map((other) => (
          <CheckRow
            key={other.id}
            role="radio"
            label={other.name}
            detail={dayText(other)}
            checked={other === kept}
            onChange={() => setKeptId(other.id)}
          />
        ))}
      </View>
    </Dialog>
  );
}
