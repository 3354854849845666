import { sheetTitle } from "@toolbox/rules/scoring";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { DeleteButton } from "../../lib/editing/buttons";
import {
  BreakdownPane,
  Calculator,
  useSheetCaption,
  useSheetDraft,
} from "../../lib/features/calculator";
import { useRecord } from "../../lib/workspace/hooks";

const toList = (): void => router.dismissTo("/sheets");

export default function SheetRoute(): ReactNode {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const leave = from === "practice" ? goBack : toList;
  const sheet = useRecord("score-sheets", id);
  const draft = useSheetDraft(id);
  const caption = useSheetCaption(draft);
  if (!sheet) return <NotFound what="score sheet" />;
  return (
    <Screen
      title={sheetTitle(sheet)}
      subtitle={caption}
      right={
        <DeleteButton
          name="score-sheets"
          id={id}
          label="Delete sheet"
          onDeleted={leave}
        />
      }
      pane={
        <Calculator
          key={id}
          draft={draft}
          onSaved={leave}
          onOpenSheet={(other) => router.push(`/sheets/${other}`)}
        />
      }
      beside={<BreakdownPane draft={draft} />}
    />
  );
}
