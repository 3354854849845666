import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../../lib/components/Screen";
import { readTeamNumber, TeamPage } from "../../../lib/features/teams";
import { matchLinks } from "../../../lib/matchLinks";

export default function TeamRoute(): ReactNode {
  const team = readTeamNumber(
    useLocalSearchParams<{ number: string }>().number,
  );
  if (!team) return <NotFound what="team" />;
  return (
    <Screen
      title={`Team ${team}`}
      pane={
        <TeamPage
          key={team}
          team={team}
          onEdit={() => router.push(`/teams/${team}/edit`)}
          links={matchLinks}
        />
      }
    />
  );
}
