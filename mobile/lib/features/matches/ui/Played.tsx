import { stationOf } from "@toolbox/rules/lineup";
import { resultText, resultDetails } from "@toolbox/rules/matches";
import type { Alliance } from "@toolbox/rules/records";
import { isOfMatch } from "@toolbox/rules/stats";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { ListRow } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import {
  Timeline,
  TimelineAxis,
  TimelineKey,
} from "../../../components/Timeline";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { sidesOf } from "../briefing";
import type { MatchLinks } from "../links";
import { reportsOf } from "../teamMatches";
import type { OpenMatch } from "../useMatch";
import { dotted } from "../words";
import { AllianceCard } from "./AllianceCard";

type Props = { open: OpenMatch; links: MatchLinks; onTeam(team: number): void };

/** A robot's timeline from each scout who watched it. */
function Robot({
  open: { figures, match },
  team,
  links,
  onTeam,
}: Props & { team: number }): ReactNode {
  const reports = reportsOf(figures, team, match);
  const title = (
    <Txt numberOfLines={1}>
      <Txt kind="control">{team}</Txt>{" "}
      {dotted(
        match.result?.disqualified?.includes(team) && "Disqualified",
        !stationOf(match, team) && "Not in the line-up",
        figures.nameOf(team),
      )}
    </Txt>
  );
  if (reports.length === 0)
    return (
      <Touchable
        shades={colors.surface}
        onPress={() => onTeam(team)}
        style={styles.robot}
      >
        {title}
        <Txt>Not scouted in this match</Txt>
      </Touchable>
    );
  return reports.map(({ entry, text }) => (
    <Touchable
      key={entry.id}
      shades={colors.surface}
      onPress={() => links.entry(entry.id)}
      style={styles.robot}
    >
      {title}
      <Timeline season={figures.season} entry={entry} height={30} hideAxis />
      <Txt numberOfLines={3}>{dotted(text, entry.comments)}</Txt>
    </Touchable>
  ));
}

/** A match that has been played: its result, beside what scouts saw each robot do. */
export function Played(props: Props): ReactNode {
  const { figures, match, ours } = props.open;
  const { season } = figures;
  const { result, sheetId } = match;
  const entries = figures.contents.entries.filter(
    (entry) => isOfMatch(entry, match) && !entry.training,
  );
  if (!result && entries.length === 0) return null;
  function teamsOf(alliance: Alliance): number[] {
    const unlisted = entries.filter(
      (entry) =>
        entry.alliance === alliance && !stationOf(match, entry.teamNumber),
    );
    return [
      ...new Set([
        ...match[alliance],
        ...unlisted.map(({ teamNumber }) => teamNumber),
      ]),
    ];
  }
  return (
    <>
      <Txt kind={result ? "title" : "heading"} role="heading">
        {result ? resultText(match, result, ours) : "What scouts saw"}
      </Txt>
      {sheetId && (
        <ListRow
          left={<Icon name="calculate" color={colors.stale} />}
          title="A calculator sheet stands in"
          detail="Until the posted result is entered"
          onPress={() => props.links.sheet(sheetId)}
        />
      )}
      {sidesOf(props.open).map(({ alliance, heading }) => {
        const details = result
          ? dotted(...resultDetails(season, result[alliance]))
          : "";
        return (
          <AllianceCard
            key={alliance}
            alliance={alliance}
            heading={heading}
            right={result && <Txt kind="heading">{result[alliance].total}</Txt>}
          >
            {details ? (
              <Txt color={colors.text.strong} style={styles.details}>
                {details}
              </Txt>
            ) : null}
            {teamsOf(alliance).map((team) => (
              <Robot key={team} {...props} team={team} />
            ))}
          </AllianceCard>
        );
      })}
      {entries.length > 0 && (
        <View style={styles.key}>
          <TimelineAxis season={season} />
          <TimelineKey
            season={season}
            events={entries.flatMap(({ events }) => events)}
          />
        </View>
      )}
    </>
  );
}

const inset = { paddingHorizontal: 10, paddingVertical: 6 };

const styles = StyleSheet.create({
  robot: { ...inset, gap: 2, borderRadius: 0 },
  details: { ...inset, backgroundColor: colors.surface.rest },
  key: {
    paddingHorizontal: inset.paddingHorizontal,
    marginTop: -space.buttons,
    gap: space.label,
  },
});
