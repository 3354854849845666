import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { WorkspaceChoice } from "../lib/features/account";

/** Back must not lead into the screens of the workspace that was open before. */
function startAtHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}

export default function Workspaces(): ReactNode {
  return (
    <Screen
      pane={
        <WorkspaceChoice
          onOpened={startAtHome}
          onAccount={() => router.push("/account")}
        />
      }
    />
  );
}
