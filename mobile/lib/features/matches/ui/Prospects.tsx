import { chanceText } from "@toolbox/rules/rating";
import { allianceNames } from "@toolbox/rules/scoring";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";
import { WinChance } from "../../figures";
import { noForecast, type MatchBrief } from "../briefing";
import type { OpenMatch } from "../useMatch";

/** Each bonus with what it needs, and the chance that our alliance, or else each, earns it. */
function Bonuses({ sides, forecast }: MatchBrief): ReactNode {
  const large = useLargeText();
  const earning = sides.filter(({ bonuses }) => bonuses.length > 0);
  if (!earning[0]) return null;
  return (
    <View style={styles.bonuses}>
      {earning[0].bonuses.map(({ key, label, needs }, index) => (
        <View key={key} style={large ? styles.wholeLine : styles.bonus}>
          <Txt kind="label">{label}</Txt>
          {earning.map(({ alliance, bonuses }) => {
            const chance = forecast && bonuses[index]?.chance;
            if (chance === undefined) return null;
            return (
              <Txt
                key={alliance}
                kind={earning.length > 1 ? "label" : "control"}
                color={colors[alliance].light}
              >
                {earning.length > 1 && `${allianceNames[alliance]} `}
                {chanceText(chance)}
              </Txt>
            );
          })}
          <Txt kind="badge" color={colors.text.body}>
            {needs ? `Needs ${needs}` : "Threshold not announced"}
          </Txt>
        </View>
      ))}
      {forecast &&
        earning[0].bonuses.some(
          ({ needs, chance }) => needs && chance === undefined,
        ) && (
          <Txt>
            A bonus gets its chance from scouting, or from results with their
            bonuses.
          </Txt>
        )}
    </View>
  );
}

type Props = Pick<OpenMatch, "ours"> & { brief: MatchBrief; onPress(): void };

/** The top of a briefing: how the match is likely to go. */
export function Prospects({ brief, ours, onPress }: Props): ReactNode {
  const { forecast } = brief;
  if (!forecast)
    return (
      <View style={[styles.card, styles.plain]}>
        <View>
          <Txt kind="heading">No forecast yet</Txt>
          <Txt>{noForecast}</Txt>
        </View>
        <Bonuses {...brief} />
      </View>
    );
  return (
    <Touchable shades={colors.surface} onPress={onPress} style={styles.card}>
      <WinChance forecast={forecast} ours={ours} />
      <Bonuses {...brief} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, gap: space.label, borderRadius: radius.card },
  plain: { backgroundColor: colors.surface.rest },
  bonuses: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: space.label,
    columnGap: space.groups,
  },
  bonus: { flexGrow: 1, flexBasis: "28%" },
  wholeLine: { width: "100%" },
});
