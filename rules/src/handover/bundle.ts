import { deflateSync, Inflate } from "fflate";
import { isFields } from "../merge/values";
import type { AnyRecord, CollectionName, Records } from "../records";
import {
  upgradeRecords,
  type OldCompetition,
  type UpgradeContext,
} from "../upgrade";
import { readAbout, type About } from "./about";
import { ByteReader, pushVarint } from "./bytes";
import { HandoverError, handoverLimits } from "./errors";
import { pack } from "./pack";
import { unpack } from "./unpack";
import { vocabularyOf } from "./vocabulary";

/** Records by collection. They travel exactly as given; whoever stores them checks their fields. */
export type Bundle = { [Name in CollectionName]?: Records[Name][] };

/** All that a set of codes or a file holds. Only a file has photos. */
export type Handover = About & {
  records: Bundle;
  photos?: ReadonlyMap<string, Uint8Array<ArrayBuffer>>;
};

export function listRecords(
  bundle: Bundle,
): { name: CollectionName; record: AnyRecord }[] {
  return Object.entries(bundle).flatMap(([name, list]) =>
    list.map((record) => ({ name: name as CollectionName, record })),
  );
}

export function recordCount(bundle: Bundle): number {
  return Object.values(bundle).reduce(
    (sum, records) => sum + records.length,
    0,
  );
}

export function compress(bundle: Bundle, about?: About): number[] {
  // No collection's name has a capital.
  const packed = pack({ ...bundle, About: about });
  const size: number[] = [];
  pushVarint(size, packed.length);
  const deflated = [...size, ...deflateSync(packed, { level: 9 })];
  // Deflate makes a single entry longer. A size of 0 says that it was left out.
  return deflated.length <= packed.length ? deflated : [0, ...packed];
}

/** Inflates a little at a time, and stops as soon as the data outgrows the size it stated. */
function inflate(bytes: Uint8Array): Uint8Array {
  const reader = new ByteReader(bytes);
  const size = reader.varint();
  if (size === 0) return bytes.subarray(reader.position);
  if (size > handoverLimits.unpackedBytes) throw new HandoverError("oversized");
  const packed = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((chunk) => {
    packed.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = reader.position; at < bytes.length; at += 4096)
      stream.push(bytes.subarray(at, at + 4096), at + 4096 >= bytes.length);
  } catch {
    throw new HandoverError("damaged");
  }
  if (filled !== size) throw new HandoverError("damaged");
  return packed;
}

/** A collection that only a newer release knows is passed on like any other. */
export function expand(
  bytes: Uint8Array,
  version: number,
  workspaceId?: string,
): Handover {
  const data = unpack(inflate(bytes), vocabularyOf(version));
  if (!isFields(data)) throw new HandoverError("damaged");
  const { About: about, ...lists } = data;
  for (const [name, records] of Object.entries(lists)) {
    if (
      !/^[a-z][a-z-]{0,39}$/.test(name) ||
      name in {} ||
      !Array.isArray(records) ||
      !records.every(isFields)
    )
      throw new HandoverError("damaged");
    if (
      workspaceId &&
      records.some((record) => record.workspaceId !== workspaceId)
    )
      throw new HandoverError("workspace");
  }
  return { ...readAbout(about), records: lists };
}

/** The records of an RCT1 hand-over as today's. */
export function upgradeBundle(old: Bundle, receiver: UpgradeContext): Bundle {
  const bundle: Record<string, AnyRecord[]> = {};
  const sent = (old.competitions ?? []).map((one) => [one.id, one] as const);
  // Marks belong to the competition that the sender was at, if the hand-over says which that was.
  const known = [...receiver.competitions].map(
    ([id, one]) =>
      [id, sent.length > 0 ? { ...one, chosenAt: undefined } : one] as const,
  );
  const context = {
    ...receiver,
    competitions: new Map<string, OldCompetition>([...known, ...sent]),
  };
  try {
    for (const { name, record } of upgradeRecords(listRecords(old), context))
      (bundle[name] ??= []).push(record);
  } catch {
    // Nothing has checked these records yet, so they may have any shape.
    throw new HandoverError("damaged");
  }
  return bundle;
}
