import type { PitShare } from "../records";

/**
 * Shares out teams evenly. Pits stand in the order of their numbers, so each scout gets one stretch,
 * and a team that is added later falls into someone's.
 */
export function sharePits(
  teams: readonly number[],
  scouts: readonly string[],
): PitShare[] {
  const inOrder = [...teams].sort((a, b) => a - b);
  const needed = scouts.slice(0, inOrder.length);
  return needed.map((scout, at) => ({
    scout,
    from: inOrder[Math.ceil((at * inOrder.length) / needed.length)] ?? 1,
  }));
}

export function scoutOfPit(
  shares: readonly PitShare[] | undefined,
  team: number,
): string | undefined {
  const share = shares?.filter(({ from }) => from <= team).at(-1);
  return (share ?? shares?.[0])?.scout;
}
