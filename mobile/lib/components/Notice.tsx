import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../colors";
import { IconButton } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

type Props = {
  icon: IconName;
  /** What a tap does. It and `detail` should each fit a line of about 34 characters. */
  title: string;
  detail: string;
  onPress(): void;
  onDismiss?(): void;
};

/** A slim suggestion, for Home. */
export function Notice({
  icon,
  title,
  detail,
  onPress,
  onDismiss,
}: Props): ReactNode {
  return (
    <View style={styles.notice}>
      <Touchable onPress={() => onPress()} style={styles.main}>
        <Icon name={icon} size={20} color={colors.stale} />
        <View style={styles.words}>
          <Txt kind="label">{title}</Txt>
          <Txt kind="badge" color={colors.text.body}>
            {detail}
          </Txt>
        </View>
      </Touchable>
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          label="Not now"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.neutral.rest,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.buttons,
    paddingLeft: space.buttons,
    paddingVertical: 4,
  },
  words: { flex: 1, paddingRight: 4 },
});
