/** The constants that were fitted to real results. `bench/ratingFit.ts` searches for better ones. */
export const fittedModel = {
  /** How much robots differ, as a share of the average rating. Each competition adjusts it. */
  variety: 0.55,
  /** How much the average robot's matches differ, on the same scale. Each competition adjusts it. */
  noise: 0.3,
  /** Scores grow with this power of the number of rounds played. Each competition adjusts it. */
  rise: 0.055,
  /** A result this many standard deviations low starts to count less, since a robot may have stopped. */
  lowResult: 1.2,
  /** What a robot scores with no partner on the field, as a multiple of its rating. */
  alone: 1.4,
  /** How much teams gain from one competition to the next, as a share. Each competition adjusts it. */
  growth: 0.25,
  /** How much one team's gain differs from the others', as a share of its rating. */
  change: 0.3,
  /** How much of a team's lead or lag it takes to its next competition. */
  memory: 0.75,
};
export type Model = typeof fittedModel;

/** The share of matches that a breakdown or a run of fouls turns into a coin toss. */
export const upsets = 0.04;

/** A quantity that is known only roughly. */
export type Belief = { mean: number; variance: number };

/** How much a robot's points vary from match to match. Better robots vary by more points. */
export function matchVariance(
  { noise, typical }: { noise: number; typical: number },
  rating: number,
): number {
  return noise * noise * typical * (0.1 * typical + 0.9 * rating);
}

/** How much an alliance's score differs from the sum of what its robots did. */
export function uncreditedVariance(
  { slack, typical }: { slack: number; typical: number },
  score: number,
): number {
  return slack * slack * typical * (0.5 * typical + 0.25 * score);
}
