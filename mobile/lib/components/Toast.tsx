import { useEffect, type ReactNode } from "react";
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { colors, radius, touchSize, widths } from "../colors";
import { useHasDialog } from "./DialogHost";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";
import { messageOf } from "./useAction";

type Toast = {
  message: string;
  undo?(): unknown;
  /** A dialog would cover Undo, so a toast that has one waits until no dialog is open. */
  stage: "waiting" | "words" | "onlyUndo";
};

const wordsMs = 4000;
const undoMs = 10_000;
/** The room at each side for Back and the header's control, which on Home are further in. */
const clearOfButtons = touchSize + 16;

const useToast = create<{ toast?: Toast }>(() => ({}));

/** Says what just happened, on whichever screen comes next. With `undo` it offers to take that back. */
export function showToast(message: string, undo?: () => unknown): void {
  useToast.setState({
    toast: { message, undo, stage: undo ? "waiting" : "words" },
  });
}

export function hideToast(): void {
  useToast.setState({ toast: undefined });
}

/** In a header, it keeps a long title out from under Undo. */
export function useRoomForUndo(): ViewStyle | undefined {
  return useToast(({ toast }) =>
    toast?.stage === "onlyUndo" ? styles.room : undefined,
  );
}

async function takeBack({ undo }: Toast): Promise<void> {
  hideToast();
  try {
    await undo?.();
  } catch (error) {
    showToast(messageOf(error), undo);
  }
}

/**
 * It lies over the header's title, where it hides no button and no tap for a counter can hit Undo.
 * Its words let taps through, and go before its Undo does.
 */
export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const waits = useHasDialog() && toast?.stage === "waiting";
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast || waits) return;
    const { message, undo, stage } = toast;
    const goOnTo = (next: Toast["stage"]): void =>
      useToast.setState((now) =>
        now.toast === toast ? { toast: { ...toast, stage: next } } : now,
      );
    if (stage === "waiting") return goOnTo("words");
    if (stage === "words") AccessibilityInfo.announceForAccessibility(message);
    const timer =
      stage === "words"
        ? setTimeout(() => (undo ? goOnTo("onlyUndo") : hideToast()), wordsMs)
        : setTimeout(hideToast, undoMs - wordsMs);
    return () => clearTimeout(timer);
  }, [toast, waits]);
  if (!toast || waits) return null;
  const hasWords = toast.stage !== "onlyUndo";
  return (
    <View style={[styles.place, { top, left, right }]}>
      <View role="alert" style={[styles.bar, hasWords && styles.filled]}>
        {hasWords && (
          <View style={styles.message}>
            <Txt
              kind="label"
              maxFontSizeMultiplier={1.3}
              numberOfLines={toast.undo && 2}
            >
              {toast.message}
            </Txt>
          </View>
        )}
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
    paddingHorizontal: clearOfButtons,
    pointerEvents: "box-none",
  },
  bar: {
    width: "100%",
    maxWidth: widths.main,
    minHeight: touchSize,
    flexDirection: "row",
    justifyContent: "flex-end",
    borderRadius: radius.control,
    pointerEvents: "box-none",
  },
  filled: { backgroundColor: colors.neutral.rest },
  message: {
    flex: 1,
    alignSelf: "center",
    paddingHorizontal: 10,
    pointerEvents: "none",
  },
  room: { minWidth: 2 * clearOfButtons },
  undo: { height: touchSize, paddingHorizontal: 8 },
});
