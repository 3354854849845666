import { matchLabel } from "@toolbox/rules/records";
import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { Button, IconButton } from "../../../components/Button";
import { Badge, Empty, ListRow } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { ListScreen } from "../../../components/Screen";
import { useCompetition } from "../../../workspace/competition";
import { useRecords, useSyncState } from "../../../workspace/hooks";
import { entryMark, searchEntries } from "../entryLists";

const scopes = [
  { value: false, label: "This competition" },
  { value: true, label: "All entries" },
];

export function EntryList(): ReactNode {
  const entries = useRecords("match-scouts");
  const competitions = useRecords("competitions");
  const current = useCompetition();
  const unsent = useSyncState((state) => state.unsent);
  const [query, setQuery] = useState("");
  const [all, setAll] = useState(false);
  const only = all ? undefined : current?.id;
  const shown = useMemo(
    () =>
      searchEntries(
        only
          ? entries.filter(
              ({ competitionId }) => !competitionId || competitionId === only,
            )
          : entries,
        query,
      ),
    [entries, only, query],
  );
  const scout = (): void => router.push("/scout");
  return (
    <ListScreen
      title="Match entries"
      right={<IconButton icon="add" label="Scout a match" onPress={scout} />}
      below={
        <>
          <Field
            label="Search entries"
            hideLabel
            placeholder="Search team, match or scout"
            value={query}
            onChangeText={setQuery}
          />
          {current && (
            <Segments
              label="Show"
              hideLabel
              options={scopes}
              value={all}
              onChange={setAll}
            />
          )}
        </>
      }
      list={{
        data: shown,
        extraData: unsent,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <ListRow
            left={<Badge label={matchLabel(item)} alliance={item.alliance} />}
            title={`Team ${item.teamNumber}`}
            detail={[
              entryMark(item),
              `${item.estimatedScore} points`,
              item.scoutName,
              current &&
                item.competitionId !== current.id &&
                (competitions.find(({ id }) => id === item.competitionId)
                  ?.name ??
                  "No competition"),
            ]
              .filter(Boolean)
              .join(" · ")}
            unsent={unsent.has(item.id)}
            dim={item.voided}
            onPress={() => router.push(`/entries/${item.id}`)}
          />
        ),
        ListEmptyComponent: query.trim() ? (
          <Empty
            icon="search"
            title="No entry matches"
            hint="Try a team number, or a match such as Q12."
          />
        ) : (
          <Empty
            icon="assignment"
            title="No matches scouted yet"
            hint="Watch one robot and tap what it does."
          >
            <Button
              variant="accent"
              label="Scout your first match"
              onPress={scout}
            />
          </Empty>
        ),
      }}
    />
  );
}
