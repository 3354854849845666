import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../colors";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

type Props = {
  label: string;
  options: readonly string[];
  chosen: readonly string[];
  onChange(option: string, on: boolean): void;
  /** What a screen reader calls an option whose own words say too little. */
  spokenOf?(option: string): string;
  /** Follows the last chip, such as a button that adds one. */
  children?: ReactNode;
};

/** Choices of which any number can be on. They stand apart, unlike the joined segments of a single choice. */
export function Chips({
  label,
  options,
  chosen,
  onChange,
  spokenOf,
  children,
}: Props): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const on = chosen.includes(option);
        return (
          <Touchable
            key={option}
            role="checkbox"
            aria-checked={on}
            aria-label={spokenOf?.(option) ?? option}
            shades={on ? colors.accent : colors.neutral}
            onPress={() => onChange(option, !on)}
            style={styles.chip}
          >
            <Txt kind="label" center color={on ? colors.page : undefined}>
              {option}
            </Txt>
          </Touchable>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.label },
  chip: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: 12,
    borderRadius: radius.pill,
  },
});
