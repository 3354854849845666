import type { ReactNode } from "react";
import { LineupGrid, WithCompetition } from "../../lib/features/lineup";

export default function LineupRoute(): ReactNode {
  return <WithCompetition screen={LineupGrid} />;
}
