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

export type KeyProps = Pick<
  Props,
  "role" | "aria-label" | "aria-checked" | "style"
> & {
  shades: Shades;
  disabled?: boolean;
  onPress(): void;
  children: ReactNode;
};

export function touchableStyle(
  shades: Shades,
  { disabled, pressed }: { disabled?: boolean | null; pressed: boolean },
): StyleProp<ViewStyle> {
  const shade = disabled ? "disabled" : pressed ? "pressed" : "rest";
  return [styles.base, { backgroundColor: shades[shade] }];
}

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
        touchableStyle(shades, { disabled, pressed }),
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
