import { matchLabel } from "@toolbox/rules/records";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotFound, Screen } from "../../lib/components/Screen";
import { goBack } from "../../lib/device/goBack";
import { DeleteButton } from "../../lib/editing/buttons";
import { NEW } from "../../lib/editing/types";
import { useEditedMatch } from "../../lib/features/matches";
import {
  DeleteListedMatch,
  ListedMatchEditor,
  MatchEditor,
} from "../../lib/features/schedule";
import { useRecord } from "../../lib/workspace/hooks";

export default function ScheduledMatchRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const match = useRecord("scheduled-matches", id);
  const listed = useEditedMatch(id);
  if (listed)
    return (
      <Screen
        title={`Edit ${listed.label}`}
        right={
          !listed.stored.deleted && (
            <DeleteListedMatch open={listed} onDeleted={goBack} />
          )
        }
        pane={
          <ListedMatchEditor
            key={id}
            open={listed}
            onBriefing={() => router.push(`/matches/${id}`)}
            onTeams={() => router.push(`/matches/${id}/edit`)}
            onSaved={goBack}
          />
        }
      />
    );
  if (!match && !id.startsWith(NEW)) return <NotFound what="match" />;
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
