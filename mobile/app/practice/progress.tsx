import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { Progress } from "../../lib/features/practice";

export default function ProgressRoute(): ReactNode {
  return (
    <Screen
      title="Progress"
      pane={
        <Progress
          onOpenRun={(id) => router.push(`/sheets/${id}?from=practice`)}
          onPractise={() => router.dismissTo("/practice")}
        />
      }
    />
  );
}
