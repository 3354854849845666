import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { NotFound } from "../../lib/components/Screen";
import { PlanEditor } from "../../lib/gestureScreens";
import { useRecord } from "../../lib/workspace/hooks";

export default function PlanEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plan = useRecord("plans", id);
  // One that is deleted while it is open stays open, so that no edit is lost.
  const [gone] = useState(plan?.deleted);
  if (id !== "new" && (!plan || gone)) return <NotFound what="plan" />;
  return <PlanEditor key={id} plan={plan} />;
}
