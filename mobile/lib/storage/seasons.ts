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

/** The server's version of a season comes before the shipped one, and that before a received one. */
export function findSeason(id: string): Season | undefined {
  const match = (season: Season): boolean => season.id === id;
  return (
    useServerSeasons.getState().seasons?.find(match) ??
    shippedSeasons().find(match) ??
    usePhone.getState().seasons.find(match)
  );
}
