import {
  matchRefOf,
  stationLabel,
  type CoveredMatch,
} from "@toolbox/rules/lineup";
import { matchLabel } from "@toolbox/rules/records";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, touchSize } from "../../../colors";
import { Txt } from "../../../components/Txt";
import { timeOfDay } from "../../../device/timeText";

function coverageWords(entries: number): string {
  return entries === 0
    ? "Missing"
    : entries === 1
      ? "Scouted"
      : `${entries} entries`;
}

/** A match's four robots in their alliance's colour and, once it is played, their entries. */
export function MatchRow({
  match,
  played,
  robots,
  ownTeam,
}: CoveredMatch & { ownTeam?: number }): ReactNode {
  const name = matchLabel(matchRefOf(match));
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <Txt kind="label" maxFontSizeMultiplier={1.2}>
          {name}
        </Txt>
        {match.time && (
          <Txt kind="badge" maxFontSizeMultiplier={1} color={colors.text.body}>
            {timeOfDay(parseISO(`2000-01-01T${match.time}`).getTime())}
          </Txt>
        )}
      </View>
      {robots.map(({ station, teamNumber, entries }) => {
        const words = played && teamNumber ? coverageWords(entries) : "";
        return (
          <View
            key={stationLabel(station)}
            accessible
            role="img"
            aria-label={`${name} ${stationLabel(station)}: ${teamNumber ?? "no team"} ${words}`.trim()}
            style={[
              styles.cell,
              { backgroundColor: colors[station.alliance].deep },
              teamNumber === ownTeam && styles.own,
              words !== "" && entries !== 1 && styles.gap,
            ]}
          >
            <Txt kind="label" maxFontSizeMultiplier={1.1}>
              {teamNumber ?? "–"}
              {teamNumber && match.surrogates?.includes(teamNumber) ? "*" : ""}
            </Txt>
            {words !== "" && (
              <Txt
                kind="badge"
                maxFontSizeMultiplier={1}
                color={entries === 1 ? undefined : colors.stale}
              >
                {words}
              </Txt>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 3 },
  name: { width: 56, justifyContent: "center" },
  cell: {
    flex: 1,
    minHeight: touchSize,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.badge,
    borderWidth: 2,
    borderColor: "transparent",
  },
  own: { borderColor: colors.text.strong },
  gap: { borderColor: colors.stale },
});
