import { v5 } from "uuid";
import { currentCompetition, type Scope } from "../competition";
import {
  authorAt,
  onlyFields,
  withStamps,
  type Fields,
  type Stamp,
  type Stamped,
  type Write,
} from "../merge";
import {
  matchLabel,
  type AnyRecord,
  type CollectionName,
  type Competition,
  type Match,
  type ScheduledMatch,
} from "../records";
import type { Season } from "../season";

// The shapes that release 1.0.0 stored, and what the steps that upgrade them share.

export type OldCompetition = Omit<Competition, "roster"> & { lineup?: Match[] };

/** What the upgrade of one workspace needs to know besides a record itself. */
export type UpgradeContext = {
  /** The workspace's. */
  seasonId: string;
  teamNumber?: number;
  seasons: readonly Pick<Season, "id" | "pitQuestions">[];
  /** Upgraded or not. */
  competitions: ReadonlyMap<string, OldCompetition>;
};

export type NamedRecord = { name: CollectionName; record: AnyRecord };
export type NamedWrite = { name: CollectionName; id: string; write: Write };

/** Marks belonged to the workspace. They go to the competition that it is at. */
export function scopeOfMarks({
  competitions,
  seasonId,
}: UpgradeContext): Scope {
  const held = competitions as ReadonlyMap<string, Competition>;
  return { seasonId, competitionId: currentCompetition(held, seasonId)?.id };
}

/** The competition from whose line-up "Add our matches" made this scheduled match. Its id tells. */
export function copiedFrom(
  match: Pick<ScheduledMatch, "id" | "level" | "matchNumber">,
  competitions: Iterable<OldCompetition>,
): OldCompetition | undefined {
  return [...competitions].find(({ id }) => {
    const bytes = (id.match(/\w\w/g) ?? []).map((pair) => parseInt(pair, 16));
    return v5(matchLabel(match), Uint8Array.from(bytes)) === match.id;
  });
}

/** When a field was written. With no list of times, all that `isFilled` dates from the last write. */
export function oldStamp(
  record: Stamped,
  field: string,
  isFilled: boolean,
): Stamp | undefined {
  const implied = isFilled ? record.updatedAt : undefined;
  const at = record.fieldTimes ? record.fieldTimes[field] : implied;
  return at ? { at, by: authorAt(record, at) } : undefined;
}

/** A record made from part of `parent`. Its fields keep their times, so every device makes the same one. */
export function splitOff(
  name: CollectionName,
  parent: Stamped,
  fields: Fields & { id: string },
  stamps: Record<string, Stamp | undefined>,
): NamedRecord {
  const stamped = new Map(
    Object.entries(stamps).flatMap(([path, stamp]) =>
      stamp ? [[path, stamp] as const] : [],
    ),
  );
  const last = [...stamped.values()].reduce((a, b) => (a.at < b.at ? b : a));
  const record = {
    ...onlyFields(parent, [
      "workspaceId",
      "seasonId",
      "createdAt",
      "createdBy",
    ]),
    updatedAt: last.at,
    updatedBy: last.by ?? parent.createdBy,
    deleted: false,
    ...onlyFields(fields, Object.keys(fields)),
  } as AnyRecord;
  return { name, record: withStamps(name, record, stamped) };
}

/** The context for the writes that follow this one in a queue, which may have added, chosen or changed a competition. */
export function withQueuedChoice(
  context: UpgradeContext,
  { name, id, write }: NamedWrite,
): UpgradeContext {
  if (name !== "competitions") return context;
  const held = context.competitions.get(id);
  const changes =
    held && write.base ? onlyFields(write, Object.keys(write.base)) : write;
  const competition = { createdAt: write.updatedAt, ...held, ...changes, id };
  return {
    ...context,
    competitions: new Map(context.competitions).set(
      id,
      competition as OldCompetition,
    ),
  };
}
