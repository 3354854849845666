import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { Invite } from "../../lib/features/invitation";

export default function InviteRoute(): ReactNode {
  return <Screen title="Invitation" pane={<Invite />} />;
}
