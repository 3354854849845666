import { countsAfter } from "@toolbox/rules/practice";
import { tally } from "@toolbox/rules/scoring";
import { counted } from "@toolbox/rules/text";
import type { TimerReading } from "@toolbox/rules/timer";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { discardWithUndo } from "../../../editing/discard";
import { useDraftState } from "../../../editing/useDraft";
import { useSetUpStore, type RunDraft } from "../runDraft";

type Props = {
  draft: RunDraft;
  status: TimerReading["status"];
  onStart(): void;
};

/** The score and the one main button. While the clock runs, nothing here takes a tap that missed a counter. */
export function RunFooter({ draft, status, onStart }: Props): ReactNode {
  const setUp = useSetUpStore();
  const [asking, setAsking] = useState(false);
  const score = useDraftState(
    draft,
    ({ values }) => tally(draft.season, countsAfter(values.taps)).own,
  );
  const points = counted(score, "point");
  async function save(): Promise<void> {
    await draft.saveRun(setUp.getState());
    showToast(`Run saved, ${points}`);
  }
  const [ready, running] = [status === "ready", status === "running"];
  const onSave = status === "finished" ? save : () => setAsking(true);
  return (
    <Row style={styles.row}>
      {!ready && (
        <>
          <View
            accessible
            role="status"
            aria-label={points}
            style={styles.score}
          >
            <Txt
              kind="title"
              center
              allowFontScaling={false}
              color={colors.text.white}
              style={styles.figure}
            >
              {score}
            </Txt>
            <Txt
              kind="badge"
              center
              allowFontScaling={false}
              color={colors.text.body}
              style={styles.unit}
            >
              Score
            </Txt>
          </View>
          <IconButton
            icon="delete"
            label="Discard this run"
            disabled={running}
            onPress={() => discardWithUndo(draft, "Run discarded")}
          />
        </>
      )}
      <Button
        variant="accent"
        icon={ready ? "play_arrow" : undefined}
        label={ready ? "Start" : "Save and go again"}
        disabled={running}
        maxFontSizeMultiplier={1.2}
        onPress={ready ? onStart : onSave}
        style={styles.main}
      />
      {asking && (
        <Confirm
          title="Save before time is up?"
          message={`Progress will count it as a whole run of ${points}.`}
          action="Save the run"
          variant="accent"
          onConfirm={save}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -12 },
  score: { minWidth: 56 },
  figure: { lineHeight: 30 },
  unit: { lineHeight: 14 },
  main: { flex: 1 },
});
