import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../../lib/components/Screen";
import { readTeamNumber, TeamDetail } from "../../../lib/features/teams";

export default function TeamRoute(): ReactNode {
  const team = readTeamNumber(
    useLocalSearchParams<{ number: string }>().number,
  );
  if (!team) return <NotFound what="team" />;
  return (
    <Screen
      title={`Team ${team}`}
      pane={
        <TeamDetail
          key={team}
          teamNumber={team}
          onEdit={() => router.push(`/teams/${team}/edit`)}
          onOpenEntry={(id) => router.push(`/entries/${id}`)}
        />
      }
    />
  );
}
