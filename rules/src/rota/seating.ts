import { stationKey, type Station } from "../lineup";
import { sumOf } from "../rating/numbers";
import { alliances } from "../records";
import type { Scouts } from "./cells";

type Seating = {
  /** Shares out the first stations among these scouts. Any who are left over sit out. */
  seat(names: readonly string[], stations: readonly Station[]): Scouts;
  /** Give it each match's scouts in turn. */
  remember(scouts: Scouts): void;
};

function everyOrder(names: readonly string[]): string[][] {
  if (names.length === 0) return [[]];
  return names.flatMap((first, at) =>
    everyOrder(names.filter((_, other) => other !== at)).map((rest) => [
      first,
      ...rest,
    ]),
  );
}

function pairsOf(scouts: Scouts): string[] {
  return alliances.flatMap((alliance) => {
    const pair = [1, 2].map(
      (position) => scouts[stationKey({ alliance, position })],
    );
    return pair.every(Boolean) ? JSON.stringify(pair.sort()) : [];
  });
}

/**
 * A result shows only an alliance's sum, so two scouts who always shared one would share the blame
 * for a shortfall. This varies the pairs, and otherwise leaves people where they are.
 */
export function createSeating(): Seating {
  const together = new Map<string, number>();
  let last: Scouts = {};
  const repeats = (scouts: Scouts): number =>
    sumOf(pairsOf(scouts), (pair) => together.get(pair) ?? 0);
  const moves = (scouts: Scouts): number =>
    Object.keys(scouts).filter((key) => scouts[key] !== last[key]).length;
  return {
    seat(names, stations) {
      const keys = stations.map(stationKey);
      const [best] = everyOrder(names.slice(0, keys.length))
        .map((order) => {
          const scouts: Scouts = Object.fromEntries(
            order.map((name, at) => [keys[at], name]),
          );
          return { scouts, repeats: repeats(scouts), moves: moves(scouts) };
        })
        .sort((a, b) => a.repeats - b.repeats || a.moves - b.moves);
      return best?.scouts ?? {};
    },
    remember(scouts) {
      last = scouts;
      for (const pair of pairsOf(scouts))
        together.set(pair, (together.get(pair) ?? 0) + 1);
    },
  };
}
