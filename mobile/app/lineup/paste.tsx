import type { ReactNode } from "react";
import { WithCompetition } from "../../lib/lineup/ui/WithCompetition";
import { PasteLineup } from "../../lib/transferScreens";

export default function PasteRoute(): ReactNode {
  return <WithCompetition screen={PasteLineup} />;
}
