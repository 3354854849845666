import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useScoutingStore } from "../store";
import { Live } from "./Live";
import { Review } from "./Review";
import { SetUp } from "./SetUp";

/** The stored draft decides the step, so a restart comes back to the same place. */
export function Scout(): ReactNode {
  const store = useScoutingStore();
  // A tap changes only the draft's run, which the live screen follows by itself.
  const { loaded, step, seasonId, form, id } = useStore(
    store,
    useShallow(({ loaded, draft }) => ({ loaded, ...draft, run: undefined })),
  );
  if (!loaded) return null;
  if (!id || !seasonId || !form || step === "setup")
    return <SetUp initial={form} />;
  if (step === "live") return <Live seasonId={seasonId} form={form} />;
  return <Review draft={{ id, seasonId, form }} />;
}
