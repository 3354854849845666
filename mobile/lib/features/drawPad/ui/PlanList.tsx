import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty, ListRow } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { useNow } from "../../../components/useNow";
import { dayAndTime } from "../../../device/timeText";
import { NEW } from "../../../editing/types";
import { useEditedList } from "../../../editing/useDraft";

export function PlanList({ onOpen }: { onOpen(id: string): void }): ReactNode {
  const { records, hasUnsavedNew, marksOf } = useEditedList("plans");
  const plans = [...records].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  const now = useNow(60_000);
  return (
    <ListPane
      footer={
        <Button
          variant="accent"
          icon={hasUnsavedNew ? "draw" : "add"}
          label={hasUnsavedNew ? "Continue unsaved plan" : "New plan"}
          onPress={() => onOpen(NEW)}
        />
      }
      list={{
        data: plans,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <ListRow
            title={item.name}
            detail={`Saved ${dayAndTime(Date.parse(item.updatedAt), now)}`}
            {...marksOf(item.id)}
            onPress={() => onOpen(item.id)}
          />
        ),
        ListEmptyComponent: (
          <Empty
            icon="draw"
            title="No plans yet"
            hint="Sketch routes on the field and save them for your team."
          />
        ),
      }}
    />
  );
}
