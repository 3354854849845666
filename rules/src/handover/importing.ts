import {
  changedUnits,
  isBlank,
  lastWrite,
  longAgo,
  membersOf,
  readRecord,
  stampsOf,
  unitsOf,
  withStamps,
  withUnits,
  type Stamps,
} from "../merge";
import {
  collectionOf,
  teamScoutId,
  type AnyRecord,
  type CollectionName,
  type HeldRecords,
  type MatchRecord,
} from "../records";
import type { Season } from "../season";
import { currentResult } from "../standings";
import { listRecords, type Bundle } from "./bundle";
import { HandoverError } from "./errors";
import { withoutFields } from "./selection";

function mapRecords(
  bundle: Bundle,
  change: (name: CollectionName, record: AnyRecord) => AnyRecord | undefined,
): Bundle {
  const changed: Record<string, AnyRecord[]> = {};
  for (const { name, record } of listRecords(bundle)) {
    const result = change(name, record);
    if (result) (changed[name] ??= []).push(result);
  }
  return changed;
}

/** The records as those of another workspace. Only a pit record's id depends on it, so every reference holds. */
export function intoWorkspace(bundle: Bundle, workspaceId: string): Bundle {
  return mapRecords(bundle, (name, record) => {
    if (record.workspaceId === workspaceId) return record;
    const id =
      name === "team-scouts" && "teamNumber" in record
        ? teamScoutId(workspaceId, record.teamNumber)
        : record.id;
    return { ...record, id, workspaceId };
  });
}

/** What says how a team runs itself, and would be wrong in another's workspace. */
const ownCollections: CollectionName[] = [
  "picks",
  "scheduled-matches",
  "pit-questions",
];
const ownFields: Partial<Record<CollectionName, string[]>> = {
  competitions: [
    "chosenAt",
    "mergedInto",
    "leagueMeets",
    "crew",
    "pitShares",
    "selectionSteps",
  ],
  matches: ["scouts", "confirmed", "queueTime", "replayedAt"],
};
const history = ["conflicts", "settled", "erased"];

function sharedPart(name: CollectionName, record: AnyRecord): AnyRecord {
  const isVoid = name === "matches" && !currentResult(record as MatchRecord);
  return withoutFields(name, record, [
    ...history,
    ...(ownFields[name] ?? []),
    ...(isVoid ? ["result"] : []),
  ]);
}

/** These lose to every value of ours, also to one that is still on a teammate's phone. */
function oldestStamps(paths: string[]): Stamps {
  return new Map(
    paths
      .filter((path) => path !== "deleted")
      .map((path) => [path, { at: longAgo }]),
  );
}

function withGapsFilled(
  name: CollectionName,
  ours: AnyRecord,
  theirs: AnyRecord,
): AnyRecord | undefined {
  const gaps = [...unitsOf(name, theirs)].filter(
    ([unit, value]) =>
      unit !== "deleted" &&
      !isBlank(name, unit, value) &&
      !lastWrite(name, ours, unit),
  );
  if (gaps.length === 0) return undefined;
  const filled = oldestStamps(gaps.flatMap(([unit]) => membersOf(unit)));
  return withStamps(
    name,
    withUnits(ours, gaps),
    new Map([...stampsOf(name, ours), ...filled]),
  );
}

/** Of another team's records, what we lack. It deletes nothing, overwrites nothing and brings no picks. */
export function onlyAdditions(held: HeldRecords, bundle: Bundle): Bundle {
  return mapRecords(bundle, (name, sent) => {
    const read = readRecord(name, sent);
    if (!read) throw new HandoverError("damaged");
    const isPractice = "mode" in read && read.mode === "practice";
    if (read.deleted || isPractice || ownCollections.includes(name))
      return undefined;
    const theirs = sharedPart(name, read);
    const ours = held[name]?.get(theirs.id);
    if (!ours)
      return withStamps(
        name,
        theirs,
        oldestStamps([...stampsOf(name, theirs).keys()]),
      );
    // Two teams can each describe one pit, match or competition. Any other record of theirs that we hold is a repeat.
    const isShared = name === "competitions" || collectionOf(name).naturalKey;
    return isShared && !ours.deleted
      ? withGapsFilled(name, ours, theirs)
      : undefined;
  });
}

/** A record as a backup has it, which has since been changed or deleted. Saving `units` brings it back. */
export type OlderVersion = {
  name: CollectionName;
  record: AnyRecord;
  current: AnyRecord;
  units: Record<string, unknown>;
};

/** Where the records that are held, once a backup has been taken in, still differ from it. Deleted ones come first. */
export function olderVersions(
  held: HeldRecords,
  backup: Bundle,
  findSeason: (id: string) => Season | undefined,
): OlderVersion[] {
  return listRecords(backup)
    .flatMap(({ name, record }) => {
      const current = held[name]?.get(record.id);
      if (!current || record.deleted || current.updatedAt === record.updatedAt)
        return [];
      const units = changedUnits(
        name,
        current,
        record,
        findSeason(record.seasonId),
      );
      // Where the team is now is no part of an old version.
      units.delete("chosenAt");
      return units.size > 0
        ? { name, record, current, units: Object.fromEntries(units) }
        : [];
    })
    .sort((a, b) => Number(b.current.deleted) - Number(a.current.deleted));
}
