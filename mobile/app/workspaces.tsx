import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { WorkspaceChoice } from "../lib/features/account";
import { startAtHome, startConnected } from "../lib/startAtHome";

export default function Workspaces(): ReactNode {
  return (
    <Screen
      pane={
        <WorkspaceChoice
          onOpened={startAtHome}
          onConnected={startConnected}
          onInvitation={() => router.push("/join")}
          onAccount={() => router.push("/account")}
        />
      }
    />
  );
}
