import type { MatchScout } from "@toolbox/rules/records";
import { seasonDetails, type Season } from "@toolbox/rules/season";
import { entryStats } from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Card, Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { useTextScale } from "../../../device/textScale";

const round = (value: number): number => Math.round(value * 10) / 10;
const seconds = (value: number | undefined): string =>
  value === undefined ? "–" : `${round(value)} s`;

export function Figures({
  season,
  entry,
}: {
  season: Season;
  entry: MatchScout;
}): ReactNode {
  const stats = entryStats(season, entry);
  const flexBasis = 120 * useTextScale();
  const { accuracy, made, missed } = stats;
  const headlines = [
    [
      "Estimated score",
      stats.estimatedScore,
      "The calculator's points for this robot's events.",
    ],
    [
      "Contribution",
      round(stats.contribution),
      "Its share of the work, whoever finished the scoring.",
    ],
  ] as const;
  const lines = [
    [
      "Accuracy",
      accuracy === undefined
        ? "–"
        : `${Math.round(accuracy * 100)}% (${made} of ${made + missed})`,
    ],
    [
      `Time between ${seasonDetails(season).words.volley.many}`,
      seconds(stats.secondsBetweenVolleys),
    ],
    ["Time stopped", seconds(stats.secondsStopped)],
    ["Points given away", stats.pointsGivenAway],
    ["Driver rating", entry.driverRating && `${entry.driverRating} of 5`],
    ["Defence rating", entry.defenseRating && `${entry.defenseRating} of 5`],
    [
      "Ended early at",
      entry.endedAt === undefined ? undefined : seconds(entry.endedAt),
    ],
  ] as const;
  return (
    <Card>
      <Row style={styles.top}>
        {headlines.map(([name, value, meaning]) => (
          <View key={name} style={[styles.headline, { flexBasis }]}>
            <View accessible role="group" aria-label={`${name} ${value}`}>
              <Txt kind="count" color={colors.accent.rest}>
                {value}
              </Txt>
              <Txt kind="label">{name}</Txt>
            </View>
            <Txt>{meaning}</Txt>
          </View>
        ))}
      </Row>
      {lines.map(
        ([name, value]) =>
          value !== undefined && (
            <Row key={name}>
              <Txt style={styles.fill}>{name}</Txt>
              <Txt kind="label">{value}</Txt>
            </Row>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start", flexWrap: "wrap" },
  headline: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
});
