import type { ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { colors, touchSize } from "../../../colors";
import { TwoThumbKey } from "../../../components/TwoThumbKey";
import { Txt } from "../../../components/Txt";

/** With the gap around it. */
export const keyHeight = touchSize + 2;
/** How far text can grow before it is taller than a key. */
export const mostGrowth = 2;

type Props = {
  label: string;
  spoken?: string;
  width?: DimensionValue;
  tone?: "surface" | "neutral" | "accent";
  /** Makes it one of a choice. */
  chosen?: boolean;
  disabled?: boolean;
  /** How far its text grows with the phone's. */
  growth?: number;
  onPress(): void;
};

/** A key of a crowded pad. */
export function PadKey({
  label,
  spoken = label,
  width,
  chosen,
  tone = chosen ? "accent" : "neutral",
  disabled,
  growth = 1.3,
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
          maxFontSizeMultiplier={growth}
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
  label: { fontSize: 15, lineHeight: 20 },
});
