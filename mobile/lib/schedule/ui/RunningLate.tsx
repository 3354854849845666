import type { ScheduledMatch } from "@toolbox/rules/records";
import { matchesToDelay } from "@toolbox/rules/schedule";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/Button";
import { Card, Row } from "../../components/Card";
import { ErrorText, Txt } from "../../components/Txt";
import { useAction } from "../../components/useAction";
import { useWorkspace } from "../../workspace/hooks";

const STEP_MINUTES = 5;

export function RunningLate({
  matches,
  now,
}: {
  matches: ScheduledMatch[];
  now: number;
}): ReactNode {
  const { engine } = useWorkspace();
  const { run, busy, error } = useAction();
  const day = matchesToDelay(matches, now);
  const late = day[0]?.lateMinutes;
  if (late === undefined) return null;
  const set = (lateMinutes: number): void =>
    run(() =>
      Promise.all(
        day.map(({ id }) =>
          engine.patch("scheduled-matches", id, { lateMinutes }),
        ),
      ),
    );
  return (
    <Card>
      <Row>
        <View style={styles.words}>
          <Txt kind="control">{`Running late by ${late} min`}</Txt>
          <Txt>Moves the rest of the day for the whole team.</Txt>
        </View>
        <IconButton
          icon="remove"
          label={`${STEP_MINUTES} minutes less late`}
          disabled={busy || late <= 0}
          onPress={() => set(Math.max(0, late - STEP_MINUTES))}
        />
        <IconButton
          icon="add"
          label={`${STEP_MINUTES} minutes later`}
          disabled={busy}
          onPress={() => set(late + STEP_MINUTES)}
        />
      </Row>
      <ErrorText>{error}</ErrorText>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
