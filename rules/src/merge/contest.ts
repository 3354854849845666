import {
  collectionOf,
  limits,
  type AnyRecord,
  type CollectionName,
  type Conflict,
} from "../records";
import { bidsOf, type Bid, type Offer } from "./bids";
import { fieldOf, membersOf, readUnit, withUnits } from "./paths";
import { withResultsJoined } from "./results";
import { longAgo, stampOf, stampsOf, type Stamp, type Stamps } from "./stamps";
import { isBlank, isMap } from "./units";
import { sameValue, versionId, type Fields } from "./values";

/** `won` says whether any unit took the write's value. */
export type Contest = { fields: Fields; stamps: Stamps; won: boolean };

/** Of several members only the filled ones are stamped, so that a new record needs no list of times. */
function stampUnit(
  name: CollectionName,
  stamps: Stamps,
  { unit, value, at, by }: Bid,
): void {
  const members = membersOf(unit);
  const filled = members.filter(
    (path) => path !== unit && !isBlank(name, path, (value as Fields)[path]),
  );
  for (const path of members) stamps.delete(path);
  for (const path of filled.length > 0 ? filled : members)
    stamps.set(path, { at, by });
}

export function otherVersion(
  field: string,
  value: unknown,
  { at, by }: Stamp,
): Conflict {
  return {
    id: versionId(field, at, value),
    field,
    value,
    at,
    ...(by && { by }),
  };
}

/** A new record has no rival. A value that its write carries but doesn't name loses to any later copy. */
export function uncontested(offer: Offer): Contest {
  const { name, write, offered } = offer;
  const stamps = stampsOf(name, offered);
  if (!write.copy) {
    stamps.delete("deleted");
    for (const path of stamps.keys()) stamps.set(path, { at: longAgo });
    for (const bid of bidsOf(offer, undefined)) stampUnit(name, stamps, bid);
  }
  return { fields: offered, stamps, won: true };
}

/** Which losing values stay as other versions, and which are known to be unwanted. */
function sortVersions(
  { write, offered }: Offer,
  stored: AnyRecord,
  bids: Bid[],
  losers: Conflict[],
): { conflicts: Conflict[] | null; settled: string[] | null } {
  const carried = write.copy ? offered : undefined;
  // Their old ids are settled for good.
  const reopened = (write.reopen ?? []).map((version) => ({
    ...version,
    id: versionId(version.id, write.updatedAt, version.value),
  }));
  const versions = [
    stored.conflicts,
    carried?.conflicts,
    losers,
    reopened,
  ].flatMap((list) => list ?? []);
  const settled = new Set(
    [stored.settled, carried?.settled, write.dismiss].flatMap(
      (ids) => ids ?? [],
    ),
  );
  // The writer saw this value and chose to replace it, so it is no conflict, now or on a retry.
  const bidByUnit = new Map(bids.map((bid) => [bid.unit, bid]));
  for (const version of versions) {
    const bid = bidByUnit.get(version.field);
    if (
      bid?.saw &&
      version.at < bid.at &&
      sameValue(version.value, bid.saw.value) &&
      !reopened.some(({ id }) => id === version.id)
    )
      settled.add(version.id);
  }
  const open = new Map<string, Conflict>();
  for (const version of versions)
    if (!settled.has(version.id) && !open.has(version.id))
      open.set(version.id, version);
  return {
    conflicts: open.size > 0 ? [...open.values()] : null,
    settled:
      settled.size > 0 ? [...settled].slice(-limits.conflictsPerRecord) : null,
  };
}

/** Later wins, unit by unit; on a tie the stored value stays. A loser that nobody saw is kept. */
export function contest(offer: Offer, stored: AnyRecord): Contest {
  const { name, write, offered } = offer;
  const quiet = ["deleted", ...(collectionOf(name).quiet ?? [])];
  const stamps = stampsOf(name, stored);
  const bids = bidsOf(offer, stored);
  const winners: [string, unknown][] = [];
  const losers: Conflict[] = [];

  for (const bid of bids) {
    const { unit } = bid;
    const [value, stamp] = [readUnit(stored, unit), stampOf(stamps, unit)];
    const wins = !stamp || bid.at > stamp.at;
    const loser = wins ? stamp && { ...stamp, value } : bid;
    if (
      loser &&
      !quiet.includes(fieldOf(unit)) &&
      !isBlank(name, unit, loser.value) &&
      !sameValue(value, bid.value)
    )
      losers.push(otherVersion(unit, loser.value, loser));
    if (!wins) continue;
    winners.push([unit, bid.value]);
    stampUnit(name, stamps, bid);
  }

  for (const [path, stamp] of write.copy ? stampsOf(name, offered) : [])
    if (isMap(name, path) && stamp.at > (stamps.get(path)?.at ?? ""))
      stamps.set(path, stamp);

  const fields = {
    ...withUnits(stored, winners),
    ...sortVersions(offer, stored, bids, losers),
  };
  return {
    fields: name === "matches" ? withResultsJoined(fields, stamps) : fields,
    stamps,
    won: winners.length > 0,
  };
}
