import { formatMeasure } from "@toolbox/rules/stats";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty, ListRow } from "../../../components/Card";
import { Field } from "../../../components/Field";
import { ListScreen } from "../../../components/Screen";
import { Txt } from "../../../components/Txt";
import { useSyncState } from "../../../workspace/hooks";
import { restsOn, teamTitle, useMeasures, useRankedTeams } from "../useTeams";
import { MeasurePicker, ScopeSwitch } from "./ViewControls";

const plain = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();

export function TeamList(): ReactNode {
  const teams = useRankedTeams();
  const { measure } = useMeasures();
  const unsent = useSyncState((state) => state.unsent);
  const [search, setSearch] = useState("");
  const found = teams.filter((team) =>
    plain(`${teamTitle(team)} ${team.pit?.location ?? ""}`).includes(
      plain(search),
    ),
  );
  return (
    <ListScreen
      title="Teams"
      below={
        <Field
          label="Search teams"
          hideLabel
          placeholder="Search by number, name or city"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      }
      footer={
        <Button
          variant="accent"
          icon="add"
          label="Add team"
          onPress={() => router.push("/teams/new")}
        />
      }
      list={{
        data: found,
        keyExtractor: ({ teamNumber }) => String(teamNumber),
        ListHeaderComponent: (
          <>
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
              restsOn(item.summary),
              item.pit ? item.pit.location : "No pit record",
            ]
              .filter(Boolean)
              .join(" · ")}
            unsent={item.pit && unsent.has(item.pit.id)}
            right={
              <Txt kind="heading">
                {formatMeasure(measure.unit, item.summary?.mean)}
              </Txt>
            }
            onPress={() => router.push(`/teams/${item.teamNumber}`)}
          />
        ),
      }}
    />
  );
}
