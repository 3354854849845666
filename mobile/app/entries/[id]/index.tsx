import type { ReactNode } from "react";
import { Summary } from "../../../lib/matchScouting/ui/Summary";
import {
  WithEntry,
  type EntryProps,
} from "../../../lib/matchScouting/ui/WithEntry";
import { EntryCode } from "../../../lib/transferScreens";

function SummaryWithCode({ entry }: EntryProps): ReactNode {
  return <Summary entry={entry} code={<EntryCode entry={entry} />} />;
}

export default function SummaryRoute(): ReactNode {
  return <WithEntry screen={SummaryWithCode} />;
}
