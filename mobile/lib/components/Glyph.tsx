import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

export type GlyphProps = {
  viewBox: string;
  path: string;
  size: number;
  color: string;
};

export function Glyph({ viewBox, path, size, color }: GlyphProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={viewBox} aria-hidden>
      <Path d={path} fill={color} />
    </Svg>
  );
}
