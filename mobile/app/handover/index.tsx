import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { HandoverHub } from "../../lib/features/handover";
import { startAtHome } from "../../lib/startAtHome";

export default function HandoverRoute(): ReactNode {
  return (
    <Screen
      title="Hand over"
      pane={
        <HandoverHub
          onReceive={() => router.push("/handover/receive")}
          onSend={(scope) => router.push(`/handover/send?scope=${scope}`)}
          onNewWorkspace={startAtHome}
        />
      }
    />
  );
}
