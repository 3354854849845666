import { matchLabel } from "@toolbox/rules/records";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { DeleteButton } from "../../lib/editing/buttons";
import { NEW } from "../../lib/editing/types";
import { MatchEditor } from "../../lib/features/schedule";
import { useRecord } from "../../lib/workspace/hooks";

export default function ScheduledMatchRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const match = useRecord("scheduled-matches", id);
  if (!match && id !== NEW) return <NotFound what="match" />;
  return (
    <Screen
      title={match ? `Edit ${matchLabel(match)}` : "Add match"}
      right={
        <DeleteButton
          name="scheduled-matches"
          id={id}
          label="Delete match"
          onDeleted={goBack}
        />
      }
      pane={<MatchEditor key={id} id={id} onSaved={goBack} />}
    />
  );
}
