import { useNow } from "../../components/useNow";
import { useHomeSummary, type Day } from "./summary";

type Today = {
  /** It is a day of the competition that the team is at. */
  atCompetition: boolean;
  /** It isn't, and no match that was added by hand is today either. */
  isPracticeDay: boolean;
};

export function useToday(): Today {
  const now = useNow(60_000);
  const { competition, matchDays = [] } = useHomeSummary() ?? {};
  const isToday = ([from, until]: Day): boolean => from <= now && now < until;
  const atCompetition = competition?.days.some(isToday) ?? false;
  return {
    atCompetition,
    isPracticeDay: !atCompetition && !matchDays.some(isToday),
  };
}
