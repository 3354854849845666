import { findMatch } from "@toolbox/rules/competition";
import type { MatchRecord, StrategyPlan } from "@toolbox/rules/records";
import { useSyncState } from "../../workspace/hooks";

/** The match's plan that was changed last. */
export function usePlanOf({ id }: MatchRecord): StrategyPlan | undefined {
  return useSyncState(({ records }) =>
    [...records.plans.values()]
      .filter(
        (plan) => !plan.deleted && findMatch(records, plan.matchId)?.id === id,
      )
      .sort((a, b) => a.updatedAt.localeCompare(b.updatedAt))
      .at(-1),
  );
}

/** The match that a plan's `matchId` stands for, while the line-up has it. */
export function usePlannedMatch(
  id: string | undefined,
): MatchRecord | undefined {
  return useSyncState(({ records }) => findMatch(records, id));
}
