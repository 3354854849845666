import { useMemo, type ReactNode } from "react";
import { ListPane } from "../../../components/Pane";
import { useSyncState } from "../../../workspace/hooks";
import { syncRows, type NamedRecord } from "../rows";
import { RowCard } from "./RowCard";
import { Summary } from "./Summary";

type Props = { onEdit(refused: NamedRecord): void; onHandOver(): void };

export function SyncStatus({ onEdit, onHandOver }: Props): ReactNode {
  const queue = useSyncState((state) => state.queue);
  const records = useSyncState((state) => state.records);
  const rows = useMemo(() => syncRows(queue, records), [queue, records]);
  return (
    <ListPane
      list={{
        data: rows,
        ListHeaderComponent: <Summary onHandOver={onHandOver} />,
        renderItem: ({ item }) => <RowCard row={item} onEdit={onEdit} />,
      }}
    />
  );
}
