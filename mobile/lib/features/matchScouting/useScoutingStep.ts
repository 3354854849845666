import { useDraft, useDraftState } from "../../editing/useDraft";
import { entryKind, type ScoutingStep } from "./form";

/** The stored draft decides the step, so a restart comes back to the same place. */
export function useScoutingStep(): ScoutingStep {
  return useDraftState(
    useDraft(entryKind),
    ({ values }) => values.step ?? "setup",
  );
}
