import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { MatchSchedule } from "../../lib/features/schedule";

const open = (id: string): void => router.push(`/schedule/${id}`);

export default function ScheduleRoute(): ReactNode {
  return (
    <Screen
      title="Schedule"
      pane={
        <MatchSchedule onOpen={open} onLineup={() => router.push("/matches")} />
      }
    />
  );
}
