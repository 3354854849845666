import { outingsOf } from "./evidence";
import { fitCompetition } from "./fit";
import { fittedModel, type Belief, type Model } from "./model";
import type { CarriedOver, PastCompetition, RatingInput } from "./types";

type Beliefs = ReadonlyMap<number, Belief>;

const worked = new WeakMap<
  readonly PastCompetition[],
  { sources: unknown[]; beliefs: Beliefs }
>();

/**
 * What each team's last competition this season suggests for its next. Each competition starts from
 * those before it. The answer is kept for the same `earlier` list, so replace a record to change it.
 */
export function earlierRatings(
  model: Model,
  { season, earlier = [], carriedOver }: RatingInput,
): Beliefs {
  const sources = ([model, season, carriedOver] as unknown[]).concat(
    ...earlier.flatMap((past) => [past, past.matches, past.entries]),
  );
  const kept = worked.get(earlier);
  if (
    kept?.sources.length === sources.length &&
    kept.sources.every((source, at) => source === sources[at])
  )
    return kept.beliefs;

  const beliefs = new Map<number, Belief>(carriedOver);
  for (const { matches, entries } of earlier) {
    const outings = outingsOf({ season, matches, entries });
    const { teams, typical } = fitCompetition(model, outings, beliefs);
    for (const { team, mean, variance, results, watched } of teams) {
      const carried = typical + model.memory * (mean - typical);
      if (results + watched > 0) beliefs.set(team, { mean: carried, variance });
    }
  }
  worked.set(earlier, { sources, beliefs });
  return beliefs;
}

/** All that a rating needs of `earlier`, as plain data that can be stored and given back as `carriedOver`. */
export function carryOver(
  input: Pick<RatingInput, "season" | "earlier" | "carriedOver">,
): CarriedOver {
  return [...earlierRatings(fittedModel, input)];
}
