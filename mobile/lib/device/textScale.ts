import {
  useWindowDimensions,
  type StyleProp,
  type TextStyle,
} from "react-native";

/** How much larger than usual the user has asked text to be. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone enlarges text by itself. */
export function enlarged(
  style: StyleProp<TextStyle>,
  _most?: number | null,
): StyleProp<TextStyle> {
  return style;
}
