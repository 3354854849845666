import { limits } from "@toolbox/rules/records";
import type Sharp from "sharp";
import { HttpError } from "../http/errors";

const photoPixels = 64_000_000;

let loading: Promise<typeof Sharp> | undefined;

/** Loaded with the first photo, since it costs start-up time and memory. */
async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  // Only the decoders that a camera's output needs ever see an upload.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({
    operation: ["Jpeg", "Png", "Webp"].map(
      (format) => `VipsForeignLoad${format}Buffer`,
    ),
  });
  return sharp;
}

/** An upright JPEG within the size limit. Encoding it afresh leaves out all metadata, location included. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  const sharp = await (loading ??= loadSharp());
  try {
    return await sharp(upload, {
      autoOrient: true,
      limitInputPixels: photoPixels,
      failOn: "error",
    })
      .resize(limits.photoEdge, limits.photoEdge, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .flatten({ background: "white" })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch {
    throw new HttpError(
      422,
      "not_a_photo",
      `That file can't be read as a photo. Use a JPEG, PNG or WebP of up to ${photoPixels / 1e6} megapixels.`,
    );
  }
}
