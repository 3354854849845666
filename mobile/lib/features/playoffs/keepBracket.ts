import { bracketMends, type BracketMend } from "@toolbox/rules/playoffs";
import type { HeldRecords } from "@toolbox/rules/records";
import type { Engine } from "../../sync/types";
import type { Figures } from "../figures";
import { selectionOf } from "./selection";

export function mendsOf(held: HeldRecords, figures: Figures): BracketMend[] {
  const { competition } = figures.contents;
  if (!competition) return [];
  const { final } = selectionOf(figures);
  return bracketMends(held, competition, final, figures.matches);
}

const madeByEngine = new WeakMap<Engine, Set<string>>();

/**
 * Saves the matches that the bracket has reached. `figures` must be of the engine's records as they
 * are now. No mend is made twice, so two phones that read the same records differently, say by
 * two versions of the season, don't overwrite each other for ever.
 */
export async function keepBracket(
  engine: Engine,
  figures: Figures,
): Promise<void> {
  const made = madeByEngine.get(engine) ?? new Set();
  madeByEngine.set(engine, made);
  const due = mendsOf(engine.store.getState().records, figures).filter(
    ({ key, overruled }) => !overruled && !made.has(key),
  );
  if (due.length === 0) return;
  for (const { key } of due) made.add(key);
  try {
    await engine.saveBatch(due.flatMap(({ edits }) => edits));
  } catch (error) {
    for (const { key } of due) made.delete(key);
    throw error;
  }
}
