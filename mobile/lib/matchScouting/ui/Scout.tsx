import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useScoutingStore } from "../store";
import { Live } from "./Live";
import { Review } from "./Review";
import { SetUp } from "./SetUp";

/** The stored draft decides the step, so a restart comes back to the same place. */
export function Scout(): ReactNode {
  const { loaded, draft } = useStore(useScoutingStore());
  if (!loaded) return null;
  if (draft?.step === "live") return <Live draft={draft} />;
  if (draft?.step === "review") return <Review draft={draft} />;
  return <SetUp initial={draft?.form} />;
}
