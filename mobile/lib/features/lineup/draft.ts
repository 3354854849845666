import { withMatches, type MatchRef } from "@toolbox/rules/lineup";
import type { Match } from "@toolbox/rules/records";
import type { KeptStore } from "../../storage/keptStore";
import type { Engine } from "../../sync/types";
import { localStore, useWorkspace } from "../../workspace/hooks";

/** Adds to the line-up as it is now, which may be newer than the one on screen. */
export async function addMatches(
  engine: Engine,
  competitionId: string,
  matches: Match[],
): Promise<void> {
  const { lineup = [] } =
    engine.store.getState().records.competitions.get(competitionId) ?? {};
  await engine.patch("competitions", competitionId, {
    lineup: withMatches(lineup, matches),
  });
}

export type Draft = {
  pasted: string;
  teams: string[];
  at?: MatchRef;
  /** Matches typed in full, oldest first, until their line-up has them. */
  unsaved: { competitionId: string; match: Match }[];
};

/** What was typed and not yet saved. It is kept, so leaving the screen loses nothing. */
export function useDraftStore(): KeptStore<Draft> {
  return localStore<Draft>(useWorkspace(), "lineup-draft", {
    pasted: "",
    teams: [],
    unsaved: [],
  });
}

export const draftNotKept =
  "This phone couldn’t store what you typed. Free some space before you close the app.";
