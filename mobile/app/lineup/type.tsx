import type { ReactNode } from "react";
import { TypeLineup, WithCompetition } from "../../lib/features/lineup";

export default function TypeRoute(): ReactNode {
  return <WithCompetition screen={TypeLineup} />;
}
