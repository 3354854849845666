import {
  alliances,
  type Alliance,
  type Match,
  type MatchResult,
} from "../records";
import { allianceNames } from "../scoring";
import { deviations, hiddenFoulVariance, scoutedScore } from "./agreement";
import { isWatched, orderOf, outingsOf } from "./evidence";
import { bestTwo, ratingOf, scoreBelief } from "./forecast";
import { whyImpossible } from "./impossible";
import type { Belief } from "./model";
import { rateTeams } from "./rateTeams";
import type { RatingInput } from "./types";

export type ResultQuestion = {
  /** `swapped` means that the two scores would fit far better the other way round. */
  kind: "impossible" | "unlikely" | "swapped";
  alliance?: Alliance;
  reason: string;
};

/** Robots break down far more often than they triple their score, so a low one must be very low. */
function isFar(belief: Belief, score: number): boolean {
  const above = deviations(belief, score);
  return above > 0
    ? above > 4 && score > 2 * belief.mean
    : above < -2 && score < belief.mean / 5;
}

function unlikelyScores(input: RatingInput, typed: Match): ResultQuestion[] {
  const others = (input.matches ?? []).filter(
    (match) => orderOf(match) !== orderOf(typed),
  );
  const matches = [...others, { ...typed, result: undefined }];
  const ratings = rateTeams({ ...input, matches });
  if (!ratings.hasData) return [];
  // Until some result shows how high the scores are, one watched robot says little about the others.
  const hasResults = [{ matches: others }, ...(input.earlier ?? [])].some(
    ({ matches }) => matches?.some(({ result }) => result),
  );
  const canJudge = (teams: number[]): boolean =>
    hasResults || teams.every((team) => ratingOf(ratings, team).watched > 0);

  const sides = outingsOf({ ...input, matches: [typed] }).flatMap((outing) => {
    const { alliance, side, score } = outing;
    if (!alliance || !side || score === undefined) return [];
    if (!canJudge(typed[alliance])) return [];
    const usual = scoreBelief(ratings, bestTwo(ratings, typed[alliance]));
    usual.variance += (2 * ratings.fitted.sharedDoubt * usual.mean) ** 2;
    if (side.foulPoints === undefined)
      usual.variance += hiddenFoulVariance(ratings);
    const watched = outing.robots.some(isWatched);
    const likely = watched ? scoutedScore(ratings, outing) : usual;
    return { alliance, total: side.total, score, usual, watched, likely };
  });

  const [one, other] = sides;
  if (one && other) {
    const misfit = (first: number, second: number): number =>
      deviations(one.likely, first) ** 2 +
      deviations(other.likely, second) ** 2;
    if (
      misfit(one.score, other.score) > 20 &&
      misfit(other.score, one.score) < 5
    )
      return [
        {
          kind: "swapped",
          reason:
            "The scores fit the other way round. Are red and blue swapped?",
        },
      ];
  }
  return sides
    .filter(
      ({ score, usual, likely }) => isFar(usual, score) && isFar(likely, score),
    )
    .map(({ alliance, total, usual, watched, likely }) => ({
      kind: "unlikely",
      alliance,
      reason:
        `${allianceNames[alliance]} was forecast to score about ${Math.round(usual.mean)}` +
        (watched ? `, and scouting suggests ${Math.round(likely.mean)}` : "") +
        `. Is ${total} right?`,
    }));
}

/** What to ask before a typed result is saved. Empty when it looks right. */
export function resultQuestions(
  input: RatingInput,
  match: Match,
  result: MatchResult,
): ResultQuestion[] {
  const { season, tier = "regular" } = input;
  const { level, number, play, red, blue, replayedAt } = match;
  const { disqualified = [] } = result;
  const questions: ResultQuestion[] = [];
  for (const team of disqualified)
    if (!red.includes(team) && !blue.includes(team))
      questions.push({
        kind: "impossible",
        reason: `${team} is not in this match, so it can't be disqualified.`,
      });
  for (const alliance of alliances) {
    const isOut = match[alliance].some((team) => disqualified.includes(team));
    // Only qualifications give bonuses.
    const side =
      level === "qualification"
        ? result[alliance]
        : { ...result[alliance], bonuses: undefined };
    const why = whyImpossible(season, tier, side, isOut);
    const reason = `${allianceNames[alliance]} ${why}.`;
    if (why) questions.push({ kind: "impossible", alliance, reason });
  }
  const typed = { level, number, play, red, blue, replayedAt, result };
  return questions.length > 0 ? questions : unlikelyScores(input, typed);
}
