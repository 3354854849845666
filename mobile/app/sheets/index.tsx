import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { SheetList } from "../../lib/features/calculator";
import { ProgressRow } from "../../lib/features/practice";

export default function SheetsRoute(): ReactNode {
  return (
    <Screen
      title="Saved sheets"
      pane={
        <SheetList
          header={
            <ProgressRow onOpen={() => router.push("/practice/progress")} />
          }
          onOpen={(id) => router.push(`/sheets/${id}`)}
          onNew={() => router.dismissTo("/calculator")}
        />
      }
    />
  );
}
