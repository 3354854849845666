import type { ReactNode } from "react";
import { AllianceScreen } from "../../lib/AllianceScreen";
import { useListView } from "../../lib/features/alliance";

// Read as the route loads, so that the first frame can show the list in its order.
void useListView.ready;

export default function PickListRoute(): ReactNode {
  return <AllianceScreen part="list" />;
}
