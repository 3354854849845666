import { counted } from "@toolbox/rules/text";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, space } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { Empty, Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Loading } from "../../../components/Loading";
import { Pane } from "../../../components/Pane";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { ViewingNotice } from "../../competition";
import { dotted, type MatchLinks } from "../../matches";
import { selectionOf } from "../../playoffs";
import { AskForTeam } from "../../profile";
import { isFree } from "../candidates";
import { noFilters, type ListView } from "../listView";
import { showFailure } from "../showFailure";
import { usePickActions } from "../usePickActions";
import type { PickListState } from "../usePickList";
import { PickTable } from "./PickTable";
import { Shortlist } from "./Shortlist";
import { TeamDialog } from "./TeamDialog";
import { ViewDialog } from "./ViewDialog";

type Props = {
  list: PickListState;
  links: MatchLinks;
  onAddTeam(): void;
  onCompare(teams: number[]): void;
  /** Absent while the board stands beside the list. */
  onBoard?(): void;
  onPlayoffs(): void;
};

/** Enough for the last pick of a selection, and for a small event's declines. */
function shortlistLength({ figures }: PickListState): number {
  const { count, tier } = selectionOf(figures).setUp;
  return Math.max(10, count * (tier === "championship" ? 3 : 2));
}

export function PickList({
  list,
  links,
  onAddTeam,
  onCompare,
  onBoard,
  onPlayoffs,
}: Props): ReactNode {
  const { figures, view, candidates, shortlist, ranked, filterTexts } = list;
  const actions = usePickActions(figures.contents);
  const [openTeam, setOpenTeam] = useState(0);
  const [adjusting, setAdjusting] = useState(false);
  const star = useCallback(
    (team: number, listed: boolean) =>
      void actions.setListed(team, listed).catch(showFailure),
    [actions],
  );
  // What was typed is saved when its dialog goes or, if the app went with it, when the list is back.
  useEffect(() => {
    const save = (): void => void actions.saveTyped().catch(showFailure);
    if (openTeam) return save;
    save();
  }, [actions, openTeam]);
  if ([...candidates.values()].every(({ isOurs }) => isOurs))
    return (
      <Pane>
        <ViewingNotice />
        <Empty
          icon="trophy"
          title="No teams to rank yet"
          hint="Alliance selection needs at least one scouted team."
        >
          <Button
            variant="accent"
            icon="add"
            label="Add team"
            onPress={onAddTeam}
          />
        </Empty>
      </Pane>
    );

  const lacksTeam = view.tab === "withUs" && !list.ourTeam;
  const isTable = view.tab !== "shortlist" && !lacksTeam;
  const best = (ranked ?? []).filter(isFree).slice(0, shortlistLength(list));
  const { steps, final } = selectionOf(figures);
  const opened = candidates.get(openTeam);

  async function fill(): Promise<void> {
    const undo = await actions.fill(best.map(({ team }) => team));
    showToast(`Top ${best.length} shortlisted`, undo);
  }

  function body(): ReactNode {
    if (view.tab === "shortlist")
      return (
        <Shortlist list={list} onOpen={setOpenTeam} onMove={actions.move} />
      );
    if (lacksTeam)
      return (
        <Pane>
          <AskForTeam why="to see who scores most with your robot" />
        </Pane>
      );
    if (!ranked) return <Loading />;
    if (ranked.length === 0)
      return (
        <Pane>
          <Empty
            icon="tune"
            title="No team passes"
            hint="A filter also leaves out teams with no answer."
          >
            <Button
              label="Change the filters"
              onPress={() => setAdjusting(true)}
            />
          </Empty>
        </Pane>
      );
    return (
      <PickTable
        list={list}
        teams={ranked}
        onOpen={setOpenTeam}
        onStar={star}
        onAdjust={() => setAdjusting(true)}
      />
    );
  }

  const half = { maxFontSizeMultiplier: 1.1, style: styles.half };
  return (
    <Pane
      width="list"
      scroll={false}
      top={
        <>
          <ViewingNotice />
          <Segments<ListView["tab"]>
            label="List"
            hideLabel
            options={[
              { value: "ranking", label: "Ranking" },
              { value: "withUs", label: "Best with us" },
              { value: "shortlist", label: `Shortlist (${shortlist.length})` },
            ]}
            value={view.tab}
            onChange={(tab) => list.changeView({ tab })}
          />
          {isTable && ranked && filterTexts.length > 0 && (
            <Row style={styles.filters}>
              <Txt
                color={colors.stale}
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
                style={styles.words}
              >
                {dotted(
                  `${ranked.length} of ${counted(candidates.size, "team")}`,
                  ...filterTexts,
                )}
              </Txt>
              <IconButton
                icon="close"
                size={20}
                label="Clear the filters"
                onPress={() => list.changeView(noFilters)}
              />
            </Row>
          )}
        </>
      }
      footer={
        final.length > 0 ? (
          onBoard && (
            <Row>
              <Button {...half} label="Selection board" onPress={onBoard} />
              <Button
                {...half}
                variant="accent"
                label="Playoffs"
                onPress={onPlayoffs}
              />
            </Row>
          )
        ) : (
          <Row>
            {view.tab === "shortlist" && shortlist.length > 0 ? (
              <Button
                {...half}
                label="Clear shortlist"
                onPress={async () =>
                  showToast("Shortlist cleared", await actions.clear())
                }
              />
            ) : (
              <Button
                {...half}
                label="Fill shortlist"
                disabled={best.length === 0}
                onPress={fill}
              />
            )}
            {onBoard && (
              <Button
                {...half}
                variant="accent"
                label={steps.length > 0 ? "Selection board" : "Start selection"}
                onPress={onBoard}
              />
            )}
          </Row>
        )
      }
    >
      {body()}
      {adjusting && (
        <ViewDialog list={list} onClose={() => setAdjusting(false)} />
      )}
      {opened && (
        <TeamDialog
          key={opened.team}
          list={list}
          candidate={opened}
          actions={actions}
          links={links}
          onCompare={() => onCompare([opened.team])}
          onClose={() => setOpenTeam(0)}
        />
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1 },
  words: { flex: 1 },
  filters: { marginTop: -space.label, marginBottom: -space.buttons },
});
