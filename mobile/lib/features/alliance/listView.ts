import { persistedStore } from "../../storage/persistedStore";
import { columnKeys } from "./columns";
import type { Filters } from "./filters";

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

export const useListView = persistedStore<ListView>("pick-list", {
  tab: "ranking",
  sort: columnKeys.average,
  columns: [columnKeys.average, columnKeys.rating, columnKeys.rank],
  ...noFilters,
});
