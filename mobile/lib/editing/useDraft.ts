import type { CollectionName, Records } from "@toolbox/rules/records";
import { useMemo, useState, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { useWhileInFront } from "../components/useWhileInFront";
import { findSeason } from "../storage/seasons";
import { useCompetition } from "../workspace/competition";
import { useSyncState, useWorkspace } from "../workspace/hooks";
import { openDraft } from "./draft";
import { draftStoreOf } from "./draftStore";
import { NEW, type Draft, type DraftKind } from "./types";

/**
 * This user's draft of one record, or of a `NEW` one. `kind` is a constant. `start` is laid over its
 * blank values, and is read once.
 */
export function useDraft<Name extends CollectionName, Values extends object>(
  kind: DraftKind<Name, Values>,
  id: string = NEW,
  start?: () => Partial<NoInfer<Values>>,
): Draft<Name, Values> {
  const session = useWorkspace();
  const { engine } = session;
  const store = draftStoreOf(session);
  const { seasonId } = session.workspace;
  const competitionId = useCompetition()?.id;
  const [first] = useState(() => start?.());
  return useMemo(
    () =>
      openDraft(
        { store, engine, findSeason, here: { seasonId, competitionId } },
        kind,
        id,
        first,
      ),
    [store, engine, seasonId, competitionId, kind, id, first],
  );
}

/** Follows one part of a draft, so that a tap redraws only the controls whose part it changed. */
export function useDraftState<State, Part>(
  draft: { read(): State; subscribe(listener: () => void): () => void },
  select: (state: State) => Part,
): Part {
  return useSyncExternalStore(draft.subscribe, () => select(draft.read()));
}

/** The ids in a collection that have unsaved changes on this phone, `NEW` among them. */
export function useUnsavedIds(name: CollectionName): string[] {
  return useWhileInFront(
    draftStoreOf(useWorkspace()),
    useShallow(({ drafts }) =>
      Object.entries(drafts).flatMap(([key, held]) =>
        held?.draft && key.startsWith(`${name}/`)
          ? key.slice(name.length + 1)
          : [],
      ),
    ),
  );
}

type EditedList<Item> = {
  /** With the deleted ones that still have unsaved changes, so that those can be reached. */
  records: Item[];
  hasUnsavedNew: boolean;
  /** Spread this into the record's `ListRow`. */
  marksOf(id: string): { unsent: boolean; warning?: string };
};

/** A collection for a list whose rows open an editor. */
export function useEditedList<Name extends CollectionName>(
  name: Name,
): EditedList<Records[Name]> {
  const all = useSyncState(
    (state) => state.records[name] as ReadonlyMap<string, Records[Name]>,
  );
  const unsent = useSyncState((state) => state.unsent);
  const unsaved = useUnsavedIds(name);
  const records = useMemo(
    () =>
      [...all.values()].filter(
        ({ id, deleted }) => !deleted || unsaved.includes(id),
      ),
    [all, unsaved],
  );
  function warningOf(id: string): string | undefined {
    const { deleted, conflicts } = all.get(id) ?? {};
    if (unsaved.includes(id))
      return deleted
        ? "Deleted, but has unsaved changes"
        : "Has unsaved changes";
    return conflicts?.length && !deleted ? "Has two versions" : undefined;
  }
  return {
    records,
    hasUnsavedNew: unsaved.includes(NEW),
    marksOf: (id) => ({ unsent: unsent.has(id), warning: warningOf(id) }),
  };
}
