import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space, widths } from "../colors";
import { AboveKeyboard, FormScroll } from "../device/keyboard";
import { Modal } from "../device/Modal";
import { Button } from "./Button";
import { Txt } from "./Txt";

/** Mount it to show it. Alert.alert shows nothing on the web, so every question is one of these. */
export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const clear = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={["portrait", "landscape"]}
    >
      <AboveKeyboard style={styles.scrim}>
        <View style={[styles.room, clear]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.panel}>
            <FormScroll
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Txt kind="heading" role="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </Txt>
              {children}
            </FormScroll>
          </View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

type Props = {
  title: string;
  message?: string;
  action: string;
  cancel?: string;
  /** "accent" for an action that deletes nothing. */
  variant?: "danger" | "accent";
  onConfirm(): unknown;
  onClose(): void;
};

/** Asks before something hard to undo, and closes once `onConfirm` has succeeded. */
export function Confirm({
  title,
  message,
  action,
  cancel = "Cancel",
  variant = "danger",
  onConfirm,
  onClose,
}: Props): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      {message ? <Txt>{message}</Txt> : null}
      <Button
        variant={variant}
        label={action}
        onPress={async () => {
          await onConfirm();
          onClose();
        }}
      />
      <Button label={cancel} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  room: { flex: 1, alignItems: "center", justifyContent: "center" },
  panel: {
    width: "90%",
    maxWidth: widths.main,
    maxHeight: "88%",
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.neutral.rest,
    backgroundColor: colors.page,
  },
  content: { padding: 18, gap: space.buttons },
});
