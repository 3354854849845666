import { bracketMends, type BracketMend } from "@toolbox/rules/playoffs";
import type { HeldRecords } from "@toolbox/rules/records";
import type { Edit, Engine } from "../../sync/types";
import { planEdits } from "../drawPad";
import type { Figures } from "../figures";
import { selectionOf } from "./selection";

export function mendsOf(held: HeldRecords, figures: Figures): BracketMend[] {
  const { competition } = figures.contents;
  if (!competition) return [];
  const { final } = selectionOf(figures);
  return bracketMends(held, competition, final, figures.matches);
}

/** The mends' own edits, and those that give their matches' plans the new teams. */
export function editsOf(
  held: HeldRecords,
  mends: BracketMend[],
  ourTeam: number,
): Edit[] {
  const edits = mends.flatMap((mend) => mend.edits);
  return [...edits, ...planEdits(held, edits, ourTeam)];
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
  ourTeam: number,
): Promise<void> {
  const made = madeByEngine.get(engine) ?? new Set();
  madeByEngine.set(engine, made);
  const { records } = engine.store.getState();
  const due = mendsOf(records, figures).filter(
    ({ key, overruled }) => !overruled && !made.has(key),
  );
  if (due.length === 0) return;
  for (const { key } of due) made.add(key);
  try {
    await engine.saveBatch(editsOf(records, due, ourTeam));
  } catch (error) {
    for (const { key } of due) made.delete(key);
    throw error;
  }
}
