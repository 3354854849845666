import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { Txt } from "../../lib/components/Txt";
import { usePracticeSummary } from "../../lib/features/practice";

export default function ProgressRoute(): ReactNode {
  return (
    <Screen title="Progress">
      <Txt>{usePracticeSummary() ?? "No runs yet"}</Txt>
    </Screen>
  );
}
