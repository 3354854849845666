import { StyleSheet } from "react-native";

/** A browser applies a registered style far faster than one that is made anew in each drawing. */
function stylesOf<Property extends "color" | "backgroundColor">(
  property: Property,
): (color: string) => Record<Property, string> {
  const known: Record<string, Record<Property, string>> = {};
  return (color) =>
    (known[color] ??= StyleSheet.create({ style: { [property]: color } })
      .style as Record<Property, string>);
}

export const textColor = stylesOf("color");
export const background = stylesOf("backgroundColor");
