import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { TypeLineup, WithCompetition } from "../../lib/features/lineup";

export default function TypeRoute(): ReactNode {
  return (
    <Screen
      title="Type matches"
      pane={
        <WithCompetition onChoose={() => router.push("/competition")}>
          {(competition) => <TypeLineup competition={competition} />}
        </WithCompetition>
      }
    />
  );
}
