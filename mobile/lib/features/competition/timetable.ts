import type { Contents } from "@toolbox/rules/competition";
import { timetableOf, type Timetable } from "@toolbox/rules/schedule";
import type { Season } from "@toolbox/rules/season";
import { weakMapMemoize } from "reselect";

/** Which match is on now and when each is expected, shared by every screen. None without a competition. */
export const sharedTimetable: (
  season: Season,
  contents: Contents,
) => Timetable | undefined = weakMapMemoize(
  (season: Season, contents: Contents) =>
    contents.competition && timetableOf(season, contents.competition, contents),
);
