import { inPlayingOrder, lineupTeams } from "../lineup/lookups";
import { withLaterUnits } from "../merge";
import {
  matchId,
  pickId,
  type Competition,
  type HeldRecords,
  type MatchRecord,
  type MatchScout,
  type Records,
  type ScoreSheet,
  type TeamPick,
  type TeamScout,
} from "../records";
import { competitionsById, competitionsOf, findCompetition } from "./merged";
import { remembered } from "./remembered";

/** A competition or, with none, the work of a season that belongs to no competition. */
export type Scope = { seasonId: string; competitionId?: string };

/**
 * What a competition holds, without deleted records. Those of a competition that was merged into it
 * look like its own, so change a match or a pick through `matchEdit` or `pickEdit`.
 */
export type Contents = Scope & {
  competition: Competition | undefined;
  /** In playing order. */
  matches: MatchRecord[];
  entries: MatchScout[];
  sheets: ScoreSheet[];
  picks: TeamPick[];
  /** In rising order, scouted or not, without those taken off the roster. */
  teams: number[];
  /** Those of its teams, and any other that was written there. */
  pits: TeamScout[];
};

type Placed = "matches" | "match-scouts" | "score-sheets" | "picks";
type Holding<Name extends Placed> = Pick<HeldRecords, Name | "competitions">;

/** One pass serves every competition, so a season of them costs no more than its records. */
function byCompetitionId<Held extends { competitionId?: string }>(
  records: ReadonlyMap<string, Held>,
): Map<string, Held[]> {
  return remembered(records, "byCompetitionId", () => {
    const groups = new Map<string, Held[]>();
    for (const record of records.values()) {
      const id = record.competitionId ?? "";
      const group = groups.get(id);
      if (group) group.push(record);
      else groups.set(id, [record]);
    }
    return groups;
  });
}

/** The stored records of a scope, deleted ones included. Entries and sheets outlive a deleted competition, in none. */
export function recordsAt<Name extends Placed>(
  held: Holding<Name>,
  name: Name,
  { seasonId, competitionId }: Scope,
): Records[Name][] {
  const competitions = competitionsById(held.competitions);
  const wanted = competitions.get(competitionId ?? "");
  const records = held[name] as ReadonlyMap<string, Records[Name]>;
  const outlives = name === "match-scouts" || name === "score-sheets";
  return [...byCompetitionId(records)]
    .flatMap(([id, group]) => (competitions.get(id) === wanted ? group : []))
    .filter(
      (record) =>
        wanted ||
        (record.seasonId === seasonId && (outlives || !record.competitionId)),
    );
}

function shownAt<Name extends Placed>(
  held: Holding<Name>,
  name: Name,
  scope: Scope,
  arrange = (records: Records[Name][]): Records[Name][] => records,
): Records[Name][] {
  const competitionId = findCompetition(
    held.competitions,
    scope.competitionId,
  )?.id;
  // Only a merge or a deletion moves records, so a rename or a delay keeps every list as it is.
  const place = competitionId ?? scope.seasonId;
  const key = remembered(held.competitions, `pointers to ${place}`, () =>
    [...competitionsById(held.competitions)]
      .flatMap(([id, end]) =>
        !competitionId || end.id === competitionId ? id : [],
      )
      .concat(place)
      .join(),
  );
  return remembered(held[name], key, () =>
    arrange(
      recordsAt(held, name, scope)
        .filter(({ deleted }) => !deleted)
        .map((record) =>
          record.competitionId === competitionId
            ? record
            : movedTo(name, record, competitionId),
        ),
    ),
  );
}

function movedTo<Name extends Placed>(
  name: Name,
  record: Records[Name],
  competitionId: string | undefined,
): Records[Name] {
  const moved = { ...record, competitionId };
  if (name === "picks") moved.id = pickId(moved as TeamPick);
  if (name === "matches")
    moved.id = matchId(competitionId ?? "", moved as MatchRecord);
  return moved;
}

/** After a merge two records can stand for one match or pick. The later value of each field shows. */
function onePerId<Name extends Placed>(
  name: Name,
  records: Records[Name][],
): Records[Name][] {
  const byId = new Map<string, Records[Name]>();
  for (const record of records) {
    const twin = byId.get(record.id);
    byId.set(record.id, twin ? withLaterUnits(name, twin, record) : record);
  }
  return [...byId.values()];
}

export function matchesAt(
  held: Holding<"matches">,
  scope: Scope,
): MatchRecord[] {
  return shownAt(held, "matches", scope, (matches) =>
    inPlayingOrder(onePerId("matches", matches)),
  );
}

export function picksAt(held: Holding<"picks">, scope: Scope): TeamPick[] {
  return shownAt(held, "picks", scope, (picks) => onePerId("picks", picks));
}

export function isMarked(pick: TeamPick): boolean {
  const { status, shortlistRank, note, doNotPick } = pick;
  return (
    status !== "none" || note !== "" || (shortlistRank ?? doNotPick) != null
  );
}

/** A pit record serves every competition, so its times tell whether it was written while the team was at this one. */
function wasWrittenAt(
  { competitions }: Pick<HeldRecords, "competitions">,
  { seasonId, chosenAt }: Competition,
): (pit: TeamScout) => boolean {
  if (!chosenAt) return () => false;
  const choices = remembered(competitions, `choices in ${seasonId}`, () =>
    competitionsOf(competitions, seasonId)
      .flatMap((other) => other.chosenAt ?? [])
      .sort(),
  );
  const leftAt = choices.find((time) => time > chosenAt);
  const isFirst = choices[0] === chosenAt;
  return (pit) =>
    [pit.createdAt, pit.updatedAt].some(
      (time) =>
        (!leftAt || time < leftAt) &&
        (time >= chosenAt ||
          (isFirst && (pit.seasonId === seasonId || seasonId in pit.answers))),
    );
}

function teamsWatchedIn(entries: MatchScout[]): Set<number> {
  return remembered(
    entries,
    "teams",
    () =>
      new Set(
        entries.flatMap(({ training, teamNumber }) =>
          training ? [] : teamNumber,
        ),
      ),
  );
}

/** What "this competition" holds, for lists, figures, hand-over and export alike. */
export function contentsOf(
  held: Holding<Placed> & Pick<HeldRecords, "team-scouts">,
  scope: Scope,
): Contents {
  const competition = findCompetition(held.competitions, scope.competitionId);
  const matches = matchesAt(held, scope);
  const entries = shownAt(held, "match-scouts", scope);
  const picks = picksAt(held, scope);
  const pits = remembered(held["team-scouts"], "shown", () =>
    [...held["team-scouts"].values()].filter((pit) => !pit.deleted),
  );
  const visited = new Set(
    competition ? pits.filter(wasWrittenAt(held, competition)) : pits,
  );
  const { roster = {} } = competition ?? {};
  const isHere = (team: number): boolean => !roster[team]?.removed;
  const listed = [
    ...Object.keys(roster).map(Number).filter(isHere),
    ...remembered(matches, "teams", () => lineupTeams(matches)),
  ];
  const namesThisOne = ({ visits = {} }: TeamScout): boolean =>
    Object.keys(visits).some(
      (id) =>
        visits[id] && findCompetition(held.competitions, id) === competition,
    );
  // Until a roster or a line-up says who is here, the pits that were visited do.
  const met = [
    ...picks.filter(isMarked),
    ...pits.filter(namesThisOne),
    ...(listed.length > 0 ? [] : visited),
  ];
  const teams = new Set([
    ...listed,
    ...teamsWatchedIn(entries),
    ...met.map(({ teamNumber }) => teamNumber),
  ]);
  return {
    seasonId: competition?.seasonId ?? scope.seasonId,
    competitionId: competition?.id,
    competition,
    matches,
    entries,
    sheets: shownAt(held, "score-sheets", scope),
    picks,
    teams: [...teams].filter(isHere).sort((a, b) => a - b),
    pits: pits.filter((pit) => teams.has(pit.teamNumber) || visited.has(pit)),
  };
}

/** Each of a season's competitions, oldest first, and last what belongs to none. */
export function contentsOfSeason(
  held: HeldRecords,
  seasonId: string,
): Contents[] {
  return [...competitionsOf(held.competitions, seasonId), undefined].map(
    (one) => contentsOf(held, { seasonId, competitionId: one?.id }),
  );
}
