import { findLineupMatch, matchRefOf } from "../lineup/lookups";
import {
  authorAt,
  changedUnits,
  isBlank,
  onlyFields,
  otherVersion,
  writeForChange,
  type Fields,
  type Stamp,
} from "../merge";
import { matchId, type Match } from "../records";
import {
  oldStamp,
  splitOff,
  type NamedRecord,
  type NamedWrite,
  type OldCompetition,
  type UpgradeContext,
} from "./release1";

// A competition's `lineup` was one field. Each of its matches becomes a record.

const ownFields = ["deleted", "name", "tier", "chosenAt"];

function matchRecord(
  competition: OldCompetition,
  match: Match,
  stamp: Stamp,
  deleted: boolean,
): NamedRecord {
  const fields: Fields = { deleted, competitionId: competition.id, ...match };
  return splitOff(
    "matches",
    competition,
    { id: matchId(competition.id, match), ...fields, scouts: {} },
    Object.fromEntries(
      Object.keys(fields)
        .filter((field) => !isBlank("matches", field, fields[field]))
        .map((field) => [field, stamp]),
    ),
  );
}

/** A line-up that lost becomes other versions of its matches. Those that the winner lacks are kept as deleted. */
function matchRecords(competition: OldCompetition): NamedRecord[] {
  const { lineup = [], conflicts = [], updatedAt } = competition;
  const stamp = oldStamp(competition, "lineup", true) ?? { at: updatedAt };
  const byId = new Map<string, NamedRecord>();
  for (const match of lineup) {
    const made = matchRecord(competition, match, stamp, false);
    if (!byId.has(made.record.id)) byId.set(made.record.id, made);
  }
  const losers = conflicts
    .filter(({ field }) => field === "lineup")
    .sort((a, b) => (a.at + a.id < b.at + b.id ? 1 : -1));
  for (const { value, at } of losers)
    for (const match of value as Match[]) {
      const lostAt = { at, by: authorAt(competition, at) };
      const lost = matchRecord(competition, match, lostAt, true);
      const winner = byId.get(lost.record.id)?.record;
      if (!winner) byId.set(lost.record.id, lost);
      else
        for (const [unit, other] of changedUnits(
          "matches",
          winner,
          lost.record,
        ))
          if (unit !== "deleted" && !isBlank("matches", unit, other))
            (winner.conflicts ??= []).push(otherVersion(unit, other, lostAt));
    }
  return [...byId.values()];
}

export function upgradeCompetition(old: OldCompetition): NamedRecord[] {
  const { lineup = [], fieldTimes, conflicts = [], ...fields } = old;
  const [date] = lineup.flatMap((match) => match.date ?? []).sort();
  const others = conflicts.filter(({ field }) => field !== "lineup");
  const record = {
    ...fields,
    roster: {},
    ...(date && { date }),
    ...(others.length > 0 && { conflicts: others }),
    ...(fieldTimes && {
      fieldTimes: {
        ...(onlyFields(fieldTimes, ownFields) as typeof fieldTimes),
        ...(date && { date: fieldTimes.lineup ?? old.updatedAt }),
      },
    }),
  };
  return [{ name: "competitions", record }, ...matchRecords(old)];
}

/** One write for each match in which the line-up differs from the one that its writer saw. */
function lineupWrites({ id: competitionId, write }: NamedWrite): NamedWrite[] {
  if (!write.base || !("lineup" in write.base)) return [];
  const seen = (write.base.lineup ?? []) as Match[];
  const sent = (write.lineup ?? []) as Match[];
  const { seasonId, updatedAt } = write;
  const writeOf = (
    match: Match,
    before: Match | undefined,
    change: Fields,
  ): NamedWrite => ({
    name: "matches",
    id: matchId(competitionId, match),
    write: writeForChange(
      "matches",
      before && { competitionId, ...before },
      { seasonId, competitionId, ...change },
      updatedAt,
    ),
  });
  return [
    ...sent.flatMap((match) => {
      const before = findLineupMatch(seen, matchRefOf(match));
      if (before && changedUnits("matches", before, match).size === 0)
        return [];
      const unset = { surrogates: null, date: null, time: null };
      return writeOf(match, before, { ...unset, ...match, deleted: false });
    }),
    ...seen
      .filter((match) => !findLineupMatch(sent, matchRefOf(match)))
      .map((match) => writeOf(match, match, { deleted: true })),
  ];
}

/** Dismissing a line-up dismisses the versions that it became. */
function dismissals(
  { id, write: { dismiss, updatedAt } }: NamedWrite,
  { competitions }: UpgradeContext,
): NamedWrite[] {
  const competition = competitions.get(id);
  const conflicts = competition?.conflicts?.filter((version) =>
    dismiss?.includes(version.id),
  );
  if (!competition || !conflicts?.length) return [];
  return matchRecords({ ...competition, conflicts }).flatMap(
    ({ name, record }) =>
      record.conflicts
        ? {
            name,
            id: record.id,
            write: {
              ...writeForChange(name, record, {}, updatedAt),
              dismiss: record.conflicts.map((version) => version.id),
            },
          }
        : [],
  );
}

export function upgradeCompetitionWrite(
  old: NamedWrite,
  context: UpgradeContext,
): NamedWrite[] {
  const { lineup, base = {}, ...fields } = old.write;
  return [
    { ...old, write: { ...fields, base: onlyFields(base, ownFields) } },
    ...lineupWrites(old),
    ...dismissals(old, context),
  ];
}
