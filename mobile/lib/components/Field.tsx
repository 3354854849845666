import { useState, type ReactNode, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";
import { colors, fonts, radius, space, touchSize } from "../colors";
import { enlarged } from "../device/textScale";
import { ErrorText, Txt } from "./Txt";

type Props = Omit<TextInputProps, "style"> & {
  label: string;
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function Field({
  label,
  hideLabel,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  const borderColor = error
    ? colors.danger.rest
    : focused
      ? colors.accent.rest
      : colors.neutral.rest;
  return (
    <View style={[styles.box, style]}>
      {!hideLabel && <Txt kind="label">{label}</Txt>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.text.placeholder}
        keyboardAppearance="dark"
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={enlarged(
          [styles.input, input.multiline && styles.tall, { borderColor }],
          input.maxFontSizeMultiplier,
        )}
      />
      {error ? <ErrorText>{error}</ErrorText> : hint ? <Txt>{hint}</Txt> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.label, minWidth: 0 },
  input: {
    minHeight: touchSize,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 2,
    borderRadius: radius.control,
    backgroundColor: colors.surface.rest,
    color: colors.text.strong,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The border shows the focus. A browser's own style of ring ignores a width.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  tall: { minHeight: 96, textAlignVertical: "top" },
});
