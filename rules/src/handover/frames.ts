import type { UpgradeContext } from "../upgrade";
import type { About } from "./about";
import {
  compress,
  expand,
  upgradeBundle,
  type Bundle,
  type Handover,
} from "./bundle";
import {
  afterChecksum,
  ByteReader,
  checksum,
  fromBase45,
  pushVarint,
  toBase45,
} from "./bytes";
import { HandoverError, handoverLimits } from "./errors";

const version = 2;
export const framePrefix = /^RCT([1-9]\d{0,3}):/;
/** With its header, a frame of this many bytes fills a version 17 code at level M. */
const qrPieceBytes = 474;
export const filePieceBytes = 32_000;

type Frame = {
  version: number;
  set: string;
  index: number;
  total: number;
  piece: Uint8Array;
};

export function framesOf(
  bytes: readonly number[],
  pieceBytes = qrPieceBytes,
): string[] {
  const total = Math.ceil(bytes.length / pieceBytes);
  if (total > handoverLimits.frames) throw new HandoverError("oversized");
  const size = Math.ceil(bytes.length / total);
  const set = checksum(bytes);
  return Array.from({ length: total }, (_, index) => {
    const head: number[] = [];
    pushVarint(head, total);
    if (total > 1) {
      pushVarint(head, index);
      head.push(...set);
    }
    const body = head.concat(bytes.slice(index * size, (index + 1) * size));
    return `RCT${version}:${toBase45(checksum(body).concat(body))}`;
  });
}

function readFrame(text: string): Frame {
  const prefix = framePrefix.exec(text);
  if (!prefix) throw new HandoverError("foreign");
  if (Number(prefix[1]) > version) throw new HandoverError("newer");
  if (text.length > 2 * filePieceBytes) throw new HandoverError("oversized");
  const body = afterChecksum(fromBase45(text.slice(prefix[0].length)));
  const reader = new ByteReader(body);
  const total = reader.varint();
  if (total > handoverLimits.frames) throw new HandoverError("oversized");
  const index = total > 1 ? reader.varint() : 0;
  if (index >= total) throw new HandoverError("damaged");
  const piece = body.subarray(reader.position + (total > 1 ? 4 : 0));
  const set =
    total > 1
      ? body.subarray(reader.position, reader.position + 4)
      : checksum(piece);
  return { version: Number(prefix[1]), set: set.join(), index, total, piece };
}

function assemble(
  frames: readonly Frame[],
  workspaceId?: string,
  receiver?: UpgradeContext,
): Handover {
  const [first] = frames;
  if (frames.some(({ set }) => set !== first?.set))
    throw new HandoverError("mixed");
  const pieces = new Map(frames.map(({ index, piece }) => [index, piece]));
  if (pieces.size !== first?.total) throw new HandoverError("incomplete");
  const ordered = [...pieces]
    .sort(([a], [b]) => a - b)
    .map(([, piece]) => piece);
  const bytes = new Uint8Array(
    ordered.reduce((sum, { length }) => sum + length, 0),
  );
  let filled = 0;
  for (const piece of ordered) {
    bytes.set(piece, filled);
    filled += piece.length;
  }
  if (checksum(bytes).join() !== first.set) throw new HandoverError("damaged");
  const handover = expand(bytes, first.version, workspaceId);
  return first.version === 1 && receiver
    ? { records: upgradeBundle(handover.records, receiver) }
    : handover;
}

export function readFrames(
  frames: readonly string[],
  workspaceId?: string,
  receiver?: UpgradeContext,
): Handover {
  return assemble(frames.map(readFrame), workspaceId, receiver);
}

export function toQrFrames(bundle: Bundle, about?: About): string[] {
  return framesOf(compress(bundle, about));
}

/**
 * Takes frames in any order, repeats included. Throws a HandoverError that gives the reason.
 * With a `receiver`, the records of an older release come out as today's.
 */
export function fromQrFrames(
  frames: readonly string[],
  workspaceId?: string,
  receiver?: UpgradeContext,
): Bundle {
  return readFrames(frames, workspaceId, receiver).records;
}

/** `seen` has a flag for each frame of the hand-over in view. `open` comes with the last one, and may refuse. */
export type FrameProgress = {
  seen: boolean[];
  open?(receiver?: UpgradeContext): Handover;
};

/**
 * Collects codes as a camera sees them. A glimpse of a neighbour's screen loses no progress, since
 * the last few hand-overs are collected side by side.
 */
export function createFrameReader(): (text: string) => FrameProgress {
  const sets = new Map<string, Map<number, Frame>>();
  return (text) => {
    const frame = readFrame(text);
    const frames = (sets.get(frame.set) ?? new Map<number, Frame>()).set(
      frame.index,
      frame,
    );
    sets.delete(frame.set);
    const seen = Array.from({ length: frame.total }, (_, index) =>
      frames.has(index),
    );
    if (frames.size >= frame.total)
      return {
        seen,
        open: (receiver) => assemble([...frames.values()], undefined, receiver),
      };
    sets.set(frame.set, frames);
    for (const stale of [...sets.keys()].slice(0, -8)) sets.delete(stale);
    return { seen };
  };
}
