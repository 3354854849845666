import { useState, type ReactNode } from "react";
import { useNow } from "../../../components/useNow";
import { useHomeSummary } from "../summary";
import type { Opening } from "../tools";
import { MarkDone, NextStep } from "./laterParts";
import { NextMatchCard } from "./NextMatchCard";

/** Our next match or, without one, the next step. */
export function NextMatch({
  tall,
  onOpen,
}: Opening & { tall: boolean }): ReactNode {
  const now = useNow(5000);
  const coming = useHomeSummary((summary) => summary?.ours?.coming);
  const [doneId, setDoneId] = useState<string>();
  if (!coming) return null;
  const match = coming.find(({ lapsesAt }) => now < lapsesAt);
  return (
    <>
      {doneId && <MarkDone id={doneId} onEnd={() => setDoneId(undefined)} />}
      {match ? (
        <NextMatchCard
          {...{ match, now, tall }}
          onOpen={() => onOpen(match.place)}
          onDone={() => setDoneId(match.id)}
        />
      ) : (
        <NextStep onOpen={onOpen} />
      )}
    </>
  );
}
