import { StyleSheet, type StyleProp, type TextStyle } from "react-native";

// react-native-web sizes text in pixels, which the browser's font size setting doesn't reach.
const scale = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
);

export function useTextScale(): number {
  return scale;
}

/** `style` at the browser's text size, up to `most` times its own. */
export function enlarged(
  style: StyleProp<TextStyle>,
  most?: number | null,
): StyleProp<TextStyle> {
  if (scale === 1) return style;
  const factor = Math.min(scale, most ?? scale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    {
      fontSize: fontSize && fontSize * factor,
      lineHeight: lineHeight && lineHeight * factor,
    },
  ];
}
