import type { Watched } from "@toolbox/rules/assignment";
import type { PersistedStore } from "../../storage/persistedStore";
import { localStore, useWorkspace } from "../../workspace/hooks";

/** What a scout's phone remembers from one match to the next. */
type ScoutSettings = {
  /** The station or alliance that they keep to. Without one they follow the suggestions. */
  station?: Watched;
  leftHanded?: boolean;
  /** Degrees clockwise that bring the scout's side of the field to the bottom. */
  turn: number;
};

export function useScoutSettings(): PersistedStore<ScoutSettings> {
  return localStore<ScoutSettings>(useWorkspace(), "match-scouting", {
    turn: 0,
  });
}
