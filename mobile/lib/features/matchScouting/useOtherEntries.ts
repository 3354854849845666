import { entriesByMatch, findLineupMatch } from "@toolbox/rules/lineup";
import type { MatchScout } from "@toolbox/rules/records";
import { useMemo } from "react";
import { useContentsOf } from "../../workspace/competition";
import { typedMatch, type EntryForm } from "./form";

/** The entries that stand for the form's match, of any robot, except the one with the id `own`. */
export function useOtherEntries(form: EntryForm, own?: string): MatchScout[] {
  const { entries, matches } = useContentsOf(form.competitionId);
  const entriesOf = useMemo(() => entriesByMatch(entries), [entries]);
  if (form.training) return [];
  const ref = typedMatch(form);
  const unlisted = { ...ref, number: ref.matchNumber, red: [], blue: [] };
  return entriesOf(findLineupMatch(matches, ref) ?? unlisted).filter(
    ({ id }) => id !== own,
  );
}
