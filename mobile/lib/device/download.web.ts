import type { Transfer } from "./download.types";
import { httpClient } from "./httpClient";

export async function download({
  url,
  headers,
  signal,
  onBytes,
}: Transfer): Promise<Blob> {
  const client = await httpClient({ headers });
  const reply = await client.get<Blob>(url, {
    responseType: "blob",
    signal,
    onDownloadProgress: ({ loaded }) => onBytes?.(loaded),
  });
  return reply.data;
}
