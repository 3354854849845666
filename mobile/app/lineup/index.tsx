import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../../lib/components/Screen";
import { LineupGrid, NoCompetition } from "../../lib/features/lineup";
import { useContents } from "../../lib/workspace/competition";

export default function LineupRoute(): ReactNode {
  const contents = useContents();
  return (
    <Screen
      title="Line-up"
      pane={
        contents.competition ? (
          <LineupGrid
            contents={contents}
            onType={() => router.push("/lineup/type")}
            onPaste={() => router.push("/lineup/paste")}
          />
        ) : (
          <NoCompetition onChoose={() => router.push("/competition")} />
        )
      }
    />
  );
}
