import type { ReactNode } from "react";
import { ExportCard } from "../../lib/export/ui/ExportCard";
import { HandoverHub } from "../../lib/handover/ui/HandoverHub";

export default function Handover(): ReactNode {
  return (
    <HandoverHub>
      <ExportCard />
    </HandoverHub>
  );
}
