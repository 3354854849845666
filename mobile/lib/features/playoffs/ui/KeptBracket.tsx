import { useEffect, useState, type ReactNode } from "react";
import { useSyncState, useWorkspace } from "../../../workspace/hooks";
import { useFiguresOf } from "../../figures";
import { keepBracket } from "../keepBracket";

const retryMs = 5000;

export function KeptBracket({
  competitionId,
}: {
  competitionId: string;
}): ReactNode {
  const { engine, workspace } = useWorkspace();
  const ourTeam = workspace.teamNumber;
  const records = useSyncState((state) => state.records);
  const figures = useFiguresOf(competitionId);
  // The status pill already says when the phone can't store anything.
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) return;
    const timer = setTimeout(() => setFailed(false), retryMs);
    return () => clearTimeout(timer);
  }, [failed]);
  useEffect(() => {
    if (!failed && records === engine.store.getState().records)
      keepBracket(engine, figures, ourTeam).catch(() => setFailed(true));
  }, [engine, records, figures, ourTeam, failed]);
  return null;
}
