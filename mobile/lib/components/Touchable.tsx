import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { colors, radius, touchSize, type Shades } from "../colors";

type Props = Omit<PressableProps, "style"> & {
  shades?: Shades;
  style?: StyleProp<ViewStyle>;
};

/** Anything that can be tapped: thumb-sized, and it shows the press. */
export function Touchable({
  shades = colors.clear,
  style,
  disabled,
  ...rest
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [
        styles.base,
        {
          backgroundColor: disabled
            ? shades.disabled
            : pressed
              ? shades.pressed
              : shades.rest,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: touchSize,
    minWidth: touchSize,
    borderRadius: radius.control,
    justifyContent: "center",
    userSelect: "none",
  },
});
