import type { Season } from "../season";
import type { Entry } from "./counted";
import { autoMeasure, foulsMeasure, scoreMeasure } from "./measures";
import type { PlayedMatch } from "./playedMatches";
import { reliabilityOf, type Reliability } from "./reliability";
import { usualStart, type UsualStart } from "./startSide";
import { summarise, type Summary } from "./teamStats";

/** What scouting says about a partner or an opponent. Whatever it doesn't know is absent. */
export type TeamProfile<Played = PlayedMatch> = {
  score?: Summary;
  /** Contribution in auto. */
  auto?: Summary;
  /** Points given away in fouls. */
  fouls?: Summary;
  reliability?: Reliability<Played>;
  start?: UsualStart;
};

/** `answers` are the team's pit answers for this season. */
export function teamProfile<Played extends PlayedMatch<Entry>>(
  season: Season,
  played: readonly Played[],
  answers?: Readonly<Record<string, unknown>>,
): TeamProfile<Played> {
  return {
    score: summarise(season, played, scoreMeasure),
    auto: summarise(season, played, autoMeasure),
    fouls: summarise(season, played, foulsMeasure),
    reliability: reliabilityOf(season, played),
    start: usualStart(season, played, answers),
  };
}
