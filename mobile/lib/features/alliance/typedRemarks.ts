import { pickEdit, type Scope } from "@toolbox/rules/competition";
import { pickId } from "@toolbox/rules/records";
import { useMemo } from "react";
import { changesSince } from "../../editing/changes";
import type { DraftStore } from "../../editing/draftStore";
import type { Draft, DraftKind } from "../../editing/types";
import { useDraft } from "../../editing/useDraft";
import type { Engine } from "../../sync/types";
import type { Candidate } from "./candidates";

type Whose = Scope & { teamNumber: number };
type Remarks = Pick<Candidate, "note" | "doNotPick"> & { whose?: Whose };

/** A team's note and "do not pick" reason. Each key is stored in it until `saveTypedRemarks`. */
export function useRemarksDraft(
  { seasonId, competitionId }: Scope,
  { team: teamNumber, note, doNotPick }: Candidate,
): Draft<"picks", Remarks> {
  const kind = useMemo((): DraftKind<"picks", Remarks> => {
    const saved = { note, doNotPick };
    return { name: "picks", blank: saved, valuesOf: () => saved, isPart: true };
  }, [note, doNotPick]);
  const whose = { seasonId, competitionId, teamNumber };
  return useDraft(kind, pickId(whose), () => ({ whose }));
}

/** Saves every such draft, also one that the app was closed on. A teammate's newer text is kept as a clash. */
export async function saveTypedRemarks(
  engine: Engine,
  store: DraftStore,
): Promise<void> {
  for (const [key, typed] of Object.entries(store.getState().drafts)) {
    if (!key.startsWith("picks/") || !typed?.draft) continue;
    const { whose } = typed.start as { whose: Whose };
    const change: Record<string, string> = {};
    const replaced: Record<string, unknown> = {};
    for (const [field, made] of Object.entries(typed.draft)) {
      change[field] = String(made.value ?? "").trim();
      replaced[field] = made.replaced;
    }
    await engine.load();
    const { records } = engine.store.getState();
    const edit = pickEdit(records, whose, whose.teamNumber, change);
    await engine.saveBatch([{ ...edit, replaced }]);
    const later = changesSince(
      typed.draft,
      store.getState().drafts[key]?.draft,
      engine.store.getState().records.picks.get(edit.id) ?? {},
    );
    await store.put(key, later && { ...typed, draft: later });
  }
}
