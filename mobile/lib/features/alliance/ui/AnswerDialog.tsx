import { selectionRefusal } from "@toolbox/rules/playoffs";
import { teamNumberSchema, type RecordedStep } from "@toolbox/rules/records";
import { parseWholeNumber } from "@toolbox/rules/typed";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { Field } from "../../../components/Field";
import { Txt } from "../../../components/Txt";
import type { Selection } from "../../playoffs";

type Props = {
  selection: Selection;
  turn: NonNullable<Selection["turn"]>;
  team: number;
  /** Our notes on the team or, for our own, the advice. */
  about?: string;
  onStep(type: RecordedStep["type"]): Promise<void>;
  onClose(): void;
};

/** The second tap on the board: what the team answered. */
export function AnswerDialog({
  selection: { setUp, answers },
  turn: { seed, lead, round },
  team,
  about,
  onStep,
  onClose,
}: Props): ReactNode {
  const withTeam = { ...setUp, order: [...setUp.order, team] };
  const refusalOf = (type: "accept" | "absent"): string | undefined =>
    selectionRefusal(withTeam, answers, { type, team });
  const refusal = refusalOf("accept");
  const rare = { variant: "plain", maxFontSizeMultiplier: 1.2 } as const;
  return (
    <Dialog
      title={
        team === lead
          ? `${team} leads alliance ${seed}`
          : (refusal ?? `${lead} invites ${team}`)
      }
      onClose={onClose}
      dismiss="Cancel"
      actions={
        !refusal && (
          <>
            <Button
              variant="accent"
              label="Accepted"
              onPress={() => onStep("accept")}
            />
            <Button label="Declined" onPress={() => onStep("decline")} />
          </>
        )
      }
    >
      {about ? <Txt kind="control">{about}</Txt> : null}
      {team === lead && <Txt>If another team leads it, tap that team.</Txt>}
      <Row style={styles.rare}>
        {!refusalOf("absent") && (
          <Button
            {...rare}
            label="It isn’t here"
            onPress={() => onStep("absent")}
          />
        )}
        {round === 1 && team !== lead && (
          <Button
            {...rare}
            label={`It leads alliance ${seed}`}
            onPress={() => onStep("lead")}
          />
        )}
      </Row>
    </Dialog>
  );
}

/** For a team that the phone hasn't heard of. */
export function OtherTeamDialog({
  onTeam,
  onClose,
}: {
  onTeam(team: number): void;
  onClose(): void;
}): ReactNode {
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  function submit(): void {
    const read = teamNumberSchema.safeParse(parseWholeNumber(typed));
    setError(read.error?.issues[0]?.message);
    if (!read.success) return;
    onClose();
    onTeam(read.data);
  }
  return (
    <Dialog
      title="Another team"
      onClose={onClose}
      dismiss="Cancel"
      actions={<Button variant="accent" label="Next" onPress={submit} />}
    >
      <Field
        label="Team number"
        keyboardType="number-pad"
        autoFocus
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rare: { flexWrap: "wrap", gap: 0, marginHorizontal: -16 },
});
