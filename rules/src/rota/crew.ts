import { v5 } from "uuid";
import { stationOf } from "../lineup";
import {
  comparableName,
  type Competition,
  type CrewMember,
  type Match,
} from "../records";

/** How many matches the drive team spends queueing before one of ours, and walking back after it. */
const aroundOurs = { before: 2, after: 1 };

/** No name is the same as a missing one. */
export function isSameName(a = "", b = ""): boolean {
  return a !== "" && comparableName(a) === comparableName(b);
}

/** A name's key in a competition's `crew`. Two phones that add the same person make one member. */
export function crewKey(name: string): string {
  return v5(new TextEncoder().encode(comparableName(name)), v5.URL).slice(-12);
}

/** By name. */
export function crewOf(held?: Pick<Competition, "crew">): CrewMember[] {
  return Object.values(held?.crew ?? {}).sort((a, b) =>
    comparableName(a.name) < comparableName(b.name) ? -1 : 1,
  );
}

/** The names on some entries, each as it was spelled. */
export function scoutNamesIn(
  entries: readonly { scoutName?: string }[],
): string[] {
  return [
    ...new Set(entries.flatMap(({ scoutName }) => scoutName?.trim() || [])),
  ];
}

/** Of matches in playing order, those in which the drive team can't scout. */
export function drivingMatches(
  matches: readonly Match[],
  ourTeam = 0,
): Set<Match> {
  const { before, after } = aroundOurs;
  return new Set(
    matches.flatMap((match, at) =>
      stationOf(match, ourTeam)
        ? matches.slice(Math.max(0, at - before), at + after + 1)
        : [],
    ),
  );
}
