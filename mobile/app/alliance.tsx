import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { AllianceSelection } from "../lib/features/alliance";

export default function AllianceRoute(): ReactNode {
  return (
    <Screen
      title="Alliance selection"
      pane={
        <AllianceSelection
          onTeam={(teamNumber) => router.push(`/teams/${teamNumber}`)}
          onAddTeam={() => router.push("/teams/new")}
        />
      }
    />
  );
}
