import { teamScoutId } from "@toolbox/rules/records";
import { formatMeasure } from "@toolbox/rules/stats";
import { search } from "@toolbox/rules/text";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty, ListRow } from "../../../components/Card";
import { Field } from "../../../components/Field";
import { ListPane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { useEditedList } from "../../../editing/useDraft";
import { useWorkspace } from "../../../workspace/hooks";
import { ViewingNotice } from "../../competition";
import {
  matchCountText,
  teamTitle,
  useMeasures,
  useRankedTeams,
} from "../useTeams";
import { MeasurePicker, ScopeSwitch } from "./ViewControls";

type Props = { onOpen(teamNumber: number): void; onAdd(): void };

export function TeamList({ onOpen, onAdd }: Props): ReactNode {
  const { workspace } = useWorkspace();
  const { records, hasUnsavedNew, marksOf } = useEditedList("team-scouts");
  const ranked = useRankedTeams();
  const { measure } = useMeasures();
  const [query, setQuery] = useState("");
  // A team whose record waits for the user stays within reach, even if the record was deleted.
  const waiting = records.filter(
    (pit) =>
      marksOf(pit.id).warning &&
      !ranked.some((team) => team.teamNumber === pit.teamNumber),
  );
  const teams = ranked.concat(
    waiting.map((pit) => ({ teamNumber: pit.teamNumber, pit })),
  );
  const found = search(teams, query, (team) => [
    teamTitle(team),
    team.pit?.location,
  ]);
  return (
    <ListPane
      top={
        <Field
          label="Search teams"
          hideLabel
          placeholder="Search by number, name or city"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      }
      footer={
        <Button
          variant="accent"
          icon="add"
          label={hasUnsavedNew ? "Continue unsaved team" : "Add team"}
          onPress={onAdd}
        />
      }
      list={{
        data: found,
        keyExtractor: ({ teamNumber }) => String(teamNumber),
        ListHeaderComponent: (
          <>
            <ViewingNotice />
            <ScopeSwitch />
            {teams.length > 0 && <MeasurePicker verb="Sort by" />}
          </>
        ),
        ListEmptyComponent:
          teams.length === 0 ? (
            <Empty
              icon="groups"
              title="No teams scouted yet"
              hint="Add a team from the pits, or scout one of its matches."
            />
          ) : (
            <Empty
              icon="search"
              title="No team matches that search"
              hint="Check the number, or add the team."
            />
          ),
        renderItem: ({ item }) => (
          <ListRow
            title={teamTitle(item)}
            detail={[
              matchCountText(item.summary),
              item.pit ? item.pit.location : "No pit record",
            ]
              .filter(Boolean)
              .join(" · ")}
            {...marksOf(
              item.pit?.id ?? teamScoutId(workspace.id, item.teamNumber),
            )}
            right={
              <Txt kind="heading">
                {formatMeasure(measure.unit, item.summary?.mean)}
              </Txt>
            }
            onPress={() => onOpen(item.teamNumber)}
          />
        ),
      }}
    />
  );
}
