import { periodNames, periods, periodStarts } from "@toolbox/rules/clock";
import type { MatchEvent } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { entryStats, type Observed } from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { colors, radius } from "../colors";
import { Txt } from "./Txt";

/** Room at each end, in percent, so that a mark at the buzzer is drawn whole. */
const margin = 1;

type Props = {
  season: Season;
  entry: Observed;
  height?: number;
  /** Elapsed seconds at which to draw a playhead. */
  cursor?: number;
  /** Leaves out the periods' names, for timelines stacked over one `TimelineAxis`. */
  hideAxis?: boolean;
};

/** One entry's events over its periods: a mark each, taller for a larger count, and its stops. */
export function Timeline({
  season,
  entry,
  height = 44,
  cursor,
  hideAxis,
}: Props): ReactNode {
  const starts = periodStarts(season);
  const across = (t: number): number =>
    margin +
    ((100 - 2 * margin) * Math.min(Math.max(t, 0), starts.end)) / starts.end;
  const band = (from: number, to: number) => ({
    x: `${across(from)}%`,
    width: `${across(to) - across(from)}%`,
  });
  const upright = (t: number) => ({ x1: `${across(t)}%`, x2: `${across(t)}%` });
  const events = entry.noShow ? [] : entry.events;
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`Timeline of ${events.length} ${events.length === 1 ? "event" : "events"}`}
      >
        <Svg width="100%" height={height}>
          <Rect
            {...band(0, starts.end)}
            height={height}
            fill={colors.neutral.rest}
            opacity={0.45}
          />
          <Rect
            {...band(starts.transition, starts.teleop)}
            height={height}
            fill={colors.page}
          />
          <Rect
            {...band(starts.endgame, starts.end)}
            height={height}
            fill={colors.accent.rest}
            opacity={0.12}
          />
          {entryStats(season, entry).stops.map(({ from, to }) => (
            <Rect
              key={from}
              {...band(from, to)}
              height={height}
              fill={colors.danger.rest}
              opacity={0.4}
            />
          ))}
          {events.map((event, index) => {
            const action = season.actions.find(({ key }) => key === event.key);
            const fullness = Math.min(1, event.count / (action?.maxCount ?? 1));
            return (
              <Line
                key={index}
                {...upright(event.t)}
                y1={height - 4}
                y2={(height - 4) * (1 - 0.85 * fullness)}
                stroke={colors.zone[action?.color ?? "purple"]}
                strokeWidth={3}
                strokeLinecap="round"
              />
            );
          })}
          {cursor !== undefined && (
            <Line
              {...upright(cursor)}
              y1={0}
              y2={height}
              stroke={colors.text.white}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
      {!hideAxis && <TimelineAxis season={season} />}
    </View>
  );
}

export function TimelineAxis({ season }: { season: Season }): ReactNode {
  const starts = periodStarts(season);
  return (
    <View aria-hidden style={styles.axis}>
      {periods.map((period, index) => (
        <Txt
          key={period}
          kind="badge"
          center
          numberOfLines={1}
          allowFontScaling={false}
          color={colors.text.body}
          style={[
            styles.period,
            { flexGrow: starts[periods[index + 1] ?? "end"] - starts[period] },
          ]}
        >
          {period === "transition"
            ? ""
            : period === "auto"
              ? "Auto"
              : periodNames[period]}
        </Txt>
      ))}
    </View>
  );
}

/** Names the colours of the actions that occur in `events`. */
export function TimelineKey({
  season,
  events,
}: {
  season: Season;
  events: readonly MatchEvent[];
}): ReactNode {
  const keys = new Set(events.map(({ key }) => key));
  return (
    <View aria-hidden style={styles.key}>
      {season.actions
        .filter(({ key }) => keys.has(key))
        .map(({ key, label, color }) => (
          <View key={key} style={styles.keyItem}>
            <View
              style={[styles.dot, { backgroundColor: colors.zone[color] }]}
            />
            <Txt kind="badge" color={colors.text.body}>
              {label}
            </Txt>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", paddingTop: 2 },
  period: { flexBasis: 0, fontSize: 10 },
  key: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 2 },
  keyItem: { flexDirection: "row", alignItems: "center", gap: 4 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
