import type { Alliance } from "@toolbox/rules/records";
import {
  allianceNames,
  nearestBonus,
  outcomeOf,
  outcomeText,
  scoreMatch,
  type Columns,
  type RankingPoints,
} from "@toolbox/rules/scoring";
import type { Season } from "@toolbox/rules/season";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../colors";
import { Touchable } from "../../components/Touchable";
import { Txt } from "../../components/Txt";
import { useTextScale } from "../../device/textScale";

type Props = {
  season: Season;
  columns: Columns;
  ranking: Record<Alliance, RankingPoints> | undefined;
  onOpen(): void;
};

/** Both totals, pinned. It grows little with large text, which the breakdown shows in full. */
export function Scoreboard({
  season,
  columns,
  ranking,
  onOpen,
}: Props): ReactNode {
  const roomy = useTextScale() <= 1.2;
  const score = scoreMatch(season, columns);
  const result = outcomeText(outcomeOf(score));
  const capped = { maxFontSizeMultiplier: 1.2 };
  function side(alliance: Alliance): ReactNode {
    const points = ranking?.[alliance];
    return (
      <View style={[styles.side, { backgroundColor: colors[alliance].deep }]}>
        <View style={styles.top}>
          <View>
            <Txt {...capped} kind="label">
              {allianceNames[alliance]}
            </Txt>
            {points && (
              <Txt {...capped} kind="badge">
                {points.total} RP
              </Txt>
            )}
          </View>
          <Txt
            {...capped}
            kind="count"
            testID={`${alliance}-total`}
            color={colors.text.white}
            style={styles.total}
          >
            {score[alliance].total}
          </Txt>
        </View>
        {roomy && points && points.bonuses.length > 0 && (
          <Txt kind="badge" style={styles.hint}>
            {nearestBonus(points)?.text ?? "Every bonus earned"}
          </Txt>
        )}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Red ${score.red.total}, Blue ${score.blue.total}. ${result}. Show the breakdown`}
      aria-live="polite"
      onPress={onOpen}
      style={styles.board}
    >
      {side("red")}
      <View style={styles.middle}>
        <Txt {...capped} kind="badge" center>
          {result}
        </Txt>
        <Txt {...capped} kind="badge" center color={colors.accent.rest}>
          Details
        </Txt>
      </View>
      {side("blue")}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  board: { flexDirection: "row", marginHorizontal: -8, marginBottom: -6 },
  side: {
    flex: 1,
    borderRadius: radius.control,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  top: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  total: { lineHeight: 44 },
  hint: { lineHeight: 14, minHeight: 28 },
  middle: { width: 68, justifyContent: "center", gap: 2 },
});
