import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { EntryList } from "../../lib/features/matchScouting";

export default function EntriesRoute(): ReactNode {
  return (
    <Screen
      title="Entries"
      pane={
        <EntryList
          onOpen={(id) => router.push(`/entries/${id}`)}
          onScout={() => router.push("/scout")}
        />
      }
    />
  );
}
