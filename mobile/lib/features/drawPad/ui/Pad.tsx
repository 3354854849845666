import type { Stroke } from "@toolbox/rules/records";
import type { Season } from "@toolbox/rules/season";
import { counted } from "@toolbox/rules/text";
import { memo, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { createStore, useStore, type StoreApi } from "zustand";
import { FieldDrawing } from "../../../components/FieldDrawing";
import { noteTouch, tapCounts } from "../../../components/secondTap";
import {
  extended,
  PAD_UNITS,
  pathOf,
  pointsOf,
  toPoint,
  type Point,
  type Trail,
} from "../drawing";

export type Pen = Omit<Stroke, "points">;

const Line = memo(function Line({ points, color, width }: Stroke): ReactNode {
  return (
    <Path
      d={pathOf(points)}
      stroke={color}
      strokeWidth={width}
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
          <Line key={index} {...stroke} />
        ))}
      </Svg>
    </View>
  );
});

/** The stroke under the finger. Only its last piece is drawn again on a move. */
function LiveLayer({
  live,
  pen,
}: {
  live: StoreApi<Trail>;
  pen: Pen;
}): ReactNode {
  const trail = useStore(live);
  return <Layer strokes={trail.map((points) => ({ ...pen, points }))} />;
}

/** Follows one finger from touch to lift. A tap is a stroke of one point. */
function tracing(
  side: number,
  show: (trail: Trail) => void,
  finish: (points: Point[]) => void,
): PanGesture {
  let trail: Trail = [];
  const reach = ({ x, y }: { x: number; y: number }): void => {
    trail = extended(trail, toPoint(x, y, side));
    show(trail);
  };
  // Callbacks chained straight onto Gesture.Pan() are compiled to worklets, each with its own copy of `trail`.
  const pan = Gesture.Pan();
  return pan
    .withTestId("pen")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => {
      noteTouch({ x: touch.absoluteX, y: touch.absoluteY });
      if (tapCounts()) reach(touch);
    })
    .onUpdate(reach)
    .onFinalize(() => {
      if (trail.length > 0) finish(pointsOf(trail));
      trail = [];
      show(trail);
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
  const [live] = useState(() => createStore<Trail>(() => []));
  const gesture = useMemo(
    () =>
      tracing(
        side,
        (trail) => live.setState(trail, true),
        (points) => onStroke({ ...pen, points }),
      ),
    [side, live, pen, onStroke],
  );
  return (
    <View style={styles.fill}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  room: { flex: 1, margin: 10, alignItems: "center", justifyContent: "center" },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
