import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { limits } from "@toolbox/rules/records";
import pLimit from "p-limit";
import type { Metadata, default as Sharp } from "sharp";
import { HttpError } from "../http/errors";
import { restrict, shrink, shrinkApart } from "./decoder";

const photoPixels = 64_000_000;
/** With what the rest of the server needs, this keeps it under 400 MB. */
const mostDecodedBytes = 200_000_000;

// Two queues, so that the app's photos, which it has scaled already, never wait for a large one.
const smallPhotos = pLimit(1);
const largePhotos = pLimit(1);

/** Loaded with the first photo, since it costs start-up time and memory. */
let loading: Promise<typeof Sharp> | undefined;

/** The metadata doesn't say, so this looks for the heading of a lossy picture among the file's first parts. */
async function isLossyWebp(file: string): Promise<boolean> {
  return (await buffer(createReadStream(file, { end: 65_535 }))).includes(
    "VP8 ",
  );
}

/** Most photos are scaled a few rows at a time. For a kind that is first unpacked whole, its bytes per pixel. */
async function unpackedBytesPerPixel(
  file: string,
  {
    format,
    width,
    channels,
    depth,
    hasAlpha,
    isProgressive,
    chromaSubsampling,
  }: Metadata,
): Promise<number> {
  if (format === "webp") return !hasAlpha && (await isLossyWebp(file)) ? 0 : 4;
  if (format === "png") {
    // The wider a PNG, the more of its rows are held while it is scaled. Scaling adds a third.
    const whole = isProgressive || width > 9500;
    return whole ? channels * (depth === "ushort" ? 2 : 1) * (4 / 3) : 0;
  }
  if (!isProgressive) return 0;
  return 2 * (chromaSubsampling === "4:2:0" ? 1.5 : channels);
}

function notAPhoto(): never {
  throw new HttpError(
    422,
    "not_a_photo",
    `That file can't be read as a photo. Use a JPEG, PNG or WebP of up to ${photoPixels / 1e6} megapixels.`,
  );
}

/** The uploaded file as the JPEG that is stored. */
export async function cleanPhoto(file: string): Promise<Buffer> {
  const sharp = await (loading ??= import("sharp").then((loaded) =>
    restrict(loaded.default),
  ));
  const metadata = await sharp(file).metadata().catch(notAPhoto);
  const pixels = metadata.width * metadata.height;
  const edge = limits.photoEdge;
  if (pixels <= edge * edge)
    return smallPhotos(shrink, sharp, file, edge).catch(notAPhoto);

  if (pixels > photoPixels) notAPhoto();
  const mostPixels =
    mostDecodedBytes / (await unpackedBytesPerPixel(file, metadata));
  if (pixels > mostPixels)
    throw new HttpError(
      413,
      "too_large",
      `A photo saved this way may have ${Math.floor(mostPixels / 1e6)} megapixels. Make it smaller, or save it as an ordinary JPEG.`,
    );
  return (await largePhotos(shrinkApart, file, edge)) ?? notAPhoto();
}
