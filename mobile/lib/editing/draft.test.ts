import { setCounts } from "@toolbox/rules/scoring";
import { shippedSeasons } from "@toolbox/rules/season";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createStore } from "zustand/vanilla";
import { openDraft } from "./draft";

const kind = {
  name: "score-sheets",
  valuesOf: ({ red, blue }) => ({ red, blue }),
  undoable: ["red", "blue"],
};

/** A draft of `sheet` whose every change goes through JSON, as it does on a phone. */
function draftOf(season, sheet) {
  const state = createStore(() => ({ drafts: {}, writeErrors: {} }));
  const put = async (key, draft) =>
    state.setState({ drafts: JSON.parse(JSON.stringify({ [key]: draft })) });
  const records = {
    "score-sheets": new Map([["id", { ...sheet, seasonId: season.id }]]),
  };
  const deps = {
    store: { ...state, put },
    engine: { store: createStore(() => ({ records })) },
    here: { seasonId: season.id },
    findSeason: () => season,
  };
  return openDraft(deps, kind, "id");
}

test.each(shippedSeasons())(
  "any taps on a $name sheet show as made, and Undo and Redo retrace them",
  (season) => {
    const taps = fc.array(
      fc.tuple(
        fc.constantFrom("red", "blue"),
        fc.constantFrom(...season.elements),
        fc.integer({ min: 0, max: 3 }),
      ),
      { maxLength: 25, size: "max" },
    );
    const tapped = (sheet, [alliance, { key }, value]) =>
      setCounts(season, sheet, alliance, { [key]: value });
    fc.assert(
      fc.property(taps, taps, (saved, made) => {
        const states = [saved.reduce(tapped, { red: {}, blue: {} })];
        const draft = draftOf(season, states[0]);
        for (const tap of made) {
          const next = tapped(states.at(-1), tap);
          if (next !== states.at(-1)) states.push(next);
          draft.edit(next);
        }
        for (const state of [...states].reverse()) {
          expect(draft.read().values).toEqual(state);
          draft.undo();
        }
        expect(draft.read()).toMatchObject({ unsaved: false, canUndo: false });
        states.forEach(() => draft.redo());
        expect(draft.read().values).toEqual(states.at(-1));
      }),
      { seed: 3, numRuns: 30 },
    );
  },
);
