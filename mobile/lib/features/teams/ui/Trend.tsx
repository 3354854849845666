import { matchLabel } from "@toolbox/rules/records";
import {
  formatMeasure,
  matchValue,
  type PlayedMatch,
} from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Card } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { useSeason } from "../../../workspace/hooks";
import { useMeasures } from "../useTeams";
import { MeasurePicker } from "./ViewControls";

const chartHeight = 90;
/** More bars than this leave no room for their labels on a small phone. */
const mostLabelled = 8;

/** The chosen stat in each counted match, in playing order. */
export function Trend({ matches }: { matches: PlayedMatch[] }): ReactNode {
  const season = useSeason();
  const { measure } = useMeasures();
  const bars = matches
    .filter(({ reports }) => reports.length > 0)
    .map((match) => {
      const value = matchValue(season, match, measure);
      return {
        key: match.key,
        label: matchLabel(match),
        size: value ?? 0,
        figure: formatMeasure(measure.unit, value),
      };
    });
  if (bars.length < 2) return null;
  const most = Math.max(...bars.map(({ size }) => size)) || 1;
  const caption = (text: string): ReactNode =>
    bars.length <= mostLabelled && (
      <Txt kind="badge" center numberOfLines={1} allowFontScaling={false}>
        {text}
      </Txt>
    );
  return (
    <Card heading="Trend">
      <View
        accessible
        role="img"
        aria-label={`${measure.label}: ${bars.map(({ label, figure }) => `${label} ${figure}`).join(", ")}`}
        style={styles.chart}
      >
        {bars.map(({ key, label, size, figure }) => (
          <View key={key} style={styles.column}>
            {caption(figure)}
            <View
              style={[styles.bar, { height: 2 + (chartHeight * size) / most }]}
            />
            {caption(label)}
          </View>
        ))}
      </View>
      <MeasurePicker verb="Show" />
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, gap: 2, alignItems: "center" },
  bar: {
    width: "70%",
    maxWidth: 40,
    borderRadius: radius.badge,
    backgroundColor: colors.accent.rest,
  },
});
