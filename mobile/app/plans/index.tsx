import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { PlanList } from "../../lib/features/drawPad";

export default function PlansRoute(): ReactNode {
  return (
    <Screen
      title="Draw pad"
      pane={
        <PlanList
          onOpen={(id) => router.push(`/plans/${id}`)}
          onNewFor={(matchId) => router.push(`/plans/new?match=${matchId}`)}
        />
      }
    />
  );
}
