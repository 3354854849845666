import { competitionsOf, findCompetition, type Scope } from "../competition";
import type { Competition, HeldRecords, TeamScout } from "../records";

type Competitions = HeldRecords["competitions"];

/** Where the team was when a pit record was made. Before its first competition, it was preparing for that one. */
function madeAt(held: Competitions, pit: TeamScout): Competition | undefined {
  const chosen = competitionsOf(held, pit.seasonId)
    .filter(({ chosenAt }) => chosenAt)
    .sort((a, b) => (`${a.chosenAt}` < `${b.chosenAt}` ? -1 : 1));
  const before = chosen.filter(
    ({ chosenAt = "" }) => chosenAt <= pit.createdAt,
  );
  return before.at(-1) ?? chosen[0];
}

/** The competitions at which a pit record was saved. One that names none counts where it was made. */
function visitsOf(held: Competitions, pit: TeamScout): Competition[] {
  const named = Object.entries(pit.visits ?? {});
  return named.length > 0
    ? named.flatMap(([id, saved]) => (saved && findCompetition(held, id)) || [])
    : [madeAt(held, pit) ?? []].flat();
}

/** The `visits` of a pit record that is saved at a competition. It takes over those of `earlier` records. */
export function visitsAfter(
  held: Competitions,
  earlier: readonly (TeamScout | undefined)[],
  competitionId: string | undefined,
): TeamScout["visits"] {
  const ids = earlier
    .flatMap((pit) =>
      pit
        ? [
            ...Object.keys(pit.visits ?? {}),
            ...visitsOf(held, pit).map(({ id }) => id),
          ]
        : [],
    )
    .concat(competitionId ?? []);
  return ids.length > 0
    ? Object.fromEntries(ids.map((id) => [id, true]))
    : undefined;
}

/** Robots change between events, so a visit counts only at its own competition. A name alone is no visit. */
export function isVisited(
  held: Competitions,
  { seasonId, competitionId }: Scope,
  pit: TeamScout | undefined,
): boolean {
  if (!pit || pit.deleted) return false;
  const { drivetrain, sizeInches, autoNotes, notes, photoUrl } = pit;
  const isAnswered = Object.keys(pit.answers[seasonId] ?? {}).length > 0;
  const facts = [drivetrain, sizeInches, autoNotes, notes, photoUrl];
  if (!isAnswered && !facts.some(Boolean)) return false;
  return competitionId
    ? visitsOf(held, pit).some(({ id }) => id === competitionId)
    : isAnswered || pit.seasonId === seasonId;
}
