import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, space, widths } from "../colors";
import { AboveKeyboard } from "../device/keyboard";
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
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={["portrait", "landscape"]}
    >
      <AboveKeyboard style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Txt kind="heading" role="heading">
              {title}
            </Txt>
            {children}
          </ScrollView>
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
  onConfirm(): unknown;
  onClose(): void;
};

/** Asks before something destructive, and closes once `onConfirm` has succeeded. */
export function Confirm({
  title,
  message,
  action,
  cancel = "Cancel",
  onConfirm,
  onClose,
}: Props): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      {message ? <Txt>{message}</Txt> : null}
      <Button
        variant="danger"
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
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.scrim,
  },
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
