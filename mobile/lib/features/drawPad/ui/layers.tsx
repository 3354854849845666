import type { Stroke } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { memo, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import { colors, fonts } from "../../../colors";
import { FieldDrawing, fieldInks } from "../../../components/FieldDrawing";
import { fieldLabels } from "../fieldLabels";
import { PAD_UNITS, pathsOf } from "../paths";

/** A browser keeps the picture of such a view, and doesn't paint it again when another changes. */
export const paintedApart = Platform.select({
  web: { willChange: "transform" } as ViewStyle,
});

function Sheet({
  style,
  children,
}: {
  style?: ViewStyle;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={[styles.layer, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAD_UNITS} ${PAD_UNITS}`}>
        {children}
      </Svg>
    </View>
  );
}

type FieldProps = { field: Season["fieldImage"]; side: number };

/** The field, with its names where it is large enough for them to be read. */
export const FieldLayer = memo(function FieldLayer({
  field,
  side,
}: FieldProps): ReactNode {
  const height = Math.min(15 / side, 0.031);
  return (
    <View style={styles.layer}>
      <FieldDrawing field={field} />
      {side >= 260 && (
        <Sheet>
          {fieldLabels(field, height).map(({ text, color, at }, index) => (
            <Text
              key={index}
              x={at[0] * PAD_UNITS}
              y={(at[1] + 0.35 * height) * PAD_UNITS}
              textAnchor="middle"
              fontFamily={fonts.regular}
              fontSize={height * PAD_UNITS}
              fill={color ? fieldInks[color] : colors.text.strong}
            >
              {text}
            </Text>
          ))}
        </Sheet>
      )}
    </View>
  );
});

type InkProps = { strokes: readonly Stroke[]; style?: ViewStyle };

/** A stroke is never edited, so its list of points tells it from any other. */
function sameStrokes({ strokes }: InkProps, next: InkProps): boolean {
  return (
    strokes.length === next.strokes.length &&
    strokes.every(({ points }, at) => points === next.strokes[at]?.points)
  );
}

export const InkLayer = memo(function InkLayer({
  strokes,
  style,
}: InkProps): ReactNode {
  return (
    <Sheet style={style}>
      {pathsOf(strokes).map(({ d, color, width }, index) => (
        <Path
          key={index}
          d={d}
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      ))}
    </Sheet>
  );
}, sameStrokes);

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
