import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "../lib/components/Button";
import { Screen } from "../lib/components/Screen";
import {
  BreakdownPane,
  Calculator,
  useSheetCaption,
  useSheetDraft,
} from "../lib/features/calculator";

export default function CalculatorRoute(): ReactNode {
  const draft = useSheetDraft();
  return (
    <Screen
      title="Calculator"
      subtitle={useSheetCaption(draft)}
      right={
        <IconButton
          icon="history"
          label="Saved sheets"
          onPress={() => router.push("/sheets")}
        />
      }
      pane={
        <Calculator
          draft={draft}
          onOpenSheet={(id) => router.push(`/sheets/${id}`)}
        />
      }
      beside={<BreakdownPane draft={draft} />}
    />
  );
}
