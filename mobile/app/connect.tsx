import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { Connect } from "../lib/features/account";
import { startConnected } from "../lib/startAtHome";

export default function ConnectRoute(): ReactNode {
  return (
    <Screen title="Connect" pane={<Connect onConnected={startConnected} />} />
  );
}
