import { useMemo, type ReactNode } from "react";
import { ListScreen } from "../../../components/Screen";
import { useSyncState } from "../../../workspace/hooks";
import { syncRows } from "../rows";
import { RowCard } from "./RowCard";
import { Summary } from "./Summary";
import type { PhotoView } from "./VersionCard";

export function SyncStatus({ Photo }: { Photo: PhotoView }): ReactNode {
  const queue = useSyncState((state) => state.queue);
  const records = useSyncState((state) => state.records);
  const rows = useMemo(() => syncRows(queue, records), [queue, records]);
  return (
    <ListScreen
      title="Sync"
      list={{
        data: rows,
        ListHeaderComponent: Summary,
        renderItem: ({ item }) => <RowCard row={item} Photo={Photo} />,
      }}
    />
  );
}
