import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { CompetitionList } from "../../lib/features/competition";
import { OtherCompetition } from "../../lib/features/handover";
import {
  useCompetition,
  useCompetitions,
} from "../../lib/workspace/competition";

export default function CompetitionsRoute(): ReactNode {
  const { arrived } = useLocalSearchParams<{ arrived?: string }>();
  const competitions = useCompetitions();
  const ours = useCompetition();
  const theirs = competitions.find(
    ({ id }) => id === arrived && id !== ours?.id,
  );
  const [question] = useState(ours && theirs && { ours, theirs });
  const [openedEmpty] = useState(competitions.length === 0);
  if (openedEmpty) return <Redirect href="/competition/new" />;
  return (
    <Screen
      title="Competitions"
      pane={
        <>
          <CompetitionList
            onAdd={() => router.push("/competition/new")}
            onEdit={(id) => router.push(`/competition/${id}`)}
            onLineup={() => router.push("/matches")}
          />
          {question && <OtherCompetition {...question} onClose={goBack} />}
        </>
      }
    />
  );
}
