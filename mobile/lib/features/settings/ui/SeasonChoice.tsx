import type { Season } from "@toolbox/rules/season";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { patchWorkspace } from "../../../api/workspaces";
import { Card } from "../../../components/Card";
import { CheckRow } from "../../../components/Choices";
import { Confirm } from "../../../components/Dialog";
import { useSeasons, useWorkspace } from "../../../workspace/hooks";
import { rememberWorkspace } from "../../../workspace/session";

export function SeasonChoice(): ReactNode {
  const { user, workspace } = useWorkspace();
  const seasons = useSeasons();
  const [asked, setAsked] = useState<Season>();
  const isCaptain = workspace.ownerId === user.id;
  return (
    <Card heading="Season" style={styles.rows}>
      {seasons
        .filter(({ id }) => isCaptain || id === workspace.seasonId)
        .map((season) => (
          <CheckRow
            key={season.id}
            role="radio"
            label={season.name}
            detail={
              isCaptain ? undefined : "Only the captain can change the season."
            }
            checked={season.id === workspace.seasonId}
            disabled={!isCaptain}
            onChange={(chosen) => chosen && setAsked(season)}
          />
        ))}
      {asked && (
        <Confirm
          title={`Switch to ${asked.name}?`}
          message="This changes the game for the whole team. Saved records keep their own season."
          action="Switch season"
          variant="accent"
          onConfirm={async () =>
            rememberWorkspace(
              await patchWorkspace(workspace.id, { seasonId: asked.id }),
            )
          }
          onClose={() => setAsked(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: 0, paddingVertical: 7, gap: 0 },
});
