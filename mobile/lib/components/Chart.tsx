import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../colors";
import { Legend } from "./Legend";
import { Txt } from "./Txt";

export type Series = {
  name: string;
  /** One for each of the chart's labels. Undefined leaves a gap. */
  values: readonly (number | undefined)[];
  /** Drawn as a line across the chart. */
  mean?: number;
};
type Props = {
  /** What each place along the chart is, in order: a match or a date. */
  labels: readonly string[];
  series: readonly Series[];
  format?(value: number): string;
  height?: number;
};

const inks = [
  colors.accent.rest,
  colors.zone.green,
  colors.zone.blue,
  colors.stale,
];
const inkOf = (index: number): string => inks[index] ?? colors.text.body;
/** More bars than this leave no room for their own words on a small phone. */
const mostLabelled = 8;
const captionHeight = 18;
const caption = {
  kind: "badge",
  numberOfLines: 1,
  allowFontScaling: false,
} as const;

const oneDecimal = (value: number): string =>
  String(Math.round(value * 10) / 10);

/** For a `Card`: bars from zero, with each series side by side. A crowded chart labels its ends and its highest bar. */
export function Chart({
  labels,
  series,
  format = oneDecimal,
  height = 90,
}: Props): ReactNode {
  const figures = series.flatMap(({ values }) =>
    labels.map((_, place) => values[place] ?? 0),
  );
  const highest = figures.indexOf(Math.max(...figures));
  const scale = Math.max(...figures, ...series.map(({ mean }) => mean ?? 0));
  const heightOf = (value: number): number =>
    2 + (value > 0 ? (height * value) / scale : 0);
  const roomy = figures.length <= mostLabelled;
  const everyLabel = labels.length <= mostLabelled;
  const spoken = series.map(({ name, values }) => {
    const points = labels.flatMap((label, place) => {
      const value = values[place];
      return value === undefined ? [] : `${label} ${format(value)}`;
    });
    return `${name}: ${points.join(", ")}`;
  });

  function bar(
    value: number | undefined,
    index: number,
    place: number,
  ): ReactNode {
    return (
      <View key={index} style={styles.slot}>
        {value !== undefined && (
          <>
            {(roomy || index * labels.length + place === highest) && (
              <View style={styles.figure}>
                <Txt {...caption} style={styles.overLine}>
                  {format(value)}
                </Txt>
              </View>
            )}
            <View
              style={[
                styles.bar,
                { height: heightOf(value), backgroundColor: inkOf(index) },
              ]}
            />
          </>
        )}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join(". ")}
      style={styles.chart}
    >
      <View style={[styles.row, { height: height + 2 + captionHeight }]}>
        {series.map(
          ({ mean }, index) =>
            mean !== undefined && (
              <View
                key={`mean ${index}`}
                style={[
                  styles.mean,
                  { bottom: heightOf(mean), backgroundColor: inkOf(index) },
                ]}
              />
            ),
        )}
        {labels.map((_, place) => (
          <View key={place} style={styles.group}>
            {series.map(({ values }, index) =>
              bar(values[place], index, place),
            )}
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {(everyLabel ? labels : [labels[0], labels.at(-1)]).map(
          (label, place) => (
            <Txt
              key={place}
              {...caption}
              center
              color={colors.text.body}
              style={everyLabel && styles.fill}
            >
              {label}
            </Txt>
          ),
        )}
      </View>
      {series.length > 1 && (
        <Legend
          items={series.map(({ name }, index) => ({
            label: name,
            color: inkOf(index),
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 2 },
  fill: { flex: 1 },
  row: { flexDirection: "row", justifyContent: "space-between" },
  group: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    paddingHorizontal: 1.5,
  },
  slot: {
    flex: 1,
    maxWidth: 36,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  figure: { width: 56, height: captionHeight, alignItems: "center" },
  overLine: { paddingHorizontal: 2, backgroundColor: colors.surface.rest },
  bar: { width: "100%", borderRadius: radius.badge },
  mean: { position: "absolute", left: 0, right: 0, height: 1, opacity: 0.6 },
});
