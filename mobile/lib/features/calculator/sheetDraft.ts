import { sameValue } from "@toolbox/rules/merge";
import type { Alliance, Competition, ScoreSheet } from "@toolbox/rules/records";
import {
  emptyColumns,
  fitToSeason,
  rankingPoints,
  scoreMatch,
  setCounts,
  withChange,
  withoutLastChange,
  type Columns,
  type Counts,
  type RankingPoints,
  type Undoable,
} from "@toolbox/rules/scoring";
import type { Season } from "@toolbox/rules/season";
import { v4 } from "uuid";
import { haptic } from "../../device/haptics";
import type { KeptStore } from "../../storage/keptStore";
import type { Engine } from "../../sync/types";
import {
  blankForm,
  formAfter,
  formOf,
  type SheetDetails,
  type SheetForm,
} from "./sheetForm";

/** `seen` is the saved sheet as it was when editing began, so that only what changed competes. */
export type StoredSheet = {
  history?: Undoable<Columns>;
  form?: SheetForm;
  seen?: ScoreSheet;
};

export type Sheet = {
  loaded: boolean;
  writeFailed: boolean;
  history: Undoable<Columns>;
  columns: Columns;
  score: ReturnType<typeof scoreMatch>;
  /** Absent in a match that gives no ranking points. */
  ranking: Record<Alliance, RankingPoints> | undefined;
  form: SheetForm;
  canUndo: boolean;
  /** A saved sheet has changes that are only on this phone. */
  edited: boolean;
};

type Subject = {
  season: Season;
  saved?: ScoreSheet;
  competition?: Competition;
};

export type SheetDraft = Subject & {
  /** The same object until the sheet changes. */
  read(): Sheet;
  subscribe(listener: () => void): () => void;
  set(alliance: Alliance, values: Counts): void;
  setForm(change: Partial<SheetForm>): void;
  undo(): void;
  reset(): void;
  discard(): void;
  /** Resolves to the sheet's id. */
  save(details: SheetDetails): Promise<string>;
};

type Kept = ReturnType<KeptStore<StoredSheet>["getState"]>;

const cleared: StoredSheet = {
  history: undefined,
  form: undefined,
  seen: undefined,
};

/** Changes that were all taken back must not hide what a teammate has saved since. */
function changesTo(
  saved: ScoreSheet | undefined,
  { seen, history, form }: StoredSheet,
): StoredSheet {
  const outdated =
    seen &&
    seen !== saved &&
    (!history || sameValue(history.now, { red: seen.red, blue: seen.blue })) &&
    (!form || sameValue(form, formOf(seen))) &&
    !sameValue(seen, saved);
  return outdated ? cleared : { seen, history, form };
}

function sheetOf(kept: Kept, { season, saved, competition }: Subject): Sheet {
  const seen = kept.seen ?? saved;
  const history = kept.history ?? {
    now: seen ? { red: seen.red, blue: seen.blue } : emptyColumns,
    before: [],
  };
  const form = kept.form ?? (seen ? formOf(seen) : blankForm);
  const columns = fitToSeason(season, history.now);
  const ranked = form.mode === "practice" || form.level === "qualification";
  return {
    loaded: kept.loaded,
    writeFailed: kept.writeFailed,
    history,
    columns,
    score: scoreMatch(season, columns),
    ranking: ranked
      ? rankingPoints(season, columns, competition?.tier)
      : undefined,
    form,
    canUndo: history.before.length > 0,
    edited: kept.seen !== undefined,
  };
}

/** The sheet in progress, or the unsaved changes to `saved`. Every change is kept across a restart. */
export function openSheetDraft(
  store: KeptStore<StoredSheet>,
  engine: Pick<Engine, "save">,
  subject: Subject,
): SheetDraft {
  const { season, saved, competition } = subject;
  const changes = (): StoredSheet => changesTo(saved, store.getState());
  let last: { kept: Kept; sheet: Sheet } | undefined;
  function read(): Sheet {
    const kept = store.getState();
    if (last?.kept !== kept)
      last = { kept, sheet: sheetOf({ ...kept, ...changes() }, subject) };
    return last.sheet;
  }
  const seen = (): ScoreSheet | undefined => changes().seen ?? saved;
  const keep = (change: StoredSheet): void =>
    void store.keep({ ...changes(), ...change, seen: seen() });

  return {
    ...subject,
    read,
    subscribe: store.subscribe,
    set(alliance, values) {
      const { history } = read();
      const rising = Object.entries(values).some(
        ([key, value]) => value > (history.now[alliance][key] ?? 0),
      );
      haptic(rising ? "medium" : "light");
      keep({
        history: withChange(
          history,
          setCounts(season, history.now, alliance, values),
        ),
      });
    },
    setForm: (change) => keep({ form: { ...read().form, ...change } }),
    undo: () => keep({ history: withoutLastChange(read().history) }),
    reset: () => keep({ history: withChange(read().history, emptyColumns) }),
    discard: () => void store.keep(cleared),
    async save(details) {
      const id = saved?.id ?? v4();
      const competitionId =
        details.mode === "match"
          ? (seen()?.competitionId ?? competition?.id ?? null)
          : null;
      await engine.save(
        "score-sheets",
        id,
        {
          ...details,
          ...read().columns,
          matchNumber: details.matchNumber ?? null,
          competitionId,
        },
        seen(),
      );
      await store.keep({
        ...cleared,
        form: saved ? undefined : formAfter(details),
      });
      return id;
    },
  };
}
