import { bestScore, latestNight, nightOf } from "@toolbox/rules/practice";
import { counted } from "@toolbox/rules/text";
import { useNow } from "../../components/useNow";
import { shortDate } from "./dates";
import { useRuns } from "./useRuns";

const nouns = { full: "run", auto: "auto run", teleop: "tele-op run" };

/** The latest night in one line, such as "Today: 6 runs, best 112". It counts only the kind of run done last. */
export function usePracticeSummary(): string | undefined {
  const { runs } = useRuns();
  const tonight = nightOf(useNow(60_000));
  const night = latestNight(runs);
  const last = runs.at(-1);
  if (!night || !last) return undefined;
  const alike = night.runs.filter(({ mode }) => mode === last.mode);
  const day = night.date === tonight ? "Today" : shortDate(night.date);
  return `${day}: ${counted(alike.length, nouns[last.mode])}, best ${bestScore(alike)}`;
}
