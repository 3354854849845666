import { collectionOf, type AnyRecord, type CollectionName } from "../records";
import type { Season } from "../season";
import type { Offer } from "./bids";
import { fieldOf } from "./paths";
import { Refused, valid } from "./refusal";
import { seasonRules } from "./seasonRules";
import { isWritten } from "./units";
import {
  firstDropped,
  holdsData,
  parseKeepingUnknown,
  storedFieldsOf,
} from "./unknown";
import { isFields, onlyFields, type Fields } from "./values";
import type { Write } from "./writeSchema";

export type WriteContext = {
  id: string;
  workspaceId: string;
  userId: string;
  /** The season of a new record that names none. */
  seasonId: string;
  findSeason(id: string): Season | undefined;
  /** The write fitted its season when it was queued, so a correction since must not hide it. */
  queued?: boolean;
  /** Set on a phone, which keeps the fields and options of a newer release. */
  keepUnknown?: boolean;
};

/** Null clears a field or a map's key, and is stored as absence. */
function withoutNulls(
  value: unknown,
  depthOf: (key: string) => number,
): unknown {
  if (!isFields(value)) return value;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, child]) => child != null)
      .map(([key, child]) => {
        const depth = depthOf(key);
        return [key, depth > 0 ? withoutNulls(child, () => depth - 1) : child];
      }),
  );
}

export function parseRecord(
  name: CollectionName,
  fields: Fields,
  keepUnknown = false,
): AnyRecord {
  const { schema, maps } = collectionOf(name);
  const data = withoutNulls(fields, (field) => maps?.[field] ?? 0);
  return valid(
    keepUnknown ? parseKeepingUnknown(schema, data) : schema.safeParse(data),
  );
}

/** The envelope as the server decides it. Only a copy brings its own history. */
function envelopeFor(
  stored: AnyRecord | undefined,
  write: Write,
  { id, workspaceId, userId, seasonId }: WriteContext,
): Fields {
  return {
    id,
    workspaceId,
    seasonId: stored?.seasonId ?? write.seasonId ?? seasonId,
    createdAt: stored?.createdAt ?? write.createdAt ?? write.updatedAt,
    createdBy: stored?.createdBy ?? write.createdBy ?? userId,
    updatedBy: (write.copy && write.updatedBy) || userId,
    syncedAt: stored?.syncedAt,
    ...(!write.copy && {
      fieldTimes: null,
      fieldAuthors: null,
      conflicts: null,
      settled: null,
      erased: null,
    }),
  };
}

function checkNothingRetired(name: CollectionName, write: Write): void {
  const { retired = {} } = collectionOf(name);
  for (const [field, advice] of Object.entries(retired))
    if (write.base ? field in write.base : holdsData(write[field]))
      throw new Refused("update_needed", `${field}: ${advice}`, 426);
}

/** A write is kept whole or not at all. Only a whole-record write may carry fields of its sender's own. */
function checkNothingDropped(
  name: CollectionName,
  write: Write,
  offered: AnyRecord,
): void {
  const { base, copy } = write;
  const meant = Object.keys(copy ? write : (base ?? {}))
    .map(fieldOf)
    .filter((field) => isWritten(name, field));
  const dropped = firstDropped(onlyFields(write, meant), offered);
  if (dropped)
    throw new Refused(
      "update_needed",
      `${dropped.join(".").slice(0, 200)}: this server has no such field. If the app sent it, update the server.`,
      426,
    );
}

function checkSeasonRules(
  name: CollectionName,
  stored: AnyRecord | undefined,
  offered: AnyRecord,
  season: Season,
): void {
  const rules = seasonRules[name];
  if (!rules) return;
  // A season's correction must not lock the records that were saved before it.
  const known = new Set(stored && rules.problems(stored, season));
  const problems = rules
    .problems(offered, season)
    .filter((problem) => !known.has(problem));
  if (problems.length > 0)
    throw new Refused("invalid", problems.slice(0, 5).join(" "));
}

/** Checks a write by itself, since its losing values are kept and can be restored. Throws `Refused`. */
export function offerOf(
  name: CollectionName,
  stored: AnyRecord | undefined,
  write: Write,
  context: WriteContext,
): Offer & { season: Season } {
  if (write.id && write.id !== context.id)
    throw new Refused("invalid", "id: it differs from the id in the address.");
  const fields = {
    ...(write.copy ? {} : stored),
    ...storedFieldsOf(name, write),
    ...envelopeFor(stored, write, context),
  };
  const offered = parseRecord(name, fields, context.keepUnknown);
  checkNothingRetired(name, write);
  if (!context.keepUnknown) checkNothingDropped(name, write, offered);
  const season = context.findSeason(offered.seasonId);
  if (!season)
    throw new Refused(
      "unknown_season",
      `seasonId: there is no season "${offered.seasonId}".`,
    );
  if (!context.queued) checkSeasonRules(name, stored, offered, season);
  return { name, write, offered, season };
}
