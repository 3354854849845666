import { stationKey, stations, type Station } from "../lineup";
import type { CrewMember, Match } from "../records";
import { drivingMatches, isSameName } from "./crew";

/** A scout's name by station, as a match holds them. */
export type Scouts = Record<string, string>;

/** Puts a scout, or nobody, at a station. One who was at another swaps with whoever was here. */
export function withScoutAt(
  { scouts = {} }: Match,
  station: Station,
  name: string | undefined,
): Scouts {
  const { [stationKey(station)]: displaced, ...others } = scouts;
  const left = Object.keys(others).filter((key) =>
    isSameName(others[key], name),
  );
  for (const key of left) delete others[key];
  const isElsewhere = [name, ...Object.values(others)].some((other) =>
    isSameName(other, displaced),
  );
  if (left[0] && displaced && !isElsewhere) others[left[0]] = displaced;
  return name ? { ...others, [stationKey(station)]: name } : others;
}

export type RotaProblem = "not here" | "driving" | "twice";

/**
 * The coming cells whose scout can't be there, by match and station. They arise when the line-up or
 * the crew changes, or when two people's rotas merge.
 */
export function rotaProblems(
  matches: readonly Match[],
  played: number,
  crew: readonly CrewMember[],
  ourTeam?: number,
): Map<Match, Record<string, RotaProblem>> {
  const driving = drivingMatches(matches, ourTeam);
  const problems = new Map<Match, Record<string, RotaProblem>>();
  function problemOf(match: Match, name: string): RotaProblem | undefined {
    const member = crew.find((one) => isSameName(one.name, name));
    if (!member && crew.length > 0) return "not here";
    if (member?.drives && driving.has(match)) return "driving";
    const cells = Object.values(match.scouts ?? {}).filter((other) =>
      isSameName(other, name),
    );
    return cells.length > 1 ? "twice" : undefined;
  }
  for (const match of matches.slice(played))
    for (const key of stations.map(stationKey)) {
      const name = match.scouts?.[key];
      const problem = name && problemOf(match, name);
      if (problem)
        problems.set(match, { ...problems.get(match), [key]: problem });
    }
  return problems;
}
