import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { Button } from "../../components/Button";
import { Empty, ListRow } from "../../components/Card";
import { ListScreen } from "../../components/Screen";
import { useNow } from "../../components/useNow";
import { dayAndTime } from "../../device/timeText";
import { NEW, useDrafts } from "../../workspace/editing";
import { useRecords, useSyncState } from "../../workspace/hooks";

export function PlanList(): ReactNode {
  const plans = [...useRecords("plans")].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  const drafted = useStore(
    useDrafts("plans"),
    useShallow(({ drafts }) => Object.keys(drafts)),
  );
  const now = useNow(60_000);
  const unsent = useSyncState((state) => state.unsent);
  return (
    <ListScreen
      title="Draw pad"
      footer={
        <Button
          variant="accent"
          icon={drafted.includes(NEW) ? "draw" : "add"}
          label={drafted.includes(NEW) ? "Continue unsaved plan" : "New plan"}
          onPress={() => router.push("/plans/new")}
        />
      }
      list={{
        data: plans,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <ListRow
            title={item.name}
            detail={
              drafted.includes(item.id)
                ? "Has unsaved changes on this phone"
                : `Saved ${dayAndTime(Date.parse(item.updatedAt), now)}`
            }
            unsent={unsent.has(item.id)}
            onPress={() => router.push(`/plans/${item.id}`)}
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
