import { memo, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { colors, fonts } from "../colors";
import { enlarged } from "../device/textScale";
import { textColor } from "./colorStyle";

const strong = { fontFamily: fonts.medium, color: colors.text.strong };
const kinds = StyleSheet.create({
  title: { ...strong, fontSize: 30 },
  heading: { ...strong, fontSize: 20 },
  control: { ...strong, fontSize: 16 },
  label: { ...strong, fontSize: 14 },
  body: { fontFamily: fonts.regular, color: colors.text.body, fontSize: 14 },
  badge: { ...strong, fontSize: 12 },
  count: { ...strong, fontSize: 36 },
});
/** These start large, so that doubling them leaves one word to a line. */
const mostGrowth: Partial<Record<keyof typeof kinds, number>> = {
  title: 1.4,
  count: 1.4,
};
const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"] },
  center: { textAlign: "center" },
});

type Props = TextProps & {
  kind?: keyof typeof kinds;
  color?: string;
  center?: boolean;
};

export const Txt = memo(function Txt({
  kind = "body",
  color,
  center,
  style,
  maxFontSizeMultiplier = mostGrowth[kind],
  ...rest
}: Props): ReactNode {
  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={enlarged(
        [
          kinds[kind],
          styles.digits,
          color !== undefined && textColor(color),
          center && styles.center,
          style,
        ],
        rest.allowFontScaling === false ? 1 : maxFontSizeMultiplier,
      )}
    />
  );
});

export function ErrorText({
  children,
}: {
  children: string | undefined;
}): ReactNode {
  return children ? (
    <Txt role="alert" color={colors.text.error}>
      {children}
    </Txt>
  ) : null;
}
