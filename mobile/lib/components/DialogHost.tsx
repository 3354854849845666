import { useId, useLayoutEffect, type ReactNode } from "react";
import { Keyboard, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { colors, radius, space, widths } from "../colors";
import { AboveKeyboard, FormScroll } from "../device/keyboard";
import { Button } from "./Button";
import { CrashGuard } from "./CrashGuard";
import { Overlay, Underlay } from "./Overlay";
import { noteScreenChange, tapCounts } from "./secondTap";
import { Txt } from "./Txt";
import { useBreakpoint } from "./useBreakpoint";

export type DialogProps = {
  title: string;
  onClose(): void;
  /** The buttons, the main one first. They stay in view while the children scroll. */
  actions?: ReactNode;
  /** The words of a last button, which only closes it. */
  dismiss?: string;
  children?: ReactNode;
};

/** The open dialogs by id, the top one last. */
const useDialogs = create<Record<string, DialogProps>>(() => ({}));

export function useHasDialog(): boolean {
  return useDialogs((dialogs) => Object.keys(dialogs).length > 0);
}

/** Shows `dialog` in the host for as long as the caller is mounted. */
export function useHosted(dialog: DialogProps): void {
  const id = useId();
  useLayoutEffect(() => {
    noteScreenChange();
    // The keyboard would go on typing into a field behind the dialog.
    if (Platform.OS !== "web") Keyboard.dismiss();
    return () => useDialogs.setState(({ [id]: _, ...others }) => others, true);
  }, [id]);
  useLayoutEffect(() => useDialogs.setState({ [id]: dialog }), [id, dialog]);
}

function Panel({
  title,
  onClose,
  actions,
  dismiss,
  children,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { landscape, short } = useBreakpoint();
  const flat = landscape && short;
  const hasButtons = Boolean(actions || dismiss);
  const clear = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <AboveKeyboard style={styles.scrim}>
      {/* It takes the first focus, so that a stray Enter presses nothing. */}
      <View tabIndex={-1} style={[styles.room, clear]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => tapCounts({ id: "scrim" }) && onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.panel, flat && styles.flatPanel]}>
          <FormScroll
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              hasButtons && styles.aboveActions,
            ]}
          >
            <Txt kind="heading" role="heading" maxFontSizeMultiplier={1.5}>
              {title}
            </Txt>
            {children}
          </FormScroll>
          {hasButtons && (
            <View style={[styles.actions, flat && styles.flatActions]}>
              {actions}
              {dismiss ? (
                <Button variant="plain" label={dismiss} onPress={onClose} />
              ) : null}
            </View>
          )}
        </View>
      </View>
    </AboveKeyboard>
  );
}

/** Draws every `Dialog` over the app, which is its children. The root layout has the only one. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const dialogs = Object.entries(useDialogs());
  return (
    <>
      <Underlay covered={dialogs.length > 0}>{children}</Underlay>
      {dialogs.map(([id, dialog], index) => (
        <Underlay key={id} covered={index < dialogs.length - 1}>
          <Overlay label={dialog.title} onClose={dialog.onClose}>
            <CrashGuard onLeave={dialog.onClose}>
              <Panel {...dialog} />
            </CrashGuard>
          </Overlay>
        </Underlay>
      ))}
    </>
  );
}

const padding = 18;

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  room: { flex: 1, alignItems: "center", justifyContent: "center" },
  panel: {
    width: "90%",
    maxWidth: widths.main,
    maxHeight: "94%",
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.neutral.rest,
    backgroundColor: colors.page,
  },
  flatPanel: { maxWidth: widths.list },
  content: { padding, gap: space.buttons },
  aboveActions: { paddingBottom: 4 },
  actions: {
    paddingHorizontal: padding,
    paddingTop: space.buttons,
    paddingBottom: padding,
    gap: space.buttons,
  },
  flatActions: {
    flexDirection: "row-reverse",
    flexWrap: "wrap",
    alignItems: "flex-end",
  },
});
