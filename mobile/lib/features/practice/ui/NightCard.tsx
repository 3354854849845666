import {
  bestScore,
  sampleOf,
  scoresOf,
  type Night,
} from "@toolbox/rules/practice";
import { counted } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Card } from "../../../components/Card";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { weekdayAndDate } from "../dates";

/** One night's scores in order. Each opens its sheet. */
export function NightCard({
  date,
  runs,
  onOpenRun,
}: Night & { onOpenRun(id: string): void }): ReactNode {
  const { mean, spread } = sampleOf(scoresOf(runs));
  const best = bestScore(runs);
  const figures =
    spread === undefined
      ? ""
      : ` · best ${best} · mean ${Math.round(mean)}\u00a0±${Math.round(spread)}`;
  return (
    <Card>
      <View>
        <Txt kind="control" role="heading">
          {weekdayAndDate(date)}
        </Txt>
        <Txt>{counted(runs.length, "run") + figures}</Txt>
      </View>
      <View style={styles.scores}>
        {runs.map(({ sheet, points }, at) => (
          <Touchable
            key={sheet.id}
            aria-label={`Run ${at + 1}: ${counted(points.own, "point")}`}
            shades={colors.neutral}
            onPress={() => onOpenRun(sheet.id)}
            style={styles.score}
          >
            <Txt kind="label" center>
              {points.own}
            </Txt>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  score: { paddingHorizontal: 6 },
});
