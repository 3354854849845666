import { seasonRevision } from "@toolbox/rules/season";
import { listSeasons } from "../api/seasons";
import { storeServerSeasons, useServerSeasons } from "../storage/seasons";

/** False if they couldn't be fetched. */
export async function fetchSeasons(version?: string): Promise<boolean> {
  const seasons = await listSeasons().catch(() => undefined);
  if (seasons) await storeServerSeasons(seasons, version);
  return seasons !== undefined;
}

/** Brings the seasons up to the version that a poll names. After false, the next poll tries again. */
export async function followSeasons(seasonsVersion: string): Promise<boolean> {
  const { version, writeError } = useServerSeasons.getState();
  // The server sends only what an app can read, so an updated app fetches the seasons again.
  const current = `${seasonRevision}/${seasonsVersion}`;
  if (version !== current) return fetchSeasons(current);
  if (writeError) await useServerSeasons.update({});
  return true;
}
