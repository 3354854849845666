import {
  contributionMeasure,
  formatMeasure,
  scoreMeasure,
  summarise,
  type PlayedMatch,
} from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../colors";
import { Card, Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { useSeason } from "../../../workspace/hooks";
import { matchCountText, useMeasures } from "../useTeams";

type Props = { matches: PlayedMatch[] };

export function Headline({ matches }: Props): ReactNode {
  const season = useSeason();
  return (
    <Card>
      <Row style={styles.figures}>
        {[scoreMeasure, contributionMeasure].map((measure) => {
          const summary = summarise(season, matches, measure);
          const figure = formatMeasure(measure.unit, summary?.mean);
          return (
            <View
              key={measure.key}
              accessible
              role="group"
              aria-label={`Average ${measure.label.toLowerCase()} ${summary ? figure : "unknown"}`}
              style={styles.figure}
            >
              <Txt kind="count" color={colors.accent.rest}>
                {figure}
              </Txt>
              <Txt kind="label">{measure.label}</Txt>
            </View>
          );
        })}
      </Row>
      <Txt center>
        {matches.some(({ reports }) => reports.length > 0) ? "Average of " : ""}
        {matchCountText(summarise(season, matches, scoreMeasure))}
      </Txt>
    </Card>
  );
}

export function Averages({ matches }: Props): ReactNode {
  const season = useSeason();
  return (
    <Card heading="Averages">
      {useMeasures().measures.map((measure) => {
        const summary = summarise(season, matches, measure);
        const show = (value: number | undefined): string =>
          formatMeasure(measure.unit, value);
        const spread =
          summary?.spread && measure.unit !== "share"
            ? ` · ±${show(summary.spread)} · ${show(summary.least)} to ${show(summary.most)}`
            : "";
        return (
          <Row key={measure.key}>
            <View style={styles.words}>
              <Txt kind="label">{measure.label}</Txt>
              <Txt>
                {summary ? matchCountText(summary) + spread : "Not recorded"}
              </Txt>
            </View>
            <Txt kind="heading">{show(summary?.mean)}</Txt>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: "wrap" },
  figure: { flexGrow: 1, alignItems: "center" },
  words: { flex: 1 },
});
