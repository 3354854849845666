import type { ReactNode } from "react";
import { Replay } from "../../../lib/matchScouting/ui/Replay";
import { WithEntry } from "../../../lib/matchScouting/ui/WithEntry";

export default function ReplayRoute(): ReactNode {
  return <WithEntry screen={Replay} />;
}
