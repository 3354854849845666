import { stationOf } from "@toolbox/rules/lineup";
import { memo, useState, type ComponentProps, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";
import { colors, space, widths } from "../../../colors";
import { Button } from "../../../components/Button";
import { Empty, Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Pane } from "../../../components/Pane";
import { Touchable } from "../../../components/Touchable";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useOpenedAtRow } from "../../../components/useOpenedAtRow";
import { useUnsavedIds } from "../../../editing/useDraft";
import { useWorkspace } from "../../../workspace/hooks";
import {
  OnFieldButton,
  sharedTimetable,
  useIdOnNow,
  venueTimeText,
  ViewingNotice,
} from "../../competition";
import type { Figures, ShownMatch } from "../../figures";
import { AskForTeam } from "../../profile";
import { DeletedDrafts, type PartLinks } from "./DeletedDrafts";
import { MatchRow, matchRowHeight, matchRowText } from "./MatchRow";
import { awaitedResult, ResultButton } from "./ResultOffer";

const step = matchRowHeight + space.label;

function statusOf(
  figures: Figures,
  match: ShownMatch,
  unsavedParts: string[],
  nowId: string | undefined,
): { text: string; color: string } | undefined {
  const ahead = figures.matches.indexOf(match) - figures.playedCount;
  if (unsavedParts.some((part) => part.startsWith(match.id)))
    return { text: "Unsaved", color: colors.stale };
  if (match.conflicts?.length) return { text: "Clash", color: colors.stale };
  if (match.standIn) return { text: "Our sheet", color: colors.stale };
  if (ahead < 0 && !match.result && match.level !== "practice")
    return { text: "No result", color: colors.stale };
  if (match.id === nowId) return { text: "Now", color: colors.good };
  const timetable = sharedTimetable(figures.season, figures.contents);
  const start = timetable?.slots[figures.playedCount + ahead]?.expected;
  return start
    ? {
        text: venueTimeText(start, timetable.competition.timeZone),
        color: colors.text.body,
      }
    : undefined;
}

type RowProps = { figures: Figures; onOpen(id: string): void };

type ListedProps = Pick<
  ComponentProps<typeof MatchRow>,
  "forecast" | "status"
> & {
  match: ShownMatch;
  selected: boolean;
  onOpen(id: string): void;
};

/** A new result or entry redraws only the rows whose forecast or status it changes. */
const ListedMatch = memo(
  function ListedMatch({ selected, onOpen, ...shown }: ListedProps): ReactNode {
    const row = { ...shown, ourTeam: useWorkspace().workspace.teamNumber };
    return (
      <Touchable
        aria-label={matchRowText(row)}
        shades={selected ? colors.neutral : colors.surface}
        onPress={() => onOpen(row.match.id)}
        style={[styles.row, selected && styles.selected]}
      >
        <MatchRow {...row} />
      </Touchable>
    );
  },
  (before, now) =>
    before.onOpen === now.onOpen &&
    (["match", "selected", "forecast", "status"] as const).every((prop) =>
      shallow(before[prop], now[prop]),
    ),
);

/** It opens with the match that was played last at the top, and the current one under it. */
function Rows({
  matches,
  selectedId,
  figures,
  onOpen,
}: RowProps & { matches: ShownMatch[]; selectedId?: string }): ReactNode {
  const unsavedParts = useUnsavedIds("matches");
  const nowId = useIdOnNow(sharedTimetable(figures.season, figures.contents));
  const played = figures.matches
    .slice(0, figures.playedCount)
    .filter((match) => matches.includes(match));
  return (
    <FlatList
      {...useOpenedAtRow<ShownMatch>(played.length - 1, matches.length, step)}
      data={matches}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <ListedMatch
          match={item}
          forecast={item.result ? undefined : figures.forecastOf(item)}
          status={statusOf(figures, item, unsavedParts, nowId)}
          onOpen={onOpen}
          selected={item.id === selectedId}
        />
      )}
    />
  );
}

type Props = RowProps & {
  /** The match whose briefing is beside the list. */
  selectedId?: string;
  editors: PartLinks;
  onStandings(): void;
  onPlayoffs(): void;
  onPaste(): void;
  onType(): void;
};

const filters = [
  { value: false, label: "All" },
  { value: true, label: "Ours" },
];

export function MatchList({
  editors,
  onStandings,
  onPlayoffs,
  onPaste,
  onType,
  ...rows
}: Props): ReactNode {
  const { figures } = rows;
  const { teamNumber } = useWorkspace().workspace;
  const { landscape, short } = useBreakpoint();
  const [onlyOurs, setOnlyOurs] = useState(false);
  const deletedDrafts = (
    <DeletedDrafts
      competitionId={figures.contents.competitionId}
      editors={editors}
    />
  );
  if (figures.matches.length === 0)
    return (
      <Pane>
        <ViewingNotice />
        {deletedDrafts}
        <Empty
          icon="table"
          title="No line-up yet"
          hint="Add the event’s list of matches once. Every match then has a briefing, and every scout’s team fills in by itself."
        >
          <Button
            variant="accent"
            icon="content_copy"
            label="Paste or open a file"
            onPress={onPaste}
          />
          <Button icon="edit" label="Type matches" onPress={onType} />
        </Empty>
      </Pane>
    );
  const matches = onlyOurs
    ? figures.matches.filter((match) => stationOf(match, teamNumber))
    : figures.matches;
  const hasPlayoffs = Boolean(figures.contents.competition?.alliances?.length);
  const toEnter =
    awaitedResult(figures) ?? figures.matches[figures.playedCount];
  return (
    <Pane
      width="list"
      scroll={false}
      top={
        <>
          <ViewingNotice />
          {deletedDrafts}
          <Row style={styles.controls}>
            <View style={styles.filter}>
              <Segments
                label="Matches shown"
                hideLabel
                options={filters}
                value={onlyOurs}
                onChange={setOnlyOurs}
              />
            </View>
            <Button
              icon={hasPlayoffs ? undefined : "leaderboard"}
              label="Standings"
              maxFontSizeMultiplier={1.4}
              onPress={onStandings}
            />
            {hasPlayoffs && (
              <Button
                label="Playoffs"
                maxFontSizeMultiplier={1.4}
                onPress={onPlayoffs}
              />
            )}
          </Row>
          {onlyOurs && <AskForTeam why="to see your own matches" />}
        </>
      }
      footer={
        toEnter && (
          <View
            style={[styles.footer, landscape && short && styles.flatFooter]}
          >
            <OnFieldButton
              timetable={sharedTimetable(figures.season, figures.contents)}
              matchId={figures.matches[figures.playedCount]?.id}
            />
            <ResultButton
              match={toEnter}
              variant="accent"
              onOpen={editors.result}
            />
          </View>
        )
      }
    >
      {matches.length > 0 ? (
        <Rows
          key={`${figures.contents.competitionId} ${onlyOurs}`}
          {...rows}
          matches={matches}
        />
      ) : (
        teamNumber > 0 && (
          <Pane>
            <Empty
              title={`${teamNumber} isn’t in this line-up`}
              hint="Check that it is the right event’s, and your team number in Settings."
            />
          </Pane>
        )
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  controls: { flexWrap: "wrap" },
  filter: { flexGrow: 1 },
  footer: { gap: space.buttons },
  flatFooter: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  list: {
    width: "100%",
    maxWidth: widths.list,
    alignSelf: "center",
    paddingHorizontal: space.pageX,
    paddingBottom: space.label,
  },
  row: { marginTop: space.label },
  selected: {
    outlineWidth: 2,
    outlineStyle: "solid",
    outlineColor: colors.accent.rest,
  },
});
