import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { TeamSettings } from "../../lib/features/settings";

export default function TeamSettingsRoute(): ReactNode {
  return (
    <Screen title="Your team" pane={<TeamSettings onNewCaptain={goBack} />} />
  );
}
