import { matchLabel } from "@toolbox/rules/records";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "../../../lib/components/Button";
import { NotFound, Screen } from "../../../lib/components/Screen";
import { Summary } from "../../../lib/features/matchScouting";
import { matchLinks } from "../../../lib/matchLinks";
import { useRecord } from "../../../lib/workspace/hooks";

export default function SummaryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useRecord("match-scouts", id);
  if (!entry) return <NotFound what="entry" />;
  const edit = (): void => router.push(`/entries/${id}/edit`);
  return (
    <Screen
      title={`${matchLabel(entry)} · Team ${entry.teamNumber}`}
      right={
        !entry.deleted && (
          <IconButton icon="edit" label="Edit entry" onPress={edit} />
        )
      }
      pane={
        <Summary
          key={id}
          entry={entry}
          onEdit={edit}
          onReplay={() => router.push(`/entries/${id}/replay`)}
          onOpenTeam={() => router.push(`/teams/${entry.teamNumber}`)}
          onHandOver={() => router.push("/handover")}
          onEnterResult={matchLinks.result}
          onScout={() => router.replace("/scout")}
        />
      }
    />
  );
}
