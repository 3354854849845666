import { stationOf } from "@toolbox/rules/lineup";
import {
  labelOf,
  type MatchRecord,
  type StrategyPlan,
} from "@toolbox/rules/records";
import { NEW, type Draft, type DraftKind } from "../../editing/types";
import { teamOnField, withTeams } from "./markers";

type PlanValues = Pick<StrategyPlan, "name" | "matchId" | "robots" | "strokes">;
export type PlanDraft = Draft<"plans", PlanValues>;

export const planKind: DraftKind<"plans", PlanValues> = {
  name: "plans",
  blank: { name: "", strokes: [] },
  valuesOf: (plan) => plan,
  undoable: ["strokes", "robots"],
  // A reopened plan can be undone stroke by stroke too.
  earlier: ({ strokes }) =>
    strokes.length > 0 ? { strokes: strokes.slice(0, -1) } : undefined,
};

/** With a match's id added, it names that match's unsaved plan, which no other new plan displaces. */
export const NEW_FOR_MATCH = `${NEW}-`;

/** What a new plan opens with. */
export function newPlan(
  match: MatchRecord | undefined,
  ourTeam: number,
): Partial<PlanValues> {
  const robots = withTeams(
    {},
    (station) => match && teamOnField(match, station, ourTeam),
  );
  if (!match) return { robots };
  const ours = stationOf(match, ourTeam)?.alliance;
  const partners =
    ours && match[ours].filter((team) => team !== ourTeam).join(" and ");
  const name = labelOf(match) + (partners ? ` with ${partners}` : "");
  return { name, matchId: match.id, robots };
}
