import type Svg from "react-native-svg";
import { drawingAsPng, type PictureSize } from "./drawingAsPng";
import { shareFile } from "./files";

/**
 * Offers a drawing as `name`.png, of `size` pixels. `drawing` is the ref of an `Svg` that is on screen
 * inside an `AtPictureSize`, and has a `viewBox`. Whatever it doesn't paint is transparent.
 */
export async function sharePicture(
  name: string,
  drawing: Svg,
  size: PictureSize,
): Promise<void> {
  const png = await drawingAsPng(drawing, size);
  if (!png) throw new Error("The picture couldn't be made. Try again.");
  await shareFile(`${name}.png`, "image/png", png);
}
