import { timerModeOptions } from "@toolbox/rules/timer";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Button } from "../../../components/Button";
import { Segments } from "../../../components/Choices";
import type { Timer } from "../useTimer";

/** Choosing a mode resets the timer, so this shows nothing during a run. */
export function TimerModes({ timer }: { timer: Timer }): ReactNode {
  if (timer.status === "running" || timer.status === "paused") return null;
  return (
    <Segments
      label="Mode"
      hideLabel
      options={timerModeOptions}
      value={timer.mode}
      onChange={(chosen) => chosen !== timer.mode && timer.reset(chosen)}
    />
  );
}

export function StartPauseButton({
  timer: { status, start, pause },
  style,
}: {
  timer: Timer;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const running = status === "running";
  return (
    <Button
      variant="accent"
      label={running ? "Pause" : status === "paused" ? "Resume" : "Start"}
      icon={running ? "pause" : "play_arrow"}
      maxFontSizeMultiplier={1.5}
      disabled={status === "finished"}
      onPress={running ? pause : start}
      style={style}
    />
  );
}
