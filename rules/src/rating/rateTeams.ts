import { earlierRatings } from "./earlier";
import { outingsOf, type Outing } from "./evidence";
import { fitCompetition, levelSpread } from "./fit";
import { fittedModel, type Belief, type Model } from "./model";
import { averageOf, tidy } from "./numbers";
import type { RatingInput, Ratings } from "./types";

function foulVarianceOf(outings: readonly Outing[], typical: number): number {
  // The limit keeps one mistyped figure from making every match a coin toss.
  const fouls = outings.flatMap(({ side }) =>
    side?.foulPoints === undefined
      ? []
      : Math.min(side.foulPoints, 4 * typical),
  );
  const mean = averageOf(fouls, (points) => points);
  return averageOf(fouls, (points) => (points - mean) ** 2);
}

/** `rateTeams` under any constants, for the bench that fits them. */
export function rateUnder(model: Model, input: RatingInput): Ratings {
  const earlier = earlierRatings(model, input);
  const outings = outingsOf(input);
  const state = fitCompetition(model, outings, earlier);
  const hasData = state.outings.length > 0 || earlier.size > 0;
  const scores = state.outings.filter(({ score }) => score !== undefined);
  // Without results, nothing shows how much the scouts miss or how much the teams have gained.
  const sharedDoubt = levelSpread / Math.sqrt(1 + scores.length);

  function figures(belief: Belief): Ratings["newcomer"] {
    const variance = belief.variance + (sharedDoubt * belief.mean) ** 2;
    return {
      rating: hasData ? tidy(belief.mean) : 0,
      spread: hasData ? tidy(Math.sqrt(variance)) : 0,
    };
  }

  const { level } = state.newcomers;
  const newcomer = figures({
    mean: level,
    variance: (state.variety * level) ** 2,
  });
  const here = new Set(state.teams.map(({ team }) => team));
  const growth = state.known.level;
  const lateness = state.outings[state.outings.length - 1]?.lateness ?? 0;
  return {
    hasData,
    teams: state.teams
      .map((belief) => {
        const { team, results, watched } = belief;
        return { team, ...figures(belief), results, watched };
      })
      .sort((a, b) => b.rating - a.rating || a.team - b.team),
    seenEarlier: [...earlier]
      .filter(([team]) => !here.has(team))
      .map(([team, { mean, variance }]) => ({
        team,
        ...figures({
          mean: growth * mean,
          variance: growth ** 2 * (variance + (model.change * mean) ** 2),
        }),
        results: 0,
        watched: 0,
      })),
    newcomer,
    scouts: state.scouts.map((scout) => ({
      ...scout,
      factor: tidy(scout.factor),
    })),
    fitted: {
      typical: tidy(state.typical),
      sharedDoubt: tidy(sharedDoubt),
      form: tidy(Math.exp(state.rise * lateness)),
      noise: tidy(state.noise),
      slack: tidy(state.slack),
      uncredited: tidy(state.uncredited),
      foulVariance: tidy(foulVarianceOf(outings, state.typical)),
    },
  };
}

/** Rates every team from results, scouting and earlier competitions: any of them, with any gaps. */
export function rateTeams(input: RatingInput): Ratings {
  return rateUnder(fittedModel, input);
}
