import type { MatchRef, Station } from "@toolbox/rules/lineup";
import { matchLabel } from "@toolbox/rules/records";
import type { Run } from "@toolbox/rules/scouting";
import { v4 } from "uuid";
import type { KeptStore } from "../../storage/keptStore";
import { localStore, useWorkspace } from "../../workspace/hooks";
import type { EntryForm } from "./form";

/** The match in progress. Its id becomes the entry's, so saving it twice makes one entry. */
export type Draft = {
  id: string;
  seasonId: string;
  step: "setup" | "live" | "review";
  form: EntryForm;
  run: Run;
  /** Saving voids the earlier reports of this robot in this match. */
  replayed?: boolean;
};

export type Scouting = {
  draft?: Draft;
  /** The match saved last on this phone. */
  previous?: MatchRef & { competitionId?: string };
  station?: Station;
  /** Degrees clockwise that bring the scout's side of the field to the bottom. */
  turn: number;
};
export type ScoutingStore = KeptStore<Scouting>;

export function useScoutingStore(): ScoutingStore {
  return localStore<Scouting>(useWorkspace(), "match-scouting", { turn: 0 });
}

/** Changes the draft as it is now, not as it was last drawn, so two taps in one frame both count. */
export function changeDraft(
  store: ScoutingStore,
  change: (draft: Draft) => Partial<Draft>,
): void {
  const { draft } = store.getState();
  if (draft) void store.keep({ draft: { ...draft, ...change(draft) } });
}

export function beginDraft(
  store: ScoutingStore,
  seasonId: string,
  form: EntryForm,
): void {
  const step = form.noShow ? "review" : "live";
  void store.keep({
    draft: { id: v4(), seasonId, step, form, run: { taps: [] } },
  });
}

export function formTitle({
  level,
  matchNumber,
  teamNumber,
}: EntryForm): string {
  return `${matchLabel({ level, matchNumber: Number(matchNumber) })} · Team ${teamNumber.trim()}`;
}
