import type { ReactNode } from "react";
import { PasteLineup } from "../../lib/transferScreens";

export default function PasteRoute(): ReactNode {
  return <PasteLineup />;
}
