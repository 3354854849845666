import type { Season } from "@toolbox/rules/season";
import { memo, type ReactNode } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { colors } from "../colors";

export const fieldInks = {
  red: colors.red.light,
  blue: colors.blue.light,
  neutral: colors.text.placeholder,
};

/** The season's field as a line drawing that fills its parent. `turn` is clockwise, in degrees. */
export const FieldDrawing = memo(function FieldDrawing({
  field,
  turn = 0,
}: {
  field: Season["fieldImage"];
  turn?: number;
}): ReactNode {
  const { size, tiles, shapes } = field;
  const half = size / 2;
  const line = size / 200;
  const grid = Array.from({ length: tiles - 1 }, (_, index) => {
    const at = ((index + 1) * size) / tiles - half;
    return `M${at} ${-half}V${half}M${-half} ${at}H${half}`;
  });
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-half} ${-half} ${size} ${size}`}
      aria-hidden
    >
      <G transform={`rotate(${turn}) scale(1 -1)`}>
        <Rect
          x={-half}
          y={-half}
          width={size}
          height={size}
          fill={colors.surface.rest}
          stroke={colors.neutral.pressed}
          strokeWidth={line * 2}
        />
        <Path
          d={grid.join("")}
          stroke={colors.neutral.rest}
          strokeWidth={line / 2}
        />
        {shapes.map(({ kind, x, y, color }, index) => (
          <Rect
            key={index}
            x={Math.min(...x)}
            y={Math.min(...y)}
            width={Math.abs(x[1] - x[0])}
            height={Math.abs(y[1] - y[0])}
            rx={kind === "round" ? Math.abs(x[1] - x[0]) / 2 : 0}
            fill={fieldInks[color]}
            fillOpacity={0.2}
            stroke={fieldInks[color]}
            strokeWidth={line}
          />
        ))}
      </G>
    </Svg>
  );
});
