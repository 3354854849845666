import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { bestFree } from "../bestFree";
import { titleOf } from "../candidates";
import type { PickListState } from "../usePickList";

type Props = {
  list: PickListState;
  isOurTurn: boolean;
  onPress(team: number): void;
};

/** Our best three free teams, large enough to read out on the field. */
export function BestThree({ list, isOurTurn, onPress }: Props): ReactNode {
  const best = bestFree(list).slice(0, 3);
  const ink = isOurTurn ? colors.page : undefined;
  return (
    <View style={styles.box}>
      <Txt
        kind="label"
        role="heading"
        color={isOurTurn ? colors.accent.rest : colors.text.body}
        maxFontSizeMultiplier={1.2}
      >
        {isOurTurn ? "Our turn! Our best free teams" : "Our best free teams"}
      </Txt>
      <View style={styles.keys}>
        {best.map((candidate, index) => (
          <Touchable
            key={candidate.team}
            aria-label={`Choice ${index + 1}: ${titleOf(candidate)}`}
            shades={isOurTurn ? colors.accent : colors.neutral}
            onPress={() => onPress(candidate.team)}
            style={styles.key}
          >
            <Txt kind="title" center color={ink} maxFontSizeMultiplier={1.1}>
              {candidate.team}
            </Txt>
            {candidate.name ? (
              <Txt
                kind="badge"
                center
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.name}
              >
                {candidate.name}
              </Txt>
            ) : null}
          </Touchable>
        ))}
        {best.length === 0 && list.partners && (
          <Txt maxFontSizeMultiplier={1.2} style={styles.hint}>
            Star teams in the pick list, and the best three that are still free
            show here.
          </Txt>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 4 },
  keys: { flexDirection: "row", gap: space.label, minHeight: 62 },
  key: { flex: 1, paddingHorizontal: 2 },
  name: { marginTop: -6, paddingHorizontal: 4, paddingBottom: 4 },
  hint: { flex: 1 },
});
