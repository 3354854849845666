import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MatchEditor } from "../../lib/features/schedule";
import { Editable } from "../../lib/workspace/editing";

export default function MatchEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Editable key={id} name="scheduled-matches" id={id} what="match">
      {(match) => <MatchEditor match={match} />}
    </Editable>
  );
}
