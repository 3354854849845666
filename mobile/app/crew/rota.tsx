import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { RotaForm } from "../../lib/features/crew";
import { WithCompetition } from "../../lib/features/lineup";

export default function RotaRoute(): ReactNode {
  const { from } = useLocalSearchParams<{ from?: string }>();
  return (
    <Screen
      title="Rota"
      pane={
        <WithCompetition onChoose={() => router.push("/competition")}>
          {(competition) => (
            <RotaForm
              competition={competition}
              fromId={from}
              onAddLineup={() => router.push("/matches")}
              onDone={goBack}
            />
          )}
        </WithCompetition>
      }
    />
  );
}
