import type { ReactNode } from "react";
import { ExportCard, HandoverHub } from "../../lib/transferScreens";

export default function Handover(): ReactNode {
  return (
    <HandoverHub>
      <ExportCard />
    </HandoverHub>
  );
}
