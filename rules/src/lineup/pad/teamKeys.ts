import type { Match } from "../../records";

/** The team on each key. A key whose team has gone stays empty. */
export type TeamKeys = readonly (number | undefined)[];

/** Keys for exactly `teams`, with none moved: a new team takes the first empty key. Unchanged keys are returned as they are. */
export function withKeysFor(
  keys: TeamKeys,
  teams: readonly number[],
): TeamKeys {
  const added = teams.filter((team) => !keys.includes(team));
  const next = keys
    .map((team) => (team && teams.includes(team) ? team : added.shift()))
    .concat(added);
  return next.every((team, at) => team === keys[at]) ? keys : next;
}

/** The teams that already have their match of the current round, and so are unlikely to come next. */
export function teamsAhead(
  teams: readonly number[],
  matches: readonly Match[],
): Set<number> {
  const entered = matches.flatMap(({ red, blue }) => [...red, ...blue]);
  const counts = new Map<number, number>();
  for (const team of entered) counts.set(team, (counts.get(team) ?? 0) + 1);
  const rounds = Math.floor(entered.length / teams.length);
  return new Set(teams.filter((team) => (counts.get(team) ?? 0) > rounds));
}
