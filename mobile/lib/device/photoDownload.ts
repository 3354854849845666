import { File, Paths } from "expo-file-system";
import { authHeaders, serverUrl } from "../api/client";
import { keepPhoto } from "./photoStore";

/** Fetches a teammate's photo and keeps it, so that it shows offline from then on. */
export async function downloadPhoto(id: string): Promise<void> {
  const file = await File.downloadFileAsync(
    `${serverUrl()}/media/${id}`,
    new File(Paths.cache, `photo-${id}`),
    { headers: authHeaders(), idempotent: true },
  );
  await keepPhoto(id, file.uri);
}
