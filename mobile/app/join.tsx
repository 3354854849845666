import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { ScanToStart } from "../lib/features/handover";
import { AcceptInvitation } from "../lib/features/invitation";
import { startAt, startAtHome } from "../lib/startAtHome";

export default function JoinRoute(): ReactNode {
  const params = useLocalSearchParams<{ "#"?: string; i?: string }>();
  const code = params.i || params["#"];
  return (
    <Screen
      title="Join a team"
      pane={
        code ? (
          <AcceptInvitation
            code={code}
            onOpened={startAtHome}
            onAccount={() => startAt("/sign-up")}
          />
        ) : (
          <ScanToStart
            onOpened={startAtHome}
            onInvitation={(i) => router.setParams({ i })}
          />
        )
      }
    />
  );
}
