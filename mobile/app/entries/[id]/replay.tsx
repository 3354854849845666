import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../../lib/components/Screen";
import { Replay } from "../../../lib/features/matchScouting";
import { useRecord } from "../../../lib/workspace/hooks";

export default function ReplayRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useRecord("match-scouts", id);
  if (!entry) return <NotFound what="entry" />;
  return (
    <Screen
      title={`Team ${entry.teamNumber}, step by step`}
      pane={<Replay key={id} entry={entry} />}
    />
  );
}
