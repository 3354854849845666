import type { ReactNode } from "react";
import { Replay, WithEntry } from "../../../lib/features/matchScouting";

export default function ReplayRoute(): ReactNode {
  return <WithEntry screen={Replay} />;
}
