import type { ReactNode } from "react";
import { Shortlist } from "../lib/gestureScreens";
import { AllianceSelection } from "../lib/teams/ui/AllianceSelection";

export default function AllianceRoute(): ReactNode {
  return <AllianceSelection Shortlist={Shortlist} />;
}
