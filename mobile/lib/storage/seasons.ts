import { shippedSeasons, type Season } from "@toolbox/rules/season";
import { persistedStore } from "./persistedStore";
import { usePhone } from "./phone";

/** The server's seasons, which replace the shipped ones once they have been fetched. */
export const useServerSeasons = persistedStore<{
  version?: string;
  seasons?: Season[];
}>("seasons", {});

export function serverSeasons(
  fetched = useServerSeasons.getState().seasons,
): Season[] {
  return fetched ?? shippedSeasons();
}

/** A workspace on this phone may use a season that a restored server, or the next one, lacks. So those are kept. */
export async function storeServerSeasons(
  seasons: Season[],
  version?: string,
): Promise<void> {
  const kept = usePhone.getState().seasons;
  const known = [...seasons, ...shippedSeasons(), ...kept].map(({ id }) => id);
  const dropped = serverSeasons().filter(({ id }) => !known.includes(id));
  if (dropped.length > 0)
    await usePhone.update({ seasons: [...kept, ...dropped] });
  await useServerSeasons.update({ version, seasons });
}

/** The server's version of a season comes before the shipped one, and that before a received one. */
export function findSeason(id: string): Season | undefined {
  const match = (season: Season): boolean => season.id === id;
  return (
    useServerSeasons.getState().seasons?.find(match) ??
    shippedSeasons().find(match) ??
    usePhone.getState().seasons.find(match)
  );
}
