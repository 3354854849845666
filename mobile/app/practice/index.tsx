import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "../../lib/components/Button";
import { Screen } from "../../lib/components/Screen";
import { useBreakpoint } from "../../lib/components/useBreakpoint";
import { Practice, Progress } from "../../lib/features/practice";

const openRun = (id: string): void =>
  router.push(`/sheets/${id}?from=practice`);

export default function PracticeRoute(): ReactNode {
  return (
    <Screen
      title="Practice"
      right={
        !useBreakpoint().wide && (
          <IconButton
            icon="leaderboard"
            label="Progress"
            onPress={() => router.push("/practice/progress")}
          />
        )
      }
      pane={<Practice onOpenRun={openRun} />}
      beside={<Progress onOpenRun={openRun} />}
    />
  );
}
