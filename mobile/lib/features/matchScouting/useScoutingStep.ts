import { useEffect } from "react";
import { create } from "zustand";
import { useDraft, useDraftState } from "../../editing/useDraft";
import { entryKind, type ScoutingStep } from "./form";

const useIsSaving = create(() => false);

/** Call it as the review saves. The draft goes a moment before its screen does, and no set-up need be drawn between. */
export function noteSaving(saving: Promise<unknown>): void {
  useIsSaving.setState(true);
  saving.catch(() => useIsSaving.setState(false));
}

/** The stored draft decides the step, so a restart comes back to the same place. */
export function useScoutingStep(): ScoutingStep | "saved" {
  const step = useDraftState(
    useDraft(entryKind),
    ({ values }) => values.step ?? "setup",
  );
  useEffect(() => () => useIsSaving.setState(false), []);
  return useIsSaving((saving) => (saving && step === "setup" ? "saved" : step));
}
