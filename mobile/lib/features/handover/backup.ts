import {
  handoverLimits,
  readHandoverFile,
  selectRecords,
  senderOf,
  toHandoverFile,
  type Bundle,
} from "@toolbox/rules/handover";
import { photosOf } from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import { lightFormat } from "date-fns/lightFormat";
import { downloadPhoto } from "../../api/photos";
import { shareFile } from "../../device/files";
import { photoFiles } from "../../device/photoStore";
import { pickText } from "../../device/pickText";
import { dropUnusedPhotos } from "../../workspace/engines";
import { lastCopyStore } from "../../workspace/lastCopy";
import type { Session } from "../../workspace/session";
import { seasonsOf } from "./outgoing";
import type { ReadHandover } from "./useIntake";

type Photos = Map<string, Uint8Array<ArrayBuffer>>;

/** The records' photos, newest first while a file has room. Those that only the server has are fetched. */
async function gatherPhotos(
  { engine }: Session,
  records: Bundle,
): Promise<{ photos: Photos; leftOut: number }> {
  const ids = new Set(
    (records["team-scouts"] ?? []).flatMap(photosOf).reverse(),
  );
  const held = new Set(await photoFiles.list());
  const photos: Photos = new Map();
  let room: number = handoverLimits.photoBytes;
  for (const id of ids) {
    if (!held.has(id) && engine.store.getState().reachable)
      await downloadPhoto(id).catch(() => undefined);
    const bytes = await photoFiles.read(id);
    if (!bytes || bytes.length > room) continue;
    photos.set(id, bytes);
    room -= bytes.length;
  }
  return { photos, leftOut: ids.size - photos.size };
}

/** Offers the whole workspace as a file. Resolves to a sentence if any photo is not in it. */
export async function saveBackup(
  session: Session,
): Promise<string | undefined> {
  const { engine, workspace } = session;
  const records = selectRecords(engine.store.getState().records, () => true);
  const { photos, leftOut } = await gatherPhotos(session, records);
  const about = {
    sender: senderOf(workspace),
    seasons: seasonsOf(workspace, records),
  };
  const team = workspace.teamNumber
    ? `team-${workspace.teamNumber}`
    : "toolbox";
  const shared = await shareFile(
    `${team}-backup-${lightFormat(new Date(), "yyyy-MM-dd")}.txt`,
    "text/plain",
    toHandoverFile(records, about, photos),
  );
  if (!shared) return undefined;
  await lastCopyStore(session).update({
    backedUpAt: Date.now(),
    backupDueAt: undefined,
  });
  // With no server, no sync clears away the photos that were replaced.
  void dropUnusedPhotos(5000);
  return leftOut > 0
    ? `The file lacks ${counted(leftOut, "photo")} that this phone doesn’t have or that didn’t fit.`
    : undefined;
}

/** Nothing if the user chooses no file. */
export async function pickBackup(): Promise<ReadHandover | undefined> {
  const text = await pickText(handoverLimits.fileBytes);
  return text === undefined
    ? undefined
    : (receiver) => readHandoverFile(text, receiver);
}
