import { create } from "axios";
import type { Transfer } from "./download.types";

export async function download({
  url,
  headers,
  signal,
  onBytes,
}: Transfer): Promise<Blob> {
  const reply = await create({ headers }).get<Blob>(url, {
    responseType: "blob",
    signal,
    onDownloadProgress: ({ loaded }) => onBytes?.(loaded),
  });
  return reply.data;
}
