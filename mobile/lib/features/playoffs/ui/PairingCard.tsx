import type { BracketMatch } from "@toolbox/rules/playoffs";
import { alliances, matchLabel } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../colors";
import { Badge } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { dotted } from "../../matches";

type Props = {
  pairing: BracketMatch;
  ourTeam: number;
  isNext: boolean;
  isStandIn?: boolean;
  /** Absent until the match exists. */
  onOpen?(): void;
};

const halfNames = { upper: "Upper", lower: "Lower", final: undefined };

/** One match of the bracket, decided or not. */
export function PairingCard({
  pairing,
  ourTeam,
  isNext,
  isStandIn,
  onOpen,
}: Props): ReactNode {
  const { number, half, plays, winner, ifNeeded } = pairing;
  const { result, play } = plays.at(-1) ?? {};
  const title = dotted(
    matchLabel({ level: "playoff", matchNumber: number, play }),
    halfNames[half],
    ifNeeded && "If needed",
    plays.length > 1 && "After a tie",
    isStandIn && "From a sheet",
    isNext && "Next",
  );
  const sides = alliances.map((alliance) => {
    const { seed, teams, label } = pairing[alliance];
    const isOut = teams.some((team) => result?.disqualified?.includes(team));
    return {
      alliance,
      seed,
      name: seed ? teams.join(" · ") : label,
      score: isOut ? "DQ" : result?.[alliance].total,
      won: winner === alliance,
      color: teams.includes(ourTeam)
        ? colors.accent.rest
        : !seed || (winner && winner !== alliance)
          ? colors.text.placeholder
          : undefined,
    };
  });
  const spoken = sides.map(({ alliance, name, score, won }) =>
    [`${alliance} ${name}`, score ?? [], won ? "won" : []].flat().join(", "),
  );
  const content = (
    <>
      <Txt kind="badge" color={isNext ? colors.accent.rest : colors.text.body}>
        {title}
      </Txt>
      {sides.map(({ alliance, seed, name, score, won, color }) => (
        <View key={alliance} style={styles.side}>
          <Badge label={String(seed ?? "?")} alliance={alliance} />
          <Txt kind={seed ? "label" : "body"} color={color} style={styles.name}>
            {name}
          </Txt>
          {won && <Icon name="check" size={16} color={colors.good} />}
          <Txt kind="control" color={color}>
            {score}
          </Txt>
        </View>
      ))}
    </>
  );
  if (!onOpen) return <View style={[styles.card, styles.open]}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, ...spoken].join(", ")}
      shades={colors.surface}
      onPress={onOpen}
      style={[styles.card, isNext && styles.next]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.buttons,
    paddingVertical: 6,
    gap: 3,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: "transparent",
  },
  open: { borderColor: colors.surface.rest },
  next: { borderColor: colors.accent.rest },
  side: { flexDirection: "row", alignItems: "center", gap: space.label },
  name: { flex: 1 },
});
