import { resultText, winnerOf } from "@toolbox/rules/matches";
import { stationOf } from "@toolbox/rules/lineup";
import { chanceText, forecastText, type Forecast } from "@toolbox/rules/rating";
import {
  alliances,
  labelOf,
  type Alliance,
  type Match,
} from "@toolbox/rules/records";
import { allianceNames } from "@toolbox/rules/scoring";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Icon } from "../../../components/Icon";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import { startText } from "../words";

type Props = {
  match: Match;
  ourTeam: number;
  forecast?: Forecast;
  /** A word or two that takes the place of the time. */
  status?: { text: string; color: string };
};

/** A fixed height lets a list open at any row. */
export const matchRowHeight = 58;
const mostGrowth = 1.2;

/** A row in one sentence, for a screen reader. */
export function matchRowText({
  match,
  ourTeam,
  forecast,
  status,
}: Props): string {
  const ours = stationOf(match, ourTeam)?.alliance;
  return [
    labelOf(match),
    ours && "our match",
    status?.text ?? startText(match),
    ...alliances.map(
      (side) => `${allianceNames[side]} ${match[side].join(" and ")}`,
    ),
    match.result
      ? resultText(match, match.result, ours)
      : forecast && forecastText(forecast, ours),
  ]
    .filter(Boolean)
    .join(", ");
}

function Band({
  match,
  ourTeam,
  forecast,
  alliance,
}: Props & { alliance: Alliance }): ReactNode {
  const { result, surrogates } = match;
  const won = result && winnerOf(match, result) === alliance;
  const chance =
    forecast && (alliance === "red" ? forecast.redWins : 1 - forecast.redWins);
  const crowded = match[alliance].length > 2;
  return (
    <View style={[styles.band, { backgroundColor: colors[alliance].deep }]}>
      <View style={styles.teams}>
        {match[alliance].map((team) => (
          <Txt
            key={team}
            kind={crowded ? "badge" : "label"}
            maxFontSizeMultiplier={crowded ? 1 : mostGrowth}
            color={team === ourTeam ? colors.page : undefined}
            center
            style={[
              styles.team,
              !crowded && styles.roomy,
              team === ourTeam && styles.us,
            ]}
          >
            {surrogates?.includes(team) ? `${team}*` : team}
          </Txt>
        ))}
      </View>
      {won && <Icon name="trophy" size={16} color={colors.text.white} />}
      <Txt
        kind={result ? "control" : "body"}
        color={won ? colors.text.white : colors.text.strong}
        maxFontSizeMultiplier={mostGrowth}
      >
        {result
          ? result[alliance].total
          : chance !== undefined && chanceText(chance)}
      </Txt>
    </View>
  );
}

/** A match's two alliances, each with its score or its chance of winning. */
export function MatchRow(props: Props): ReactNode {
  const { match, status } = props;
  const note = status?.text ?? startText(match);
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <Txt kind="control" maxFontSizeMultiplier={mostGrowth}>
          {labelOf(match)}
        </Txt>
        {note ? (
          <Txt
            kind="badge"
            maxFontSizeMultiplier={1.1}
            color={status?.color ?? colors.text.body}
          >
            {note}
          </Txt>
        ) : null}
      </View>
      <View style={styles.bands}>
        {alliances.map((alliance) => (
          <Band key={alliance} {...props} alliance={alliance} />
        ))}
      </View>
    </View>
  );
}

/** A row that only shows a match, such as one that is about to be saved. */
export function MatchCard({ match }: { match: Match }): ReactNode {
  const row = { match, ourTeam: useWorkspace().workspace.teamNumber };
  return (
    <View
      accessible
      role="img"
      aria-label={matchRowText(row)}
      style={styles.card}
    >
      <MatchRow {...row} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    height: matchRowHeight,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  name: { width: 74, paddingLeft: 10, justifyContent: "center" },
  card: { backgroundColor: colors.surface.rest, borderRadius: radius.control },
  bands: { flex: 1 },
  band: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 4,
    paddingRight: 10,
  },
  teams: { flex: 1, flexDirection: "row", gap: 2, overflow: "hidden" },
  team: {
    paddingHorizontal: 4,
    borderRadius: radius.badge,
    overflow: "hidden",
  },
  roomy: { minWidth: 58 },
  us: { backgroundColor: colors.text.white },
});
