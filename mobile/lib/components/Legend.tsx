import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../colors";
import { Txt } from "./Txt";

/** Names the colours of a chart or a timeline. An item shows a dot, unless it has its own `mark`. */
export function Legend({
  items,
}: {
  items: { label: string; color: string; mark?: ReactNode }[];
}): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, color, mark }, index) => (
        <View key={index} style={styles.item}>
          {mark ?? <View style={[styles.dot, { backgroundColor: color }]} />}
          <Txt kind="badge" color={colors.text.body}>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 2 },
  item: { flexDirection: "row", alignItems: "center", gap: 4 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
