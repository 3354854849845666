import { playoffWinner } from "../playoffs";
import type { Alliance, Match, MatchResult, Side } from "../records";
import { allianceNames } from "../scoring";
import { gameTiebreaks, type Season } from "../season";

export const opposite = { red: "blue", blue: "red" } as const;

type Sides = Pick<Match, "level" | Alliance>;

/** Absent for a tie. */
export function winnerOf(
  match: Sides,
  result: MatchResult,
): Alliance | undefined {
  // Only in playoffs does one team's disqualification cost its alliance the match.
  const counted =
    match.level === "playoff" ? result : { ...result, disqualified: [] };
  return playoffWinner(match, counted);
}

/** "74–58". */
function scoreText(result: MatchResult, first: Alliance = "red"): string {
  return `${result[first].total}–${result[opposite[first]].total}`;
}

/** "Won 74–58" for one alliance, or "Blue won 74–58" for an onlooker. */
export function resultText(
  match: Sides,
  result: MatchResult,
  side?: Alliance,
): string {
  const winner = winnerOf(match, result);
  const score = scoreText(result, side ?? winner);
  if (!winner) return `Tied ${score}`;
  if (!side) return `${allianceNames[winner]} won ${score}`;
  return `${side === winner ? "Won" : "Lost"} ${score}`;
}

/** What is known of an alliance's result besides its total, in words. */
export function resultDetails(season: Season, side: Side): string[] {
  const { auto, foulPoints, tiebreaks = {}, bonuses = [] } = side;
  return [
    ...(auto === undefined ? [] : [`Auto ${auto}`]),
    ...gameTiebreaks(season).flatMap(({ key, label }) =>
      key in tiebreaks ? `${label} ${tiebreaks[key]}` : [],
    ),
    ...(foulPoints ? [`${foulPoints} from fouls`] : []),
    ...(season.ranking?.bonuses ?? []).flatMap(({ key, label }) =>
      bonuses.includes(key) ? label : [],
    ),
  ];
}
