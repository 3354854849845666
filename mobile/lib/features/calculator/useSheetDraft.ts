import { levelOptions } from "@toolbox/rules/records";
import { timerModeNames } from "@toolbox/rules/timer";
import { useMemo, useState } from "react";
import { draftStoreOf } from "../../editing/draftStore";
import { NEW } from "../../editing/types";
import { useDraft, useDraftState } from "../../editing/useDraft";
import { useCompetition, useCompetitionOf } from "../../workspace/competition";
import { useSeason, useWorkspace } from "../../workspace/hooks";
import type { Session } from "../../workspace/session";
import { withScoring, type SheetDraft } from "./sheetDraft";
import { sheetKind } from "./sheetForm";

/** Release 1.0.0 kept an unsaved sheet for each season, as `new-<season>`. They come back one at a time. */
function newSheetSlot(session: Session): string {
  const { drafts } = draftStoreOf(session).getState();
  const unsaved = Object.keys(drafts).flatMap((key) => {
    const [name, slot = ""] = key.split("/");
    const isNewSheet = name === sheetKind.name && slot.split("-")[0] === NEW;
    return isNewSheet && drafts[key]?.draft ? slot : [];
  });
  return unsaved.sort()[0] ?? NEW;
}

/** The draft of a saved sheet. With no id it is that of a new sheet, and of another after each save. */
export function useSheetDraft(id?: string): SheetDraft {
  const session = useWorkspace();
  const [newSlot] = useState(() => newSheetSlot(session));
  const draft = useDraft(sheetKind, id ?? newSlot);
  const season = useSeason(useDraftState(draft, (state) => state.seasonId));
  const own = useCompetitionOf(
    useDraftState(draft, (state) => state.competitionId),
  );
  const isSavedMatch = useDraftState(
    draft,
    (state) => state.record?.mode === "match",
  );
  const current = useCompetition();
  // A sheet that began outside any competition joins the team's when it becomes a match.
  const competition =
    own ??
    (isSavedMatch || current?.seasonId !== season.id ? undefined : current);
  return useMemo(
    () => withScoring(draft, { season, competition }),
    [draft, season, competition],
  );
}

/** The sheet's season and level, for its header. */
export function useSheetCaption(draft: SheetDraft): string {
  const kind = useDraftState(draft, ({ values, record }) => {
    if (values.mode === "match")
      return `${levelOptions.find(({ value }) => value === values.level)?.label} match`;
    return record ? timerModeNames[values.timerMode ?? "full"] : "Practice run";
  });
  return `${draft.season.name} · ${kind}`;
}
