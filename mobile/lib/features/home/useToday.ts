import { isUnderWay, venueDay } from "@toolbox/rules/schedule";
import { useMemo } from "react";
import { useNow } from "../../components/useNow";
import { useCompetition, useMatches } from "../../workspace/competition";
import { useRecords } from "../../workspace/hooks";

type Today = {
  /** It is a day of the competition that the team is at. */
  atCompetition: boolean;
  /** It isn't, and no match that was added by hand is today either. */
  isPracticeDay: boolean;
};

export function useToday(): Today {
  const now = useNow(60_000);
  const competition = useCompetition();
  const matches = useMatches(competition?.id);
  const added = useRecords("scheduled-matches");
  return useMemo(() => {
    const atCompetition =
      competition !== undefined && isUnderWay(competition, matches, now);
    const today = venueDay(now);
    const playsToday = added.some(
      ({ startTime }) => venueDay(startTime) === today,
    );
    return { atCompetition, isPracticeDay: !atCompetition && !playsToday };
  }, [competition, matches, added, now]);
}
