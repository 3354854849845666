import type { ReactNode } from "react";
import { SyncStatus } from "../lib/syncStatus/ui/SyncStatus";
import { RobotPhoto } from "../lib/teams/ui/RobotPhoto";

export default function Sync(): ReactNode {
  return <SyncStatus Photo={RobotPhoto} />;
}
