import type { Alliance, Competition, ScoreSheet } from "@toolbox/rules/records";
import {
  emptyColumns,
  fitToSeason,
  setCounts,
  withChange,
  withoutLastChange,
  type Columns,
  type Counts,
  type Undoable,
} from "@toolbox/rules/scoring";
import type { Season } from "@toolbox/rules/season";
import { v4 } from "uuid";
import { haptic } from "../device/haptics";
import {
  localStore,
  useCompetition,
  useRecord,
  useWorkspace,
} from "../workspace/hooks";
import {
  blankForm,
  formAfter,
  formOf,
  type SheetDetails,
  type SheetForm,
} from "./sheetForm";

/** `seen` is the saved sheet as it was when editing began, so that only what changed competes. */
type Stored = {
  history?: Undoable<Columns>;
  form?: SheetForm;
  seen?: ScoreSheet;
};

export type SheetDraft = {
  loaded: boolean;
  writeFailed: boolean;
  columns: Columns;
  form: SheetForm;
  competition: Competition | undefined;
  canUndo: boolean;
  /** A saved sheet has changes that are only on this phone. */
  edited: boolean;
  set(alliance: Alliance, values: Counts): void;
  setForm(change: Partial<SheetForm>): void;
  undo(): void;
  reset(): void;
  discard(): void;
  /** Resolves to the sheet's id. */
  save(details: SheetDetails): Promise<string>;
};

const cleared: Stored = {
  history: undefined,
  form: undefined,
  seen: undefined,
};

/** The sheet in progress, or the unsaved changes to `saved`. Every change is kept across a restart. */
export function useSheetDraft(season: Season, saved?: ScoreSheet): SheetDraft {
  const session = useWorkspace();
  const useStored = localStore<Stored>(
    session,
    saved ? `sheet/${saved.id}` : `calculator/${season.id}`,
    {},
  );
  const stored = useStored();
  const current = useCompetition();
  const own = useRecord("competitions", saved?.competitionId);
  const competition =
    own ??
    (saved?.mode === "match" || current?.seasonId !== season.id
      ? undefined
      : current);

  const seen = stored.seen ?? saved;
  const history = stored.history ?? {
    now: seen ? { red: seen.red, blue: seen.blue } : emptyColumns,
    before: [],
  };
  const form = stored.form ?? (seen ? formOf(seen) : blankForm);
  const columns = fitToSeason(season, history.now);
  const latest = (): Undoable<Columns> =>
    useStored.getState().history ?? history;
  const keep = (change: Stored): void =>
    void useStored.keep({ ...change, seen });

  return {
    loaded: stored.loaded,
    writeFailed: stored.writeFailed,
    columns,
    form,
    competition,
    canUndo: history.before.length > 0,
    edited: stored.seen !== undefined,
    set(alliance, values) {
      const before = latest();
      const rising = Object.entries(values).some(
        ([key, value]) => value > (before.now[alliance][key] ?? 0),
      );
      haptic(rising ? "medium" : "light");
      keep({
        history: withChange(
          before,
          setCounts(season, before.now, alliance, values),
        ),
      });
    },
    setForm: (change) => keep({ form: { ...form, ...change } }),
    undo: () => keep({ history: withoutLastChange(latest()) }),
    reset: () => keep({ history: withChange(latest(), emptyColumns) }),
    discard: () => void useStored.keep(cleared),
    async save(details) {
      const id = saved?.id ?? v4();
      const competitionId =
        details.mode === "match"
          ? (seen?.competitionId ?? competition?.id ?? null)
          : null;
      await session.engine.save(
        "score-sheets",
        id,
        {
          ...details,
          ...columns,
          matchNumber: details.matchNumber ?? null,
          competitionId,
        },
        seen,
      );
      await useStored.keep({
        ...cleared,
        form: saved ? undefined : formAfter(details),
      });
      return id;
    },
  };
}
