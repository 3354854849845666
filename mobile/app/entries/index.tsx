import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "../../lib/components/Button";
import { Screen } from "../../lib/components/Screen";
import { EntryList } from "../../lib/features/matchScouting";

const scout = (): void => router.push("/scout");

export default function EntriesRoute(): ReactNode {
  return (
    <Screen
      title="Entries"
      right={<IconButton icon="add" label="Scout a match" onPress={scout} />}
      pane={
        <EntryList
          onOpen={(id) => router.push(`/entries/${id}`)}
          onScout={scout}
        />
      }
    />
  );
}
