import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { PasteLineup, WithCompetition } from "../../lib/features/lineup";

export default function PasteRoute(): ReactNode {
  return (
    <Screen
      title="Paste or open a file"
      pane={
        <WithCompetition onChoose={() => router.push("/competition")}>
          {(competition) => (
            <PasteLineup competition={competition} onSaved={goBack} />
          )}
        </WithCompetition>
      }
    />
  );
}
