import {
  checkArrival,
  intoWorkspace,
  listRecords,
  onlyAdditions,
  type Arrival,
  type Bundle,
  type Handover,
} from "@toolbox/rules/handover";
import { photosOf } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { photoFiles } from "../device/photoStore";
import { usePhone } from "../storage/phone";
import { findSeason, serverSeasons } from "../storage/seasons";
import type { Received, ReceiveOptions } from "../sync/types";
import type { Session } from "./session";

type Target = Pick<Session, "engine" | "workspace" | "linked">;
type Options = Pick<ReceiveOptions, "photoIds" | "onProgress"> & {
  /** For another team's records. */
  onlyAdd?: boolean;
};
export type Imported = Pick<Arrival, "question"> & {
  counts: Received;
  /** What was taken in, as records of this workspace. */
  records: Bundle;
};

/** The seasons that the phone has to keep for these records. Throws if one is nowhere to be had. */
function seasonsToKeep(
  { linked, workspace }: Target,
  { records, seasons }: Handover,
): Season[] {
  const ids = new Set(
    listRecords(records).map(({ record }) => record.seasonId),
  );
  if (!linked) ids.add(workspace.seasonId);
  return [...ids].flatMap((id) => {
    const isIt = (season: Season): boolean => season.id === id;
    if (linked ? serverSeasons().some(isIt) : findSeason(id)) return [];
    const sent = seasons?.find(isIt) ?? findSeason(id);
    if (sent && !linked) return sent;
    const lacking = `These records are of the season ${sent?.name ?? String(id).slice(0, 60)}`;
    throw new Error(
      linked
        ? `${lacking}, which your server lacks. Ask whoever runs it to add that season.`
        : `${lacking}, which this phone lacks. Ask for the whole competition or a backup, which bring it along.`,
    );
  });
}

/**
 * The one way in for codes, backups, and a workspace that is being connected. It stores all of the
 * records or none, and doing it again changes nothing.
 */
export async function importInto(
  target: Target,
  handover: Handover,
  { onlyAdd, photoIds, onProgress }: Options = {},
): Promise<Imported> {
  const { engine, workspace } = target;
  const seasons = seasonsToKeep(target, handover);
  await engine.load();
  const held = engine.store.getState().records;
  const { bundle, question } = checkArrival(
    held.competitions,
    workspace.seasonId,
    intoWorkspace(handover.records, workspace.id),
  );
  const records = onlyAdd ? onlyAdditions(held, bundle) : bundle;

  // Seasons and photos go first, so that no stored record is ever without them.
  const { photos = new Map<string, never>(), sender } = handover;
  const had = new Set(photos.size > 0 ? await photoFiles.list() : []);
  const wanted = new Set(records["team-scouts"]?.flatMap(photosOf));
  const newPhotos = [...photos].filter(
    ([id]) => wanted.has(id) && !had.has(id),
  );
  const before = usePhone.getState().seasons;
  try {
    if (
      seasons.length > 0 &&
      !(await usePhone.update({ seasons: [...before, ...seasons] }))
    )
      throw new Error(usePhone.getState().writeError);
    for (const [id, bytes] of newPhotos)
      await photoFiles.write(id, bytes.buffer);
    const counts = await engine.receive(records, {
      photoIds: photoIds ?? new Set(photos.keys()),
      asSaved: sender !== undefined,
      onProgress,
    });
    return { counts, records, question };
  } catch (error) {
    await Promise.allSettled([
      photoFiles.remove(newPhotos.map(([id]) => id)),
      seasons.length > 0 && usePhone.update({ seasons: before }),
    ]);
    throw error;
  }
}
