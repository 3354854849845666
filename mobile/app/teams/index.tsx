import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { TeamList } from "../../lib/features/teams";

export default function TeamsRoute(): ReactNode {
  return (
    <Screen
      title="Teams"
      pane={
        <TeamList
          onOpen={(team) => router.push(`/teams/${team}`)}
          onAdd={() => router.push("/teams/new")}
        />
      }
    />
  );
}
