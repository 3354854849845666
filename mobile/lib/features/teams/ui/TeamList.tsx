import { scoutOfPit } from "@toolbox/rules/pits";
import { teamScoutId } from "@toolbox/rules/records";
import { isSameName } from "@toolbox/rules/rota";
import { scoreMeasure } from "@toolbox/rules/stats";
import { counted, search } from "@toolbox/rules/text";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Empty, Row } from "../../../components/Card";
import type { Option } from "../../../components/Choices";
import { Field } from "../../../components/Field";
import { ListPane } from "../../../components/Pane";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useEditedList } from "../../../editing/useDraft";
import { useEarlierContents } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { ViewingNotice } from "../../competition";
import { useFigures } from "../../figures";
import { dotted } from "../../matches";
import { ScoutingAs } from "../../profile";
import { lastKnownText } from "../earlier";
import {
  ordersOf,
  orderTeams,
  useListView,
  type OrderedTeam,
  type Shown,
} from "../teamOrder";
import { useKnownTeams, type KnownTeam } from "../usePits";
import { useScouted } from "../useScouted";
import { ListControls } from "./ListControls";
import { TeamRow } from "./TeamRow";

type Props = {
  /** The team in the pane beside the list. */
  selected?: number;
  onOpen(team: number): void;
  onAdd(): void;
  onAddList(): void;
};

/** The competition's teams: a checklist of pits, in the order of a chosen figure. */
export function TeamList({
  selected,
  onOpen,
  onAdd,
  onAddList,
}: Props): ReactNode {
  const { user, workspace } = useWorkspace();
  const figures = useFigures();
  const { season, contents } = figures;
  const { roster = {}, pitShares = [] } = contents.competition ?? {};
  const earlier = useEarlierContents(contents.competition);
  const knownOf = useKnownTeams(contents);
  const { records, hasUnsavedNew, marksOf } = useEditedList("team-scouts");
  const [query, setQuery] = useState("");
  const view = useListView();
  const { landscape, short } = useBreakpoint();
  const orders = ordersOf(season);
  const order = orders.some(({ value }) => value === view.order)
    ? view.order
    : scoreMeasure.key;
  const wholeSeason = contents.competition && view.wholeSeason;
  const scouted = useScouted(figures, view.wholeSeason);
  const ordered = useMemo(
    () => orderTeams(figures, scouted, order),
    [figures, scouted, order],
  );

  // A team whose record waits for the user stays within reach, and a search finds any team that we know of.
  const others = new Set([
    ...records.flatMap((pit) =>
      query || marksOf(pit.id).warning ? pit.teamNumber : [],
    ),
    ...(query ? Object.keys(roster).map(Number) : []),
  ]);
  for (const team of scouted.teams) others.delete(team);
  const teams = ordered
    .concat([...others].map((team) => ({ team })))
    .map((one) => ({ ...one, ...knownOf(one.team) }));
  const isHere = ({ team }: KnownTeam): boolean =>
    contents.teams.includes(team);
  const here = teams.filter(isHere);
  const lists = {
    all: teams,
    unvisited: here.filter(({ visited }) => !visited),
    mine: here.filter(({ team }) =>
      isSameName(scoutOfPit(pitShares, team), user.displayName),
    ),
  };
  const filters = allFilters.filter(({ value }) => lists[value].length > 0);
  const shown = lists[view.shown].length > 0 ? view.shown : "all";

  function row(one: OrderedTeam & KnownTeam): ReactElement {
    const { team, pit, visited } = one;
    const absence = roster[team]?.removed ? "Taken off the roster" : "Not here";
    const visit = visited ? "Visited" : pit ? "Not visited" : "No pit record";
    const facts = dotted(
      isHere(one) ? visit : absence,
      isHere(one) && !visited && scoutOfPit(pitShares, team),
      one.matches ? counted(one.matches, "match", "matches") : one.city,
    );
    const before = lastKnownText(season, earlier, one);
    return (
      <TeamRow
        title={`${team} ${one.name}`.trim()}
        detail={before ? `${facts}\n${before}` : facts}
        {...marksOf(pit?.id ?? teamScoutId(workspace.id, team))}
        selected={team === selected}
        {...{ team, visited, onOpen }}
        figure={one.figure}
      />
    );
  }

  const canSearch =
    teams.length + records.length + Object.keys(roster).length > 0;
  // A footer would leave a phone on its side room for one row.
  const addsAtTop = canSearch && landscape && short;
  const addButton = (
    <Button
      variant="accent"
      icon="add"
      label={hasUnsavedNew ? "Continue unsaved team" : "Add team"}
      maxFontSizeMultiplier={1.5}
      onPress={onAdd}
    />
  );
  return (
    <ListPane
      top={
        canSearch && (
          <Row>
            <Field
              label="Search teams"
              hideLabel
              placeholder="Search teams"
              autoCorrect={false}
              value={query}
              onChangeText={setQuery}
              style={{ flex: 1 }}
            />
            {addsAtTop && addButton}
          </Row>
        )
      }
      footer={!addsAtTop && addButton}
      list={{
        data: query
          ? search(teams, query, ({ team, name, city }) => [team, name, city])
          : lists[shown],
        keyExtractor: ({ team }) => String(team),
        initialNumToRender: 8,
        renderItem: ({ item }) => row(item),
        ListHeaderComponent: (
          <>
            <ViewingNotice />
            {pitShares.length > 0 && !user.displayName && <ScoutingAs />}
            {teams.length > 0 && !query && (
              <ListControls
                teams={here.length}
                visited={here.length - lists.unvisited.length}
                {...{ filters, shown, orders, order, wholeSeason }}
              />
            )}
          </>
        ),
        ListEmptyComponent: query ? (
          <Empty
            icon="search"
            title="No team matches that search"
            hint="Check the number, or add the team."
          />
        ) : (
          <Empty
            icon="groups"
            title="No teams scouted yet"
            hint="Add the event’s team list to get a checklist of pits, or add teams as you visit them."
          >
            <Button label="Paste or open a team list" onPress={onAddList} />
          </Empty>
        ),
      }}
    />
  );
}

const allFilters: Option<Shown>[] = [
  { value: "all", label: "All" },
  { value: "unvisited", label: "To visit" },
  { value: "mine", label: "Mine" },
];
