import type { ScoreSheet } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { useMemo, useSyncExternalStore } from "react";
import { useCompetition } from "../../workspace/competition";
import { localStore, useRecord, useWorkspace } from "../../workspace/hooks";
import {
  openSheetDraft,
  type Sheet,
  type SheetDraft,
  type StoredSheet,
} from "./sheetDraft";

/** A tap doesn't change the draft object. Follow what it holds with `useSheet`. */
export function useSheetDraft(season: Season, saved?: ScoreSheet): SheetDraft {
  const session = useWorkspace();
  const current = useCompetition();
  const own = useRecord("competitions", saved?.competitionId);
  const competition =
    own ??
    (saved?.mode === "match" || current?.seasonId !== season.id
      ? undefined
      : current);
  return useMemo(() => {
    const name = saved ? `sheet/${saved.id}` : `calculator/${season.id}`;
    return openSheetDraft(
      localStore<StoredSheet>(session, name, {}),
      session.engine,
      { season, saved, competition },
    );
  }, [session, season, saved, competition]);
}

/** Each control follows only its own value, so a tap redraws a few of them and not the screen. */
export function useSheet<Part>(
  draft: SheetDraft,
  select: (sheet: Sheet) => Part,
): Part {
  return useSyncExternalStore(draft.subscribe, () => select(draft.read()));
}
