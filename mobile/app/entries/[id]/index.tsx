import type { ReactNode } from "react";
import { Summary } from "../../../lib/matchScouting/ui/Summary";
import { WithEntry } from "../../../lib/matchScouting/ui/WithEntry";

export default function SummaryRoute(): ReactNode {
  return <WithEntry screen={Summary} />;
}
