import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { PracticeTimer } from "../lib/features/timer";

export default function TimerRoute(): ReactNode {
  return <Screen title="Timer" pane={<PracticeTimer />} />;
}
