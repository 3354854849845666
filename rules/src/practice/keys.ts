import type { Half } from "../clock";
import { sheetLayout, type SheetRow } from "../scoring";
import {
  seasonDetails,
  type ScoringElement,
  type Season,
  type Section,
} from "../season";
import type { TimerMode } from "../timer";

type KeyGroup = { section: Section; rows: ScoringElement[][] };

/** Each element of a run is in one of these, in rows. */
type PracticeKeys = {
  /** What the robot scores again and again in this half. They lie under the thumb. */
  main: ScoringElement[][];
  fouls: ScoringElement[][];
  /** The rest of this half. */
  others: KeyGroup[];
  /** Autonomous, which can still be corrected during tele-op. */
  earlier: ScoringElement[][];
};

const sectionsOf: Record<Half, Section[]> = {
  auto: ["auto"],
  teleop: ["teleop", "endgame"],
};
const mostMainKeys = 6;

export function halfOfElement({ period }: ScoringElement): Half {
  return period === "auto" ? "auto" : "teleop";
}

/** Two to a row. Elements that share a row in the Season record get rows to themselves. */
function inPairs(rows: readonly ScoringElement[][]): ScoringElement[][] {
  const pairs: ScoringElement[][] = [];
  for (const element of rows.flat()) {
    const last = pairs.at(-1);
    if (last?.length === 1 && last[0]?.row === element.row) last.push(element);
    else pairs.push([element]);
  }
  return pairs;
}

/** The counters of one half of a run. They keep their places through it, so that a thumb can find them. */
export function practiceKeys(
  season: Season,
  mode: TimerMode,
  half: Half,
): PracticeKeys {
  const layout = sheetLayout(season);
  const { of } = seasonDetails(season).cycle;
  const main = season.elements
    .filter(({ key, period }) => of.includes(key) && period === half)
    .slice(0, mostMainKeys);
  function rowsOf(section: Section): ScoringElement[][] {
    const { rows = [], drawers = [] } =
      layout.find((part) => part.section === section) ?? {};
    const all: SheetRow[] = [...rows, ...drawers.flatMap((one) => one.rows)];
    return inPairs(
      all.map(({ elements }) => elements.filter((one) => !main.includes(one))),
    );
  }
  return {
    main: inPairs([main]),
    fouls: rowsOf("penalty"),
    others: sectionsOf[half]
      .map((section) => ({ section, rows: rowsOf(section) }))
      .filter(({ rows }) => rows.length > 0),
    earlier: mode === "full" && half === "teleop" ? rowsOf("auto") : [],
  };
}
