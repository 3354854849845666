import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { SendCodes } from "../../lib/features/handover";
import { useOpenedCompetition } from "../../lib/workspace/competition";

export default function SendRoute(): ReactNode {
  const { scope } = useLocalSearchParams<{ scope?: string }>();
  const { loaded, competition } = useOpenedCompetition();
  return (
    <Screen
      title="Show codes"
      pane={
        loaded && (
          <SendCodes
            scope={scope === "competition" ? scope : "mine"}
            competition={competition}
            onDone={goBack}
          />
        )
      }
    />
  );
}
