import { PixelRatio, Platform } from "react-native";
import type Svg from "react-native-svg";

export type PictureSize = { width: number; height: number };

export async function drawingAsPng(
  drawing: Svg,
  { width, height }: PictureSize,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  // Android takes the size in pixels, and iOS in points.
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const base64 = await new Promise<string | undefined>((resolve) =>
    drawing.toDataURL(resolve, {
      width: Math.round(width / scale),
      height: Math.round(height / scale),
    }),
  );
  return base64
    ? Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))
    : undefined;
}
