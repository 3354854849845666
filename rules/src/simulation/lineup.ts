import type { Match } from "../records";
import type { Random } from "./random";

/** Different made-up team numbers, in rising order. */
export function drawTeams(count: number, random: Random): number[] {
  const gap = 33_000 / count;
  return Array.from({ length: count }, (_, index) =>
    Math.floor(4000 + gap * (index + random.between(0, 0.9))),
  );
}

/** Qualifications in rounds. Teams that fill the last match play their third as surrogates. */
export function drawLineup(
  teams: readonly number[],
  rounds: number,
  random: Random,
): Match[] {
  const count = Math.ceil((teams.length * rounds) / 4);
  const spare = count * 4 - teams.length * rounds;
  const queue = teams
    .map((team) => ({ team, played: 0, extra: 0, lot: random.between(0, 1) }))
    .sort((a, b) => a.lot - b.lot);
  for (const waiting of queue.slice(0, spare)) waiting.extra = 1;
  const surrogateTurn = Math.min(3, rounds + 1);
  // From its surrogate match on, a team is a round behind.
  const roundOf = ({ played, extra }: (typeof queue)[number]): number =>
    played - (played >= surrogateTurn - 1 ? extra : 0);

  return Array.from({ length: count }, (_, index): Match => {
    // The four that have just played go to the back of their round.
    queue.forEach((waiting, place) => {
      waiting.lot = random.between(0, 1) + (index > 0 && place < 4 ? 1 : 0);
    });
    const turnOf = (waiting: (typeof queue)[number]): number => {
      const needsEveryMatch =
        rounds + waiting.extra - waiting.played === count - index;
      return needsEveryMatch ? -1 : roundOf(waiting);
    };
    queue.sort((a, b) => turnOf(a) - turnOf(b) || a.lot - b.lot);
    const playing = queue.slice(0, 4);
    for (const waiting of playing) waiting.played++;
    const numbers = playing.map(({ team }) => team);
    const surrogates = playing
      .filter(({ extra, played }) => extra && played === surrogateTurn)
      .map(({ team }) => team);
    return {
      level: "qualification",
      number: index + 1,
      red: numbers.slice(0, 2),
      blue: numbers.slice(2),
      ...(surrogates.length > 0 && { surrogates }),
    };
  });
}
