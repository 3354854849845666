import { matchLabel, type MatchScout } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import {
  averagesRule,
  entryStats,
  formatMeasure,
  leftOutSentences,
  placeText,
  type Measure,
  type PlayedMatch,
  type TeamFigure,
} from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import type { ReactNode } from "react";
import { Badge, Card, ListRow } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { Txt } from "../../../components/Txt";
import { useCompetitions } from "../../../workspace/competition";
import { dotted } from "../../matches";
import { MeasureChart } from "./Trend";

type Props = TeamFigure & {
  season: Season;
  measure: Measure;
  played: PlayedMatch[];
  onOpenEntry(id: string): void;
  onClose(): void;
};

/** What an average opens: the entries behind it, those left out and why, and the rule that decides. */
export function FigureDetail({
  season,
  measure,
  summary,
  place,
  played,
  onOpenEntry,
  onClose,
}: Props): ReactNode {
  const competitions = useCompetitions();
  const spansEvents = played[0]?.competitionId !== played.at(-1)?.competitionId;
  const show = (value?: number): string => formatMeasure(measure.unit, value);

  function row(entry: MatchScout, title: string, note?: string): ReactNode {
    const event = competitions.find(({ id }) => id === entry.competitionId);
    return (
      <ListRow
        key={entry.id}
        left={<Badge label={matchLabel(entry)} alliance={entry.alliance} />}
        title={title}
        detail={dotted(note, entry.scoutName, spansEvents && event?.name)}
        onPress={() => {
          onClose();
          onOpenEntry(entry.id);
        }}
      />
    );
  }

  const countedRows = played.flatMap(({ reports }) =>
    reports.map((entry) => {
      const value = measure.read(() => entryStats(season, entry), entry);
      const note = dotted(
        entry.noShow && "No-show",
        reports.length > 1 && `One of ${reports.length} entries`,
      );
      return row(entry, value === undefined ? "No figure" : show(value), note);
    }),
  );
  const leftOutRows = played.flatMap(({ leftOut, reasons }) =>
    leftOut.map((entry) => {
      const reason = reasons.get(entry) ?? "Void";
      return row(entry, reason, leftOutSentences[reason]);
    }),
  );
  return (
    <Dialog
      title={`${measure.label}: ${show(summary?.mean)}`}
      onClose={onClose}
      dismiss="Close"
    >
      {summary && (
        <Card>
          <Txt>
            {dotted(
              counted(summary.matches, "match", "matches"),
              summary.least < summary.most &&
                `${show(summary.least)} to ${show(summary.most)}`,
              place && placeText(place),
              place && measure.lowerIsBetter && "lower is better",
            )}
          </Txt>
          <MeasureChart {...{ season, played, measure }} />
        </Card>
      )}
      {countedRows}
      {leftOutRows.length > 0 && (
        <Txt kind="control" role="heading">
          Left out
        </Txt>
      )}
      {leftOutRows}
      <Txt kind="control" role="heading">
        How averages are made
      </Txt>
      {averagesRule.map((sentence) => (
        <Txt key={sentence}>{sentence}</Txt>
      ))}
    </Dialog>
  );
}
