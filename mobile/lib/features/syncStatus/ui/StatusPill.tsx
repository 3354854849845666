import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { pillOf } from "../status";
import { useFacts } from "../useFacts";

const dots = {
  good: colors.good,
  waiting: colors.stale,
  bad: colors.text.error,
};

export function StatusPill({ onPress }: { onPress(): void }): ReactNode {
  const { line, also, tone } = pillOf(useFacts());
  return (
    <Touchable shades={colors.surface} onPress={onPress} style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: dots[tone] }]} />
      <View style={styles.words}>
        <Txt kind="label" maxFontSizeMultiplier={1.5}>
          {line}
        </Txt>
        {also ? (
          <Txt
            kind="badge"
            color={tone === "good" ? colors.text.body : dots[tone]}
            maxFontSizeMultiplier={1.5}
          >
            {also}
          </Txt>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radius.pill,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  words: { flexShrink: 1 },
});
