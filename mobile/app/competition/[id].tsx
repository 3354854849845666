import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { NEW } from "../../lib/editing/types";
import { CompetitionForm } from "../../lib/features/competition";
import { useRecord } from "../../lib/workspace/hooks";

export default function CompetitionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (!useRecord("competitions", id) && id !== NEW)
    return <NotFound what="competition" />;
  return (
    <Screen
      title={id === NEW ? "New competition" : "Edit competition"}
      pane={<CompetitionForm id={id} onDone={goBack} />}
    />
  );
}
