import { contentsOf, dayOf, findCompetition, recordsAt } from "../competition";
import { fieldOf, stampsOf, withStamps } from "../merge";
import {
  envelopeShape,
  type AnyRecord,
  type CollectionName,
  type Competition,
  type HeldRecords,
} from "../records";
import type { Bundle } from "./bundle";

type ServerFilled = {
  gameData?: unknown;
  pickStatus?: unknown;
  shortlistRank?: unknown;
};

const dayMs = 86_400_000;
/** A Championship lasts four days. */
const longestCompetitionMs = 5 * dayMs;
const outline = ["name", "tier", "date", "timeZone", "chosenAt", "mergedInto"];

function asSent(name: string, { syncedAt, ...record }: AnyRecord): object {
  if (name !== "team-scouts") return record;
  // A server fills these in again.
  const { gameData, pickStatus, shortlistRank, ...pit } =
    record as ServerFilled;
  return pit;
}

/** A copy that says nothing about `fields`, so that it can't change them where it is stored. */
export function withoutFields<Held extends AnyRecord>(
  name: CollectionName,
  record: Held,
  fields: readonly string[],
): Held {
  const stays = ([path]: [string, unknown]): boolean =>
    !fields.includes(fieldOf(path));
  return withStamps(
    name,
    Object.fromEntries(Object.entries(record).filter(stays)) as Held,
    new Map([...stampsOf(name, record)].filter(stays)),
  );
}

/** As little of a competition as lets another phone place its records. */
export function outlineOfCompetition(competition: Competition): Competition {
  const rest = Object.keys(competition).filter(
    (field) => !(field in envelopeShape || outline.includes(field)),
  );
  return withoutFields("competitions", competition, [
    ...rest,
    "conflicts",
    "settled",
    "syncedAt",
  ]);
}

/** Deleted records travel too, so that the other phone learns of the deletion. */
export function selectRecords(
  held: HeldRecords,
  wanted: (record: AnyRecord, name: CollectionName) => boolean,
): Bundle {
  const lists = Object.entries(held).map(([name, byId]) => {
    const records: AnyRecord[] = [...byId.values()];
    const chosen = records
      .filter((record) => wanted(record, name as CollectionName))
      // In this order, times and match numbers rise in small steps, which pack well.
      .sort(
        (a, b) =>
          Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt),
      )
      .map((record) => asSent(name, record));
    return [name, chosen] as const;
  });
  return Object.fromEntries(lists.filter(([, records]) => records.length > 0));
}

function recordsOf(
  held: HeldRecords,
  competition: Competition,
): Set<AnyRecord> {
  const { id: competitionId, seasonId } = competition;
  const scope = { seasonId, competitionId };
  const { teams, pits, matches } = contentsOf(held, scope);
  const placed = ["matches", "match-scouts", "score-sheets", "picks"] as const;
  const matchIds = new Set(
    [...matches, ...recordsAt(held, "matches", scope)].map(({ id }) => id),
  );
  // A day early, since the venue's day may begin before that of UTC.
  const from = Date.parse(dayOf(competition)) - dayMs;
  return new Set<AnyRecord>([
    ...placed.flatMap((name): AnyRecord[] => recordsAt(held, name, scope)),
    ...pits,
    ...[...held["team-scouts"].values()].filter(
      ({ deleted, teamNumber }) => deleted && teams.includes(teamNumber),
    ),
    ...[...held.competitions.values()].filter(
      ({ id }) => findCompetition(held.competitions, id)?.id === competitionId,
    ),
    ...[...held.plans.values()].filter((plan) =>
      plan.matchId ? matchIds.has(plan.matchId) : plan.seasonId === seasonId,
    ),
    ...[...held["scheduled-matches"].values()].filter(({ startTime }) => {
      const after = Date.parse(startTime) - from;
      return after >= 0 && after < dayMs + longestCompetitionMs;
    }),
    ...[...held["pit-questions"].values()].filter(
      (question) => question.seasonId === seasonId,
    ),
  ]);
}

/** All that a competition holds, as it is stored, with the plans, schedule and pit questions that go with it. */
export function selectCompetition(
  held: HeldRecords,
  competition: Competition,
): Bundle {
  const wanted = recordsOf(held, competition);
  return selectRecords(held, (record) => wanted.has(record));
}

/** What `authors` made or changed at a competition, whether or not a server has it, and whatever else of theirs `isWaiting`. */
export function selectOwnWork(
  held: HeldRecords,
  competition: Competition | undefined,
  authors: readonly string[],
  isWaiting: (record: AnyRecord) => boolean,
): Bundle {
  const here = competition && recordsOf(held, competition);
  const work = selectRecords(held, (record) => {
    const { createdBy, updatedBy, fieldAuthors = {} } = record;
    return (
      (here?.has(record) || isWaiting(record)) &&
      [createdBy, updatedBy, ...Object.values(fieldAuthors)].some((author) =>
        authors.includes(author),
      )
    );
  });
  const named = new Set(
    Object.values<AnyRecord[]>(work)
      .flat()
      .map((record) =>
        "competitionId" in record ? record.competitionId : undefined,
      ),
  );
  for (const { id } of work.competitions ?? []) named.delete(id);
  const outlines = [...held.competitions.values()]
    .filter(({ id }) => named.has(id))
    .map(outlineOfCompetition);
  return outlines.length > 0
    ? { ...work, competitions: [...(work.competitions ?? []), ...outlines] }
    : work;
}
