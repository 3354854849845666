import type { RefObject } from "react";
import type { PictureSize } from "./drawingAsPng";

/** The library's own `toDataURL` never answers in a browser if a label holds an apostrophe. */
export async function drawingAsPng(
  { elementRef }: { elementRef: RefObject<SVGSVGElement> },
  size: PictureSize,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const copy = elementRef.current.cloneNode(true) as SVGSVGElement;
  copy.setAttribute("width", String(size.width));
  copy.setAttribute("height", String(size.height));
  // Its place on the screen means nothing in a picture.
  copy.removeAttribute("style");
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(copy))}`;
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), size);
  canvas.getContext("2d")?.drawImage(image, 0, 0);
  const png = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve),
  );
  return png ? new Uint8Array(await png.arrayBuffer()) : undefined;
}
