import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { Settings } from "../../lib/features/settings";

export default function SettingsRoute(): ReactNode {
  return (
    <Screen
      title="Settings"
      pane={
        <Settings
          onTeam={() => router.push("/settings/team")}
          onInvite={() => router.push("/settings/invite")}
          onConnect={() => router.push("/connect")}
          onMembers={() => router.push("/settings/members")}
          onAccount={() => router.push("/account")}
          onHandOver={() => router.push("/handover")}
        />
      }
    />
  );
}
