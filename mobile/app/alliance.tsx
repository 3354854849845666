import type { ReactNode } from "react";
import { AllianceSelection } from "../lib/gestureScreens";

export default function AllianceRoute(): ReactNode {
  return <AllianceSelection />;
}
