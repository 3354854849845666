import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { ReceiveCodes } from "../../lib/features/handover";
import { startAtHome } from "../../lib/startAtHome";

export default function ReceiveRoute(): ReactNode {
  return (
    <Screen
      title="Receive"
      pane={
        <ReceiveCodes
          onDone={goBack}
          onNewWorkspace={startAtHome}
          onInvitation={(code) => router.replace(`/join?i=${code}`)}
        />
      }
    />
  );
}
