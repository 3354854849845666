import type { ReactNode } from "react";
import { LineupGrid } from "../../lib/lineup/ui/LineupGrid";
import { WithCompetition } from "../../lib/lineup/ui/WithCompetition";

export default function LineupRoute(): ReactNode {
  return <WithCompetition screen={LineupGrid} />;
}
