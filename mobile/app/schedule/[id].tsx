import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { NotFound } from "../../lib/components/Screen";
import { MatchEditor } from "../../lib/schedule/ui/MatchEditor";
import { useRecord } from "../../lib/workspace/hooks";

export default function MatchEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const match = useRecord("scheduled-matches", id);
  // One that is deleted while it is open stays open, so that no edit is lost.
  const [gone] = useState(match?.deleted);
  if (id !== "new" && (!match || gone)) return <NotFound what="match" />;
  return <MatchEditor key={id} match={match} />;
}
