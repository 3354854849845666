import type { Stroke } from "@toolbox/rules/records";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { space, widths } from "../../../colors";
import { ErrorText } from "../../../components/Txt";
import { useBreakpoint } from "../../../components/useBreakpoint";
import { ClashNotice } from "../../../editing/ClashNotice";
import { DraftNotice } from "../../../editing/DraftNotice";
import { NEW } from "../../../editing/types";
import { useDraft, useDraftState } from "../../../editing/useDraft";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import { hasRoom, inks, nibs, type Pen } from "../drawing";
import { NEW_FOR_MATCH, newPlan, planKind } from "../planDraft";
import { usePlannedMatch } from "../usePlanOf";
import { Pad } from "./Pad";
import { PenChoice } from "./PenChoice";
import { PlanActions } from "./PlanActions";

type Props = {
  id: string;
  /** The match that a new plan is for. */
  matchId?: string;
  /** Goes over the tools, on a screen that has no height to spare for a header. */
  heading?: ReactNode;
  onSaved(): void;
};

export function PlanEditor({
  id,
  matchId,
  heading,
  onSaved,
}: Props): ReactNode {
  const { teamNumber } = useWorkspace().workspace;
  const match = usePlannedMatch(matchId);
  const draft = useDraft(
    planKind,
    id === NEW && matchId ? NEW_FOR_MATCH + matchId : id,
    () => (id === NEW ? newPlan(match, teamNumber) : {}),
  );
  const { record, seasonId, values } = useDraftState(draft, (state) => state);
  const { strokes, robots } = values;
  const season = useSeason(seasonId);
  const [pen, setPen] = useState<Pen>({
    tool: "line",
    color: inks[0].color,
    width: nibs[1].width,
  });
  const [side, setSide] = useState(0);
  const [fullAt, setFullAt] = useState<number>();
  const { landscape, width } = useBreakpoint();
  const beside = landscape && width > 560;

  function add(stroke: Stroke): void {
    const drawn = draft.read().values.strokes;
    if (hasRoom(drawn, stroke)) draft.edit({ strokes: [...drawn, stroke] });
    else setFullAt(drawn.length);
  }
  function erase(stroke: Stroke): void {
    const drawn = draft.read().values.strokes;
    draft.edit({ strokes: drawn.filter((one) => one.id !== stroke.id) });
  }

  return (
    <View style={[styles.body, beside && styles.sideBySide]}>
      <View
        testID="room"
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) =>
          setSide(Math.min(layout.width, layout.height))
        }
      >
        {side > 0 && (
          <Pad
            field={season.fieldImage}
            side={side}
            strokes={strokes}
            robots={robots}
            pen={pen}
            onStroke={add}
            onErase={erase}
            onMove={(station, at) =>
              draft.edit({
                robots: { ...robots, [station]: { ...robots?.[station], at } },
              })
            }
          />
        )}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={beside ? styles.beside : styles.below}
        contentContainerStyle={styles.tools}
      >
        {heading}
        <DraftNotice draft={draft} />
        <ClashNotice name="plans" record={record} />
        {fullAt === strokes.length && (
          <ErrorText>This plan is full. Save it and start another.</ErrorText>
        )}
        <View style={styles.controls}>
          <PenChoice pen={pen} onChange={setPen} />
          <PlanActions draft={draft} onSaved={onSaved} />
        </View>
      </ScrollView>
    </View>
  );
}

/** A browser would take a palm beside the field for a scroll, and then report no other finger. */
const noBrowserGestures = { touchAction: "none" } as ViewStyle;

const styles = StyleSheet.create({
  body: { flex: 1, ...noBrowserGestures },
  controls: { gap: space.buttons, ...noBrowserGestures },
  sideBySide: { flexDirection: "row" },
  room: { flex: 1, alignItems: "center", justifyContent: "center" },
  below: { flexGrow: 0, maxHeight: "60%" },
  beside: { flexGrow: 0, width: 320 },
  tools: {
    flexGrow: 1,
    width: "100%",
    maxWidth: widths.form,
    alignSelf: "center",
    justifyContent: "center",
    paddingHorizontal: space.groups,
    paddingVertical: space.buttons,
    gap: space.buttons,
  },
});
