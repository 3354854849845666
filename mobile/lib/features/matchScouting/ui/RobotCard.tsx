import {
  findLineupMatch,
  stationLabel,
  stationOf,
} from "@toolbox/rules/lineup";
import { matchLabel } from "@toolbox/rules/records";
import { allianceNames } from "@toolbox/rules/scoring";
import { parseWholeNumber } from "@toolbox/rules/typed";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useFiguresOf } from "../../figures";
import { dotted } from "../../matches";
import { typedMatch, type EntryValues } from "../form";
import { TeamPhoto } from "./TeamPhoto";

type Props = { form: EntryValues; reason?: string; children: ReactNode };

/** The robot that is about to be scouted. */
export function RobotCard({ form, reason, children }: Props): ReactNode {
  const { competitionId, alliance } = form;
  const figures = useFiguresOf(competitionId);
  const { short } = useBreakpoint();
  const [ref, team] = [typedMatch(form), parseWholeNumber(form.teamNumber)];
  const match = findLineupMatch(figures.contents.matches, ref);
  const station = match && stationOf(match, team);
  const name = figures.nameOf(team);
  return (
    <View style={styles.card}>
      <View style={[styles.head, { backgroundColor: colors[alliance].deep }]}>
        <Txt kind="heading" center>
          {dotted(
            ref.matchNumber > 0 && matchLabel(ref),
            station ? stationLabel(station) : allianceNames[alliance],
            form.replayed && "Replay",
            form.training && "Training",
          )}
        </Txt>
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
  head: { padding: space.groups },
  team: { fontSize: 64, lineHeight: 76, color: colors.text.white },
  body: { padding: space.groups, gap: space.buttons },
});
