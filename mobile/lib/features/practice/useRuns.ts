import { practiceRuns, type PracticeRuns } from "@toolbox/rules/practice";
import { shallow } from "zustand/shallow";
import { useSeason, useSyncState, useWorkspace } from "../../workspace/hooks";

type Inputs = Parameters<typeof practiceRuns>;

/** By the collection of sheets, so that Home, Practice and Progress share one result. */
const latest = new WeakMap<object, { inputs: Inputs; runs: PracticeRuns }>();

function sharedRuns(...inputs: Inputs): PracticeRuns {
  const [, sheets] = inputs;
  const last = latest.get(sheets);
  if (last && shallow(last.inputs, inputs)) return last.runs;
  const runs = practiceRuns(...inputs);
  latest.set(sheets, { inputs, runs });
  return runs;
}

/** The team's practice runs in this season. */
export function useRuns(): PracticeRuns {
  const sheets = useSyncState(({ records }) => records["score-sheets"]);
  return sharedRuns(useSeason(), sheets, useWorkspace().workspace.teamNumber);
}
