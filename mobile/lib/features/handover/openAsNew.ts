import {
  HandoverError,
  listRecords,
  type Handover,
} from "@toolbox/rules/handover";
import { validate } from "uuid";
import type { ReceiveOptions } from "../../sync/types";
import { importInto } from "../../workspace/importing";
import { startOnPhone } from "../../workspace/phoneWorkspaces";

/**
 * Makes a workspace on this phone out of a hand-over or a backup. It keeps the sender's id, so that
 * the two can hand over to each other. Whoever opens a backup is the captain of their copy.
 */
export async function openAsNew(
  handover: Handover,
  onProgress?: ReceiveOptions["onProgress"],
): Promise<void> {
  const { sender, photos, records } = handover;
  // A single entry's code, and anything from the first release, names no sender.
  const [latest] = listRecords(sender ? {} : records)
    .map(({ record }) => record)
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  const source =
    sender ??
    (latest && {
      id: latest.workspaceId,
      seasonId: latest.seasonId,
      ownerId: undefined,
    });
  if (!source || !validate(source.id)) throw new HandoverError("damaged");
  const { ownerId, ...details } = source;
  await startOnPhone(ownerId && !photos ? { ...details, ownerId } : details, {
    fill: (made) =>
      importInto({ ...made, linked: false }, handover, { onProgress }),
  });
}
