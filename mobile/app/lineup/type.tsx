import type { ReactNode } from "react";
import { TypeLineup } from "../../lib/lineup/ui/TypeLineup";
import { WithCompetition } from "../../lib/lineup/ui/WithCompetition";

export default function TypeRoute(): ReactNode {
  return <WithCompetition screen={TypeLineup} />;
}
