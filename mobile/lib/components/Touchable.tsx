import { useId, type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { colors, radius, touchSize, type Shades } from "../colors";
import { keyPresses } from "../device/keyPresses";
import { background } from "./colorStyle";
import { tapCounts } from "./secondTap";

type Props = Omit<PressableProps, "style" | "onPress"> & {
  onPress?(): void;
  shades?: Shades;
  style?: StyleProp<ViewStyle>;
};

export type KeyProps = Pick<
  Props,
  "role" | "aria-label" | "aria-checked" | "aria-live" | "style"
> & {
  shades: Shades;
  disabled?: boolean;
  onPress(): void;
  children: ReactNode;
};

/** A key's `onPress` under the second-tap rule. Its label may hold a count, so only its tick is its face. */
export function useKeyPress({
  onPress,
  disabled,
  "aria-checked": checked,
}: KeyProps): () => void {
  const id = useId();
  return () => {
    if (!disabled && tapCounts({ id, face: String(checked), isKey: true }))
      onPress();
  };
}

export function touchableStyle(
  shades: Shades,
  { disabled, pressed }: { disabled?: boolean | null; pressed: boolean },
): StyleProp<ViewStyle> {
  const shade = disabled ? "disabled" : pressed ? "pressed" : "rest";
  return [styles.base, background(shades[shade])];
}

/** Anything that can be tapped: thumb-sized, showing the press, and safe from a double tap. */
export function Touchable({
  shades = colors.clear,
  style,
  disabled,
  onPress,
  ...rest
}: Props): ReactNode {
  const id = useId();
  const face = [
    rest["aria-label"],
    rest["aria-checked"],
    rest["aria-selected"],
    rest["aria-expanded"],
  ].join();
  function press(): void {
    if (!disabled && tapCounts({ id, face })) onPress?.();
  }
  // react-native-web lets the space bar press only a button.
  function tickWithSpace(key: string): boolean {
    if (key === " ") press();
    return key === " ";
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      {...(rest["aria-checked"] !== undefined && keyPresses(tickWithSpace))}
      onPress={press}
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
