import type { StrategyPlan } from "@toolbox/rules/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "../../../components/Button";
import { Empty, ListRow } from "../../../components/Card";
import { ListScreen } from "../../../components/Screen";
import { useNow } from "../../../components/useNow";
import { dayAndTime } from "../../../device/timeText";
import { NEW, useDraft } from "../../../workspace/editing";
import { useRecords, useSyncState } from "../../../workspace/hooks";

function useDrafted(id: string): boolean {
  return useStore(useDraft("plans", id), ({ draft }) => draft !== undefined);
}

function PlanRow({
  plan,
  now,
}: {
  plan: StrategyPlan;
  now: number;
}): ReactNode {
  const drafted = useDrafted(plan.id);
  const unsent = useSyncState((state) => state.unsent.has(plan.id));
  return (
    <ListRow
      title={plan.name}
      detail={
        drafted
          ? "Has unsaved changes on this phone"
          : `Saved ${dayAndTime(Date.parse(plan.updatedAt), now)}`
      }
      unsent={unsent}
      onPress={() => router.push(`/plans/${plan.id}`)}
    />
  );
}

export function PlanList(): ReactNode {
  const plans = [...useRecords("plans")].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  const drafted = useDrafted(NEW);
  const now = useNow(60_000);
  return (
    <ListScreen
      title="Draw pad"
      footer={
        <Button
          variant="accent"
          icon={drafted ? "draw" : "add"}
          label={drafted ? "Continue unsaved plan" : "New plan"}
          onPress={() => router.push("/plans/new")}
        />
      }
      list={{
        data: plans,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <PlanRow plan={item} now={now} />,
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
