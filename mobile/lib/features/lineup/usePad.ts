import { lineupEdits, matchesAt } from "@toolbox/rules/competition";
import {
  firstFreeMatch,
  pressKey,
  withMatches,
  type MatchRef,
  type Pad,
} from "@toolbox/rules/lineup";
import type { Competition, Match } from "@toolbox/rules/records";
import { useCallback, useEffect, useRef, useState } from "react";
import { useStore } from "zustand";
import { messageOf } from "../../components/useAction";
import { haptic } from "../../device/haptics";
import { useMatches } from "../../workspace/competition";
import { useWorkspace } from "../../workspace/hooks";
import { useDraftStore, type Draft } from "./draft";

type Typing = Pad & { lineup: Match[] };
type PadControls = Typing & {
  problem?: string;
  /** Why the finished matches are not in the line-up yet. */
  saveError?: string;
  press(key: string): void;
  moveTo(at: MatchRef): void;
  save(): Promise<void>;
};

function typingOf(
  { at, teams, unsaved }: Draft,
  id: string,
  saved: Match[],
): Typing {
  const lineup = withMatches(
    saved,
    unsaved
      .filter(({ competitionId }) => competitionId === id)
      .map(({ match }) => match),
  );
  return { lineup, teams, at: at ?? firstFreeMatch(lineup, "qualification") };
}

/** No key waits for a save: a finished match joins the draft, and goes from there into the line-up. */
export function usePad({ id, seasonId }: Competition): PadControls {
  const { engine } = useWorkspace();
  const store = useDraftStore(id);
  const matches = useMatches(id);
  const draft = useStore(store);
  const [problem, setProblem] = useState<string>();
  const [saveError, setSaveError] = useState<string>();
  const saving = useRef(false);

  const save = useCallback(async () => {
    if (saving.current) return;
    saving.current = true;
    try {
      for (let next; (next = store.getState().unsaved[0]);) {
        const saved = next;
        const { records } = engine.store.getState();
        await engine.saveBatch(
          lineupEdits(records, saved.competitionId, [saved.match]),
        );
        void store.update({
          unsaved: store.getState().unsaved.filter((other) => other !== saved),
        });
      }
      setSaveError(undefined);
    } catch (error) {
      setSaveError(messageOf(error));
    }
    saving.current = false;
  }, [engine, store]);

  useEffect(() => {
    void store.ready.then(() => {
      // Only a half-typed match holds its place from one visit to the next.
      if (!store.getState().teams.join(""))
        void store.update({ at: undefined });
      return save();
    });
  }, [store, save]);

  function press(key: string): void {
    const current = store.getState();
    if (!current.loaded) return void store.ready.then(() => press(key));
    haptic();
    const { lineup, ...pad } = typingOf(
      current,
      id,
      matchesAt(engine.store.getState().records, {
        seasonId,
        competitionId: id,
      }),
    );
    const { at, teams, finished, problem } = pressKey(pad, key, lineup);
    setProblem(problem);
    const unsaved = finished
      ? [...current.unsaved, { competitionId: id, match: finished }]
      : current.unsaved;
    void store.update({ at, teams, unsaved });
    if (finished) void save();
  }

  return {
    ...typingOf(draft, id, matches),
    problem: problem ?? draft.writeError,
    saveError,
    press,
    moveTo: (at) => void store.update({ at }),
    save,
  };
}
