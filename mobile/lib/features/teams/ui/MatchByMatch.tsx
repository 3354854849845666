import { matchLabel, type MatchScout } from "@toolbox/rules/records";
import {
  disagreement,
  entryStats,
  formatMeasure,
  type PlayedMatch,
} from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import { Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { Badge, Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import {
  Timeline,
  TimelineAxis,
  TimelineKey,
} from "../../../components/Timeline";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useRecords, useSeason } from "../../../workspace/hooks";

function Report({
  entry,
  leftOut,
  onPress,
}: {
  entry: MatchScout;
  leftOut?: string;
  onPress(): void;
}): ReactNode {
  const season = useSeason();
  const points = counted(entryStats(season, entry).estimatedScore, "point");
  const verdict = leftOut
    ? `${leftOut}, not counted`
    : entry.noShow
      ? "No-show, counts as 0"
      : points;
  return (
    <Touchable shades={colors.surface} onPress={onPress} style={styles.report}>
      <Row>
        <Badge label={matchLabel(entry)} alliance={entry.alliance} />
        <Txt kind={leftOut ? "body" : "label"} style={styles.words}>
          {[verdict, entry.scoutName].filter(Boolean).join(" · ")}
        </Txt>
        <Icon name="chevron_right" size={20} />
      </Row>
      {entry.comments ? <Txt numberOfLines={3}>{entry.comments}</Txt> : null}
      <Timeline season={season} entry={entry} height={30} hideAxis />
    </Touchable>
  );
}

/** Every report's timeline, stacked on one axis. */
export function MatchByMatch({
  matches,
  onOpenEntry,
}: {
  matches: PlayedMatch[];
  onOpenEntry(id: string): void;
}): ReactNode {
  const season = useSeason();
  const competitions = useRecords("competitions");
  const several = matches[0]?.competitionId !== matches.at(-1)?.competitionId;
  return (
    <>
      {matches.map((match, index) => {
        const differs = disagreement(season, match);
        const opens =
          several &&
          (index === 0 ||
            matches[index - 1]?.competitionId !== match.competitionId);
        return (
          <Fragment key={match.key}>
            {opens && (
              <Txt kind="control">
                {competitions.find(({ id }) => id === match.competitionId)
                  ?.name ?? "No competition"}
              </Txt>
            )}
            {[...match.reports, ...match.leftOut].map((entry) => (
              <Report
                key={entry.id}
                entry={entry}
                leftOut={match.reasons.get(entry)}
                onPress={() => onOpenEntry(entry.id)}
              />
            ))}
            {differs && (
              <Txt color={colors.stale}>
                {`Scouts disagree on ${matchLabel(match)}: ${differs.measure.label.toLowerCase()} ${differs.values.map((value) => formatMeasure(differs.measure.unit, value)).join(" and ")}. Their average counts.`}
              </Txt>
            )}
          </Fragment>
        );
      })}
      <TimelineAxis season={season} />
      <TimelineKey
        season={season}
        events={matches.flatMap(({ reports }) =>
          reports.flatMap(({ events }) => events),
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ report: { gap: 4 }, words: { flex: 1 } });
