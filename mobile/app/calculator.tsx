import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "../lib/components/Button";
import { Screen } from "../lib/components/Screen";
import { Calculator } from "../lib/features/calculator";

export default function CalculatorRoute(): ReactNode {
  return (
    <Screen
      title="Calculator"
      right={
        <IconButton
          icon="history"
          label="Saved sheets"
          onPress={() => router.push("/sheets")}
        />
      }
      pane={<Calculator onOpenSheet={(id) => router.push(`/sheets/${id}`)} />}
    />
  );
}
