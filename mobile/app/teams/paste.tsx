import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { WithCompetition } from "../../lib/features/lineup";
import { PasteTeams } from "../../lib/features/teams";

export default function TeamListRoute(): ReactNode {
  return (
    <Screen
      title="Add a team list"
      pane={
        <WithCompetition onChoose={() => router.push("/competition")}>
          {(competition) => (
            <PasteTeams competition={competition} onSaved={goBack} />
          )}
        </WithCompetition>
      }
    />
  );
}
