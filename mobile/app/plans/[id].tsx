import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { DeleteButton } from "../../lib/editing/buttons";
import { NEW } from "../../lib/editing/types";
import { PlanEditor } from "../../lib/features/drawPad";
import { useRecord } from "../../lib/workspace/hooks";

export default function PlanRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plan = useRecord("plans", id);
  if (!plan && id !== NEW) return <NotFound what="plan" />;
  return (
    <>
      {/* On iOS a stroke to the right would otherwise swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Screen
        title={plan?.name ?? "New plan"}
        right={
          <DeleteButton
            name="plans"
            id={id}
            label="Delete plan"
            onDeleted={goBack}
          />
        }
        pane={<PlanEditor key={id} id={id} onSaved={goBack} />}
      />
    </>
  );
}
