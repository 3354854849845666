import { teamScoutId, type HeldRecords } from "@toolbox/rules/records";
import { disk } from "../storage/disk";
import { storageKeys } from "../storage/keys";
import { entriesUnder, isDraft } from "../storage/ownedData";
import { parseStored } from "../storage/parseStored";
import { dropLocalStores } from "./hooks";
import type { Session } from "./session";

type Place = Pick<Session, "owner" | "workspace">;
type PitDraft = { id?: string; start?: { teamNumber?: string } };

/**
 * Works out how one workspace's drafts and phone-only settings go into another, and returns the step
 * that copies them. The other's own settings stay. It rejects if one draft would replace another.
 */
export async function planDraftsMove(
  from: Place,
  to: Place,
  records: HeldRecords,
): Promise<() => Promise<void>> {
  const there = new Map(await entriesUnder(storageKeys.local(to.owner)));
  const entries: [string, string][] = [];
  for (const [oldKey, text] of await entriesUnder(
    storageKeys.local(from.owner),
  )) {
    // A pit record's id depends on its workspace, and so does its draft's.
    const { id = "", start } = parseStored<PitDraft>(text) ?? {};
    const team =
      records["team-scouts"].get(id)?.teamNumber ?? Number(start?.teamNumber);
    const moved = (old: string): string =>
      team
        ? old.replace(
            teamScoutId(from.workspace.id, team),
            teamScoutId(to.workspace.id, team),
          )
        : old;
    const key = moved(oldKey.replace(from.owner, to.owner));
    if (
      isDraft(text) &&
      isDraft(there.get(key)) &&
      there.get(key) !== moved(text)
    )
      throw new Error(
        "Both workspaces have unsaved work in the same tool. Save or discard it in one of them first.",
      );
    if (!there.has(key) || isDraft(text)) entries.push([key, moved(text)]);
  }
  return async () => {
    await disk.set(entries);
    dropLocalStores(to.owner);
  };
}
