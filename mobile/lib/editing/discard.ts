import { showToast } from "../components/Toast";
import type { SomeDraft } from "./types";

/** Drops a draft's changes, and offers Undo. */
export function discardWithUndo(
  draft: SomeDraft,
  message = "Changes discarded",
): void {
  const bringBack = draft.discard();
  showToast(message, () => {
    // What was begun since makes way, and can be had back in its turn.
    if (draft.read().unsaved) discardWithUndo(draft, "Newer changes discarded");
    bringBack();
  });
}
