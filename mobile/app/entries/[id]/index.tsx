import type { ReactNode } from "react";
import { Summary, EntryCode } from "../../../lib/features/matchScouting";
import {
  WithEntry,
  type EntryProps,
} from "../../../lib/features/matchScouting";

function SummaryWithCode({ entry }: EntryProps): ReactNode {
  return <Summary entry={entry} code={<EntryCode entry={entry} />} />;
}

export default function SummaryRoute(): ReactNode {
  return <WithEntry screen={SummaryWithCode} />;
}
