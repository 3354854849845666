import { useLayoutEffect, useState, type ReactNode, type Ref } from "react";
import {
  Platform,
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

/**
 * In a dialog, `value` arrives one render after the key was typed. A phone would put the old text
 * back in between, which moves the caret and breaks off a word. So the typed text stands for that render.
 */
function useTypedText(): [string | undefined, (text: string) => void] {
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The second render is the point.
  useLayoutEffect(() => setTyped(undefined), [typed]);
  return [typed, setTyped];
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...input
}: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useTypedText();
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
        value={value === undefined ? undefined : (typed ?? value)}
        onChangeText={(text) => {
          if (Platform.OS !== "web") setTyped(text);
          onChangeText?.(text);
        }}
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
