import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen, TitleBar } from "../../lib/components/Screen";
import { useBreakpoint } from "../../lib/components/useBreakpoint";
import { goBack } from "../../lib/device/goBack";
import { DeleteButton } from "../../lib/editing/buttons";
import { NEW } from "../../lib/editing/types";
import { PlanEditor } from "../../lib/features/drawPad";
import { useRecord } from "../../lib/workspace/hooks";

export default function PlanRoute(): ReactNode {
  const { id, match } = useLocalSearchParams<{ id: string; match?: string }>();
  const plan = useRecord("plans", id);
  const { landscape, wide } = useBreakpoint();
  if (!plan && id !== NEW) return <NotFound what="plan" />;
  const header = {
    title: plan?.name ?? "New plan",
    right: (
      <DeleteButton
        name="plans"
        id={id}
        label="Delete plan"
        onDeleted={goBack}
      />
    ),
  };
  // A phone on its side gives the field its whole height.
  const isFlat = landscape && !wide;
  return (
    <>
      {/* On iOS a stroke to the right would otherwise swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Screen
        {...(!isFlat && header)}
        pane={
          <PlanEditor
            key={id + match}
            id={id}
            matchId={match}
            heading={isFlat && <TitleBar {...header} />}
            onSaved={goBack}
          />
        }
      />
    </>
  );
}
