import type { Contents } from "@toolbox/rules/competition";
import { rosterEdit, visitsAfter } from "@toolbox/rules/pits";
import { teamScoutId } from "@toolbox/rules/records";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { useUnsavedIds } from "../../../editing/useDraft";
import {
  useCompetition,
  useCompetitions,
} from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import type { KnownTeam } from "../usePits";

type Props = { contents: Contents; known: KnownTeam };

/** The page's footer. A record from another competition can be confirmed with one tap. */
export function PitActions({
  contents: { competitionId, teams },
  known: { team, pit, visited, wasVisitedAt },
  onEdit,
}: Props & { onEdit(): void }): ReactNode {
  const { engine, workspace } = useWorkspace();
  const id = teamScoutId(workspace.id, team);
  const unsaved = useUnsavedIds("team-scouts").includes(id);
  const isHere = useCompetition()?.id === competitionId && teams.includes(team);
  const visitedAt = useCompetitions().filter(({ id }) => wasVisitedAt(id));
  const last = isHere && !visited && !unsaved && visitedAt.at(-1);

  async function confirm(): Promise<void> {
    const { competitions } = engine.store.getState().records;
    const visits = visitsAfter(competitions, [pit], competitionId);
    showToast(
      `${team} counts as visited`,
      await engine.saveBatch([{ name: "team-scouts", id, change: { visits } }]),
    );
  }

  const editLabel = pit ? "Edit pit record" : "Add pit record";
  return (
    <>
      {last && (
        <Txt center numberOfLines={2} maxFontSizeMultiplier={1.3}>
          Not visited here. Its pit record is from {last.name}.
        </Txt>
      )}
      <Row style={styles.buttons}>
        {last && (
          <Button label="Same robot" onPress={confirm} style={styles.grow} />
        )}
        <Button
          variant="accent"
          label={unsaved ? "Continue unsaved changes" : editLabel}
          onPress={onEdit}
          style={styles.grow}
        />
      </Row>
    </>
  );
}

/** Takes a team off the competition's roster, or puts it on. */
export function RosterButton({
  contents: { competition, teams },
  known: { team },
}: Props): ReactNode {
  const { engine } = useWorkspace();
  if (!competition) return null;
  const isOn = teams.includes(team);
  const edit = rosterEdit(competition, [{ team, removed: isOn }]);
  return (
    <Button
      variant="plain"
      label={isOn ? "Take off the roster" : "Put on the roster"}
      onPress={async () =>
        showToast(
          `${team} is ${isOn ? "off" : "on"} the roster`,
          await engine.saveBatch([edit]),
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: "wrap" },
  grow: { flexGrow: 1 },
});
