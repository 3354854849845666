import { matchLabel } from "@toolbox/rules/records";
import {
  formatMeasure,
  matchValue,
  summarise,
  type PlayedMatch,
} from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { Card } from "../../../components/Card";
import { Chart } from "../../../components/Chart";
import { useSeason } from "../../../workspace/hooks";
import { useMeasures } from "../useTeams";
import { MeasurePicker } from "./ViewControls";

/** The chosen stat in each counted match, in playing order. */
export function Trend({ matches }: { matches: PlayedMatch[] }): ReactNode {
  const season = useSeason();
  const { measure } = useMeasures();
  const scouted = matches.filter(({ reports }) => reports.length > 0);
  if (scouted.length < 2) return null;
  const values = scouted.map((match) => matchValue(season, match, measure));
  return (
    <Card heading="Trend">
      <Chart
        labels={scouted.map(matchLabel)}
        series={[
          {
            name: measure.label,
            values,
            mean: summarise(season, scouted, measure)?.mean,
          },
        ]}
        format={(value) => formatMeasure(measure.unit, value)}
      />
      <MeasurePicker verb="Show" />
    </Card>
  );
}
