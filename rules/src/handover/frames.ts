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
  repeat,
  toBase45,
} from "./bytes";
import { HandoverError, handoverLimits } from "./errors";
import { pieceAt, spareCount } from "./spares";

const version = 2;
export const framePrefix = /^RCT([1-9]\d{0,3}):/;
/** With its header, a frame of this many bytes fills a version 17 code at level M. */
const qrPieceBytes = 473;
export const filePieceBytes = 32_000;

type Frame = {
  version: number;
  /** The checksum of all the plain pieces, as its bytes with commas between. */
  set: string;
  index: number;
  total: number;
  /** Only a spare has it: how many bytes the last plain piece is shorter than the others. */
  shortfall?: number;
  piece: Uint8Array;
};

function writeFrame({
  set,
  index,
  total,
  shortfall,
  piece,
}: Omit<Frame, "version">): string {
  const head: number[] = [];
  pushVarint(head, total);
  if (total > 1) {
    pushVarint(head, index);
    head.push(...set.split(",").map(Number));
  }
  if (shortfall !== undefined) head.push(shortfall);
  const body = [...head, ...piece];
  return `RCT${version}:${toBase45(checksum(body).concat(body))}`;
}

export function framesOf(
  bytes: readonly number[],
  pieceBytes = qrPieceBytes,
): string[] {
  const total = Math.ceil(bytes.length / pieceBytes);
  if (total > handoverLimits.frames) throw new HandoverError("oversized");
  const size = Math.ceil(bytes.length / total);
  const set = checksum(bytes).join();
  return Array.from({ length: total }, (_, index) => {
    const piece = new Uint8Array(bytes.slice(index * size, (index + 1) * size));
    return writeFrame({ set, index, total, piece });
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
  if (index >= total + spareCount(total)) throw new HandoverError("damaged");
  const set = total > 1 ? repeat(4, () => reader.byte()) : undefined;
  const shortfall = index >= total ? reader.byte() : undefined;
  const piece = body.subarray(reader.position);
  if (index >= total && piece.length > qrPieceBytes)
    throw new HandoverError("damaged");
  return {
    version: Number(prefix[1]),
    set: (set ?? checksum(piece)).join(),
    index,
    total,
    shortfall,
    piece,
  };
}

function piecesByIndex(frames: readonly Frame[]): Map<number, Uint8Array> {
  return new Map(frames.map(({ index, piece }) => [index, piece]));
}

/** The plain pieces in order. Spares make up for those that are missing. */
function plainPieces(frames: readonly Frame[], total: number): Uint8Array[] {
  const pieces = piecesByIndex(frames);
  if (pieces.size < total) throw new HandoverError("incomplete");
  const known = new Map([...pieces].slice(0, total));
  const { piece: spare = [], shortfall = 0 } =
    frames.find(({ index }) => index >= total) ?? {};
  const lengthOf = (index: number): number =>
    Math.max(0, spare.length - (index === total - 1 ? shortfall : 0));
  return Array.from(
    { length: total },
    (_, index) => pieces.get(index) ?? pieceAt(index, known, lengthOf(index)),
  );
}

function assemble(
  frames: readonly Frame[],
  workspaceId?: string,
  receiver?: UpgradeContext,
): Handover {
  const [first] = frames;
  if (!first) throw new HandoverError("incomplete");
  if (
    frames.some(({ set, total }) => set !== first.set || total !== first.total)
  )
    throw new HandoverError("mixed");
  const ordered = plainPieces(frames, first.total);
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
 * The codes of `toQrFrames`, and then spares that each stand in for any one of them. A camera that
 * misses a code then waits for one more, and not for the loop to come round.
 */
export function withSpareFrames(texts: readonly string[]): string[] {
  const frames = texts.map(readFrame);
  const [first, last] = [frames[0], frames[frames.length - 1]];
  if (!first || !last) return [];
  const {
    set,
    total,
    piece: { length },
  } = first;
  const shortfall = length - last.piece.length;
  const known = piecesByIndex(frames);
  const spares = Array.from({ length: spareCount(total) }, (_, place) => {
    const index = total + place;
    const piece = pieceAt(index, known, length);
    return writeFrame({ set, index, total, shortfall, piece });
  });
  return [...texts, ...spares];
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

/** `seen` has a flag for each frame of the hand-over in view, and a spare sets one too. `open` comes with the last one, and may refuse. */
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
    let spares = [...frames.keys()].filter(
      (index) => index >= frame.total,
    ).length;
    const seen = Array.from(
      { length: frame.total },
      (_, index) => frames.has(index) || spares-- > 0,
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
