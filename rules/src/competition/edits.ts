import {
  comparableName,
  competitionId,
  pickId,
  type CollectionName,
  type Competition,
  type HeldRecords,
  type Records,
} from "../records";
import { isMarked, picksAt, type Contents, type Scope } from "./contents";
import { currentCompetition, findCompetition } from "./merged";

/** Some of a record's fields. Null clears one. */
export type FieldChanges<Name extends CollectionName> = {
  [Field in keyof Records[Name]]?: Records[Name][Field] | null;
};

/** One record's part in a batch that the app saves. `seen` is the record as its user saw it. */
export type RecordEdit = {
  [Name in CollectionName]: {
    name: Name;
    id: string;
    change: FieldChanges<Name>;
    seen?: Records[Name];
    seasonId?: string;
  };
}[CollectionName];

type Competitions = HeldRecords["competitions"];

/** A `chosenAt` that beats the choice before it, even when this phone's clock is behind. */
export function nextChoiceTime(
  held: Competitions,
  seasonId: string,
  now: number,
): string {
  const last = currentCompetition(held, seasonId)?.chosenAt;
  return new Date(Math.max(now, last ? Date.parse(last) + 1 : 0)).toISOString();
}

/** The id under which to add a competition: that of one with this name and date, even a deleted one, or else a free one. */
export function idForCompetition(
  held: Competitions,
  { seasonId, name, date }: { seasonId: string; name: string; date: string },
): string {
  const alike = [...held.values()].filter(
    (other) =>
      other.seasonId === seasonId &&
      other.date === date &&
      comparableName(other.name) === comparableName(name),
  );
  const existing =
    alike.map((other) => findCompetition(held, other.id)).find(Boolean) ??
    alike.find(({ mergedInto }) => !mergedInto);
  if (existing) return existing.id;
  // A competition that was renamed, or moved to another day, still has the id that these would give.
  let id = competitionId(seasonId, name, date);
  while (held.has(id)) id = competitionId(seasonId, id, date);
  return id;
}

/** Nothing moves, so records that arrive later follow too, and clearing the pointer undoes it. */
export function mergeEdit(merged: Competition, kept: Competition): RecordEdit {
  return {
    name: "competitions",
    id: merged.id,
    change: { mergedInto: kept.id },
  };
}

const unmarked: FieldChanges<"picks"> = {
  status: "none",
  shortlistRank: null,
  note: "",
  doNotPick: null,
};

type HeldPicks = Pick<HeldRecords, "competitions" | "picks">;

/** Changes a team's pick at a competition, whether or not it has one yet. */
export function pickEdit(
  held: HeldPicks,
  scope: Scope,
  teamNumber: number,
  change: FieldChanges<"picks">,
): RecordEdit {
  const { seasonId } = scope;
  const competitionId = findCompetition(
    held.competitions,
    scope.competitionId,
  )?.id;
  const id = pickId({ seasonId, competitionId, teamNumber });
  const seen = picksAt(held, scope).find((pick) => pick.id === id);
  // A pick that Undo took away must not return with the next mark.
  const cleared = !seen && held.picks.has(id) && unmarked;
  return {
    name: "picks",
    id,
    seasonId,
    change: {
      ...cleared,
      ...change,
      competitionId,
      teamNumber,
      deleted: false,
    },
    seen,
  };
}

export type LooseWork = Pick<Contents, "entries" | "sheets" | "picks">;

/** Of what belongs to no competition, all that could: not training runs or practice sheets. */
export function looseWork({ entries, sheets, picks }: Contents): LooseWork {
  return {
    entries: entries.filter(({ training }) => !training),
    sheets: sheets.filter(({ mode }) => mode === "match"),
    picks: picks.filter(isMarked),
  };
}

/** Moves loose work into a competition. A team that is already marked there keeps those marks. */
export function takeInEdits(
  held: HeldPicks,
  loose: LooseWork,
  into: Contents,
): RecordEdit[] {
  const change = { competitionId: into.competitionId };
  return [
    ...loose.entries.map(({ id }): RecordEdit => ({
      name: "match-scouts",
      id,
      change,
    })),
    ...loose.sheets.map(({ id }): RecordEdit => ({
      name: "score-sheets",
      id,
      change,
    })),
    ...loose.picks.flatMap((pick): RecordEdit[] => {
      const there = into.picks.find(
        (own) => own.teamNumber === pick.teamNumber,
      );
      return [
        pickEdit(held, into, pick.teamNumber, {
          status: there && there.status !== "none" ? there.status : pick.status,
          shortlistRank: there?.shortlistRank ?? pick.shortlistRank,
          note: there?.note || pick.note,
          doNotPick: there?.doNotPick ?? pick.doNotPick,
        }),
        { name: "picks", id: pick.id, change: unmarked },
      ];
    }),
  ];
}
