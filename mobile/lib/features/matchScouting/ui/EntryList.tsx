import { findCompetition } from "@toolbox/rules/competition";
import { matchLabel } from "@toolbox/rules/records";
import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Badge, Empty, ListRow } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { ListPane } from "../../../components/Pane";
import { useEditedList } from "../../../editing/useDraft";
import { useViewedCompetition } from "../../../workspace/competition";
import { useSyncState } from "../../../workspace/hooks";
import { ViewingNotice } from "../../competition";
import { entryMark, leftOutReason, searchEntries } from "../entryLists";

const scopes = [
  { value: false, label: "This competition" },
  { value: true, label: "All entries" },
];

export function EntryList({
  onOpen,
  onScout,
}: {
  onOpen(id: string): void;
  onScout(): void;
}): ReactNode {
  const { records: entries, marksOf } = useEditedList("match-scouts");
  const held = useSyncState(({ records }) => records);
  const { competitions } = held;
  const current = useViewedCompetition();
  const [query, setQuery] = useState("");
  const [all, setAll] = useState(false);
  const only = current?.id;
  const here = useMemo(
    () =>
      only
        ? entries.filter(
            ({ competitionId }) =>
              (findCompetition(competitions, competitionId)?.id ?? only) ===
              only,
          )
        : entries,
    [entries, competitions, only],
  );
  const shown = useMemo(
    () => searchEntries(held, all ? entries : here, query),
    [held, all, entries, here, query],
  );
  function placeOf(competitionId: string | undefined): string | false {
    const competition = findCompetition(competitions, competitionId);
    return (
      competition?.id !== current?.id && (competition?.name ?? "No competition")
    );
  }
  return (
    <ListPane
      top={
        entries.length > 0 && (
          <>
            <Field
              label="Search entries"
              hideLabel
              placeholder="Team, match or scout"
              value={query}
              onChangeText={setQuery}
            />
            {here.length < entries.length && (
              <Segments
                label="Show"
                hideLabel
                options={scopes}
                value={all}
                onChange={setAll}
              />
            )}
          </>
        )
      }
      footer={
        <Button
          variant="accent"
          icon="add"
          label="Scout a match"
          onPress={onScout}
        />
      }
      list={{
        data: shown,
        ListHeaderComponent: <ViewingNotice />,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <ListRow
            left={<Badge label={matchLabel(item)} alliance={item.alliance} />}
            title={`Team ${item.teamNumber}`}
            detail={[
              entryMark(held, item),
              counted(item.estimatedScore, "point"),
              item.scoutName,
              current && placeOf(item.competitionId),
            ]
              .filter(Boolean)
              .join(" · ")}
            {...marksOf(item.id)}
            dim={leftOutReason(held, item) !== undefined}
            onPress={() => onOpen(item.id)}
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
          />
        ),
      }}
    />
  );
}
