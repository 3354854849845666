import { sheetTitle } from "@toolbox/rules/scoring";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../lib/components/Screen";
import { DeleteButton } from "../../lib/editing/buttons";
import { Calculator } from "../../lib/features/calculator";
import { useRecord } from "../../lib/workspace/hooks";

const toList = (): void => router.dismissTo("/sheets");

export default function SheetRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sheet = useRecord("score-sheets", id);
  if (!sheet) return <NotFound what="score sheet" />;
  return (
    <Screen
      title={sheetTitle(sheet)}
      right={
        <DeleteButton
          name="score-sheets"
          id={id}
          label="Delete sheet"
          onDeleted={toList}
        />
      }
      pane={
        <Calculator
          key={id}
          id={id}
          onSaved={toList}
          onOpenSheet={(other) => router.push(`/sheets/${other}`)}
        />
      }
    />
  );
}
