import type { Competition } from "@toolbox/rules/records";
import { ordinal } from "@toolbox/rules/stats";
import { counted } from "@toolbox/rules/text";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../colors";
import { Button } from "../../../components/Button";
import { Empty, Row } from "../../../components/Card";
import { ListPane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useCompetitions } from "../../../workspace/competition";
import { useWorkspace } from "../../../workspace/hooks";
import { ViewingNotice } from "../../competition";
import { useProjectedRanks, type Figures } from "../../figures";
import { dotted, MatchesBehind, type MatchLinks } from "../../matches";
import {
  figureLines,
  pointsColumn,
  projectionColumns,
  tiebreakColumns,
} from "../columns";
import { Gaps } from "./Gaps";
import { LeagueMeets } from "./LeagueMeets";
import { Headings, StandingRow } from "./StandingRow";

type Props = {
  figures: Figures;
  competition: Competition;
  links: MatchLinks;
  onMatches(): void;
  onPaste(): void;
  onPostedOrder(): void;
};

/** Our place, and what the order rests on. */
function Summary({
  figures,
  competition,
}: Pick<Props, "figures" | "competition">): ReactNode {
  const { teamNumber } = useWorkspace().workspace;
  const { standings, lastQualification } = figures;
  const { postedOrder = [], leagueMeets = [] } = figures.standingsOptions;
  // A team that has not played is listed by its number, which is no rank.
  const us = standings.find(
    ({ team, played }) =>
      team === teamNumber && (played > 0 || postedOrder.includes(team)),
  );
  const posted = competition.postedOrder;
  return (
    <View style={styles.summary}>
      <Txt kind="heading" role="heading">
        {us
          ? `We are ${ordinal(us.rank)} of ${standings.length}`
          : competition.name}
      </Txt>
      <Txt>
        {dotted(
          lastQualification > 0 && `After Q${lastQualification}`,
          postedOrder.length > 0 &&
            (postedOrder.length < standings.length
              ? `Top ${postedOrder.length} as posted`
              : "In the posted order"),
          leagueMeets.length > 0 &&
            `With ${counted(leagueMeets.length, "league meet")}`,
        )}
      </Txt>
      {posted && posted.teams.length > postedOrder.length && (
        <Txt color={colors.stale}>
          Later results have replaced the order posted after Q{posted.after}.
        </Txt>
      )}
    </View>
  );
}

export function Standings({
  figures,
  competition,
  links,
  onMatches,
  onPaste,
  onPostedOrder,
}: Props): ReactNode {
  const { season, standings } = figures;
  const { teamNumber } = useWorkspace().workspace;
  const { width } = useBreakpoint();
  const [team, setTeam] = useState<number>();
  const [choosingMeets, setChoosingMeets] = useState(false);
  const projections = useProjectedRanks(figures);
  const isOpen =
    figures.matches.some(
      ({ level, result }) => level === "qualification" && !result,
    ) &&
    figures.ratings.hasData &&
    !isFinal(competition);
  const allColumns = useMemo(
    () => [
      pointsColumn,
      ...(isOpen ? projectionColumns(projections) : []),
      ...tiebreakColumns(season),
    ],
    [season, isOpen, projections],
  );
  const columns = useMemo(
    () => allColumns.slice(0, width < 600 ? 3 : 7),
    [allColumns, width],
  );
  const isRanked =
    standings.some(({ rankingPoints }) => rankingPoints !== undefined) ||
    Boolean(figures.standingsOptions.postedOrder?.length);
  const explained = standings.find((row) => row.team === team);
  const hasEarlier = useCompetitions()[0]?.id !== competition.id;
  const otherSources = (
    <>
      <Button label="Posted order" onPress={onPostedOrder} />
      {hasEarlier && (
        <Button label="League meets" onPress={() => setChoosingMeets(true)} />
      )}
    </>
  );
  return (
    <>
      <ListPane
        list={{
          data: isRanked ? standings : [],
          initialNumToRender: 12,
          keyExtractor: (row) => String(row.team),
          renderItem: ({ item }) => (
            <StandingRow
              row={item}
              name={figures.nameOf(item.team)}
              isOurs={item.team === teamNumber}
              columns={columns}
              onOpen={setTeam}
            />
          ),
          ListHeaderComponent: (
            <View style={styles.head}>
              <ViewingNotice />
              {isRanked && (
                <Row style={styles.top}>
                  <Summary figures={figures} competition={competition} />
                  {otherSources}
                </Row>
              )}
              <Gaps
                figures={figures}
                onResult={links.result}
                onPaste={onPaste}
              />
              {isRanked && <Headings columns={columns} />}
            </View>
          ),
          ListEmptyComponent: (
            <Empty
              icon="leaderboard"
              title="No standings yet"
              hint="They follow from the results. With none, you can still enter the order that the event has posted."
            >
              <Button
                variant="accent"
                label="Open Matches"
                onPress={onMatches}
              />
              {otherSources}
            </Empty>
          ),
        }}
      />
      {explained && (
        <MatchesBehind
          figures={figures}
          teams={[explained.team]}
          links={links}
          onClose={() => setTeam(undefined)}
        >
          <Txt color={colors.text.strong}>
            {[
              `Rank: ${ordinal(explained.rank)}`,
              ...figureLines(explained, allColumns),
            ].join("\n")}
          </Txt>
          {explained.rank !== explained.rankByResults && (
            <Txt>
              That follows the posted order. Our results alone put it{" "}
              {ordinal(explained.rankByResults)}.
            </Txt>
          )}
          {explained.drawn && explained.played > 0 && (
            <Txt>
              It is level with another team on every figure, so the event draws
              their order.
            </Txt>
          )}
        </MatchesBehind>
      )}
      {choosingMeets && (
        <LeagueMeets
          competition={competition}
          onClose={() => setChoosingMeets(false)}
        />
      )}
    </>
  );
}

/** The event has posted its last order, so there is nothing left to project. */
function isFinal({ postedOrder }: Competition): boolean {
  return Boolean(postedOrder?.teams.length) && postedOrder?.after === undefined;
}

const styles = StyleSheet.create({
  top: { flexWrap: "wrap" },
  summary: { flexGrow: 1, maxWidth: "100%" },
  head: { gap: space.label },
});
