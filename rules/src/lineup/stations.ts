import type { Alliance, Match } from "../records";

/** A robot's place in a match: its alliance, and its position there counted from 1. */
export type Station = { alliance: Alliance; position: number };

export const stations: readonly Station[] = [
  { alliance: "red", position: 1 },
  { alliance: "red", position: 2 },
  { alliance: "blue", position: 1 },
  { alliance: "blue", position: 2 },
];

/** "Red 2". */
export function stationLabel({ alliance, position }: Station): string {
  return `${alliance === "red" ? "Red" : "Blue"} ${position}`;
}

/** "red1", as records name a station. */
export function stationKey({ alliance, position }: Station): string {
  return alliance + position;
}

export function teamAt(
  match: Match,
  { alliance, position }: Station,
): number | undefined {
  return match[alliance][position - 1];
}

export function stationOf(
  match: Match,
  teamNumber: number,
): Station | undefined {
  for (const alliance of ["red", "blue"] as const) {
    const position = match[alliance].indexOf(teamNumber) + 1;
    if (position > 0) return { alliance, position };
  }
  return undefined;
}
