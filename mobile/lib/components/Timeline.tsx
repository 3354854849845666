import { periodNames, periods, periodStarts } from "@toolbox/rules/clock";
import type { MatchEvent } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { stopsOf, type Observed } from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "../colors";
import { Legend } from "./Legend";
import { Txt } from "./Txt";

/** Room at each end, in percent, so that a mark at the buzzer is drawn whole. */
const margin = 1;
const markWidth = 0.9;

const Shape = memo(Path);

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
  const band = (from: number, to: number): string =>
    `M${across(from)} 0H${across(to)}V${height}H${across(from)}Z`;
  const upright = (
    t: number,
    width: number,
    top: number,
    bottom: number,
  ): string => `M${across(t) - width / 2} ${top}h${width}V${bottom}h${-width}Z`;
  const events = entry.noShow ? [] : entry.events;
  // One path a colour: a view for each event would make every tap cost more than the last.
  const marks = new Map<string, string>();
  for (const { t, key, count } of events) {
    const action = season.actions.find((known) => known.key === key);
    const fullness = Math.min(1, count / (action?.maxCount ?? 1));
    const color = colors.zone[action?.color ?? "purple"];
    const top = (height - 3) * (1 - 0.9 * fullness);
    marks.set(
      color,
      (marks.get(color) ?? "") + upright(t, markWidth, top, height - 3),
    );
  }
  const stops = stopsOf(season, entry).map(({ from, to }) => band(from, to));
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`Timeline of ${counted(events.length, "event")}`}
      >
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 100 ${height}`}
          preserveAspectRatio="none"
        >
          <Shape
            d={band(0, starts.end)}
            fill={colors.neutral.rest}
            opacity={0.45}
          />
          <Shape
            d={band(starts.transition, starts.teleop)}
            fill={colors.page}
          />
          <Shape
            d={band(starts.endgame, starts.end)}
            fill={colors.accent.rest}
            opacity={0.12}
          />
          {stops.length > 0 && (
            <Shape d={stops.join("")} fill={colors.danger.rest} opacity={0.4} />
          )}
          {[...marks].map(([color, path]) => (
            <Shape key={color} d={path} fill={color} />
          ))}
          {cursor !== undefined && (
            <Shape
              d={upright(cursor, 0.6, 0, height)}
              fill={colors.text.white}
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
    <Legend
      items={season.actions
        .filter(({ key }) => keys.has(key))
        .map(({ label, color }) => ({ label, color: colors.zone[color] }))}
    />
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", paddingTop: 2 },
  period: { flexBasis: 0, fontSize: 10 },
});
