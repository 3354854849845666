import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { AllMembers } from "../../lib/features/settings";

export default function MembersRoute(): ReactNode {
  return <Screen title="Members" pane={<AllMembers />} />;
}
