import type { Season } from "../season";
import type { Columns } from "./score";

/** What is unlikely about a sheet, though not impossible. A sheet with notes still saves. */
export function sheetNotes(season: Season, { red, blue }: Columns): string[] {
  const both = (key: string): number => (red[key] ?? 0) + (blue[key] ?? 0);
  const notes = season.elements.flatMap(({ key, expects }) =>
    expects && both(key) > 0 && both(expects.key) === 0 ? expects.note : [],
  );
  const pieces =
    season.pieces?.of.reduce((sum, key) => sum + both(key), 0) ?? 0;
  if (season.pieces && pieces > season.pieces.total)
    notes.push(
      `${pieces} pieces are counted, and the game has ${season.pieces.total}.`,
    );
  return notes;
}
