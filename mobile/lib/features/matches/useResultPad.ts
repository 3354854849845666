import { matchEdit } from "@toolbox/rules/competition";
import {
  resultOfValues,
  resultValuesOf,
  type Box,
  type ResultValues,
} from "@toolbox/rules/matches";
import { resultQuestions } from "@toolbox/rules/rating";
import type { Alliance, MatchResult } from "@toolbox/rules/records";
import { currentResult, sameTotals } from "@toolbox/rules/standings";
import { useMemo, useState } from "react";
import { createStore, useStore } from "zustand";
import { useAction } from "../../components/useAction";
import { haptic } from "../../device/haptics";
import type { Draft } from "../../editing/types";
import { useDraftState } from "../../editing/useDraft";
import { usePartDraft } from "../../editing/usePartDraft";
import type { OpenMatch } from "./useMatch";

/** A red total of this length moves on by itself, so that two of them need no Next. */
const usualDigits = 3;
const mostDigits = 5;

type Cursor = {
  box: Box;
  /** The next digit replaces what the box holds. */
  fresh: boolean;
  /** The cursor stays where it is put: the user has tapped a box, or is changing a saved result. */
  steered: boolean;
};

/** A result that waits for the user's word before it is saved. */
export type Doubt = {
  result: MatchResult;
  reasons: string[];
  swapped: boolean;
  /** Whose total is most likely mistyped. */
  suspect?: Alliance;
};

export type ResultPad = {
  draft: Draft<"matches", ResultValues>;
  values: ResultValues;
  box: Box;
  choose(box: Box): void;
  action: "Next" | "Save";
  press(key: string): void;
  error: string | undefined;
  doubt: Doubt | undefined;
  dropDoubt(): void;
  save(result: MatchResult): Promise<void>;
};

export const totalsText = ({ red, blue }: MatchResult): string =>
  `red ${red.total}, blue ${blue.total}`;

export function useResultPad(
  { figures, stored, label }: OpenMatch,
  onSaved: () => void,
): ResultPad {
  const { season } = figures;
  const { id, competitionId } = stored;
  const posted = currentResult(stored);
  const { draft, finish } = usePartDraft<"matches", ResultValues>(
    "matches",
    `${id}-result`,
    useMemo(
      () => ({ ...resultValuesOf(season, posted), competitionId }),
      [season, posted, competitionId],
    ),
  );
  const values = useDraftState(draft, (state) => state.values);
  // Two thumbs can tap before the screen is drawn again, so a key reads the cursor and the draft afresh.
  const [cursor] = useState(() =>
    createStore<Cursor>(() => ({
      box: "redTotal",
      fresh: true,
      steered: posted !== undefined,
    })),
  );
  // Digits that were typed on an earlier visit were not typed over the result that is there now.
  const [seen] = useState(draft.read().unsaved ? undefined : posted);
  const [doubt, setDoubt] = useState<Doubt>();
  const { run, error } = useAction();

  const replacesUnseenTotals = (result: MatchResult): boolean =>
    posted !== undefined &&
    !sameTotals(posted, result) &&
    !(seen && sameTotals(posted, seen));

  async function save(result: MatchResult): Promise<void> {
    await finish(
      matchEdit(stored, { result }),
      `${label}: ${totalsText(result)}`,
      { warned: replacesUnseenTotals(result) },
    );
    onSaved();
  }

  async function check(result: MatchResult): Promise<void> {
    const questions = resultQuestions(figures.input, stored, result);
    const reasons = questions.map(({ reason }) => reason);
    if (posted && replacesUnseenTotals(result))
      reasons.unshift(`It has already been entered as ${totalsText(posted)}.`);
    if (reasons.length === 0) return save(result);
    setDoubt({
      result,
      reasons,
      swapped: questions.some(({ kind }) => kind === "swapped"),
      suspect: questions.find(({ kind }) => kind === "unlikely")?.alliance,
    });
  }

  function press(key: string): void {
    haptic();
    const { box, fresh, steered } = cursor.getState();
    const typed = draft.read().values;
    const digits = typed[box] ?? "";
    if (key === "Erase") {
      draft.edit({ [box]: digits.slice(0, -1) || undefined });
      cursor.setState({
        box: !digits && box === "blueTotal" ? "redTotal" : box,
        fresh: false,
      });
    } else if (/\d/.test(key)) {
      const longer = String(
        Number((fresh ? key : digits + key).slice(0, mostDigits)),
      );
      draft.edit({ [box]: longer });
      const movesOn =
        box === "redTotal" && !steered && longer.length === usualDigits;
      cursor.setState(
        movesOn ? { box: "blueTotal", fresh: true } : { fresh: false },
      );
    } else {
      const result = resultOfValues(season, typed, posted);
      if (result && !awaitsBlue(cursor.getState())) run(() => check(result));
      else
        cursor.setState({
          box: typed.redTotal ? "blueTotal" : "redTotal",
          fresh: true,
        });
    }
  }

  const choose = (box: Box): void =>
    cursor.setState({ box, fresh: true, steered: true });
  const at = useStore(cursor);
  return {
    draft,
    values,
    box: at.box,
    choose,
    action:
      values.redTotal && values.blueTotal && !awaitsBlue(at) ? "Save" : "Next",
    press,
    error,
    doubt,
    dropDoubt() {
      if (doubt?.suspect) choose(`${doubt.suspect}Total`);
      setDoubt(undefined);
    },
    save,
  };
}

/** Red, Next, blue, Save are the same taps even if a teammate's totals arrive in the middle of them. */
function awaitsBlue({ box, steered }: Cursor): boolean {
  return box === "redTotal" && !steered;
}
