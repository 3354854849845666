import {
  fieldClockAt,
  formatClock,
  periodAt,
  periodNames,
  periodStarts,
} from "@toolbox/rules/clock";
import { isRunOver, runElapsed, type Run } from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import type { Observed } from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../colors";
import { IconButton } from "../../components/Button";
import { Badge } from "../../components/Card";
import { Timeline } from "../../components/Timeline";
import { Touchable } from "../../components/Touchable";
import { Txt } from "../../components/Txt";
import { formTitle, type Draft } from "../store";
import { useMoment } from "../useMoment";

type ClockProps = { season: Season; run: Run };

export function phaseName(season: Season, run: Run, now: number): string {
  if (run.startedAt === undefined) return "Ready";
  return isRunOver(season, run, now)
    ? "Match over"
    : periodNames[periodAt(season, runElapsed(run, now))];
}

export function LiveClock({ season, run }: ClockProps): ReactNode {
  const text = useMoment(
    (now) =>
      `${phaseName(season, run, now)} · ${formatClock(fieldClockAt(season, runElapsed(run, now)))}`,
  );
  return (
    <Txt kind="control" maxFontSizeMultiplier={1.3}>
      {text}
    </Txt>
  );
}

export function LiveTimeline({
  season,
  run,
  observed,
}: ClockProps & { observed: Observed }): ReactNode {
  const cursor = useMoment((now) =>
    Math.min(Math.floor(runElapsed(run, now)), periodStarts(season).end),
  );
  return (
    <Timeline
      season={season}
      entry={{ ...observed, endedAt: cursor }}
      cursor={cursor}
      height={26}
      hideAxis
    />
  );
}

type Props = {
  season: Season;
  draft: Draft;
  onLeave(): void;
  onUndo(): void;
  onClock(): void;
  onStop(): void;
  children?: ReactNode;
};

export function LiveBar({
  season,
  draft: { run, form },
  onLeave,
  onUndo,
  onClock,
  onStop,
  children,
}: Props): ReactNode {
  const started = run.startedAt !== undefined;
  return (
    <View style={styles.bar}>
      {started ? (
        <IconButton
          icon="undo"
          label="Undo"
          size={28}
          disabled={run.taps.length === 0}
          onPress={onUndo}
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
        <Badge
          label={`${formTitle(form)}${form.training ? " · Training" : ""}`}
          alliance={form.alliance}
        />
        <LiveClock season={season} run={run} />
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
