import { stationOf } from "@toolbox/rules/lineup";
import { labelOf, matchLabel } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { scoreWithoutFouls } from "@toolbox/rules/standings";
import {
  contributionMeasure,
  formatMeasure,
  matchValue,
  mean,
  summarise,
  type Measure,
  type PlayedMatch,
} from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { Card } from "../../../components/Card";
import { Chart } from "../../../components/Chart";
import { Txt } from "../../../components/Txt";
import type { Figures } from "../../figures";

const height = 64;

const countedIn = (played: PlayedMatch[]): PlayedMatch[] =>
  played.filter(({ reports }) => reports.length > 0);

/** A figure in each counted match, in playing order. One match makes no trend. */
export function MeasureChart({
  season,
  played,
  measure,
}: {
  season: Season;
  played: PlayedMatch[];
  measure: Measure;
}): ReactNode {
  const matches = countedIn(played);
  if (matches.length < 2) return null;
  return (
    <Chart
      height={height}
      labels={matches.map(matchLabel)}
      series={[
        {
          name: measure.label,
          values: matches.map((match) => matchValue(season, match, measure)),
          mean: summarise(season, matches, measure)?.mean,
        },
      ]}
      format={(value) => formatMeasure(measure.unit, value)}
    />
  );
}

type Props = { figures: Figures; team: number; played: PlayedMatch[] };

/** The points that the robot added in each match or, with too little scouting, its alliance's scores. */
export function Trend({ figures, team, played }: Props): ReactNode {
  const results = figures.matches.flatMap((match) => {
    const side = stationOf(match, team)?.alliance;
    return side && match.result && match.level !== "practice"
      ? { label: labelOf(match), score: scoreWithoutFouls(match.result[side]) }
      : [];
  });
  const scores = results.map(({ score }) => score);
  const isScouted = countedIn(played).length > 1;
  if (!isScouted && results.length < 2) return null;
  const name = isScouted ? contributionMeasure.label : "Its alliance’s score";
  return (
    <Card style={{ gap: 4, paddingVertical: 10 }}>
      <Txt>
        <Txt kind="control">Trend</Txt> · {name}
      </Txt>
      {isScouted ? (
        <MeasureChart
          season={figures.season}
          played={played}
          measure={contributionMeasure}
        />
      ) : (
        <Chart
          height={height}
          labels={results.map(({ label }) => label)}
          series={[{ name, values: scores, mean: mean(scores) }]}
        />
      )}
    </Card>
  );
}
