import type { ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { colors, touchSize } from "../../../colors";
import { TwoThumbKey } from "../../../components/TwoThumbKey";
import { Txt } from "../../../components/Txt";

/** With the gap around it. */
export const keyHeight = touchSize + 2;

type Props = {
  label: string;
  spoken?: string;
  width?: DimensionValue;
  tone?: "surface" | "neutral" | "accent";
  /** Makes it one of a choice. */
  chosen?: boolean;
  disabled?: boolean;
  onPress(): void;
};

/** A key of a crowded pad. Its text keeps its size, since five digits already fill it. */
export function PadKey({
  label,
  spoken = label,
  width,
  chosen,
  tone = chosen ? "accent" : "neutral",
  disabled,
  onPress,
}: Props): ReactNode {
  const inks = {
    surface: colors.text.body,
    neutral: colors.text.white,
    accent: colors.page,
  };
  return (
    <View style={width ? [styles.place, { width }] : styles.fill}>
      <TwoThumbKey
        role={chosen === undefined ? "button" : "radio"}
        aria-checked={chosen}
        aria-label={spoken}
        shades={colors[tone]}
        disabled={disabled}
        onPress={onPress}
      >
        <Txt
          kind="control"
          center
          allowFontScaling={false}
          style={styles.label}
          color={disabled ? colors.text.placeholder : inks[tone]}
        >
          {label}
        </Txt>
      </TwoThumbKey>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { padding: 1 },
  // A phone gives each key its least width before it shares out the rest, so this needs the digits' own.
  fill: { flex: 1, minWidth: touchSize },
  label: { fontSize: 15 },
});
