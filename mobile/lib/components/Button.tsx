import type { ReactNode } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { colors, space } from "../colors";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { ErrorText, Txt } from "./Txt";
import { useAction } from "./useAction";

const variants = {
  accent: { shades: colors.accent, ink: colors.page },
  neutral: { shades: colors.neutral, ink: colors.text.strong },
  danger: { shades: colors.danger, ink: colors.text.white },
  plain: { shades: colors.clear, ink: colors.accent.rest },
};

type Props = {
  label: string;
  /** If it returns a promise the button spins, blocks a second press and shows the error. */
  onPress(): unknown;
  variant?: keyof typeof variants;
  icon?: IconName;
  disabled?: boolean;
  /** For a form that runs the action itself, because Enter starts it too. */
  working?: boolean;
  spoken?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "neutral",
  icon,
  disabled,
  working,
  spoken,
  maxFontSizeMultiplier,
  style,
}: Props): ReactNode {
  const { run, error, ...own } = useAction();
  const busy = working || own.busy;
  const { shades, ink } = variants[variant];
  const color = disabled ? colors.text.placeholder : ink;
  return (
    <View style={[styles.box, style]}>
      <ErrorText>{error}</ErrorText>
      <Touchable
        aria-label={spoken ?? label}
        shades={shades}
        disabled={disabled || busy}
        onPress={() => run(onPress)}
        style={styles.button}
      >
        {busy ? (
          <ActivityIndicator aria-label="Working" color={color} />
        ) : (
          icon && <Icon name={icon} size={20} color={color} />
        )}
        <Txt
          kind="control"
          center
          color={color}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </Txt>
      </Touchable>
    </View>
  );
}

type IconProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
  color?: string;
  size?: number;
};

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  color,
  size,
}: IconProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.icon, disabled && styles.faded]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.label, maxWidth: "100%" },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: 16,
  },
  label: { flexShrink: 1 },
  icon: { alignItems: "center" },
  faded: { opacity: 0.3 },
});
