import {
  byteLength,
  collectionOf,
  limits,
  type AnyRecord,
  type CollectionName,
  type Records,
} from "../records";
import type { Season } from "../season";
import type { Offer } from "./bids";
import { contest, uncontested } from "./contest";
import { itemIdBytes } from "./items";
import { mergeLists } from "./lists";
import { offerOf, parseRecord, type WriteContext } from "./offer";
import { readUnit } from "./paths";
import { Refused, type Refusal } from "./refusal";
import { seasonRules } from "./seasonRules";
import { withStamps } from "./stamps";
import { pathsOf } from "./units";
import { readRecord, storedFieldsOf } from "./unknown";
import { sameValue, type Fields } from "./values";
import { withoutSyncedAt } from "./write";
import { readWrite, tooManyKeys } from "./writeSchema";

export type WriteResult<R> =
  /** `won` is a 200 and `lost` a 409. A loser can still change the record, by adding a conflict. */
  | { outcome: "won" | "lost"; record: R; changed: boolean }
  /** The record's natural key gives it another id. */
  | { outcome: "wrongId"; naturalId: string; record: R }
  | Refusal;

type Merged = { record: AnyRecord; won: boolean };

function create(offer: Offer): Merged {
  const { stamps } = uncontested(offer);
  const record = { ...offer.offered, ...mergeLists(offer, undefined).fields };
  return { record: withStamps(offer.name, record, stamps), won: true };
}

function merge(offer: Offer, stored: AnyRecord, keepUnknown?: boolean): Merged {
  const { name, write, offered } = offer;
  const units = contest(offer, stored);
  const lists = mergeLists(offer, stored);
  const won = units.won || lists.changed;
  const { updatedAt, updatedBy } =
    won && offered.updatedAt > stored.updatedAt ? offered : stored;
  const fields = { ...units.fields, ...lists.fields, updatedAt, updatedBy };
  const record = parseRecord(name, fields, keepUnknown);
  const decided =
    (write.dismiss ?? write.reopen) !== undefined &&
    !sameValue(record.conflicts, stored.conflicts);
  return {
    record: withStamps(name, record, units.stamps),
    won: won || decided,
  };
}

function withTotals(
  name: CollectionName,
  record: AnyRecord,
  season: Season,
): AnyRecord {
  return {
    ...record,
    ...seasonRules[name]?.derive(record, season),
  } as AnyRecord;
}

/** Each unit may come to need a key in `fieldTimes`. Merging far more of them would also be slow. */
function checkUnitCount({ length }: readonly string[]): void {
  if (length > limits.keysPerObject)
    throw new Refused("too_large", `fieldTimes: ${tooManyKeys}`, 413);
}

/** A record past these limits could not be stored on a phone, or sent on as a copy. */
function checkSize(name: CollectionName, record: AnyRecord): void {
  checkUnitCount(Object.keys(record.fieldTimes ?? {}));
  // The ids that items are given don't count, or they would lock a plan that 1.0.0 stored near the limit.
  const items = (collectionOf(name).lists ?? []).flatMap((field) =>
    readUnit(record, field),
  );
  const bytes = byteLength(JSON.stringify(record)) - items.length * itemIdBytes;
  if (bytes > limits.recordBytes)
    throw new Refused(
      "too_large",
      `A record holds at most ${limits.recordBytes / 1e6} MB, its other versions included.`,
      413,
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
  try {
    const offer = offerOf(name, stored, readWrite(body), context);
    checkUnitCount(pathsOf(name, offer.offered));
    const merged = stored
      ? merge(offer, stored, context.keepUnknown)
      : create(offer);
    const record = withTotals(
      name,
      merged.record,
      offer.season,
    ) as Records[Name];
    const naturalId = collectionOf(name).naturalKey?.id(offer.offered);
    if (naturalId && naturalId !== context.id)
      return { outcome: "wrongId", naturalId, record };
    checkSize(name, record);
    return {
      outcome: merged.won ? "won" : "lost",
      record,
      changed: !sameValue(record, stored),
    };
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    const { status, code, message } = error;
    return { outcome: "refused", status, code, message };
  }
}

/** No fewer bytes than `value` takes as JSON. Infinite if it nests deeper than `depth`, or an object has too many keys. */
function mostBytes(value: unknown, depth: number): number {
  // An escaped character takes six bytes, and a number up to 25.
  if (typeof value === "string") return 6 * value.length + 2;
  if (typeof value !== "object" || value === null) return 25;
  if (depth === 0) return Infinity;
  let [bytes, keys] = [2, 0];
  if (Array.isArray(value))
    for (const item of value) bytes += mostBytes(item, depth - 1) + 1;
  else
    for (const key in value) {
      if (++keys > limits.keysPerObject) return Infinity;
      bytes +=
        6 * key.length + 4 + mostBytes((value as Fields)[key], depth - 1);
    }
  return bytes;
}

/**
 * A whole record from elsewhere, as it is stored where there is none to merge it with. It makes the
 * checks of `applyWrite` more quickly, and gives nothing for a record that needs that function.
 */
export function checkWholeRecord(
  name: CollectionName,
  sent: AnyRecord,
  context: Pick<WriteContext, "workspaceId" | "findSeason" | "queued">,
): AnyRecord | undefined {
  const { lists, retired, naturalKey } = collectionOf(name);
  if (lists || retired) return undefined;
  // Half the limit leaves room for what the schema and the season fill in.
  if (mostBytes(sent, limits.nesting) > limits.recordBytes / 2)
    return undefined;
  const record = readRecord(name, storedFieldsOf(name, withoutSyncedAt(sent)));
  const season = record && context.findSeason(record.seasonId);
  const fits =
    season &&
    record.id === sent.id &&
    record.workspaceId === context.workspaceId &&
    (!naturalKey || naturalKey.id(record) === record.id) &&
    (context.queued || !seasonRules[name]?.problems(record, season).length);
  return fits ? withTotals(name, record, season) : undefined;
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
