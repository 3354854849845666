import {
  earlierCompetitions,
  findCompetition,
} from "@toolbox/rules/competition";
import type { Competition, HeldRecords } from "@toolbox/rules/records";

/** The earlier competitions whose matches count in a league tournament's standings. */
export function leagueMeetsOf(
  held: HeldRecords["competitions"],
  competition: Competition,
): Competition[] {
  const meets = competition.leagueMeets?.map((id) => findCompetition(held, id));
  return earlierCompetitions(held, competition).filter((one) =>
    meets?.includes(one),
  );
}
