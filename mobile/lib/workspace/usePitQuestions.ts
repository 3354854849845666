import { pitQuestionsOf } from "@toolbox/rules/pits";
import type { PitQuestion } from "@toolbox/rules/season";
import { useMemo } from "react";
import { useSeason, useSyncState } from "./hooks";

/** A season's pit questions, then the team's own. A team's answer is `pit.answers[season.id][key]`. */
export function usePitQuestions(seasonId?: string): PitQuestion[] {
  const season = useSeason(seasonId);
  const own = useSyncState(({ records }) => records["pit-questions"]);
  return useMemo(() => pitQuestionsOf(season, own.values()), [season, own]);
}
