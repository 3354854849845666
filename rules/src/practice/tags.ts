import { z } from "zod";
import { shortText } from "../records";
import type { PracticeRun } from "./runs";

export const tagFields = ["drivers", "robotVersion"] as const;
export type TagField = (typeof tagFields)[number];
export const tagLabels: Record<TagField, string> = {
  drivers: "Drivers",
  robotVersion: "Robot version",
};

export type NamedRuns = { name: string; runs: PracticeRun[] };

const tidied = (tag: string): string => tag.trim().replace(/\s+/g, " ");

/** A tag as it was typed. A blank one is none. */
export const tagSchema = z
  .string()
  .transform(tidied)
  .pipe(shortText)
  .transform((tag) => tag || undefined);

const comparable = (tag = ""): string => tidied(tag).normalize().toLowerCase();

/** Two phones may type one tag with different capitals or spaces. */
export function sameTag(a: string | undefined, b: string | undefined): boolean {
  return comparable(a) === comparable(b);
}

/** The runs of each tag, under its latest spelling. The tag that was used last comes first. */
export function runsByTag(
  runs: readonly PracticeRun[],
  field: TagField,
): NamedRuns[] {
  const groups = new Map<string, NamedRuns>();
  const bySpelling = new Map<string, NamedRuns>();
  for (const run of runs) {
    const name = run.sheet[field] ?? "";
    let group = bySpelling.get(name);
    if (!group) {
      group = groups.get(comparable(name)) ?? { name, runs: [] };
      groups.set(comparable(name), group);
      bySpelling.set(name, group);
    }
    group.name = name;
    group.runs.push(run);
  }
  groups.delete("");
  const lastUse = (tag: NamedRuns): number => tag.runs.at(-1)?.at ?? 0;
  return [...groups.values()].sort((a, b) => lastUse(b) - lastUse(a));
}
