import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export type Random = {
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  /** From the standard normal distribution. */
  normal(): number;
  /** A positive factor with a mean of 1, whose logarithm has this spread. */
  factor(spread: number): number;
  /** How many of `tries` succeed. */
  successes(tries: number, probability: number): number;
};

/** Draws that the same whole numbers always repeat. */
export function seededRandom(...seeds: number[]): Random {
  const generator = xoroshiro128plus(
    seeds.reduce((mixed, seed) => Math.imul(mixed + seed, 0x9e3779b1), 1),
  );
  // A fresh generator's first numbers show its seed.
  generator.jump();
  const next = (): number => uniformFloat32(generator);
  const normal = (): number =>
    Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next());
  return {
    between: (least, most) => least + (most - least) * next(),
    chance: (probability) => next() < probability,
    normal,
    factor: (spread) => Math.exp(spread * normal() - spread ** 2 / 2),
    successes(tries, probability) {
      let count = 0;
      for (let left = tries; left > 0; left--)
        if (next() < probability) count++;
      return count;
    },
  };
}
