import type { ReactNode } from "react";
import { AllianceScreen } from "../../lib/AllianceScreen";

export default function PickListRoute(): ReactNode {
  return <AllianceScreen part="list" />;
}
