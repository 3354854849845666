import type { Stroke } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { memo, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type PanGesture,
} from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { createStore, useStore, type StoreApi } from "zustand";
import { counted } from "../../components/counted";
import { FieldDrawing } from "../../components/FieldDrawing";
import { extended, PAD_UNITS, pathOf, toPoint, type Point } from "../drawing";

export type Pen = Omit<Stroke, "points">;

const Line = memo(function Line({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      d={pathOf(stroke.points)}
      stroke={stroke.color}
      strokeWidth={stroke.width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
});

const Layer = memo(function Layer({
  strokes,
}: {
  strokes: Stroke[];
}): ReactNode {
  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAD_UNITS} ${PAD_UNITS}`}>
        {strokes.map((stroke, index) => (
          <Line key={index} stroke={stroke} />
        ))}
      </Svg>
    </View>
  );
});

/** The stroke under the finger. It alone is drawn again on a move. */
function LiveLayer({
  live,
  pen,
}: {
  live: StoreApi<Point[]>;
  pen: Pen;
}): ReactNode {
  const points = useStore(live);
  return <Layer strokes={points.length > 0 ? [{ ...pen, points }] : []} />;
}

/** Follows one finger from touch to lift. A tap is a stroke of one point. */
function tracing(
  side: number,
  show: (points: Point[]) => void,
  finish: (points: Point[]) => void,
): PanGesture {
  let points: Point[] = [];
  const reach = ({ x, y }: { x: number; y: number }): void => {
    points = extended(points, toPoint(x, y, side));
    show(points);
  };
  // Callbacks chained straight onto Gesture.Pan() are compiled to worklets, each with its own copy of `points`.
  const pan = Gesture.Pan();
  return pan
    .withTestId("pen")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(reach)
    .onUpdate(reach)
    .onFinalize(() => {
      if (points.length > 0) finish(points);
      points = [];
      show(points);
    });
}

type Props = {
  field: Season["fieldImage"];
  strokes: Stroke[];
  pen: Pen;
  /** Must keep its identity while a finger is down. */
  onStroke(stroke: Stroke): void;
};

export function Pad({ field, strokes, pen, onStroke }: Props): ReactNode {
  const [side, setSide] = useState(0);
  const [live] = useState(() => createStore<Point[]>(() => []));
  const gesture = useMemo(
    () =>
      tracing(
        side,
        (points) => live.setState(points, true),
        (points) => onStroke({ ...pen, points }),
      ),
    [side, live, pen, onStroke],
  );
  return (
    <GestureHandlerRootView style={styles.fill}>
      <View
        testID="room"
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) =>
          setSide(Math.min(layout.width, layout.height))
        }
      >
        {side > 0 && (
          <GestureDetector gesture={gesture}>
            <View
              accessible
              collapsable={false}
              role="img"
              aria-label={`Field with ${counted(strokes.length, "stroke")}`}
              style={{ position: "absolute", width: side, height: side }}
            >
              <View style={styles.layer}>
                <FieldDrawing field={field} />
              </View>
              <Layer strokes={strokes} />
              <LiveLayer live={live} pen={pen} />
            </View>
          </GestureDetector>
        )}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  room: { flex: 1, margin: 10, alignItems: "center", justifyContent: "center" },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
