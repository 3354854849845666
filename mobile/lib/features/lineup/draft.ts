import type { MatchRef, Pad } from "@toolbox/rules/lineup";
import type { Match } from "@toolbox/rules/records";
import { useState } from "react";
import type { PersistedStore } from "../../storage/persistedStore";
import { localStore, useWorkspace } from "../../workspace/hooks";

export type Draft = Omit<Pad, "at"> & {
  pasted: string;
  at?: MatchRef;
  /** Matches typed in full, oldest first, until their line-up has them. */
  unsaved: { competitionId: string; match: Match }[];
};

/** What was typed for one competition and not yet saved. It is stored, so leaving the screen loses nothing. */
export function useDraftStore(competitionId: string): PersistedStore<Draft> {
  // A merge gives an open screen another competition, and must not take its draft away.
  const [id] = useState(competitionId);
  return localStore<Draft>(useWorkspace(), `lineup-draft/${id}`, {
    pasted: "",
    teams: [],
    unsaved: [],
  });
}
