import type { ReactNode } from "react";
import type { GlyphProps } from "./Glyph";

const keepsItsSize = { flexShrink: 0 };

/** The browser's own elements, so that Home doesn't have to load react-native-svg. */
export function Glyph({ viewBox, path, size, color }: GlyphProps): ReactNode {
  return (
    <svg
      width={size}
      height={size}
      viewBox={viewBox}
      aria-hidden
      style={keepsItsSize}
    >
      <path d={path} fill={color} />
    </svg>
  );
}
