import type { Stroke } from "@toolbox/rules/records";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, widths } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { ErrorText } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { useSeason } from "../../../workspace/hooks";
import { hasRoom, inks, nibs } from "../drawing";
import { planKind } from "../planDraft";
import { Pad, type Pen } from "./Pad";
import { PenChoice } from "./PenChoice";
import { SavePlan } from "./SavePlan";

/** Larger words would push Save onto a line of its own, which the field pays for. */
const MOST_GROWTH = 1.4;

export function PlanEditor({
  id,
  onSaved,
}: {
  id: string;
  onSaved(): void;
}): ReactNode {
  const draft = useDraft(planKind, id);
  const {
    record,
    seasonId,
    values: { strokes },
    canUndo,
    canRedo,
  } = useDraftState(draft, (state) => state);
  const season = useSeason(seasonId);
  const [pen, setPen] = useState<Pen>({
    color: inks[0].color,
    width: nibs[1].width,
  });
  const [saving, setSaving] = useState(false);
  const [full, setFull] = useState(false);
  const { landscape, width } = useBreakpoint();
  const wide = landscape && width > 560;

  const add = useCallback(
    (stroke: Stroke) => {
      const drawn = draft.read().values.strokes;
      const fits = hasRoom(drawn, stroke);
      setFull(!fits);
      if (fits) draft.edit({ strokes: [...drawn, stroke] });
    },
    [draft],
  );

  return (
    <View style={[styles.body, wide && styles.wide]}>
      <Pad
        field={season.fieldImage}
        strokes={strokes}
        pen={pen}
        onStroke={add}
      />
      <View style={[styles.tools, wide && styles.beside]}>
        <DraftNotice draft={draft} />
        <ClashNotice name="plans" record={record} />
        {full && (
          <ErrorText>This plan is full. Save it and start another.</ErrorText>
        )}
        <PenChoice pen={pen} onChange={setPen} />
        <Row style={{ flexWrap: "wrap" }}>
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
          <Button
            label="Clear"
            maxFontSizeMultiplier={MOST_GROWTH}
            disabled={strokes.length === 0}
            onPress={() => draft.edit({ strokes: [] })}
          />
          <Button
            variant="accent"
            label="Save"
            maxFontSizeMultiplier={MOST_GROWTH}
            style={{ flexGrow: 1 }}
            onPress={() => setSaving(true)}
          />
        </Row>
      </View>
      {saving && (
        <SavePlan
          draft={draft}
          onSaved={onSaved}
          onClose={() => setSaving(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  wide: { flexDirection: "row" },
  tools: {
    width: "100%",
    maxWidth: widths.form,
    alignSelf: "center",
    paddingHorizontal: space.pageX,
    paddingBottom: space.pageY,
    gap: space.buttons,
  },
  beside: { width: 340, paddingBottom: 0 },
});
