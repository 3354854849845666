import type { ReactNode } from "react";
import { SyncStatus } from "../lib/features/syncStatus";
import { RobotPhoto } from "../lib/features/teams";

export default function Sync(): ReactNode {
  return <SyncStatus Photo={RobotPhoto} />;
}
