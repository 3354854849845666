import { addStepEdits, undoStepEdits } from "@toolbox/rules/playoffs";
import type { Competition, RecordedStep } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, space, widths } from "../../../colors";
import { Button } from "../../../components/Button";
import { ListRow, Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Pane } from "../../../components/Pane";
import { Txt } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { useLargeText } from "../../../components/useLargeText";
import { haptic } from "../../../device/haptics";
import { useWorkspace } from "../../../workspace/hooks";
import { ViewingNotice } from "../../competition";
import { dotted } from "../../matches";
import { selectionOf } from "../../playoffs";
import { questionOf, stepText } from "../boardWords";
import { remarksOn } from "../candidates";
import { showFailure } from "../showFailure";
import { useInvitationAdvice } from "../useInvitationAdvice";
import type { PickListState } from "../usePickList";
import { AllianceCards } from "./AllianceCards";
import { AnswerDialog } from "./AnswerDialog";
import { BestThree } from "./BestThree";
import { BoardSettings, OrderWarning } from "./BoardSettings";
import { TeamKeys } from "./TeamKeys";

/** The team whose answer is being asked for. The question goes when a teammate records the turn, or it would answer the next. */
function useAskedTeam(
  picksMade: number,
): [number | undefined, (team: number | undefined) => void] {
  const [team, setTeam] = useState<number>();
  const [askedAt, setAskedAt] = useState(picksMade);
  if (askedAt !== picksMade) {
    setAskedAt(picksMade);
    setTeam(undefined);
  }
  return [team, setTeam];
}

type Props = {
  list: PickListState;
  competition: Competition;
  onOrder(): void;
  onPlayoffs(): void;
};

/** Follows alliance selection as it is announced: tap the invited team, then its answer. */
export function Board({
  list,
  competition,
  onOrder,
  onPlayoffs,
}: Props): ReactNode {
  const { engine } = useWorkspace();
  const { short } = useBreakpoint();
  const large = useLargeText();
  const { figures, candidates, ourTeam } = list;
  const selection = selectionOf(figures);
  const { turn, steps, picksMade, alliances, inviting } = selection;
  const isOver = selection.final.length > 0;
  const advice = useInvitationAdvice(list);
  const [asked, ask] = useAskedTeam(picksMade);

  const held = (): Parameters<typeof addStepEdits>[0] =>
    engine.store.getState().records.competitions;
  async function record(
    type: RecordedStep["type"],
    team: number,
  ): Promise<void> {
    haptic();
    await engine.saveBatch(
      addStepEdits(held(), competition, selection, { type, team }),
    );
    ask(undefined);
  }

  const needsLead = inviting.length === 0;
  const press = needsLead
    ? (team: number) => void record("lead", team).catch(showFailure)
    : ask;
  const settled = alliances.flatMap((teams) => (teams.length > 1 ? teams : []));
  const last = steps.at(-1);
  const lastText = last && stepText(last);
  const about = candidates.get(asked ?? 0);
  // Where both don't fit, the keys come first.
  const keysFirst = Boolean(turn) && (short || large);
  const cards = <AllianceCards selection={selection} ourTeam={ourTeam} />;
  return (
    <Pane
      scroll={false}
      top={
        turn && (
          <BestThree
            list={list}
            isOurTurn={inviting.includes(ourTeam)}
            onPress={press}
          />
        )
      }
      footer={
        <Row>
          {turn ? (
            <View aria-live="polite" style={styles.fill}>
              <Txt kind="control" maxFontSizeMultiplier={1.2}>
                Alliance {turn.seed}’s turn
              </Txt>
              <Txt maxFontSizeMultiplier={1.2}>
                {dotted(turn.round > 1 && "Round 2", lastText) ||
                  "No picks yet"}
              </Txt>
            </View>
          ) : (
            <Button
              variant="accent"
              label={isOver ? "Playoffs" : "Type the teams in order"}
              maxFontSizeMultiplier={1.2}
              style={styles.fill}
              onPress={isOver ? onPlayoffs : onOrder}
            />
          )}
          {last && (
            <Button
              icon="undo"
              label="Undo"
              spoken={`Undo: ${lastText}`}
              maxFontSizeMultiplier={1.2}
              onPress={() =>
                engine.saveBatch(undoStepEdits(held(), competition, selection))
              }
            />
          )}
        </Row>
      }
    >
      <ScrollView contentContainerStyle={styles.page}>
        <ViewingNotice />
        <OrderWarning figures={figures} onOrder={onOrder} />
        {!keysFirst && cards}
        <Txt kind="heading" role="heading" maxFontSizeMultiplier={1.4}>
          {questionOf(selection, ourTeam)}
        </Txt>
        {advice && !needsLead && (
          <ListRow
            left={<Icon name="balance" color={colors.accent.rest} />}
            title={`If it’s us: ${advice.verdict}`}
            onPress={() => ask(ourTeam)}
          />
        )}
        {turn && (
          <TeamKeys
            keys={[...candidates.values()].map((candidate) => ({
              team: candidate.team,
              isOurs: candidate.isOurs,
              struck: candidate.markText,
              isInviting: inviting.includes(candidate.team),
              disabled: settled.includes(candidate.team),
            }))}
            onPress={press}
          />
        )}
        {keysFirst && cards}
        <BoardSettings
          competition={competition}
          selection={selection}
          onOrder={onOrder}
          onOtherTeam={press}
        />
      </ScrollView>
      {asked && turn && (
        <AnswerDialog
          selection={selection}
          turn={turn}
          team={asked}
          about={
            about?.isOurs
              ? advice?.text
              : about &&
                dotted(about.name, remarksOn({ ...about, markText: "" }))
          }
          onStep={(type) => record(type, asked)}
          onClose={() => ask(undefined)}
        />
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    width: "100%",
    maxWidth: widths.form,
    alignSelf: "center",
    padding: space.groups,
    gap: space.buttons,
  },
});
