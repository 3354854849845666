import {
  fieldClockAt,
  formatClock,
  periodAt,
  periodNames,
} from "@toolbox/rules/clock";
import { canUndoRun, isRunOver, runElapsed } from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Badge } from "../../../components/Card";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useDraftState } from "../../../editing/useDraft";
import { formTitle } from "../form";
import type { LiveRun, Moment } from "../liveRun";

export function phaseName(season: Season, { run, now }: Moment): string {
  if (run.startedAt === undefined) return "Ready";
  return isRunOver(season, run, now)
    ? "Match over"
    : periodNames[periodAt(season, runElapsed(run, now))];
}

export function LiveClock({
  live: { season, moment },
}: {
  live: LiveRun;
}): ReactNode {
  const text = useStore(
    moment,
    (at) =>
      `${phaseName(season, at)} · ${formatClock(fieldClockAt(season, runElapsed(at.run, at.now)))}`,
  );
  return (
    <Txt kind="control" maxFontSizeMultiplier={1.3}>
      {text}
    </Txt>
  );
}

type Props = {
  live: LiveRun;
  started: boolean;
  onLeave(): void;
  onClock(): void;
  onStop(): void;
  children?: ReactNode;
};

export function LiveBar({
  live,
  started,
  onLeave,
  onClock,
  onStop,
  children,
}: Props): ReactNode {
  const canUndo = useStore(live.moment, ({ run }) => canUndoRun(run));
  const alliance = useDraftState(live.draft, ({ values }) => values.alliance);
  const title = useDraftState(
    live.draft,
    ({ values }) => formTitle(values) + (values.training ? " · Training" : ""),
  );
  return (
    <View style={styles.bar}>
      {started ? (
        <IconButton
          icon="undo"
          label="Undo"
          size={28}
          disabled={!canUndo}
          onPress={() => live.step({ type: "undo" })}
        />
      ) : (
        <IconButton
          icon="arrow_back_ios_new"
          label="Back"
          size={20}
          onPress={onLeave}
        />
      )}
      <View style={styles.fill}>{children}</View>
      <Touchable
        aria-label="Correct the clock"
        disabled={!started}
        onPress={onClock}
        style={styles.clock}
      >
        <Badge label={title} alliance={alliance} />
        <LiveClock live={live} />
      </Touchable>
      <IconButton
        icon="stop"
        label="End or restart"
        size={30}
        disabled={!started}
        onPress={onStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 4,
    backgroundColor: colors.surface.rest,
  },
  fill: { flex: 1 },
  clock: { alignItems: "flex-end", paddingHorizontal: 6, flexShrink: 1 },
});
