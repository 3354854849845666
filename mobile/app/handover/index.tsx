import type { ReactNode } from "react";
import { ExportCard } from "../../lib/features/export";
import { HandoverHub } from "../../lib/features/handover";
import { useSeasons, useWorkspace } from "../../lib/workspace/hooks";

export default function Handover(): ReactNode {
  const { seasonId } = useWorkspace().workspace;
  // Only the export needs the season's rules.
  const hasSeason = useSeasons().some(({ id }) => id === seasonId);
  return <HandoverHub>{hasSeason && <ExportCard />}</HandoverHub>;
}
