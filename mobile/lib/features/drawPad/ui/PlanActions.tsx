import { labelOf } from "@toolbox/rules/records";
import { memo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { useDraftState } from "../../../editing/useDraft";
import type { PlanDraft } from "../planDraft";
import { usePlannedMatch } from "../usePlanOf";
import { RobotsDialog } from "./RobotsDialog";
import { SavePlan } from "./SavePlan";

/** Larger words would push a button onto a line of its own, which the field pays for. */
const MOST_GROWTH = 1.2;

type Props = { draft: PlanDraft; onSaved(): void };

export const PlanActions = memo(function PlanActions({
  draft,
  onSaved,
}: Props): ReactNode {
  const canUndo = useDraftState(draft, (state) => state.canUndo);
  const canRedo = useDraftState(draft, (state) => state.canRedo);
  const isBlank = useDraftState(
    draft,
    ({ values }) => values.strokes.length === 0,
  );
  const match = usePlannedMatch(
    useDraftState(draft, ({ values }) => values.matchId),
  );
  const [dialog, setDialog] = useState<"robots" | "save">();
  const close = (): void => setDialog(undefined);
  const half = { maxFontSizeMultiplier: MOST_GROWTH, style: styles.half };
  return (
    <>
      <Row>
        <Row style={[styles.half, styles.history]}>
          <IconButton
            icon="undo"
            label="Undo"
            disabled={!canUndo}
            onPress={draft.undo}
          />
          <IconButton
            icon="redo"
            label="Redo"
            disabled={!canRedo}
            onPress={draft.redo}
          />
        </Row>
        <Button
          {...half}
          label="Clear"
          disabled={isBlank}
          onPress={() => draft.edit({ strokes: [] })}
        />
      </Row>
      <Row>
        <Button
          {...half}
          label={match ? `${labelOf(match)} robots` : "Robots"}
          onPress={() => setDialog("robots")}
        />
        <Button
          {...half}
          variant="accent"
          label="Save"
          onPress={() => setDialog("save")}
        />
      </Row>
      {dialog === "robots" && <RobotsDialog draft={draft} onClose={close} />}
      {dialog === "save" && (
        <SavePlan draft={draft} onSaved={onSaved} onClose={close} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  half: { flex: 1 },
  history: { justifyContent: "space-around" },
});
