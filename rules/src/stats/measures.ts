import type { Half } from "../clock";
import type { MatchScout } from "../records";
import type { ScoutingAction, Season } from "../season";
import type { EntryStats } from "./entryStats";

export type Unit = "number" | "share" | "seconds";

/** Something that teams can be compared by. */
export type Measure = {
  key: string;
  label: string;
  unit: Unit;
  lowerIsBetter?: boolean;
  /** Absent where the entry says nothing about it, which is not the same as 0. */
  read(stats: () => EntryStats, entry: MatchScout): number | undefined;
  /** How much a match counts toward the average. 1 unless given. */
  weight?(stats: EntryStats): number;
};

export const scoreMeasure: Measure = {
  key: "score",
  label: "Match score",
  unit: "number",
  // Every write and every change of season works this out, so the default ranking reads no events.
  read: (_, entry) => entry.estimatedScore,
};

export const contributionMeasure: Measure = {
  key: "contribution",
  label: "Contribution",
  unit: "number",
  read: (stats) => stats().contribution,
};

const halves: Half[] = ["auto", "teleop"];
const halfNames: Record<Half, string> = { auto: "auto", teleop: "tele-op" };

function byHalf(whole: Measure, part: "scoreIn" | "contributionIn"): Measure[] {
  return halves.map((half) => ({
    key: `${whole.key}.${half}`,
    label: `${whole.label} in ${halfNames[half]}`,
    unit: "number",
    read: (stats) => stats()[part][half],
  }));
}

/** An action that can happen once is a share of matches; any other is a count a match. */
function actionMeasures(season: Season, action: ScoutingAction): Measure[] {
  const { key, label, limit, role, countsAs } = action;
  if (role === "stopped" || role === "resumed") return [];
  const once = limit?.times === 1;
  const over = (parts: Half[], suffix?: Half): Measure => ({
    key: suffix ? `action.${key}.${suffix}` : `action.${key}`,
    label: suffix ? `${label} in ${halfNames[suffix]}` : label,
    unit: once ? "share" : "number",
    lowerIsBetter:
      role === "missed" ||
      season.elements.some(
        (element) =>
          element.awardedTo === "opponent" &&
          halves.some((half) => countsAs?.[half]?.includes(element.key)),
      ),
    read: (stats) => {
      const { countsIn } = stats();
      const count = parts.reduce(
        (n, half) => n + (countsIn[half][key] ?? 0),
        0,
      );
      return once ? Math.min(count, 1) : count;
    },
  });
  return once && limit.per === "period"
    ? halves.map((half) => over([half], half))
    : [over(halves)];
}

const attemptMeasures: Measure[] = [
  {
    key: "accuracy",
    label: "Accuracy",
    unit: "share",
    read: (stats) => stats().accuracy,
    weight: (stats) => stats.made + stats.missed,
  },
  {
    key: "volleys",
    label: "Time between volleys",
    unit: "seconds",
    lowerIsBetter: true,
    read: (stats) => stats().secondsBetweenVolleys,
  },
];

const conductMeasures: Measure[] = [
  {
    key: "stopped",
    label: "Time stopped",
    unit: "seconds",
    lowerIsBetter: true,
    read: (stats, entry) => (entry.noShow ? undefined : stats().secondsStopped),
  },
  {
    key: "given",
    label: "Points given away",
    unit: "number",
    lowerIsBetter: true,
    read: (stats) => stats().pointsGivenAway,
  },
  {
    key: "driver",
    label: "Driver rating",
    unit: "number",
    read: (_, entry) => entry.driverRating,
  },
  {
    key: "defense",
    label: "Defence rating",
    unit: "number",
    read: (_, entry) => entry.defenseRating,
  },
];

export function measuresOf(season: Season): Measure[] {
  return [
    scoreMeasure,
    ...byHalf(scoreMeasure, "scoreIn"),
    contributionMeasure,
    ...byHalf(contributionMeasure, "contributionIn"),
    ...(season.actions.some(({ role }) => role === "made")
      ? attemptMeasures
      : []),
    ...season.actions.flatMap((action) => actionMeasures(season, action)),
    ...conductMeasures,
  ];
}

/** "22.5", "25%" or "8.2 s". No data is a dash, never 0. */
export function formatMeasure(unit: Unit, value: number | undefined): string {
  if (value === undefined) return "–";
  if (unit === "share") return `${Math.round(value * 100)}%`;
  const rounded = String(Math.round(value * 10) / 10);
  return unit === "seconds" ? `${rounded} s` : rounded;
}
