import { formatClock } from "@toolbox/rules/clock";
import { freshRun } from "@toolbox/rules/timer";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, widths } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Pane } from "../../../components/Pane";
import { ErrorText, Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { localStore, useSeason, useWorkspace } from "../../../workspace/hooks";
import { useTimer } from "../useTimer";
import { StartPauseButton, TimerModes } from "./TimerControls";
import { TimerFace } from "./TimerFace";

export function PracticeTimer(): ReactNode {
  const useStored = localStore(useWorkspace(), "timer", {
    run: freshRun("full"),
  });
  const stored = useStored();
  const timer = useTimer(
    useSeason(),
    stored.loaded ? stored.run : undefined,
    (run) => void useStored.update({ run }),
  );
  const { width, height } = useBreakpoint();
  if (!stored.loaded) return null;

  const { status, elapsed } = timer;
  const next = timer.cues.find(({ at }) => at > elapsed);
  const notes = {
    ready: "Turn the volume up to hear the field sounds.",
    running:
      next && `Next: ${next.label}, in ${formatClock(next.at - elapsed)}`,
    paused: "Paused",
    finished: "Reset for another run.",
  };
  return (
    <Pane
      footer={
        <Row>
          <Button
            label="Reset"
            icon="restart_alt"
            maxFontSizeMultiplier={1.5}
            disabled={status === "ready"}
            onPress={() => timer.reset()}
          />
          <StartPauseButton timer={timer} style={styles.main} />
        </Row>
      }
    >
      <TimerModes timer={timer} />
      <View style={styles.face}>
        <TimerFace
          timer={timer}
          size={Math.min(Math.min(width, widths.form) / 3.2, height / 4)}
        />
        <Txt center>{notes[status]}</Txt>
        <ErrorText>{stored.writeError}</ErrorText>
      </View>
    </Pane>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  face: { flexGrow: 1, justifyContent: "center", gap: space.groups },
});
