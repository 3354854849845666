import { createFrameReader } from "@toolbox/rules/handover";
import { useCallback, useRef, useState, type ReactNode } from "react";
import { messageOf } from "../../components/useAction";
import { haptic } from "../../device/haptics";
import { useIntake, type Taken } from "./useIntake";

type Progress = {
  seen: boolean[];
  problem?: string;
  stopped?: boolean;
  result?: Taken;
};

/** Collects scanned codes, and stores their records once the last has been seen. */
export function useReceiver(): Progress & {
  onCode(text: string): void;
  again(): void;
  question: ReactNode;
} {
  const { take, question } = useIntake();
  const [read] = useState(() => createFrameReader());
  const [progress, setProgress] = useState<Progress>({ seen: [] });
  const complete = useRef(false);
  const last = useRef<string>(undefined);

  const onCode = useCallback(
    async (text: string) => {
      if (complete.current || text === last.current) return;
      last.current = text;
      try {
        const { seen, open } = read(text);
        setProgress({ seen });
        if (!open) return;
        complete.current = true;
        const result = await take((receiver) => open(receiver).records);
        haptic("heavy");
        setProgress({ seen, result });
      } catch (error) {
        // A refusal of the whole hand-over stops the scan, so that the next code doesn't hide it.
        const stopped = complete.current;
        setProgress(({ seen }) => ({
          seen,
          stopped,
          problem: `${messageOf(error)} Nothing was changed.`,
        }));
      }
    },
    [take, read],
  );

  function again(): void {
    complete.current = false;
    last.current = undefined;
    setProgress({ seen: [] });
  }
  return { ...progress, onCode, again, question };
}
