import type { PracticeTrend } from "@toolbox/rules/scoring";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Card } from "../../../components/Card";
import { counted } from "../../../components/counted";
import { Txt } from "../../../components/Txt";

const shownRuns = 30;
const height = 90;

/** A bar for each of the latest runs, and a line at the average of them all. */
export function TrendChart({
  trend: { scores, best, average },
}: {
  trend: PracticeTrend;
}): ReactNode {
  const latest = scores.slice(-shownRuns);
  const tall = (score: number): number => (score / Math.max(best, 1)) * height;
  return (
    <Card>
      <Txt kind="control">
        Practice: best {best} · average {Math.round(average * 10) / 10}
      </Txt>
      <View
        accessible
        role="img"
        aria-label={`Practice scores, oldest first: ${latest.join(", ")}`}
        style={styles.chart}
      >
        {latest.map((score, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: Math.max(2, tall(score)),
                backgroundColor:
                  score === best ? colors.accent.rest : colors.accent.disabled,
              },
            ]}
          />
        ))}
        <View style={[styles.average, { bottom: tall(average) }]} />
      </View>
      <Txt>
        {latest.length < scores.length ? `Latest ${latest.length} of ` : ""}
        {counted(scores.length, "run")}, oldest first, without foul points. The
        line is the average.
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height, flexDirection: "row", alignItems: "flex-end", gap: 3 },
  bar: { flex: 1, maxWidth: 40, borderRadius: radius.badge },
  average: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.text.strong,
  },
});
