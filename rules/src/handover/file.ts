import type { UpgradeContext } from "../upgrade";
import type { About } from "./about";
import { compress, type Bundle, type Handover } from "./bundle";
import { fromSealedText, toSealedText } from "./bytes";
import { HandoverError, handoverLimits } from "./errors";
import { filePieceBytes, framePrefix, framesOf, readFrames } from "./frames";

type Photos = NonNullable<Handover["photos"]>;

const photoPrefix = /^PHOTO:([0-9a-f-]{36}):/;

/** Frames, one a line, and then a line for each photo. */
export function toHandoverFile(
  records: Bundle,
  about?: About,
  photos: Photos = new Map(),
): string {
  const whole = { ...about, photoIds: [...photos.keys()] };
  const text = [
    ...framesOf(compress(records, whole), filePieceBytes),
    ...[...photos].map(([id, bytes]) => `PHOTO:${id}:${toSealedText(bytes)}`),
    "",
  ].join("\n");
  if (text.length > handoverLimits.fileBytes)
    throw new HandoverError("oversized");
  return text;
}

/** All that a file holds. Throws a HandoverError that gives the reason. */
export function readHandoverFile(
  text: string,
  receiver?: UpgradeContext,
  workspaceId?: string,
): Handover {
  if (text.length > handoverLimits.fileBytes)
    throw new HandoverError("oversized");
  // A file that has been through mail or an editor may have other lines around ours.
  const lines = text.split(/[\r\n]+/).map((line) => line.trim());
  const frames = lines.filter((line) => framePrefix.test(line));
  if (frames.length === 0)
    throw new HandoverError(
      text.includes("R\0C\0T\0") ? "encoding" : "foreign",
    );
  const handover = readFrames(frames, workspaceId, receiver);

  const sealed = new Map<string | undefined, string>();
  for (const line of lines) {
    const prefix = photoPrefix.exec(line);
    if (prefix) sealed.set(prefix[1], line.slice(prefix[0].length));
  }
  const photos: Photos = new Map(
    handover.photoIds?.map((id) => [id, fromSealedText(sealed.get(id) ?? "")]),
  );
  return { ...handover, photos };
}

export function fromHandoverFile(
  text: string,
  workspaceId?: string,
  receiver?: UpgradeContext,
): Bundle {
  return readHandoverFile(text, receiver, workspaceId).records;
}
