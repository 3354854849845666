import type { MatchRef, Station } from "@toolbox/rules/lineup";
import type { PersistedStore } from "../../storage/persistedStore";
import { localStore, useWorkspace } from "../../workspace/hooks";

/** What a scout's phone remembers from one match to the next. */
type ScoutSettings = {
  /** The match saved last on this phone. */
  previous?: MatchRef & { competitionId?: string };
  station?: Station;
  /** Degrees clockwise that bring the scout's side of the field to the bottom. */
  turn: number;
};

export function useScoutSettings(): PersistedStore<ScoutSettings> {
  return localStore<ScoutSettings>(useWorkspace(), "match-scouting", {
    turn: 0,
  });
}
