import { z } from "zod";
import { call } from "../api/client";
import { keepPhoto } from "./photoStore";

const image = z
  .instanceof(Blob)
  .refine(({ type }) => type.startsWith("image/"));

export async function downloadPhoto(id: string): Promise<void> {
  const uri = URL.createObjectURL(
    await call(image, { url: `/media/${id}`, responseType: "blob" }),
  );
  await keepPhoto(id, uri).finally(() => URL.revokeObjectURL(uri));
}
