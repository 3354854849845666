// What Progress says, once for the screen, the picture and the printed page.
import {
  byNight,
  differenceText,
  runFigures,
  runsByTag,
  sameTag,
  tagFields,
  type NamedRuns,
  type Night,
  type PracticeRun,
  type RunFigures,
  type TagField,
} from "@toolbox/rules/practice";
import { sectionNames } from "@toolbox/rules/scoring";
import { seasonDetails, type Season } from "@toolbox/rules/season";
import { counted } from "@toolbox/rules/text";
import type { TimerMode } from "@toolbox/rules/timer";
import { shortDate } from "./dates";

export type Figure = { label: string; text: string };
/** A bar that is filled to `share`, from 0 to 1. */
export type Meter = Figure & { share: number };
export type Comparison = {
  field: TagField;
  /** Every tag that these runs have. */
  names: string[];
  pair: string[];
  rows: { label: string; texts: string[] }[];
  verdict: string;
};
/** The two tags of each kind that were chosen for comparing. */
export type Pairs = Partial<Record<TagField, string[]>>;

export type Report = {
  mode: TimerMode;
  nights: Night[];
  headline: Figure[];
  /** What the headline's words mean. */
  note: string;
  /** The latest night against the one before it. */
  latest: string | undefined;
  meters: { title: string; rows: Meter[] }[];
  comparisons: Comparison[];
  figuresOf(runs: readonly PracticeRun[]): RunFigures;
};

const none = "–";
const whole = (value: number): string => String(Math.round(value));
const percent = (share: number): string => `${whole(100 * share)}%`;

export function headlineOf({
  count,
  best,
  mean,
  spread,
  cycleSeconds,
}: RunFigures): Figure[] {
  return [
    { label: "Runs", text: whole(count) },
    { label: "Best", text: whole(best) },
    { label: "Mean", text: whole(mean) },
    {
      label: "Spread",
      text: spread === undefined ? none : `±${whole(spread)}`,
    },
    {
      label: "Cycle",
      text: cycleSeconds ? `${cycleSeconds.toFixed(1)}\u00a0s` : none,
    },
  ];
}

/** Only a full match has both. */
export function halvesOf(figures: RunFigures, mode: TimerMode): Meter[] {
  if (mode !== "full") return [];
  return (["auto", "teleop"] as const).map((half) => ({
    label: sectionNames[half],
    text: whole(figures[half]),
    share: figures[half] / (figures.mean || 1),
  }));
}

function metersOf(figures: RunFigures, mode: TimerMode): Report["meters"] {
  const bonuses = figures.bonuses.map(({ label, needs, reached }) => ({
    label: `${label}: ${needs}`,
    text: `${reached} of ${figures.count}`,
    share: reached / figures.count,
  }));
  return [
    { title: "Mean points by period", rows: halvesOf(figures, mode) },
    { title: "Runs that would reach a bonus", rows: bonuses },
  ].filter(({ rows }) => rows.length > 0);
}

function shareANight(a: NamedRuns, b: NamedRuns): boolean {
  const dates = new Set(byNight(a.runs).map(({ date }) => date));
  return byNight(b.runs).some(({ date }) => dates.has(date));
}

/** `runs` are of one kind, oldest first. There is no report of none. */
export function reportOf(
  season: Season,
  runs: readonly PracticeRun[],
  pairs: Pairs,
): Report | undefined {
  const last = runs.at(-1);
  if (!last) return undefined;
  const { mode } = last;
  // Every run is held to the thresholds that the latest one had, so that nights can be compared.
  const figuresOf: Report["figuresOf"] = (some) =>
    runFigures(season, some, last.sheet.tier);

  function columnOf(tag: NamedRuns): Figure[] {
    const figures = figuresOf(tag.runs);
    return [
      ...headlineOf(figures),
      ...halvesOf(figures, mode),
      ...figures.bonuses.map(({ label, reached }) => ({
        label,
        text: percent(reached / figures.count),
      })),
    ];
  }
  function compare(field: TagField): Comparison | [] {
    const tags = runsByTag(runs, field);
    const chosen = (pairs[field] ?? []).flatMap((name) =>
      tags.filter((tag) => sameTag(tag.name, name)),
    );
    const [a, b] = new Set([...chosen, ...tags.slice(0, 2).reverse()]);
    if (!a || !b) return [];
    const right = columnOf(b);
    const caution = shareANight(a, b)
      ? ""
      : " They never ran on the same night, so other things may have changed too.";
    return {
      field,
      names: tags.map(({ name }) => name),
      pair: [a.name, b.name],
      rows: columnOf(a).map(({ label, text }, at) => ({
        label,
        texts: [text, right[at]?.text ?? none],
      })),
      verdict: differenceText(a, b) + caution,
    };
  }

  const nights = byNight(runs);
  const [before, latest] = nights
    .slice(-2)
    .map((night) => ({ ...night, name: shortDate(night.date) }));
  const figures = figuresOf(runs);
  const given = Math.round(figures.given);
  return {
    mode,
    nights,
    headline: headlineOf(figures),
    note: [
      "Spread is how far runs usually lie from the mean (the standard deviation).",
      `Cycle is the time from one ${seasonDetails(season).cycle.unit.one} to the next.`,
      given > 0 && `Fouls gave away ${counted(given, "point")} a run.`,
    ]
      .filter(Boolean)
      .join(" "),
    latest: before && latest && differenceText(latest, before),
    meters: metersOf(figures, mode),
    comparisons: tagFields.flatMap(compare),
    figuresOf,
  };
}
