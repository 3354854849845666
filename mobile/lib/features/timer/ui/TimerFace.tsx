import { formatClock, periodNames, type Period } from "@toolbox/rules/clock";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { ErrorText, Txt } from "../../../components/Txt";
import { useStayAwake } from "../../../device/stayAwake";
import type { Timer } from "../useTimer";

const periodColors: Record<Period, string> = {
  auto: colors.zone.green,
  transition: colors.stale,
  teleop: colors.accent.rest,
  endgame: colors.zone.red,
};

type Props = {
  timer: Timer;
  /** The clock's font size. Without it, the period and the clock share one line, to sit above other controls. */
  size?: number;
};

/** The period, the clock and a bar of the run so far. The screen stays on while it shows. */
export function TimerFace({ timer, size }: Props): ReactNode {
  useStayAwake();
  const { from, to } = timer.span;
  const share = (at: number): `${number}%` =>
    `${(100 * (at - from)) / (to - from || 1)}%`;
  // The large face has a line beneath it that says when it is paused.
  const stopped: Partial<Record<Timer["status"], string>> = {
    finished: "Time is up",
    paused: size ? undefined : "Paused",
  };
  const color = periodColors[timer.period];
  return (
    <View style={{ gap: size ? space.groups : 0 }}>
      <View style={size ? styles.stacked : styles.oneLine}>
        <Txt
          kind={size ? "title" : "heading"}
          center
          role="status"
          maxFontSizeMultiplier={1.4}
          color={color}
        >
          {stopped[timer.status] ?? periodNames[timer.period]}
        </Txt>
        <Txt
          kind="count"
          center
          role="timer"
          allowFontScaling={false}
          style={size ? { fontSize: size, lineHeight: size * 1.1 } : undefined}
        >
          {formatClock(timer.clock)}
        </Txt>
      </View>
      <View aria-hidden style={[styles.track, { height: size ? 12 : 6 }]}>
        <View style={{ width: share(timer.elapsed), backgroundColor: color }} />
        {timer.cues.slice(1, -1).map(({ at }) => (
          <View key={at} style={[styles.mark, { left: share(at) }]} />
        ))}
      </View>
      {timer.soundBlocked && (
        <ErrorText>
          A sound couldn’t play. Pause and resume to turn sound on.
        </ErrorText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.groups },
  oneLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  track: {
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
