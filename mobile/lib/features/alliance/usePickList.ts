import { inShortlistOrder } from "@toolbox/rules/playoffs";
import { useMemo } from "react";
import { usePitQuestions } from "../../workspace/usePitQuestions";
import { useFigures, type Figures } from "../figures";
import { candidatesOf, isFree, type Candidate } from "./candidates";
import { columnKeys, columnsOf, sortedBy, type Column } from "./columns";
import { filteredColumns, filterText, passes } from "./filters";
import { noFilters, useListView, type ListView } from "./listView";
import { useEstimates, type Estimates } from "./useEstimates";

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

function pickListOf(
  figures: Figures,
  estimates: Estimates,
  columns: Column[],
  stored: ListView & { loaded: boolean },
): PickListState {
  const { competitionId } = figures.contents;
  const { ourTeam, ratings, partners } = estimates;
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
    changeView: (change) => void useListView.update({ ...view, ...change }),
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

export function usePickList(): PickListState {
  const figures = useFigures();
  const estimates = useEstimates(figures);
  const questions = usePitQuestions(figures.season.id);
  const stored = useListView();
  const columns = useMemo(
    () => columnsOf(figures, estimates, questions),
    [figures, estimates, questions],
  );
  return useMemo(
    () => pickListOf(figures, estimates, columns, stored),
    [figures, estimates, columns, stored],
  );
}

/** The chosen columns, in the order in which they were chosen. */
export function shownColumns({ columns, view }: PickListState): Column[] {
  return view.columns.flatMap(
    (key) => columns.find((column) => column.key === key) ?? [],
  );
}
