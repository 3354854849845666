import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../../lib/components/Screen";
import { goBack } from "../../../lib/device/goBack";
import { EditEntry } from "../../../lib/features/matchScouting";
import { useRecord } from "../../../lib/workspace/hooks";

export default function EditEntryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useRecord("match-scouts", id);
  if (!entry) return <NotFound what="entry" />;
  return (
    <Screen
      title="Edit entry"
      pane={<EditEntry key={id} entry={entry} onSaved={goBack} />}
    />
  );
}
