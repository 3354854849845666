import { photoSchema } from "@toolbox/rules/api";
import { z } from "zod";
import { photoFiles, photoPart } from "../device/photoStore";
import { call } from "./client";
import { ApiError } from "./errors";

export async function uploadPhoto(
  workspaceId: string,
  photoId: string,
): Promise<void> {
  const file = await photoPart(photoId);
  if (!file)
    throw new ApiError(
      422,
      "photo_missing",
      "The photo is no longer on this phone. Take it again.",
    );
  const data = new FormData();
  data.append("id", photoId);
  data.append("workspaceId", workspaceId);
  data.append("file", file);
  await call(photoSchema, {
    method: "POST",
    url: "/media",
    data,
    headers: { "Content-Type": "multipart/form-data" },
  });
}

/** A captive portal's page must not be stored as a photo. */
const jpegSchema = z.custom<ArrayBuffer>((bytes) => {
  const [first, second] = new Uint8Array(bytes as ArrayBuffer);
  return first === 0xff && second === 0xd8;
});

const downloads = new Map<string, Promise<void>>();

/** Fetches a teammate's photo onto this phone. Sync and a screen that ask together share one download. */
export function downloadPhoto(id: string): Promise<void> {
  const download =
    downloads.get(id) ??
    call(jpegSchema, { url: `/media/${id}`, responseType: "arraybuffer" })
      .then((bytes) => photoFiles.write(id, bytes))
      .finally(() => downloads.delete(id));
  downloads.set(id, download);
  return download;
}
