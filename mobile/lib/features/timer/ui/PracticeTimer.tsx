import { formatClock, periodNames, type Period } from "@toolbox/rules/clock";
import { timerSpan } from "@toolbox/rules/timer";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radius, space, widths } from "../../../colors";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Screen } from "../../../components/Screen";
import { ErrorText, Txt } from "../../../components/Txt";
import { useStayAwake } from "../../../device/stayAwake";
import { useSeason } from "../../../workspace/hooks";
import { useTimer } from "../useTimer";

const modes = [
  { value: "full", label: "Full match" },
  { value: "auto", label: "Autonomous only" },
  { value: "teleop", label: "Tele-op only" },
] as const;

const periodColors: Record<Period, string> = {
  auto: colors.zone.green,
  transition: colors.stale,
  teleop: colors.accent.rest,
  endgame: colors.zone.red,
};

export function PracticeTimer(): ReactNode {
  useStayAwake();
  const season = useSeason();
  const timer = useTimer(season);
  const { status, mode, elapsed, period } = timer;
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(Math.min(width, widths.form) / 3.2, height / 4);
  if (!timer.loaded) return <Screen title="Timer">{null}</Screen>;

  const { from, to } = timerSpan(season, mode);
  const share = (at: number): `${number}%` =>
    `${(100 * (at - from)) / (to - from || 1)}%`;
  const next = timer.cues.find(({ at }) => at > elapsed);
  const color = periodColors[period];
  const running = status === "running";
  const notes = {
    ready: "Turn the volume up to hear the field sounds.",
    running:
      next && `Next: ${next.label}, in ${formatClock(next.at - elapsed)}`,
    paused: "Paused",
    finished: "Reset for another run.",
  };
  return (
    <Screen
      title="Timer"
      footer={
        <Row>
          <Button
            label="Reset"
            icon="restart_alt"
            maxFontSizeMultiplier={1.5}
            disabled={status === "ready"}
            onPress={() => timer.reset(mode)}
          />
          <Button
            variant="accent"
            label={running ? "Pause" : status === "paused" ? "Resume" : "Start"}
            icon={running ? "pause" : "play_arrow"}
            maxFontSizeMultiplier={1.5}
            disabled={status === "finished"}
            onPress={running ? timer.pause : timer.start}
            style={styles.main}
          />
        </Row>
      }
    >
      {/* Choosing a mode resets, so it is out of reach during a run. */}
      {(status === "ready" || status === "finished") && (
        <Segments
          label="Mode"
          hideLabel
          options={modes}
          value={mode}
          onChange={(chosen) => chosen !== mode && timer.reset(chosen)}
        />
      )}
      <View style={styles.face}>
        <Txt
          kind="title"
          center
          role="status"
          maxFontSizeMultiplier={1.4}
          color={color}
        >
          {status === "finished" ? "Time is up" : periodNames[period]}
        </Txt>
        <Txt
          kind="count"
          center
          role="timer"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.1 }}
        >
          {formatClock(timer.clock)}
        </Txt>
        <View aria-hidden style={styles.track}>
          <View style={{ width: share(elapsed), backgroundColor: color }} />
          {timer.cues.slice(1, -1).map(({ at }) => (
            <View key={at} style={[styles.mark, { left: share(at) }]} />
          ))}
        </View>
        <Txt center>{notes[status]}</Txt>
        <ErrorText>{timer.problem}</ErrorText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  face: { flexGrow: 1, justifyContent: "center", gap: space.groups },
  track: {
    height: 12,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.neutral.rest,
  },
  mark: {
    position: "absolute",
    width: 2,
    height: "100%",
    backgroundColor: colors.page,
  },
});
