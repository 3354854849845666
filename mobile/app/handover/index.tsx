import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { HandoverHub } from "../../lib/features/handover";

export default function HandoverRoute(): ReactNode {
  return (
    <Screen
      title="Hand over"
      pane={
        <HandoverHub
          onReceive={() => router.push("/handover/receive")}
          onSendUnsent={() => router.push("/handover/send")}
          onSendCompetition={() =>
            router.push("/handover/send?scope=competition")
          }
        />
      }
    />
  );
}
