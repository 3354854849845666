import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useStoreWriteError } from "../../storage/failedStores";
import { useSyncState } from "../../workspace/hooks";
import { useConnected } from "../../workspace/useSyncDriver";
import { useOnPhone } from "./useOnPhone";
import { clashRows } from "./rows";
import type { Facts } from "./status";

export function useFacts(): Facts {
  const { records, writeFailure, ...state } = useSyncState(
    useShallow(({ queue, unsent, ownUnsent, ...rest }) => ({
      ...rest,
      pending: queue.length,
      refused: queue.filter(({ problem }) => problem !== undefined).length,
    })),
  );
  const draftFailure = useStoreWriteError();
  return {
    ...state,
    writeFailure: writeFailure ?? draftFailure,
    onPhone: useOnPhone(),
    connected: useConnected(),
    clashes: useMemo(() => clashRows(records).length, [records]),
  };
}
