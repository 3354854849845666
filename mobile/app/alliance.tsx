import type { ReactNode } from "react";
import { Shortlist, AllianceSelection } from "../lib/features/alliance";

export default function AllianceRoute(): ReactNode {
  return <AllianceSelection Shortlist={Shortlist} />;
}
