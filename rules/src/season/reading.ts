import type { z } from "zod";
import { seasonMistakes } from "./crossChecks";
import { seasonShape, type Season } from "./schema";

/** For a file that someone wrote: it names every mistake, a mistyped key included. */
export const seasonSchema = seasonShape.superRefine((season, context) => {
  for (const mistake of seasonMistakes(season))
    context.addIssue({ code: "custom", ...mistake });
});

type Path = readonly PropertyKey[];
type Branch = Record<PropertyKey, unknown>;

/** No score depends on these, so a part of one that can't be read can be left out. */
const unscored: ReadonlySet<unknown> = new Set<keyof Season>([
  "cues",
  "pitQuestions",
  "fieldImage",
  "tiebreaks",
  "startSides",
  "words",
  "cycle",
  "ftcScout",
]);
const looks: ReadonlySet<unknown> = new Set(["zone", "color", "role"]);

/** What to leave out so that an issue goes away. Nothing, where that would change a score. */
function partsToLeaveOut(issue: z.core.$ZodIssue): Path[] {
  const { path } = issue;
  if (issue.code === "unrecognized_keys")
    return issue.keys.map((key) => [...path, key]);
  const isNewTier =
    issue.code === "invalid_key" && path.at(-2) === "thresholds";
  return isNewTier || unscored.has(path[0]) || looks.has(path.at(-1))
    ? [path]
    : [];
}

/** A copy without what is at `path`. Where that is missing already, whatever needed it goes too. */
function without(value: unknown, [step, ...rest]: Path): unknown {
  if (step === undefined || !(step in (value as Branch))) return undefined;
  const { [step]: child, ...others } = value as Branch;
  const kept = without(child, rest);
  if (Array.isArray(value))
    return value
      .map((item, index) => (index === step ? kept : item))
      .filter((item) => item !== undefined);
  return kept === undefined ? others : { ...others, [step]: kept };
}

function readServed(record: unknown): Season | undefined {
  const { data, error } = seasonShape.safeParse(record);
  if (data) return data;
  const parts = error.issues.map(partsToLeaveOut);
  if (parts.some((paths) => paths.length === 0)) return undefined;
  // Unknown keys can all go at once. Anything else may move a list's items, so it goes alone.
  const unknownKeys = error.issues
    .filter(({ code }) => code === "unrecognized_keys")
    .flatMap(partsToLeaveOut);
  const paths = unknownKeys.length > 0 ? unknownKeys : parts.flat().slice(0, 1);
  return readServed(paths.reduce(without, record));
}

/**
 * Seasons from a server, which may be newer than this app. Fields and options that the app doesn't
 * know are left out. So is a season that it couldn't score, and that stops none of the others.
 */
export function readServedSeasons(records: readonly unknown[]): Season[] {
  return records.flatMap((record) => readServed(record) ?? []);
}
