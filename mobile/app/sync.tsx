import type { ReactNode } from "react";
import { SyncStatus } from "../lib/features/syncStatus";
import { RobotPhoto } from "../lib/editing/RobotPhoto";

export default function Sync(): ReactNode {
  return <SyncStatus Photo={RobotPhoto} />;
}
