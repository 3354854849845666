import { z } from "zod";
import {
  byteLength,
  collections,
  hasMoreKeysThan,
  limits,
  nestsDeeperThan,
  recordSchemas,
  type AnyRecord,
  type Collection,
  type CollectionName,
  type Records,
} from "../records";
import type { Season } from "../season";
import { bidsOf, contest } from "./contest";
import { timesOf } from "./units";
import { isFields, sameValue, type Fields } from "./values";
import { writeSchema, type Write } from "./write";

export type WriteContext = {
  id: string;
  workspaceId: string;
  userId: string;
  /** The season of a new record that names none. */
  seasonId: string;
  findSeason(id: string): Season | undefined;
  /** The write fitted its season when it was queued, so a correction since must not hide it. */
  queued?: boolean;
};

export type Refusal = {
  outcome: "refused";
  status: 413 | 422;
  code: string;
  message: string;
};
export type WriteResult<R> =
  /** `won` is a 200 and `lost` a 409. A loser can still change the record, by adding a conflict. */
  | { outcome: "won" | "lost"; record: R; changed: boolean }
  /** The record's natural key gives it another id. */
  | { outcome: "wrongId"; naturalId: string; record: R }
  | Refusal;

/** Older than any real edit: the time of a value whose own time is unknown. */
const longAgo = new Date(0).toISOString();

const tooManyKeys = `An object holds at most ${limits.keysPerObject} keys.`;

function describeIssue(issue: z.core.$ZodIssue): string {
  const { message } =
    (issue.code === "invalid_key" && issue.issues[0]) || issue;
  const sentence = message.endsWith(".") ? message : `${message}.`;
  return issue.path.length > 0
    ? `${issue.path.join(".")}: ${sentence}`
    : sentence;
}

export function describeIssues(error: z.ZodError): string {
  return error.issues.slice(0, 5).map(describeIssue).join(" ").slice(0, 1000);
}

function refuse(
  code: string,
  message: string,
  status: Refusal["status"] = 422,
): Refusal {
  return { outcome: "refused", status, code, message };
}

/** Null clears a field, and so does an empty list of conflicts: both are stored as absence. */
function withoutNulls(name: CollectionName, fields: Fields): Fields {
  const kept = (from: Fields): Fields =>
    Object.fromEntries(
      Object.entries(from).filter(([, value]) => value != null),
    );
  const { byKey } = collections[name];
  const map = byKey && fields[byKey];
  return kept(
    byKey && isFields(map) ? { ...fields, [byKey]: kept(map) } : fields,
  );
}

/**
 * Applies one PUT to the stored record. The server, the fake API and the app's view of its own
 * queue all call this, so they can't disagree.
 */
export function applyWrite<Name extends CollectionName>(
  name: Name,
  stored: Records[Name] | undefined,
  body: unknown,
  context: WriteContext,
): WriteResult<Records[Name]> {
  if (nestsDeeperThan(body, limits.nesting))
    return refuse("too_deep", `Data may nest ${limits.nesting} levels deep.`);
  if (hasMoreKeysThan(body, limits.keysPerObject))
    return refuse("too_large", tooManyKeys, 413);
  const parsedWrite = writeSchema.safeParse(body);
  if (!parsedWrite.success)
    return refuse("invalid", describeIssues(parsedWrite.error));
  const sent = parsedWrite.data;
  if (sent.id && sent.id !== context.id)
    return refuse("invalid", "id: it differs from the id in the address.");

  const schema: z.ZodType<AnyRecord> = recordSchemas[name];
  const collection = collections[name] as Collection<AnyRecord>;
  const origin = {
    id: context.id,
    workspaceId: context.workspaceId,
    seasonId: stored?.seasonId ?? sent.seasonId ?? context.seasonId,
    createdAt: stored?.createdAt ?? sent.createdAt ?? sent.updatedAt,
    createdBy: stored?.createdBy ?? sent.createdBy ?? context.userId,
    syncedAt: stored?.syncedAt,
  };
  const writer = {
    updatedAt: sent.updatedAt,
    updatedBy: (sent.copy && sent.updatedBy) || context.userId,
  };
  const history = sent.copy
    ? {}
    : { fieldTimes: null, conflicts: null, settled: null };

  // What was sent must be valid by itself, since its losing values are kept and can be restored.
  const offered = schema.safeParse(
    withoutNulls(name, {
      ...(sent.copy ? {} : stored),
      ...sent,
      ...origin,
      ...writer,
      ...history,
    }),
  );
  if (!offered.success) return refuse("invalid", describeIssues(offered.error));
  const season = context.findSeason(origin.seasonId);
  if (!season)
    return refuse(
      "unknown_season",
      `seasonId: there is no season "${origin.seasonId}".`,
    );
  // A season's correction must not lock the records that were saved before it.
  const known = new Set(stored && collection.problems?.(stored, season));
  const problems =
    collection
      .problems?.(offered.data, season)
      .filter((problem) => !known.has(problem)) ?? [];
  if (problems.length > 0 && !context.queued)
    return refuse("invalid", problems.slice(0, 5).join(" "));

  const write = normalised(sent, offered.data, collection);
  const bids = bidsOf(name, stored, write);
  let merged: Fields;
  let times: Map<string, string>;
  let won = true;
  if (stored) {
    const result = contest(name, stored, write, bids);
    const { conflicts, settled } = result;
    times = result.times;
    won =
      result.won ||
      !!stored.conflicts?.some(({ id }) => write.dismiss?.includes(id));
    merged = {
      ...result.fields,
      ...(result.won && sent.updatedAt > stored.updatedAt ? writer : {}),
      conflicts: conflicts.length > 0 ? conflicts : null,
      settled: settled.length > 0 ? settled : null,
    };
  } else {
    const unbid = write.copy
      ? []
      : [...timesOf(name, offered.data).keys()].filter(
          (unit) => unit !== "deleted",
        );
    times = new Map([
      ...unbid.map((unit) => [unit, longAgo] as const),
      ...bids.map(({ unit, at }) => [unit, at] as const),
    ]);
    merged = offered.data;
  }

  // The record could not be sent on as a copy.
  if (times.size > limits.keysPerObject)
    return refuse("too_large", `fieldTimes: ${tooManyKeys}`, 413);
  const parsed = stored
    ? schema.safeParse(withoutNulls(name, merged))
    : offered;
  if (!parsed.success) return refuse("invalid", describeIssues(parsed.error));
  const { fieldTimes: _, ...untimed } = parsed.data;
  const fieldTimes = Object.fromEntries(times);
  const implied = sameValue(
    fieldTimes,
    Object.fromEntries(timesOf(name, untimed)),
  );
  const record = {
    ...untimed,
    ...collection.derive?.(untimed, season),
    ...(implied ? {} : { fieldTimes }),
  } as Records[Name];

  const naturalId = collection.naturalId?.(offered.data);
  if (naturalId && naturalId !== context.id)
    return { outcome: "wrongId", naturalId, record };
  if (byteLength(JSON.stringify(record)) > limits.recordBytes) {
    return refuse(
      "too_large",
      `A record holds at most ${limits.recordBytes / 1e6} MB, its other versions included.`,
      413,
    );
  }
  return {
    outcome: won ? "won" : "lost",
    record,
    changed: !sameValue(record, stored),
  };
}

/** The write with each field it mentions as the schema reads it, so that equal values compare equal. */
function normalised(
  sent: Write,
  offered: Fields,
  { fields, together = [] }: Collection<AnyRecord>,
): Write {
  const mentioned = (field: string): boolean =>
    sent.copy === true ||
    sent[field] !== undefined ||
    (together.includes(field) && together.some((other) => other in sent));
  const entries = ["deleted", ...Object.keys(fields)]
    .filter(mentioned)
    .map((field) => [field, offered[field] ?? null]);
  return { ...sent, ...Object.fromEntries(entries) };
}

/** Whether a write claims a time that no wrong clock explains, and would win for ever. */
export function isTooFarAhead(
  record: Pick<AnyRecord, "updatedAt" | "fieldTimes">,
  now: number,
): boolean {
  return (
    Date.parse(record.updatedAt) >
      now + limits.yearsAhead * 365.25 * 86_400_000 ||
    Object.values(record.fieldTimes ?? {}).some((at) => at > record.updatedAt)
  );
}
