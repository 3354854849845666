import { periodNames, periods, periodStarts } from "@toolbox/rules/clock";
import type { MatchEvent } from "@toolbox/rules/records";
import { recordables } from "@toolbox/rules/scouting";
import type { Season } from "@toolbox/rules/season";
import { stopsOf, type Observed } from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { weakMapMemoize } from "reselect";
import { colors } from "../colors";
import { Legend } from "./Legend";
import { Path, Svg } from "./svg";
import { Txt } from "./Txt";

/** Room at each end, in percent, so that a mark at the buzzer is drawn whole. */
const margin = 1;
const markWidth = 1.1;
/** The gap in a broken mark, as a share of one of its pieces. */
const gapShare = 0.7;

type Look = { label: string; color: string; maxCount: number; pieces: number };

/** Each action's mark, by its key. The first of a colour is whole, the second is in two pieces, and so on. */
const looksOf = weakMapMemoize((season: Season): Map<string, Look> => {
  const used = new Map<string, number>();
  return new Map(
    recordables(season).map(({ key, label, color, maxCount }) => {
      const pieces = (used.get(color) ?? 0) + 1;
      used.set(color, pieces);
      return [key, { label, color: colors.zone[color], maxCount, pieces }];
    }),
  );
});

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
  function mark(t: number, fullness: number, pieces: number): string {
    const length = (height - 3) * 0.9 * fullness;
    const piece = length / (pieces + (pieces - 1) * gapShare);
    return Array.from({ length: pieces }, (_, index) => {
      const foot = height - 3 - index * piece * (1 + gapShare);
      return `M${across(t) - markWidth / 2} ${foot}h${markWidth}v${-piece}h${-markWidth}Z`;
    }).join("");
  }
  const events = entry.noShow ? [] : entry.events;
  const looks = looksOf(season);
  // One path a colour: a view for each event would make every tap cost more than the last.
  const marks = new Map<string, string>();
  for (const { t, key, count } of events) {
    const {
      color = colors.zone.purple,
      maxCount = 1,
      pieces = 1,
    } = looks.get(key) ?? {};
    const fullness = Math.min(1, count / maxCount);
    marks.set(color, (marks.get(color) ?? "") + mark(t, fullness, pieces));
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
          <Path
            d={band(0, starts.end)}
            fill={colors.neutral.rest}
            opacity={0.45}
          />
          <Path d={band(starts.transition, starts.teleop)} fill={colors.page} />
          <Path
            d={band(starts.endgame, starts.end)}
            fill={colors.accent.rest}
            opacity={0.12}
          />
          {stops.length > 0 && (
            <Path d={stops.join("")} fill={colors.danger.rest} opacity={0.4} />
          )}
          {[...marks].map(([color, path]) => (
            <Path key={color} d={path} fill={color} />
          ))}
          {cursor !== undefined && (
            <Path
              d={`M${across(cursor) - 0.3} 0h0.6V${height}h-0.6Z`}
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

function Swatch({ color, pieces }: Look): ReactNode {
  return (
    <View style={[styles.swatch, { gap: 8 / pieces }]}>
      {Array.from({ length: pieces }, (_, index) => (
        <View key={index} style={{ flex: 1, backgroundColor: color }} />
      ))}
    </View>
  );
}

/** Names the marks of the actions that occur in `events`. */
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
      items={[...looksOf(season)]
        .filter(([key]) => keys.has(key))
        .map(([, look]) => ({ ...look, mark: <Swatch {...look} /> }))}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 4, height: 16 },
  axis: { flexDirection: "row", paddingTop: 2 },
  period: { flexBasis: 0, fontSize: 10 },
});
