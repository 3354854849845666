import { disk } from "../storage/disk";
import { localStoreName, storageKeys, type Owner } from "../storage/keys";
import { entriesUnder } from "../storage/ownedData";
import { parseStored } from "../storage/parseStored";
import type { StoredDraft } from "../storage/storedDraft";

/** For someone who was removed: their drafts keep what they typed, and lose the teammates' values that it replaced. */
export async function eraseTeamTraces(owner: Owner): Promise<void> {
  const drafts = await entriesUnder(storageKeys.drafts(owner));
  await disk.set(
    drafts.flatMap(([key, text]): [string, string][] => {
      const stored = parseStored<StoredDraft>(text);
      if (!stored) return [];
      for (const change of Object.values(stored.draft ?? {}))
        change.replaced = null;
      return [[key, JSON.stringify({ ...stored, undo: undefined })]];
    }),
  );
  await disk.remove([
    ...(await disk.keys(storageKeys.undoSteps(owner))),
    storageKeys.store(localStoreName(owner, "member-names")),
  ]);
}
