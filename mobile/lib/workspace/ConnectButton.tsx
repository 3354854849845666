import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { usePhoneWorkspace } from "./hooks";

/** The next step in a tool that needs a server. The demo can't be connected, so it gets none. */
export function ConnectButton({ onPress }: { onPress(): void }): ReactNode {
  if (usePhoneWorkspace()?.origin === "demo") return null;
  return (
    <Button icon="cloud_upload" label="Connect to a server" onPress={onPress} />
  );
}
