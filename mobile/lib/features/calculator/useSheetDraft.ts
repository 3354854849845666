import { useMemo } from "react";
import { useDraft, useDraftState } from "../../editing/useDraft";
import { useCompetition, useCompetitionOf } from "../../workspace/competition";
import { useSeason } from "../../workspace/hooks";
import { withScoring, type SheetDraft } from "./sheetDraft";
import { sheetKind } from "./sheetForm";

export function useSheetDraft(id: string): SheetDraft {
  const draft = useDraft(sheetKind, id);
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
