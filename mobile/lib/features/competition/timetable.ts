import type { Contents } from "@toolbox/rules/competition";
import {
  matchOnNow,
  timetableOf,
  type Timetable,
} from "@toolbox/rules/schedule";
import type { Season } from "@toolbox/rules/season";
import { weakMapMemoize } from "reselect";
import { useNow } from "../../components/useNow";
import { useCompetition, useContentsOf } from "../../workspace/competition";
import { useSeason } from "../../workspace/hooks";

const timetableFrom = weakMapMemoize(
  (
    season: Season,
    competition: Contents["competition"],
    matches: Contents["matches"],
    entries: Contents["entries"],
    sheets: Contents["sheets"],
  ) =>
    competition &&
    timetableOf(season, competition, { matches, entries, sheets }),
);

/** Which match is on now and when each is expected, shared by every screen. None without a competition. */
export function sharedTimetable(
  season: Season,
  { competition, matches, entries, sheets }: Contents,
): Timetable | undefined {
  return timetableFrom(season, competition, matches, entries, sheets);
}

/** The timetable of the competition that the team is at. */
export function useTimetable(): Timetable | undefined {
  return sharedTimetable(useSeason(), useContentsOf(useCompetition()?.id));
}

/** The id of the match that lists mark with "Now". */
export function useIdOnNow(
  timetable: Timetable | undefined,
): string | undefined {
  const now = useNow(60_000);
  return timetable && matchOnNow(timetable, now)?.id;
}
