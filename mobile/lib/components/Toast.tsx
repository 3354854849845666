import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { colors, radius, touchSize, widths } from "../colors";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";
import { messageOf } from "./useAction";

type Toast = { message: string; undo?(): unknown };

const useToast = create<{ toast?: Toast }>(() => ({}));

/** Says what just happened, on whichever screen comes next. With `undo` it offers to take that back. */
export function showToast(message: string, undo?: () => unknown): void {
  useToast.setState({ toast: { message, undo } });
}

export function hideToast(): void {
  useToast.setState({ toast: undefined });
}

async function takeBack({ undo }: Toast): Promise<void> {
  hideToast();
  try {
    await undo?.();
  } catch (error) {
    showToast(messageOf(error), undo);
  }
}

/** It lies over the header's title, where it hides no button and no tap for a counter can hit Undo. */
export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.undo ? 10_000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View style={[styles.place, { top, left, right }]}>
      <View role="alert" style={styles.bar}>
        <Txt kind="label" maxFontSizeMultiplier={1.3} style={styles.message}>
          {toast.message}
        </Txt>
        {toast.undo && (
          <Touchable
            aria-label={`Undo: ${toast.message}`}
            shades={colors.accent}
            onPress={() => void takeBack(toast)}
            style={styles.undo}
          >
            <Txt kind="label" color={colors.page} maxFontSizeMultiplier={1.3}>
              Undo
            </Txt>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    alignItems: "center",
    paddingTop: 4,
    paddingHorizontal: touchSize + 8,
    pointerEvents: "box-none",
  },
  bar: {
    width: "100%",
    maxWidth: widths.main,
    minHeight: touchSize,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    backgroundColor: colors.neutral.rest,
  },
  message: { flex: 1, paddingHorizontal: 12 },
  undo: { alignSelf: "stretch", paddingHorizontal: 14 },
});
