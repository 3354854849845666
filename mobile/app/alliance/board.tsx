import type { ReactNode } from "react";
import { AllianceScreen } from "../../lib/AllianceScreen";

export default function BoardRoute(): ReactNode {
  return <AllianceScreen part="board" />;
}
