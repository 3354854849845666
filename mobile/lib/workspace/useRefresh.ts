import { useEffect, useEffectEvent } from "react";
import { useAction } from "../components/useAction";
import { useConnected } from "./useSyncDriver";

/** Fetches when the screen opens, when the connection changes, and on request. */
export function useRefresh(task: () => Promise<void>): {
  refresh(): void;
  busy: boolean;
  error: string | undefined;
} {
  const { run, busy, error } = useAction();
  const connected = useConnected();
  const refresh = (): void => run(task);
  const onChange = useEffectEvent(refresh);
  useEffect(() => onChange(), [connected]);
  return { refresh, busy, error };
}
