import { lossesToBeOut, type Pairing, type SlotSource } from "./formats";

/** The seeds in one match, as far as they are known. */
type Meeting = {
  red?: number;
  blue?: number;
  winner?: number;
  loser?: number;
};

type PlayedOut = {
  /** One for each pairing, up to the one that decides the playoffs. */
  meetings: Meeting[];
  /** The seeds that have lost twice, first out first. */
  out: number[];
  winner?: number;
};

/** Follows a bracket as far as `redWins` has answers. */
export function playOut(
  pairings: readonly Pairing[],
  redWins: (red: number, blue: number, number: number) => boolean | undefined,
): PlayedOut {
  const meetings: Meeting[] = [];
  const losses: number[] = [];
  const out: number[] = [];
  const seedFrom = (source: SlotSource) =>
    "seed" in source ? source.seed : meetings[source.of - 1]?.[source.outcome];
  let finalIsOpen = false;
  for (const pairing of pairings) {
    const [red, blue] = [seedFrom(pairing.red), seedFrom(pairing.blue)];
    const isFinal = pairing.half === "final";
    const redWon: boolean | undefined =
      red && blue && !finalIsOpen
        ? redWins(red, blue, pairing.number)
        : undefined;
    if (!red || !blue || redWon === undefined) {
      meetings.push({ red, blue });
      finalIsOpen = isFinal;
      continue;
    }
    const [winner, loser] = redWon ? [red, blue] : [blue, red];
    meetings.push({ red, blue, winner, loser });
    losses[loser] = (losses[loser] ?? 0) + 1;
    if (losses[loser] < lossesToBeOut) continue;
    out.push(loser);
    if (isFinal) return { meetings, out, winner };
  }
  return { meetings, out };
}
