import { useMemo, type ReactNode } from "react";
import { ListPane } from "../../../components/Pane";
import { useSyncState } from "../../../workspace/hooks";
import { syncRows, type NamedRecord } from "../rows";
import { RowCard } from "./RowCard";
import { Summary, type SummaryLinks } from "./Summary";

type Props = SummaryLinks & { onEdit(refused: NamedRecord): void };

export function SyncStatus({ onEdit, ...links }: Props): ReactNode {
  const queue = useSyncState((state) => state.queue);
  const records = useSyncState((state) => state.records);
  const rows = useMemo(() => syncRows(queue, records), [queue, records]);
  return (
    <ListPane
      list={{
        data: rows,
        ListHeaderComponent: <Summary {...links} />,
        renderItem: ({ item }) => <RowCard row={item} onEdit={onEdit} />,
      }}
    />
  );
}
