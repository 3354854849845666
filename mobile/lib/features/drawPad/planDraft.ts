import type { StrategyPlan } from "@toolbox/rules/records";
import type { Draft, DraftKind } from "../../editing/types";

type PlanValues = Pick<StrategyPlan, "name" | "strokes">;
export type PlanDraft = Draft<"plans", PlanValues>;

export const planKind: DraftKind<"plans", PlanValues> = {
  name: "plans",
  blank: { name: "", strokes: [] },
  valuesOf: (plan) => plan,
  undoable: ["strokes"],
  // A reopened plan can be undone stroke by stroke too.
  earlier: ({ strokes }) =>
    strokes.length > 0 ? { strokes: strokes.slice(0, -1) } : undefined,
};
