import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../../lib/components/Screen";
import { goBack } from "../../../lib/device/goBack";
import { ResultEntry, useEditedMatch } from "../../../lib/features/matches";

export default function ResultRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const open = useEditedMatch(id);
  if (!open) return <NotFound what="match" />;
  return (
    <Screen
      title={`${open.label}’s result`}
      pane={<ResultEntry key={id} open={open} onSaved={goBack} />}
    />
  );
}
