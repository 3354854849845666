import {
  clashingSide,
  matchesByTeam,
  reliabilityOf,
  reliabilityText,
  usualStart,
} from "../stats";
import { counted } from "../text";
import { ratingOf, scoreBelief } from "./forecast";
import { averageOf, tidy } from "./numbers";
import { outlookOf } from "./outlook";
import type { RatingInput, Ratings } from "./types";

export type Partnership = {
  team: number;
  /** What our two robots would score together, less the three costs. */
  score: number;
  /** In points a match. */
  costs: { breakdowns: number; fouls: number; clash: number };
  /** "Adds about 41 points · Both autos start left · Stopped in Q3". */
  reason: string;
};

/**
 * The rating forgives a bad match in part, but playoffs have no backup robots and little time for
 * repairs. So this share of what past stops cost is taken off.
 */
const lastingDamage = 0.5;
/** The share of the weaker auto that is lost when it has to start on its other side. */
const lostInClash = 0.5;

/** Every other team, seen here or earlier, as our playoff partner, best first. Empty without data. */
export function bestWithUs(
  input: RatingInput & {
    ourTeam: number;
    /** A team's pit answers for this season, which may name its start side. */
    pitAnswers?(team: number): Readonly<Record<string, unknown>> | undefined;
  },
  ratings: Ratings,
): Partnership[] {
  if (!ratings.hasData) return [];
  const { season, matches, entries = [], ourTeam } = input;
  const outlook = outlookOf(input, ratings);
  const played = matchesByTeam(entries, matches);
  const startOf = (team: number): ReturnType<typeof usualStart> =>
    usualStart(season, played.get(team) ?? [], input.pitAnswers?.(team));
  const autoOf = (team: number): number => outlook.auto([team]) ?? 0;
  const [us, ourStart] = [ratingOf(ratings, ourTeam), startOf(ourTeam)];
  const usualFouls = averageOf(
    ratings.teams,
    ({ team }) => outlook.fouls([team]) ?? 0,
  );

  return [...ratings.teams, ...ratings.seenEarlier]
    .filter(({ team }) => team !== ourTeam)
    .map((them): Partnership => {
      const { team, rating } = them;
      const reliability = reliabilityOf(season, played.get(team) ?? []);
      const { running = 1, matches: seen = 0 } = reliability ?? {};
      const side = clashingSide(ourStart, startOf(team));
      const weakerAuto = Math.min(autoOf(ourTeam), autoOf(team));
      const costs = {
        // One bad match out of one is not yet a habit.
        breakdowns: tidy(
          (lastingDamage * rating * (1 - running) * seen) / (seen + 1),
        ),
        fouls: outlook.fouls([ourTeam, team]) ?? 0,
        clash: side ? tidy(lostInClash * weakerAuto) : 0,
      };
      const together = scoreBelief(ratings, [us, them]).mean;
      const lost = costs.breakdowns + costs.fouls + costs.clash;
      const fouls = Math.round(outlook.fouls([team]) ?? 0);
      const reason = [
        `Adds about ${counted(Math.round(rating), "point")}`,
        side && `Both autos start ${side}`,
        fouls > usualFouls + 2 && `Gives away about ${fouls} in fouls`,
        reliability ? reliabilityText(reliability) : "Not scouted",
      ];
      return {
        team,
        score: tidy(Math.max(0, together - lost)),
        costs,
        reason: reason.filter(Boolean).join(" · "),
      };
    })
    .sort((a, b) => b.score - a.score || a.team - b.team);
}
