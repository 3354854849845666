import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound } from "../../../lib/components/Screen";
import { EditEntry } from "../../../lib/features/matchScouting";
import { Editable } from "../../../lib/workspace/editing";

export default function EditEntryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Editable key={id} name="match-scouts" id={id} what="entry">
      {(entry) =>
        entry ? <EditEntry entry={entry} /> : <NotFound what="entry" />
      }
    </Editable>
  );
}
