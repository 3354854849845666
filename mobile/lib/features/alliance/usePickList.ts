import { inShortlistOrder } from "@toolbox/rules/playoffs";
import { useMemo } from "react";
import { useStore } from "zustand";
import { localStore, useWorkspace } from "../../workspace/hooks";
import { usePitQuestions } from "../../workspace/usePitQuestions";
import { useFigures, type Figures } from "../figures";
import { candidatesOf, isFree, type Candidate } from "./candidates";
import { columnKeys, columnsOf, sortedBy, type Column } from "./columns";
import { filteredColumns, filterText, passes, type Filters } from "./filters";
import { useEstimates, type Estimates } from "./useEstimates";

/** How this phone shows the list. */
export type ListView = {
  tab: "ranking" | "withUs" | "shortlist";
  sort: string;
  columns: string[];
  filters: Filters;
  onlyFree: boolean;
  /** The competition that the filters were set at. They hide no team at the next. */
  filteredAt?: string;
};

export const noFilters = { filters: {}, onlyFree: false };
const usualView: ListView = {
  tab: "ranking",
  sort: columnKeys.average,
  columns: [columnKeys.average, columnKeys.rating, columnKeys.rank],
  ...noFilters,
};

/** The viewed competition's teams, as the list, the board and the printed page share them. */
export type PickListState = Estimates & {
  figures: Figures;
  /** Every column that there is. */
  columns: Column[];
  candidates: Map<number, Candidate>;
  shortlist: Candidate[];
  view: ListView;
  changeView(change: Partial<ListView>): void;
  /** Each filter in use, in words. */
  filterTexts: string[];
  /** The column that `ranked` follows. None for team numbers. */
  order: Column | undefined;
  /** The teams that pass the filters, in order. Absent while a figure that decides that is worked out. */
  ranked: Candidate[] | undefined;
};

export function usePickList(): PickListState {
  const session = useWorkspace();
  const figures = useFigures();
  const { seasonId, competitionId } = figures.contents;
  const estimates = useEstimates(figures);
  const { ourTeam, ratings, partners } = estimates;
  const questions = usePitQuestions(seasonId);
  const columns = useMemo(
    () => columnsOf(figures, estimates, questions),
    [figures, estimates, questions],
  );
  const store = localStore(session, `pick-list/${seasonId}`, usualView);
  const stored = useStore(store);

  const isColumn = (key: string): boolean =>
    columns.some((column) => column.key === key);
  const shown = stored.columns.filter(isColumn);
  const { filters, onlyFree }: Pick<ListView, "filters" | "onlyFree"> =
    stored.filteredAt === competitionId ? stored : noFilters;
  const view: ListView = {
    tab: stored.tab,
    sort: [columnKeys.team, ...shown].includes(stored.sort)
      ? stored.sort
      : (shown[0] ?? columnKeys.team),
    columns: shown,
    filters,
    onlyFree,
    filteredAt: competitionId,
  };

  const candidates = candidatesOf(figures, ourTeam);
  const filtered = filteredColumns(columns, filters);
  const sort = view.tab === "withUs" && ourTeam ? columnKeys.withUs : view.sort;
  const deciding = [sort, ...filtered.map(({ key }) => key)];
  const isReady =
    stored.loaded &&
    (ratings || !deciding.includes(columnKeys.rating)) &&
    (partners || !deciding.includes(columnKeys.withUs));
  const isShown = (candidate: Candidate): boolean =>
    (!onlyFree || isFree(candidate)) &&
    !(candidate.isOurs && view.tab === "withUs") &&
    filtered.every((column) =>
      passes(column, filters[column.key] ?? "", candidate.team),
    );
  const keys = sort === columnKeys.team ? [] : [sort, columnKeys.rank];
  return {
    ...estimates,
    figures,
    columns,
    candidates,
    shortlist: inShortlistOrder(candidates.values()).filter(
      ({ isOurs }) => !isOurs,
    ),
    view,
    changeView: (change) => void store.update({ ...view, ...change }),
    filterTexts: [
      ...(onlyFree ? ["Free teams"] : []),
      ...filtered.map((column) =>
        filterText(column, filters[column.key] ?? ""),
      ),
    ],
    order: columns.find(({ key }) => key === sort),
    ranked: isReady
      ? sortedBy(columns, keys, [...candidates.keys()])
          .flatMap((team) => candidates.get(team) ?? [])
          .filter(isShown)
      : undefined,
  };
}

/** The chosen columns, in the order in which they were chosen. */
export function shownColumns({ columns, view }: PickListState): Column[] {
  return view.columns.flatMap(
    (key) => columns.find((column) => column.key === key) ?? [],
  );
}
