import type { StrategyPlan, Stroke } from "@toolbox/rules/records";
import { Stack } from "expo-router";
import {
  useCallback,
  useMemo,
  useReducer,
  useState,
  type ReactNode,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space, widths } from "../../../colors";
import { Button, IconButton } from "../../../components/Button";
import { Row } from "../../../components/Card";
import { Confirm } from "../../../components/Dialog";
import { Screen } from "../../../components/Screen";
import { ErrorText } from "../../../components/Txt";
import { useOpened, useUnsaved } from "../../../workspace/editing";
import { useSeason, useWorkspace } from "../../../workspace/hooks";
import {
  canUndo,
  drawingOf,
  hasRoom,
  inks,
  nibs,
  stepDrawing,
} from "../drawing";
import { Pad, type Pen } from "./Pad";
import { PenChoice } from "./PenChoice";
import { SavePlan } from "./SavePlan";

/** Larger words would push Save onto a line of its own, which the field pays for. */
const MOST_GROWTH = 1.4;

export function PlanEditor({ plan }: { plan?: StrategyPlan }): ReactNode {
  const { engine } = useWorkspace();
  const season = useSeason(plan?.seasonId);
  const opened = useOpened("plans", plan, () => ({
    name: plan?.name ?? "",
    strokes: plan?.strokes ?? [],
  }));
  const [drawing, step] = useReducer(
    stepDrawing,
    opened.value.strokes,
    drawingOf,
  );
  const [pen, setPen] = useState<Pen>({
    color: inks[0].color,
    width: nibs[1].width,
  });
  const [name, setName] = useState(opened.value.name);
  const [asking, setAsking] = useState<"save" | "delete">();
  const [full, setFull] = useState(false);
  const { strokes } = drawing;
  const { question, leave, problem } = useUnsaved(
    opened,
    useMemo(() => ({ name, strokes }), [name, strokes]),
  );
  const { width, height } = useWindowDimensions();
  const wide = width > height && width > 560;
  const close = (): void => setAsking(undefined);

  const add = useCallback(
    (stroke: Stroke) => {
      const fits = hasRoom(strokes, stroke);
      setFull(!fits);
      if (fits) step({ type: "add", stroke });
    },
    [strokes],
  );

  async function save(name: string): Promise<void> {
    await engine.save("plans", opened.id, { name, strokes }, opened.seen);
    close();
    leave();
  }

  return (
    <Screen
      title={plan?.name ?? "New plan"}
      scroll={false}
      right={
        plan && (
          <IconButton
            icon="delete"
            label="Delete plan"
            onPress={() => setAsking("delete")}
          />
        )
      }
    >
      {/* On iOS a stroke to the right would otherwise swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View style={[styles.body, wide && styles.wide]}>
        <Pad
          field={season.fieldImage}
          strokes={strokes}
          pen={pen}
          onStroke={add}
        />
        <View style={[styles.tools, wide && styles.beside]}>
          <ErrorText>
            {full ? "This plan is full. Save it and start another." : problem}
          </ErrorText>
          <PenChoice pen={pen} onChange={setPen} />
          <Row style={{ flexWrap: "wrap" }}>
            <IconButton
              icon="undo"
              label="Undo"
              disabled={!canUndo(drawing)}
              onPress={() => step({ type: "undo" })}
            />
            <IconButton
              icon="redo"
              label="Redo"
              disabled={drawing.future.length === 0}
              onPress={() => step({ type: "redo" })}
            />
            <Button
              label="Clear"
              maxFontSizeMultiplier={MOST_GROWTH}
              disabled={strokes.length === 0}
              onPress={() => step({ type: "clear" })}
            />
            <Button
              variant="accent"
              label="Save"
              maxFontSizeMultiplier={MOST_GROWTH}
              style={{ flexGrow: 1 }}
              onPress={() => setAsking("save")}
            />
          </Row>
        </View>
      </View>
      {question}
      {asking === "save" && (
        <SavePlan name={name} onName={setName} onSave={save} onClose={close} />
      )}
      {plan && asking === "delete" && (
        <Confirm
          title={`Delete ${plan.name}?`}
          message="It is deleted for the whole team."
          action="Delete"
          onConfirm={() => engine.remove("plans", opened.id).then(leave)}
          onClose={close}
        />
      )}
    </Screen>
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
