import type { Competition, HeldRecords } from "../records";
import { remembered } from "./remembered";

type Held = HeldRecords["competitions"];

/** Where a competition's merge pointers lead. Two phones can make a circle, which ends at its smallest id. */
function endOfPointers(held: Held, start: Competition): Competition {
  const path = [start];
  for (let at = start; ;) {
    const next = held.get(at.mergedInto ?? "");
    if (!next) return at;
    if (path.includes(next))
      return path
        .slice(path.indexOf(next))
        .reduce((a, b) => (a.id < b.id ? a : b));
    path.push((at = next));
  }
}

function withMerged(kept: Competition, merged: Competition): Competition {
  const isLater = (a = "", b = ""): boolean => a > b;
  return {
    ...kept,
    roster: { ...merged.roster, ...kept.roster },
    crew: kept.crew ? { ...merged.crew, ...kept.crew } : merged.crew,
    pitShares: kept.pitShares ?? merged.pitShares,
    postedOrder: kept.postedOrder ?? merged.postedOrder,
    leagueMeets: kept.leagueMeets ?? merged.leagueMeets,
    selectionSteps: kept.selectionSteps
      ? { ...merged.selectionSteps, ...kept.selectionSteps }
      : merged.selectionSteps,
    allianceCount: kept.allianceCount ?? merged.allianceCount,
    alliances: kept.alliances ?? merged.alliances,
    chosenAt: (isLater(merged.chosenAt, kept.chosenAt) ? merged : kept)
      .chosenAt,
    delay: (isLater(merged.delay?.setAt, kept.delay?.setAt) ? merged : kept)
      .delay,
  };
}

/** For each competition's id, the competition that it counts as, unless that one is deleted. */
export function competitionsById(held: Held): ReadonlyMap<string, Competition> {
  return remembered(held, "byId", () => {
    const ends = [...held.values()]
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .map((own) => [own, endOfPointers(held, own)] as const)
      .filter(([, end]) => !end.deleted);
    const whole = new Map<string, Competition>();
    for (const [own, end] of ends)
      if (own !== end)
        whole.set(end.id, withMerged(whole.get(end.id) ?? end, own));
    return new Map(
      ends.map(([own, end]) => [own.id, whole.get(end.id) ?? end]),
    );
  });
}

/** The competition that a record's `competitionId` stands for. */
export function findCompetition(
  held: Held,
  id: string | undefined,
): Competition | undefined {
  return competitionsById(held).get(id ?? "");
}

/** Its date or, for one that has none, the day on which it was added. */
export function dayOf({ date, createdAt }: Competition): string {
  return date ?? createdAt.slice(0, 10);
}

/** A season's competitions, oldest first. */
export function competitionsOf(held: Held, seasonId: string): Competition[] {
  const order = (one: Competition): string =>
    dayOf(one) + one.createdAt + one.id;
  return remembered(held, `season ${seasonId}`, () =>
    [...new Set(competitionsById(held).values())]
      .filter((competition) => competition.seasonId === seasonId)
      .sort((a, b) => (order(a) < order(b) ? -1 : 1)),
  );
}

/** The competition that the team is at: the one of its season that was chosen last. */
export function currentCompetition(
  held: Held,
  seasonId: string,
): Competition | undefined {
  let current: Competition | undefined;
  for (const one of competitionsOf(held, seasonId))
    if (one.chosenAt && one.chosenAt >= (current?.chosenAt ?? ""))
      current = one;
  return current;
}

/** The competitions of its season before this one, oldest first. */
export function earlierCompetitions(
  held: Held,
  { id, seasonId }: Competition,
): Competition[] {
  const all = competitionsOf(held, seasonId);
  return all.slice(
    0,
    Math.max(
      0,
      all.findIndex((one) => one.id === id),
    ),
  );
}
