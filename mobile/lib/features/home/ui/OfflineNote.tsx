import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Txt } from "../../../components/Txt";
import { useOfflineCopy } from "../../../device/offlineCopy";

const notes = {
  ready: { icon: "check", color: colors.good, text: "Ready for offline use" },
  saving: {
    icon: "download",
    color: colors.stale,
    text: "Saving for offline use. Keep the app open.",
  },
  impossible: {
    icon: "cloud_off",
    color: colors.stale,
    text: "Opens only with a signal. Offline use needs an https address and a tab that isn't private.",
  },
} as const;

/** Says whether the web app will open with no signal. */
export function OfflineNote(): ReactNode {
  const copy = useOfflineCopy();
  if (!copy) return null;
  const { icon, color, text } = notes[copy];
  return (
    <Row style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <Txt aria-live="polite" style={styles.text}>
        {text}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: "center", gap: 6 },
  text: { flexShrink: 1 },
});
