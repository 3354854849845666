import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { PracticeTimer } from "../../lib/features/timer";

export default function PracticeRoute(): ReactNode {
  return <Screen title="Practice" pane={<PracticeTimer />} />;
}
