import { Redirect, router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { CompetitionList } from "../../lib/features/competition";
import { useCompetitions } from "../../lib/workspace/competition";

export default function CompetitionsRoute(): ReactNode {
  const [openedEmpty] = useState(useCompetitions().length === 0);
  if (openedEmpty) return <Redirect href="/competition/new" />;
  return (
    <Screen
      title="Competitions"
      pane={
        <CompetitionList
          onAdd={() => router.push("/competition/new")}
          onEdit={(id) => router.push(`/competition/${id}`)}
          onLineup={() => router.push("/matches")}
        />
      }
    />
  );
}
