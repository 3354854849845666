import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlanEditor } from "../../lib/features/drawPad";
import { Editable } from "../../lib/workspace/editing";

export default function PlanEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Editable key={id} name="plans" id={id} what="plan">
      {(plan) => <PlanEditor plan={plan} />}
    </Editable>
  );
}
