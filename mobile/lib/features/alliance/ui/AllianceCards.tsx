import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Txt } from "../../../components/Txt";
import { useLargeText } from "../../../components/useLargeText";
import type { Selection } from "../../playoffs";

type Props = {
  selection: Selection;
  ourTeam: number;
};

/** The alliances so far, with the one whose turn it is outlined. */
export function AllianceCards({
  selection: { alliances, turn, setUp, isKnownLead },
  ourTeam,
}: Props): ReactNode {
  const large = useLargeText();
  const across = large
    ? 2
    : alliances.length === 6
      ? 3
      : Math.min(4, alliances.length);
  const size = setUp.tier === "championship" ? 3 : 2;
  return (
    <View role="list" style={styles.grid}>
      {alliances.map((members, index) => {
        const seed = index + 1;
        const teams =
          members.length > 1 ? members : members.filter(isKnownLead);
        const places = Array.from({ length: Math.max(size, teams.length) });
        return (
          <View
            key={seed}
            accessible
            role="listitem"
            aria-label={`Alliance ${seed}: ${teams.join(", ") || "no lead yet"}`}
            style={[
              styles.place,
              { width: `${Math.floor(1000 / across) / 10}%` },
            ]}
          >
            <View style={[styles.card, seed === turn?.seed && styles.turn]}>
              <Txt kind="badge" color={colors.text.body} style={styles.seed}>
                {seed}
              </Txt>
              <View style={styles.teams}>
                {places.map((_, place) => (
                  <Txt
                    key={place}
                    kind={across === 4 ? "label" : "control"}
                    center
                    maxFontSizeMultiplier={1.6}
                    color={
                      teams[place] === ourTeam
                        ? colors.accent.rest
                        : teams[place]
                          ? undefined
                          : colors.text.placeholder
                    }
                  >
                    {teams[place] ?? "–"}
                  </Txt>
                ))}
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -2 },
  place: { padding: 2 },
  card: {
    flexDirection: "row",
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: colors.surface.rest,
  },
  turn: { borderColor: colors.accent.rest },
  seed: { marginTop: 2 },
  teams: { flex: 1 },
});
