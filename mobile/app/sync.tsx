import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "../lib/components/Screen";
import { SyncStatus, type NamedRecord } from "../lib/features/syncStatus";

function editorOf({ name, record }: NamedRecord): Href {
  switch (name) {
    case "score-sheets":
      return `/sheets/${record.id}`;
    case "team-scouts":
      return `/teams/${record.teamNumber}/edit`;
    case "match-scouts":
      return `/entries/${record.id}/edit`;
    case "plans":
      return `/plans/${record.id}`;
    case "scheduled-matches":
      return `/schedule/${record.id}`;
    case "competitions":
      return "/competition";
    case "matches":
      return `/matches/${record.id}`;
    case "picks":
      return "/alliance";
    case "pit-questions":
      return `/questions/${record.id}`;
  }
}

export default function SyncRoute(): ReactNode {
  return (
    <Screen
      title="Sync"
      pane={
        <SyncStatus
          onEdit={(refused) => router.push(editorOf(refused))}
          onConnect={() => router.push("/connect")}
          onHandOver={() => router.push("/handover")}
        />
      }
    />
  );
}
