import type { ReactNode } from "react";
import { ExportCard, HandoverHub } from "../../lib/transferScreens";
import { useSeasons, useWorkspace } from "../../lib/workspace/hooks";

export default function Handover(): ReactNode {
  const { seasonId } = useWorkspace().workspace;
  // Only the export needs the season's rules.
  const hasSeason = useSeasons().some(({ id }) => id === seasonId);
  return <HandoverHub>{hasSeason && <ExportCard />}</HandoverHub>;
}
