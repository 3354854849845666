import type { ReactNode } from "react";
import { WithCompetition, PasteLineup } from "../../lib/features/lineup";

export default function PasteRoute(): ReactNode {
  return <WithCompetition screen={PasteLineup} />;
}
