import type { ReactNode } from "react";
import { EditEntry } from "../../../lib/matchScouting/ui/EditEntry";
import { WithEntry } from "../../../lib/matchScouting/ui/WithEntry";

export default function EditEntryRoute(): ReactNode {
  return <WithEntry screen={EditEntry} />;
}
