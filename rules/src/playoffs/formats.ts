/** Where one side of a playoff match comes from. Seeds count from 1. */
export type SlotSource =
  { seed: number } | { outcome: "winner" | "loser"; of: number };

export type Pairing = {
  number: number;
  /** The column that it is drawn in, from 1. */
  round: number;
  half: "upper" | "lower" | "final";
  red: SlotSource;
  blue: SlotSource;
  /** A final that is played only if neither side has lost twice. */
  ifNeeded: boolean;
};

/** The manual's brackets by number of alliances, round by round, red first. `W3` is the winner of M3 and `L3` its loser. */
const brackets: Partial<Record<number, string[]>> = {
  2: ["1-2"],
  4: ["1-4 2-3", "L1-L2 W1-W2", "L4-W3", "W4-W5"],
  6: ["4-5 3-6", "1-W1 2-W2", "L3-L2 L4-L1 W3-W4", "W6-W5", "L7-W8", "W7-W9"],
  8: [
    "1-8 4-5 2-7 3-6",
    "L1-L2 L3-L4 W1-W2 W3-W4",
    "L7-W6 L8-W5",
    "W7-W8 W10-W9",
    "L11-W12",
    "W11-W13",
  ],
};

export const lossesToBeOut = 2;

/** How many alliances are chosen when this many teams play qualifications. */
export function allianceCount(teams: number): number {
  if (teams < 4) return 0;
  if (teams <= 10) return 2;
  if (teams <= 20) return 4;
  return teams <= 40 ? 6 : 8;
}

function readSource(text: string): SlotSource {
  if (/^\d/.test(text)) return { seed: Number(text) };
  return {
    outcome: text[0] === "W" ? "winner" : "loser",
    of: Number(text.slice(1)),
  };
}

/** Every match that this many alliances may play. None for a number that has no bracket. */
export function pairingsFor(alliances: number): Pairing[] {
  const pairings: Pairing[] = [];
  const hasLost = (source: SlotSource): boolean =>
    "of" in source &&
    (source.outcome === "loser" || pairings[source.of - 1]?.half === "lower");
  for (const [index, round] of (brackets[alliances] ?? []).entries())
    for (const text of round.split(" ")) {
      const [red, blue] = text.split("-").map(readSource) as [
        SlotSource,
        SlotSource,
      ];
      const half = hasLost(red) ? "lower" : "upper";
      pairings.push({
        number: pairings.length + 1,
        round: index + 1,
        half,
        red,
        blue,
        ifNeeded: false,
      });
    }

  const final = pairings.pop();
  if (!final) return [];
  const fewestFinals = lossesToBeOut - Number(hasLost(final.blue));
  for (let played = 0; played <= fewestFinals; played++)
    pairings.push({
      ...final,
      number: final.number + played,
      half: "final",
      ifNeeded: played === fewestFinals,
    });
  return pairings;
}

/** "Alliance 1", "Winner of M3" or "Loser of M3". */
export function sourceLabel(source: SlotSource): string {
  if ("seed" in source) return `Alliance ${source.seed}`;
  return `${source.outcome === "winner" ? "Winner" : "Loser"} of M${source.of}`;
}
