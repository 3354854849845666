import {
  delayEdits,
  matchesToDelay,
  type OurMatch,
} from "@toolbox/rules/schedule";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { ErrorText, Txt } from "../../../components/Txt";
import { useFailure } from "../../../components/useAction";
import { serverNow } from "../../../sync/serverNow";
import { useWorkspace } from "../../../workspace/hooks";
import { delayText } from "../../competition";

const STEP_MINUTES = 5;

export function RunningLate({
  matches,
  now,
}: {
  matches: OurMatch[];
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
      engine
        .saveBatch(delayEdits(day, lateMinutes, serverNow(engine)))
        .finally(() =>
          setAsked((last) => (last === lateMinutes ? undefined : last)),
        ),
    );
  }
  return (
    <Card style={styles.card}>
      <Row>
        <Txt kind="control" style={styles.words}>
          {`Running ${late === 0 ? "on time" : delayText(late)}`}
        </Txt>
        <IconButton
          icon="remove"
          label={`${STEP_MINUTES} minutes earlier`}
          onPress={() => set(late - STEP_MINUTES)}
        />
        <IconButton
          icon="add"
          label={`${STEP_MINUTES} minutes later`}
          onPress={() => set(late + STEP_MINUTES)}
        />
      </Row>
      <Txt>Moves today’s matches for the whole team.</Txt>
      <ErrorText>{error}</ErrorText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4 },
  words: { flex: 1 },
});
