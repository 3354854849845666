import type { ScheduledMatch } from "@toolbox/rules/records";
import { matchesToDelay } from "@toolbox/rules/schedule";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { ErrorText, Txt } from "../../../components/Txt";
import { useFailure } from "../../../components/useAction";
import { useWorkspace } from "../../../workspace/hooks";

const STEP_MINUTES = 5;

export function RunningLate({
  matches,
  now,
}: {
  matches: ScheduledMatch[];
  now: number;
}): ReactNode {
  const { engine } = useWorkspace();
  const { report, error } = useFailure();
  /** The delay last asked for, while it is being stored, so that quick taps add up. */
  const [asked, setAsked] = useState<number>();
  const day = matchesToDelay(matches, now);
  const late = asked ?? day[0]?.lateMinutes;
  if (late === undefined) return null;
  function set(lateMinutes: number): void {
    setAsked(lateMinutes);
    report(
      Promise.all(
        day.map(({ id }) =>
          engine.patch("scheduled-matches", id, { lateMinutes }),
        ),
      ).finally(() =>
        setAsked((last) => (last === lateMinutes ? undefined : last)),
      ),
    );
  }
  return (
    <Card style={styles.card}>
      <Row>
        <Txt
          kind="control"
          style={styles.words}
        >{`Running late by ${late} min`}</Txt>
        <IconButton
          icon="remove"
          label={`${STEP_MINUTES} minutes less late`}
          disabled={late <= 0}
          onPress={() => set(Math.max(0, late - STEP_MINUTES))}
        />
        <IconButton
          icon="add"
          label={`${STEP_MINUTES} minutes later`}
          onPress={() => set(late + STEP_MINUTES)}
        />
      </Row>
      <Txt>Moves the day’s remaining matches.</Txt>
      <ErrorText>{error}</ErrorText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4 },
  words: { flex: 1 },
});
