import { useSyncState, useWorkspace } from "../../workspace/hooks";

/** Whether teammates' entries can't arrive by themselves, so that nothing shows who else is scouting. */
export function useIsCutOff(): boolean {
  const { linked } = useWorkspace();
  return useSyncState(({ reachable }) => !linked || reachable === false);
}
