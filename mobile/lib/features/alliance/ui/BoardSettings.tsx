import {
  clearSelectionEdits,
  hasSelectionSteps,
} from "@toolbox/rules/playoffs";
import type { Competition } from "@toolbox/rules/records";
import { gapsText, standingsGaps } from "@toolbox/rules/standings";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../../colors";
import { Button } from "../../../components/Button";
import { ListRow, Row } from "../../../components/Card";
import { Segments } from "../../../components/Choices";
import { Confirm, Dialog } from "../../../components/Dialog";
import { Icon } from "../../../components/Icon";
import { showToast } from "../../../components/Toast";
import { Txt } from "../../../components/Txt";
import { useWorkspace } from "../../../workspace/hooks";
import type { Figures } from "../../figures";
import { isRanked, selectionOf, type Selection } from "../../playoffs";
import { showFailure } from "../showFailure";
import { OtherTeamDialog } from "./AnswerDialog";

/** Before the first pick, says when our order of the leads may not be the event's. */
export function OrderWarning({
  figures,
  onOrder,
}: {
  figures: Figures;
  onOrder(): void;
}): ReactNode {
  const { season, matches, standingsOptions } = figures;
  const { steps, turn } = selectionOf(figures);
  if (!turn || steps.length > 0 || standingsOptions.postedOrder?.length)
    return null;
  const last = matches.filter(({ level }) => level === "qualification").at(-1);
  const gaps = gapsText(standingsGaps(season, matches, last?.number));
  const hasRanks = isRanked(figures, turn.lead);
  if (hasRanks && !gaps) return null;
  return (
    <ListRow
      left={<Icon name="warning" color={colors.stale} />}
      title="Put the leads in order"
      detail={
        hasRanks ? `Our standings lack ${gaps}` : "No results are entered"
      }
      onPress={onOrder}
    />
  );
}

type Props = {
  competition: Competition;
  selection: Selection;
  onOrder(): void;
  onOtherTeam(team: number): void;
};

/** The board's rare corrections, at its foot. */
export function BoardSettings({
  competition,
  selection: { setUp, turn, final },
  onOrder,
  onOtherTeam,
}: Props): ReactNode {
  const { engine } = useWorkspace();
  const [open, setOpen] = useState<"team" | "setUp" | "clear">();
  const close = (): void => setOpen(undefined);
  const hasSteps = hasSelectionSteps(competition);
  const setCount = (allianceCount: number): void =>
    void engine
      .patch("competitions", competition.id, { allianceCount })
      .catch(showFailure);

  async function clear(): Promise<void> {
    const { competitions } = engine.store.getState().records;
    const edits = clearSelectionEdits(competitions, competition);
    showToast("Board cleared", await engine.saveBatch(edits));
  }

  return (
    <Row style={styles.row}>
      {turn && (
        <Button
          variant="plain"
          label="Other team"
          onPress={() => setOpen("team")}
        />
      )}
      {(final.length === 0 || hasSteps) && (
        <Button
          variant="plain"
          label="Set-up"
          onPress={() => setOpen("setUp")}
        />
      )}
      {(hasSteps || final.length > 0) && (
        <Button
          variant="plain"
          label="Start again"
          onPress={() => setOpen("clear")}
        />
      )}
      {open === "team" && (
        <OtherTeamDialog onTeam={onOtherTeam} onClose={close} />
      )}
      {open === "setUp" && (
        <Dialog title="Selection set-up" onClose={close} dismiss="Close">
          <Segments
            label="Alliances"
            options={[2, 4, 6, 8].map((value) => ({
              value,
              label: `${value}`,
            }))}
            value={setUp.count}
            onChange={setCount}
          />
          <Txt>
            {setUp.tier === "championship"
              ? "Each picks twice, since this competition’s tier is Worlds."
              : "Each picks once. For a second round, set the competition’s tier to Worlds."}
          </Txt>
          <ListRow
            title="Put the leads in order"
            onPress={() => {
              close();
              onOrder();
            }}
          />
        </Dialog>
      )}
      {open === "clear" && (
        <Confirm
          title="Start selection again?"
          message="The alliances go for the whole team. The shortlist, results and entries stay."
          action="Clear the board"
          onConfirm={clear}
          onClose={close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", justifyContent: "center" },
});
