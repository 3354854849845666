import {
  alliances,
  type Alliance,
  type Competition,
} from "@toolbox/rules/records";
import {
  fitToSeason,
  isEmptySheet,
  rankingPoints,
  scoreMatch,
  setCounts,
  sheetOutcomeText,
  type Columns,
  type Counts,
  type RankingPoints,
} from "@toolbox/rules/scoring";
import type { Season, Tier } from "@toolbox/rules/season";
import { haptic } from "../../device/haptics";
import type { Draft, DraftState } from "../../editing/types";
import type { SheetValues } from "./sheetForm";

type Plain = DraftState<"score-sheets", SheetValues>;

export type Sheet = Plain & {
  /** The counts as today's Season record reads them. `values` also has those that it lacks. */
  columns: Columns;
  score: ReturnType<typeof scoreMatch>;
  /** "Red by 12". A blank sheet is no tie. */
  result: string;
  /** Whose thresholds its bonuses have. */
  tier: Tier | undefined;
  /** Absent in a match that gives no ranking points. */
  ranking: Record<Alliance, RankingPoints> | undefined;
};

type Rules = { season: Season; competition?: Competition };

/** A sheet's draft, with its score and the calculator's taps. */
export type SheetDraft = Omit<Draft<"score-sheets", SheetValues>, "read"> &
  Rules & {
    read(): Sheet;
    set(alliance: Alliance, counts: Counts): void;
    reset(): void;
  };

function scored(plain: Plain, { season, competition }: Rules): Sheet {
  const { mode, level, timerMode } = plain.values;
  const columns = fitToSeason(season, plain.values);
  const played = { ...columns, mode, timerMode };
  const ranked = mode === "practice" || level === "qualification";
  const isSavedRun = mode === "practice" && plain.record?.mode === "practice";
  const tier = isSavedRun ? plain.record?.tier : competition?.tier;
  return {
    ...plain,
    columns,
    tier,
    score: scoreMatch(season, columns),
    result: isEmptySheet(columns)
      ? "No score"
      : sheetOutcomeText(season, played),
    ranking: ranked ? rankingPoints(season, played, tier) : undefined,
  };
}

export function canReset({ columns, values, record }: Sheet): boolean {
  const { note, redTeams, blueTeams, level } = values;
  return (
    !isEmptySheet(columns) ||
    [note, ...redTeams, ...blueTeams].some(Boolean) ||
    (!record && level !== "qualification")
  );
}

export function withScoring(
  draft: Draft<"score-sheets", SheetValues>,
  rules: Rules,
): SheetDraft {
  const { season } = rules;
  let last: { plain: Plain; sheet: Sheet } | undefined;
  function counts(): Columns {
    const { red, blue } = draft.read().values;
    return { red, blue };
  }
  return {
    ...draft,
    ...rules,
    read() {
      const plain = draft.read();
      if (last?.plain !== plain) last = { plain, sheet: scored(plain, rules) };
      return last.sheet;
    },
    set(alliance, next) {
      const before = counts();
      const rising = Object.entries(next).some(
        ([key, value]) => value > (before[alliance][key] ?? 0),
      );
      haptic(rising ? "medium" : "light");
      draft.edit(setCounts(season, before, alliance, next));
    },
    reset() {
      const zeros = Object.fromEntries(
        season.elements.map(({ key }) => [key, 0]),
      );
      const { record, values } = draft.read();
      draft.edit({
        ...alliances.reduce(
          (left, alliance) => setCounts(season, left, alliance, zeros),
          counts(),
        ),
        note: "",
        redTeams: [],
        blueTeams: [],
        ourAlliance: undefined,
        ...(!record &&
          values.level !== "qualification" && {
            level: "qualification",
            matchNumber: "",
            play: undefined,
          }),
      });
    },
  };
}
