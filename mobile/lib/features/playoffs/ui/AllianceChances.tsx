import type { Alliances, WholeBracket } from "@toolbox/rules/playoffs";
import { chanceText, projectPlayoffs } from "@toolbox/rules/rating";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { weakMapMemoize } from "reselect";
import { colors, radius, space } from "../../../colors";
import { Badge } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useLargeText } from "../../../components/useLargeText";
import { usePainted } from "../../../components/usePainted";
import { useWorkspace } from "../../../workspace/hooks";
import { useInIdleTime, type Figures } from "../../figures";
import { MatchesBehind, type MatchLinks } from "../../matches";

const jobOf = weakMapMemoize(
  (figures: Figures, alliances: Alliances) => () =>
    projectPlayoffs(figures.ratings, alliances, figures.matches),
);

type Props = {
  figures: Figures;
  alliances: number[][];
  bracket: WholeBracket;
  links: MatchLinks;
};

/** Each alliance, with its chance of winning the event. */
export function AllianceChances({
  figures,
  alliances,
  bracket: { out, winner },
  links,
}: Props): ReactNode {
  const { teamNumber } = useWorkspace().workspace;
  const { wide } = useBreakpoint();
  const large = useLargeText();
  const [explained, setExplained] = useState<number[]>();
  const painted = usePainted();
  const answer = useInIdleTime(
    painted && !winner ? jobOf(figures, alliances) : undefined,
  );
  // The last answer stays while a teammate's entry is worked in, so that the list doesn't blink.
  const [chances, setChances] = useState(answer);
  if (answer && answer !== chances) setChances(answer);
  return (
    <View style={styles.box}>
      <Txt kind="control" role="heading">
        {winner
          ? `Alliance ${winner} won the event`
          : "Chance to win the event"}
      </Txt>
      {!winner && chances?.length === 0 && (
        <Txt>It shows once a match has a result or was scouted.</Txt>
      )}
      <View style={[styles.card, wide && styles.grid]}>
        {alliances.map((teams, index) => {
          const seed = index + 1;
          const isOut = out.includes(seed);
          const chance = isOut || winner ? undefined : chances?.[index];
          const outlook =
            chance === undefined
              ? (isOut && "Out") || (seed === winner ? "Winner" : "")
              : chance < 0.005
                ? "<1%"
                : chanceText(chance);
          const color = isOut ? colors.text.placeholder : undefined;
          return (
            <Touchable
              key={seed}
              aria-label={`Alliance ${seed}: ${teams.join(", ")}. ${outlook}`}
              shades={colors.surface}
              onPress={() => setExplained(teams)}
              style={[styles.row, wide && styles.half]}
            >
              <Badge label={String(seed)} />
              <Txt
                kind="label"
                color={teams.includes(teamNumber) ? colors.accent.rest : color}
                style={styles.teams}
              >
                {teams.join(" · ")}
              </Txt>
              {seed === winner && <Icon name="trophy" color={colors.stale} />}
              {chance !== undefined && !large && (
                <View style={styles.track}>
                  <View style={[styles.bar, { width: `${100 * chance}%` }]} />
                </View>
              )}
              <Txt kind="label" color={color} style={styles.outlook}>
                {outlook}
              </Txt>
            </Touchable>
          );
        })}
      </View>
      {explained && (
        <MatchesBehind
          figures={figures}
          teams={explained}
          links={links}
          onClose={() => setExplained(undefined)}
        />
      )}
    </View>
  );
}

const line = { height: 6, borderRadius: radius.pill };

const styles = StyleSheet.create({
  box: { gap: space.label },
  card: { backgroundColor: colors.surface.rest, borderRadius: radius.card },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  half: { width: "50%" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.label,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  teams: { flex: 1 },
  track: { ...line, width: "18%", backgroundColor: colors.neutral.pressed },
  bar: { ...line, backgroundColor: colors.accent.rest },
  outlook: { minWidth: 34, textAlign: "right" },
});
