import type { Competition } from "./collections";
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

type Numbered = { level: Level; matchNumber: number };

/** "Q12", as the field display writes it. */
export function matchLabel({ level, matchNumber }: Numbered): string {
  return `${levelLetters[level]}${matchNumber}`;
}

/** The order in which a competition plays its matches. */
export function compareMatches(a: Numbered, b: Numbered): number {
  return (
    levels.indexOf(a.level) - levels.indexOf(b.level) ||
    a.matchNumber - b.matchNumber
  );
}

/** The competition that the workspace is at: the one of its season that was chosen last. */
export function currentCompetition(
  competitions: readonly Competition[],
  seasonId: string,
): Competition | undefined {
  let current: Competition | undefined;
  for (const competition of competitions) {
    if (
      competition.deleted ||
      competition.seasonId !== seasonId ||
      !competition.chosenAt
    )
      continue;
    if (
      !current ||
      `${competition.chosenAt}${competition.id}` >
        `${current.chosenAt}${current.id}`
    )
      current = competition;
  }
  return current;
}
