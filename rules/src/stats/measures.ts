import type { Half } from "../clock";
import { seasonDetails, type ScoutingAction, type Season } from "../season";
import type { Entry } from "./counted";
import type { EntryStats } from "./entryStats";

export type Unit = "number" | "share" | "seconds";

/** Something that teams can be compared by. */
export type Measure = {
  key: string;
  label: string;
  unit: Unit;
  lowerIsBetter?: boolean;
  /** Absent where the entry says nothing about it, which is not the same as 0. */
  read(stats: () => EntryStats, entry: Entry): number | undefined;
  /** How much a match counts toward the average. 1 unless given. */
  weight?(stats: EntryStats): number;
};

export const scoreMeasure: Measure = {
  key: "score",
  label: "Match score",
  unit: "number",
  // Every write and every change of season works this out, so the default ranking reads no events.
  read: (stats, entry) => entry.estimatedScore ?? stats().estimatedScore,
};

export const contributionMeasure: Measure = {
  key: "contribution",
  label: "Contribution",
  unit: "number",
  read: (stats) => stats().contribution,
};

const halves: Half[] = ["auto", "teleop"];
const halfNames: Record<Half, string> = { auto: "auto", teleop: "tele-op" };

function inHalf(
  whole: Measure,
  part: "scoreIn" | "contributionIn",
  half: Half,
): Measure {
  return {
    key: `${whole.key}.${half}`,
    label: `${whole.label} in ${halfNames[half]}`,
    unit: "number",
    read: (stats) => stats()[part][half],
  };
}

export const autoMeasure = inHalf(
  contributionMeasure,
  "contributionIn",
  "auto",
);

/** A measure of something bad. A robot that never came makes no mistakes, so its match says nothing. */
function fault(measure: Measure): Measure {
  return {
    ...measure,
    lowerIsBetter: true,
    read: (stats, entry) =>
      entry.noShow ? undefined : measure.read(stats, entry),
  };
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
    read: (stats) => {
      const { countsIn } = stats();
      const count = parts.reduce(
        (n, half) => n + (countsIn[half][key] ?? 0),
        0,
      );
      return once ? Math.min(count, 1) : count;
    },
  });
  const measures =
    once && limit.per === "period"
      ? halves.map((half) => over([half], half))
      : [over(halves)];
  const isFoul = season.elements.some(
    (element) =>
      element.awardedTo === "opponent" &&
      halves.some((half) => countsAs?.[half]?.includes(element.key)),
  );
  return isFoul || role === "missed" ? measures.map(fault) : measures;
}

const attemptMeasures = (season: Season): Measure[] => [
  {
    key: "accuracy",
    label: "Accuracy",
    unit: "share",
    read: (stats) => stats().accuracy,
    weight: (stats) => stats.made + stats.missed,
  },
  {
    key: "volleys",
    label: `Time between ${seasonDetails(season).words.volley.many}`,
    unit: "seconds",
    lowerIsBetter: true,
    read: (stats) => stats().secondsBetweenVolleys,
  },
];

export const foulsMeasure = fault({
  key: "given",
  label: "Points given away",
  unit: "number",
  read: (stats) => stats().pointsGivenAway,
});

const conductMeasures: Measure[] = [
  fault({
    key: "stopped",
    label: "Time stopped",
    unit: "seconds",
    read: (stats) => stats().secondsStopped,
  }),
  foulsMeasure,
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
    ...halves.map((half) => inHalf(scoreMeasure, "scoreIn", half)),
    contributionMeasure,
    autoMeasure,
    inHalf(contributionMeasure, "contributionIn", "teleop"),
    ...(season.actions.some(({ role }) => role === "made")
      ? attemptMeasures(season)
      : []),
    ...season.actions.flatMap((action) => actionMeasures(season, action)),
    ...conductMeasures,
  ];
}

/** The few that say most about a robot. */
export function mainMeasuresOf(season: Season): Measure[] {
  const main = [scoreMeasure, contributionMeasure, autoMeasure, foulsMeasure];
  return measuresOf(season).filter(
    (measure) => main.includes(measure) || measure.key === "accuracy",
  );
}

/** "22.5", "25%" or "8.2 s". No data is a dash, never 0. */
export function formatMeasure(unit: Unit, value: number | undefined): string {
  if (value === undefined) return "–";
  if (unit === "share") return `${Math.round(value * 100)}%`;
  const rounded = String(Math.round(value * 10) / 10);
  return unit === "seconds" ? `${rounded} s` : rounded;
}
