import {
  findLineupMatch,
  matchRefOf,
  stationLabel,
  stationOf,
  type MatchRef,
} from "@toolbox/rules/lineup";
import { matchLabel, type Match } from "@toolbox/rules/records";
import { allianceNames } from "@toolbox/rules/scoring";
import { parseWholeNumber } from "@toolbox/rules/typed";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useFiguresOf } from "../../figures";
import { dotted } from "../../matches";
import { typedMatch, type EntryValues } from "../form";
import { TeamPhoto } from "./TeamPhoto";

type Props = {
  form: EntryValues;
  reason?: string;
  onChange(change: Partial<EntryValues>): void;
  children: ReactNode;
};

/** The match one before or one after `ref`: the line-up's, or else the one with the next number. */
function neighbour(
  lineup: Match[],
  ref: MatchRef,
  by: number,
): MatchRef | undefined {
  const listed = findLineupMatch(lineup, ref);
  const other = listed && lineup[lineup.indexOf(listed) + by];
  if (other?.red.length) return matchRefOf(other);
  const matchNumber = ref.matchNumber + by;
  return matchNumber > 0 ? { level: ref.level, matchNumber } : undefined;
}

/** The robot that is about to be scouted. */
export function RobotCard({
  form,
  reason,
  onChange,
  children,
}: Props): ReactNode {
  const { competitionId, alliance } = form;
  const figures = useFiguresOf(competitionId);
  const { short } = useBreakpoint();
  const [ref, team] = [typedMatch(form), parseWholeNumber(form.teamNumber)];
  const match = findLineupMatch(figures.contents.matches, ref);
  const station = match && stationOf(match, team);
  const name = figures.nameOf(team);
  function stepButton(by: number): ReactNode {
    const to = neighbour(figures.contents.matches, ref, by);
    return (
      <IconButton
        icon={by > 0 ? "add" : "remove"}
        label={by > 0 ? "Next match" : "Previous match"}
        disabled={!to}
        onPress={() =>
          to &&
          onChange({
            ...to,
            play: to.play,
            matchNumber: String(to.matchNumber),
          })
        }
      />
    );
  }
  return (
    <View style={styles.card}>
      <View style={[styles.head, { backgroundColor: colors[alliance].deep }]}>
        <Row>
          {stepButton(-1)}
          <Txt
            kind="heading"
            center
            maxFontSizeMultiplier={1.4}
            style={styles.fill}
          >
            {dotted(
              ref.matchNumber > 0 && matchLabel(ref),
              station ? stationLabel(station) : allianceNames[alliance],
              form.replayed && "Replay",
              form.training && "Training",
            )}
          </Txt>
          {stepButton(1)}
        </Row>
        <Txt
          kind="count"
          center
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.team}
        >
          {team > 0 ? team : "–"}
        </Txt>
        {name !== "" && (
          <Txt kind="control" center numberOfLines={2}>
            {name}
          </Txt>
        )}
      </View>
      <View style={styles.body}>
        <TeamPhoto
          competitionId={competitionId}
          team={team}
          width={short ? 150 : 280}
        />
        {reason && (
          <Txt kind="label" center>
            {reason.charAt(0).toUpperCase() + reason.slice(1)}
          </Txt>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: colors.surface.rest,
  },
  head: { padding: space.label, paddingBottom: space.groups },
  fill: { flex: 1 },
  team: { fontSize: 64, lineHeight: 76, color: colors.text.white },
  body: { padding: space.groups, gap: space.buttons },
});
