import { levels, type Level } from "./names";

const levelNames: Record<Level, string> = {
  practice: "Practice",
  qualification: "Qualification",
  playoff: "Playoff",
};
export const levelOptions = levels.map((value) => ({
  value,
  label: levelNames[value],
}));
const levelLetters: Record<Level, string> = {
  practice: "P",
  qualification: "Q",
  playoff: "M",
};

type Numbered = { level: Level; matchNumber: number; play?: number };

/** "Q12", as the field display writes it, or "M5.2" for the play that follows a tie. */
export function matchLabel({ level, matchNumber, play }: Numbered): string {
  return `${levelLetters[level]}${matchNumber}${play && play > 1 ? `.${play}` : ""}`;
}

/** `matchLabel` for a match of the line-up. */
export function labelOf({
  level,
  number,
  play,
}: Omit<Numbered, "matchNumber"> & { number: number }): string {
  return matchLabel({ level, matchNumber: number, play });
}

/** The order in which a competition plays its matches. */
export function compareMatches(a: Numbered, b: Numbered): number {
  return (
    levels.indexOf(a.level) - levels.indexOf(b.level) ||
    a.matchNumber - b.matchNumber ||
    (a.play ?? 1) - (b.play ?? 1)
  );
}
