import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../colors";
import { Touchable } from "../../../components/Touchable";
import { Txt } from "../../../components/Txt";
import { useSyncState } from "../../../workspace/hooks";
import { useOnline } from "../../../workspace/useSyncDriver";

export function StatusPill(): ReactNode {
  const pending = useSyncState((state) => state.queue.length);
  const trouble = useSyncState((state) =>
    state.ended
      ? "Access ended"
      : state.queue.some((item) => item.problem)
        ? "Needs attention"
        : undefined,
  );
  const online = useOnline();
  const dot = trouble
    ? colors.text.error
    : online && pending === 0
      ? colors.good
      : colors.stale;
  return (
    <Touchable
      shades={colors.surface}
      onPress={() => router.push("/sync")}
      style={styles.pill}
    >
      <View style={[styles.dot, { backgroundColor: dot }]} />
      <Txt
        kind="label"
        maxFontSizeMultiplier={1.5}
        style={styles.words}
      >{`${trouble ?? (online ? "Online" : "Offline")} · ${pending}\u00a0pending`}</Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: radius.pill,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  words: { flexShrink: 1 },
});
