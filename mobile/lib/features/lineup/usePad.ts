import { lineupEdits, matchesAt } from "@toolbox/rules/competition";
import {
  isBegun,
  openPad,
  withMatches,
  type Pad,
  type Pressed,
} from "@toolbox/rules/lineup";
import type { Competition, Match } from "@toolbox/rules/records";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "zustand";
import { showToast } from "../../components/Toast";
import { messageOf } from "../../components/useAction";
import { haptic } from "../../device/haptics";
import { useMatches } from "../../workspace/competition";
import { useWorkspace } from "../../workspace/hooks";
import { planEdits } from "../drawPad";
import { useDraftStore, type Draft } from "./draft";

/** What one tap does to the pad. */
export type Tap = (pad: Pad, lineup: Match[]) => Pressed;

export type Typing = {
  pad: Pad;
  /** With the matches that are not saved yet. */
  lineup: Match[];
  /** It keeps its identity, and always works on the latest pad. */
  press(tap: Tap): void;
};
type PadControls = Typing & {
  loaded: boolean;
  problem?: string;
  /** Why the finished matches are not in the line-up yet. */
  saveError?: string;
  save(): Promise<void>;
};

function withUnsaved(
  saved: Match[],
  unsaved: Draft["unsaved"],
  id: string,
): Match[] {
  const waiting = unsaved.flatMap(({ competitionId, match }) =>
    competitionId === id ? match : [],
  );
  // A replay that was marked before there was a line-up is a match with no teams, which is still to type.
  const drawn = saved.filter(({ red, blue }) => red.length + blue.length > 0);
  return waiting.length > 0 ? withMatches(drawn, waiting) : drawn;
}

/** No key waits for a save: a finished match joins the draft, and goes from there into the line-up. */
export function usePad({ id, seasonId }: Competition): PadControls {
  const { engine, workspace } = useWorkspace();
  const { teamNumber } = workspace;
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
        const into = next.competitionId;
        const batch = store
          .getState()
          .unsaved.filter(({ competitionId }) => competitionId === into);
        const { records } = engine.store.getState();
        const edits = lineupEdits(records, into, withUnsaved([], batch, into));
        await engine.saveBatch([
          ...edits,
          ...planEdits(records, edits, teamNumber),
        ]);
        const { unsaved } = store.getState();
        void store.update({
          unsaved: unsaved.filter((other) => !batch.includes(other)),
        });
      }
      setSaveError(undefined);
    } catch (error) {
      setSaveError(messageOf(error));
    }
    saving.current = false;
  }, [engine, store, teamNumber]);

  useEffect(() => {
    void store.ready.then(() => {
      // Only something half typed holds its place from one visit to the next.
      const { at, teams, cell } = store.getState();
      if (!cell?.typed)
        void store.update({
          at: isBegun({ teams }) ? at : undefined,
          cell: undefined,
        });
      return save();
    });
  }, [store, save]);

  const press = useCallback(
    function press(tap: Tap): void {
      const { unsaved, ...stored } = store.getState();
      haptic();
      const { records } = engine.store.getState();
      const saved = matchesAt(records, { seasonId, competitionId: id });
      const lineup = withUnsaved(saved, unsaved, id);
      const pressed = tap(openPad(stored, lineup), lineup);
      const { save: changed = [], replaced } = pressed;
      const added = changed.map((match) => ({ competitionId: id, match }));
      setProblem(pressed.problem);
      void store.update({
        ...pressed.pad,
        unsaved: added.length > 0 ? [...unsaved, ...added] : unsaved,
      });
      if (added.length > 0) void save();
      if (replaced)
        showToast(replaced.message, () =>
          press((pad) => ({
            pad: { ...pad, paces: stored.paces },
            save: replaced.matches,
          })),
        );
    },
    [engine, store, save, id, seasonId],
  );

  const lineup = useMemo(
    () => withUnsaved(matches, draft.unsaved, id),
    [matches, draft.unsaved, id],
  );
  return {
    pad: openPad(draft, lineup),
    lineup,
    loaded: draft.loaded,
    problem: problem ?? draft.writeError,
    saveError,
    press,
    save,
  };
}
